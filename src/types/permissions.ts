export const PERMISSION_KINDS = [
  'notifications',
  'storage',
  'usageAccess',
  'accessibility',
  'vpn',
  'location',
  'backgroundLocation',
  'mediaLocation',
  'overlay',
  'batteryExemption',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

export type PermissionGrants = Record<PermissionKind, boolean>;

export interface PermissionGateway {
  getGrants(): Promise<PermissionGrants>;
  /** Shows Android's dialog or settings screen for `kind`, and resolves when the user is back. */
  requestPermission(kind: PermissionKind): Promise<void>;
}
