import type { PermissionGrants } from '../../types/permissions';

export function canPollUsageEvents(grants: PermissionGrants): boolean {
  return grants.usageAccess && grants.overlay;
}

export function canEnforceLocks(grants: PermissionGrants): boolean {
  return grants.accessibility || canPollUsageEvents(grants);
}
