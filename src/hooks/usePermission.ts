import type { PermissionKind } from '../types/permissions';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useServiceState } from './useServiceState';

export function usePermission(kind: PermissionKind) {
  const { permissions } = useServices();
  const { runAction } = useAction();
  return {
    isGranted: useServiceState(() => permissions.getGrants()[kind]),
    requestPermission: () => runAction(() => permissions.requestPermission(kind)),
  };
}
