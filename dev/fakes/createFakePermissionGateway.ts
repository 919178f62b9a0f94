import {
  PERMISSION_KINDS,
  type PermissionGrants,
  type PermissionKind,
  type PermissionRestrictions,
} from '../../src/types/permissions';
import { createEmitter } from '../../src/utils/createEmitter';
import type { FakeDialogs } from './createFakeDialogs';
import type { PhoneState } from './createPhoneState';

export const PERMISSION_NAMES: Record<PermissionKind, string> = {
  notifications: 'Notifications',
  storage: 'All files access',
  usageAccess: 'Usage access',
  accessibility: 'Accessibility',
  vpn: 'VPN connection',
  location: 'Location',
  backgroundLocation: 'Location all the time',
  mediaLocation: 'Photo locations',
  overlay: 'Display over other apps',
  batteryExemption: 'Unrestricted battery',
};

const RESTRICTED_KINDS: PermissionKind[] = ['accessibility', 'usageAccess', 'overlay'];

export type FakePermissionGateway = ReturnType<typeof createFakePermissionGateway>;

/** Android 17 with nothing granted, as after an install. */
export function createFakePermissionGateway(phoneState: PhoneState, dialogs: FakeDialogs) {
  const noGrants = Object.fromEntries(
    PERMISSION_KINDS.map(kind => [kind, false]),
  ) as PermissionGrants;
  const grants = phoneState.defineSection('permissions', noGrants);
  const restrictions = phoneState.defineSection<PermissionRestrictions>('permissionRestrictions', {
    apiLevel: 37,
    isInstalledFromFile: false,
    isAdvancedProtectionOn: false,
  });
  const grantChanges = createEmitter<{ kind: PermissionKind; isGranted: boolean }>();

  function setGranted(kind: PermissionKind, isGranted: boolean) {
    if (grants[kind] === isGranted) return;
    grants[kind] = isGranted;
    grantChanges.emit({ kind, isGranted });
  }

  function isBlocked(kind: PermissionKind): boolean {
    if (kind === 'accessibility' && restrictions.isAdvancedProtectionOn) return true;
    return restrictions.isInstalledFromFile && RESTRICTED_KINDS.includes(kind);
  }

  return {
    getGrants: async () => ({ ...grants }),
    getRestrictions: async () => ({ ...restrictions }),

    async requestPermission(kind: PermissionKind) {
      if (kind === 'backgroundLocation' && !grants.location) return;
      const title = PERMISSION_NAMES[kind];
      const dialog = isBlocked(kind)
        ? { title, message: 'Android has locked this setting.', choices: ['Close'] }
        : { title, message: 'Give Quillon this permission?', choices: ['Allow', 'Don’t allow'] };
      setGranted(kind, (await dialogs.showDialog(dialog)) === 'Allow');
    },

    isGranted: (kind: PermissionKind) => grants[kind],
    /** As on Android, the app is not told: it notices when it resumes or starts background work. */
    setGranted,
    subscribe: grantChanges.subscribe,
    readRestrictions: (): Readonly<PermissionRestrictions> => restrictions,

    setRestrictions(update: Partial<Omit<PermissionRestrictions, 'apiLevel'>>) {
      Object.assign(restrictions, update);
      if (restrictions.isAdvancedProtectionOn) setGranted('accessibility', false);
    },
  };
}
