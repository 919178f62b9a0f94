import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createPreview, type Preview } from './createPreview';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './system/PhoneFrame';
import { PhoneShell } from './system/PhoneShell';
import { QuillonWindow } from './system/QuillonWindow';
import { VaultSystemLayers } from './system/VaultSystemLayers';
import { PreviewContext } from './usePreview';

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    preview: Preview;
  }
}

const query = new URLSearchParams(location.search);
const smallWindow = matchMedia('(max-width: 760px)');

function updateFrameVisibility() {
  document.body.classList.toggle('frameless', smallWindow.matches || query.get('frame') === 'off');
}

smallWindow.addEventListener('change', updateFrameVisibility);
updateFrameVisibility();
enableScreens();
window.preview = await createPreview(query);

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewContext value={window.preview}>
    <PhoneFrame>
      <PhoneShell>
        <QuillonWindow />
      </PhoneShell>
      <VaultSystemLayers />
    </PhoneFrame>
    <ControlPanel />
  </PreviewContext>,
);
