import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { LockOverlay } from '../appLock/LockOverlay';
import { BlockPage } from '../webShield/BlockPage';

/** With no content, the Activity's opaque window background shows. */
export function OverlayContentView() {
  const { appLock, overlay } = useServices();
  const content = useServiceState(overlay.getContent);
  const packageName = useServiceState(appLock.getPromptedPackageName);

  if (content === 'blockPage') return <BlockPage />;
  return packageName === null ? null : <LockOverlay key={packageName} packageName={packageName} />;
}
