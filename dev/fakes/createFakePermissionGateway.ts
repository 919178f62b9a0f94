import {
  PERMISSION_KINDS,
  type PermissionGrants,
  type PermissionKind,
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

export type FakePermissionGateway = ReturnType<typeof createFakePermissionGateway>;

/** Starts with nothing granted, as after an install. */
export function createFakePermissionGateway(phoneState: PhoneState, dialogs: FakeDialogs) {
  const noGrants = Object.fromEntries(
    PERMISSION_KINDS.map(kind => [kind, false]),
  ) as PermissionGrants;
  const grants = phoneState.defineSection('permissions', noGrants);
  const grantChanges = createEmitter<{ kind: PermissionKind; isGranted: boolean }>();

  function setGranted(kind: PermissionKind, isGranted: boolean) {
    if (grants[kind] === isGranted) return;
    grants[kind] = isGranted;
    grantChanges.emit({ kind, isGranted });
  }

  return {
    getGrants: async () => ({ ...grants }),

    async requestPermission(kind: PermissionKind) {
      const dialog = {
        title: PERMISSION_NAMES[kind],
        message: 'Give Quillon this permission?',
        choices: ['Allow', 'Don’t allow'],
      };
      setGranted(kind, (await dialogs.showDialog(dialog)) === 'Allow');
    },

    isGranted: (kind: PermissionKind) => grants[kind],
    /** As on Android, the app is not told: it notices when it resumes or starts background work. */
    setGranted,
    subscribe: grantChanges.subscribe,
  };
}
