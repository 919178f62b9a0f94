import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { canEnforceLocks } from '../../services/appLock/lockPermissions';

export function useCanEnforceLocks(): boolean {
  return canEnforceLocks(useServiceState(useServices().permissions.getGrants));
}
