import { PERMISSION_KINDS, type PermissionKind } from '../../types/permissions';
import type { ServiceContext } from '../serviceContext';

export type PermissionService = Awaited<ReturnType<typeof createPermissionService>>;

export async function createPermissionService({
  permissionGateway,
  changes,
}: Pick<ServiceContext, 'permissionGateway' | 'changes'>) {
  let grants = await permissionGateway.getGrants();

  async function refreshGrants() {
    const currentGrants = await permissionGateway.getGrants();
    if (PERMISSION_KINDS.every(kind => currentGrants[kind] === grants[kind])) return;
    grants = currentGrants;
    changes.emit('permissions');
  }

  /** Asks Android. Use it before background work. */
  async function checkPermission(kind: PermissionKind): Promise<boolean> {
    await refreshGrants();
    return grants[kind];
  }

  return {
    /** The grants as last read. */
    getGrants: () => grants,
    refreshGrants,
    checkPermission,

    async requestPermission(kind: PermissionKind): Promise<boolean> {
      if (await checkPermission(kind)) return true;
      await permissionGateway.requestPermission(kind);
      return checkPermission(kind);
    },
  };
}
