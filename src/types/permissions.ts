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

export interface PermissionRestrictions {
  apiLevel: number;
  /** True if Quillon came from an APK file, not from a store or adb. */
  isInstalledFromFile: boolean;
  isAdvancedProtectionOn: boolean;
}

export type PermissionBlocker = 'restrictedSettings' | 'advancedProtection';

/** What the app says before or after Android's own dialog or settings screen. */
export type PermissionPrompt =
  { type: 'accessibilityDisclosure' } | { type: PermissionBlocker; kind: PermissionKind };

export interface PermissionGateway {
  getGrants(): Promise<PermissionGrants>;
  getRestrictions(): Promise<PermissionRestrictions>;
  /** Shows Android's dialog or settings screen for `kind`, and resolves when the user is back. */
  requestPermission(kind: PermissionKind): Promise<void>;
}
