import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { LockOverlay } from '../appLock/LockOverlay';

/** With no content, the Activity's opaque window background shows. */
export function OverlayContentView() {
  const { appLock } = useServices();
  const packageName = useServiceState(appLock.getPromptedPackageName);

  return packageName === null ? null : <LockOverlay key={packageName} packageName={packageName} />;
}
