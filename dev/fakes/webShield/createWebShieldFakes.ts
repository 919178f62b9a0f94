import type { FakeOverlayGateway } from '../appLock/createFakeOverlayGateway';
import type { FakeCore } from '../createFakeCore';
import { createFakeBrowser } from './createFakeBrowser';
import { createFakeBrowserGateway } from './createFakeBrowserGateway';

export function createWebShieldFakes(core: FakeCore, overlayGateway: FakeOverlayGateway) {
  const browser = createFakeBrowser(core);
  let clipboardText = '';
  let focusedView: object | null = null;

  return {
    browser,
    browserGateway: createFakeBrowserGateway(core, overlayGateway, browser),
    clipboardReader: {
      readText: async () => clipboardText,
      copyText: (text: string) => void (clipboardText = text),
    },
    screenReader: {
      focusView: (view: object) => void (focusedView = view),
      getFocusedView: () => focusedView,
    },
  };
}
