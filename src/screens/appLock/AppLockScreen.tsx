import { AppLockSetup } from '../../components/appLock/AppLockSetup';
import { LockableAppList } from '../../components/appLock/LockableAppList';
import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';

/** AppLockGate handles an unreadable secret before any screen shows. */
export function AppLockScreen() {
  const lockState = useServiceState(useServices().lockSecret.getState);
  return lockState.state === 'set' ? (
    <LockableAppList secretType={lockState.secretType} />
  ) : (
    <AppLockSetup />
  );
}
