import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { OWN_PACKAGE_NAME } from '../types/apps';
import type { PermissionGateway, PermissionKind } from '../types/permissions';
import {
  getScreenIntent,
  openSettingsIntent,
  OWN_PACKAGE_EXTRAS,
  type SettingsIntent,
} from './createSystemSettings';
import NativePermissions from './specs/NativePermissions';

const { PERMISSIONS, RESULTS } = PermissionsAndroid;
const FIRST_API_WITH_NOTIFICATION_PERMISSION = 33;
const APP_DETAILS = getScreenIntent({ name: 'appDetails', packageName: OWN_PACKAGE_NAME });
const NOTIFICATION_SETTINGS = {
  action: 'android.settings.APP_NOTIFICATION_SETTINGS',
  extras: OWN_PACKAGE_EXTRAS,
};

/** Opens `settingsIntent` if Android no longer shows the dialog ("don't ask again"). */
async function requestRuntimePermissions(
  permissions: [Permission, ...Permission[]],
  settingsIntent: SettingsIntent = APP_DETAILS,
) {
  const [mainPermission] = permissions;
  // A second refusal also gives NEVER_ASK_AGAIN, and Settings must not open in answer to a refusal.
  const isDialogExpected = await NativePermissions.shouldShowRationale(mainPermission);
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (results[mainPermission] === RESULTS.NEVER_ASK_AGAIN && !isDialogExpected)
    await openSettingsIntent(settingsIntent);
}

function openOwnSettings(action: string) {
  return openSettingsIntent({ action, dataUri: `package:${OWN_PACKAGE_NAME}` });
}

const PERMISSION_REQUESTS: Record<PermissionKind, () => Promise<void>> = {
  notifications: () =>
    Number(Platform.Version) >= FIRST_API_WITH_NOTIFICATION_PERMISSION
      ? requestRuntimePermissions([PERMISSIONS.POST_NOTIFICATIONS], NOTIFICATION_SETTINGS)
      : openSettingsIntent(NOTIFICATION_SETTINGS),
  storage: () => openOwnSettings('android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION'),
  usageAccess: () => openSettingsIntent({ action: 'android.settings.USAGE_ACCESS_SETTINGS' }),
  accessibility: () => openSettingsIntent(getScreenIntent({ name: 'accessibility' })),
  vpn: () => NativePermissions.requestVpnConsent(),
  location: () =>
    requestRuntimePermissions([
      PERMISSIONS.ACCESS_FINE_LOCATION,
      PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]),
  backgroundLocation: () => requestRuntimePermissions([PERMISSIONS.ACCESS_BACKGROUND_LOCATION]),
  mediaLocation: () => requestRuntimePermissions([PERMISSIONS.ACCESS_MEDIA_LOCATION]),
  overlay: () => openOwnSettings('android.settings.action.MANAGE_OVERLAY_PERMISSION'),
  batteryExemption: () => openOwnSettings('android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'),
};

export function createPermissionGateway(): PermissionGateway {
  return {
    getGrants: () => NativePermissions.getGrants(),
    getRestrictions: () => NativePermissions.getRestrictions(),
    requestPermission: kind => PERMISSION_REQUESTS[kind](),
  };
}
