import type {
  PermissionBlocker,
  PermissionKind,
  PermissionRestrictions,
} from '../../types/permissions';

// The API level from which Android restricts each setting for an app installed from a file.
const FIRST_RESTRICTED_API_LEVELS: Partial<Record<PermissionKind, number>> = {
  accessibility: 33,
  usageAccess: 35,
  overlay: 35,
};
// From this API level, Advanced Protection allows only the services of accessibility tools.
const FIRST_API_LEVEL_BLOCKING_ACCESSIBILITY = 37;

/** Returns what can keep the user from granting `kind` in Android's settings. */
export function findPermissionBlocker(
  kind: PermissionKind,
  { apiLevel, isAdvancedProtectionOn, isInstalledFromFile }: PermissionRestrictions,
): PermissionBlocker | null {
  const isAccessibilityBlocked =
    isAdvancedProtectionOn && apiLevel >= FIRST_API_LEVEL_BLOCKING_ACCESSIBILITY;
  if (kind === 'accessibility' && isAccessibilityBlocked) return 'advancedProtection';
  const isRestrictable = apiLevel >= (FIRST_RESTRICTED_API_LEVELS[kind] ?? Infinity);
  return isInstalledFromFile && isRestrictable ? 'restrictedSettings' : null;
}
