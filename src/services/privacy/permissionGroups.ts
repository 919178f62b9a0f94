import type { AppAccess, ServiceAccess } from '../../types/privacy';

/** Each row is a group, a capability that the locale files describe, and its Android permissions. */
const PERMISSION_CAPABILITIES = [
  ['location', 'preciseLocation', ['ACCESS_FINE_LOCATION']],
  ['location', 'approximateLocation', ['ACCESS_COARSE_LOCATION']],
  ['location', 'backgroundLocation', ['ACCESS_BACKGROUND_LOCATION']],
  ['microphone', 'recordAudio', ['RECORD_AUDIO']],
  ['camera', 'useCamera', ['CAMERA']],
  ['contacts', 'readContacts', ['READ_CONTACTS']],
  ['contacts', 'writeContacts', ['WRITE_CONTACTS']],
  ['contacts', 'listAccounts', ['GET_ACCOUNTS']],
  ['sms', 'readMessages', ['READ_SMS', 'RECEIVE_SMS', 'RECEIVE_MMS', 'RECEIVE_WAP_PUSH']],
  ['sms', 'sendMessages', ['SEND_SMS']],
  ['phone', 'makeCalls', ['CALL_PHONE', 'ANSWER_PHONE_CALLS']],
  ['phone', 'readPhoneState', ['READ_PHONE_STATE', 'READ_PHONE_NUMBERS']],
  ['phone', 'accessCallLog', ['READ_CALL_LOG', 'WRITE_CALL_LOG', 'PROCESS_OUTGOING_CALLS']],
  ['calendar', 'readCalendar', ['READ_CALENDAR']],
  ['calendar', 'writeCalendar', ['WRITE_CALENDAR']],
  ['media', 'readImages', ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO']],
  ['media', 'readAudio', ['READ_MEDIA_AUDIO']],
  ['media', 'accessStorage', ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
  ['sensors', 'recognizeActivity', ['ACTIVITY_RECOGNITION']],
  ['sensors', 'readBodySensors', ['BODY_SENSORS']],
  ['nearbyDevices', 'findDevices', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'NEARBY_WIFI_DEVICES']],
  ['notifications', 'postNotifications', ['POST_NOTIFICATIONS']],
  ['specialAccess', 'drawOverlays', ['SYSTEM_ALERT_WINDOW']],
  ['specialAccess', 'manageStorage', ['MANAGE_EXTERNAL_STORAGE']],
  ['specialAccess', 'installPackages', ['REQUEST_INSTALL_PACKAGES']],
  ['specialAccess', 'readUsage', ['PACKAGE_USAGE_STATS']],
] as const;

const SERVICE_ACCESS_NAMES: ServiceAccess[] = [
  'accessibility',
  'deviceAdmin',
  'notificationAccess',
];

export type PermissionGroupName = (typeof PERMISSION_CAPABILITIES)[number][0] | ServiceAccess;

export interface Capability {
  name: (typeof PERMISSION_CAPABILITIES)[number][1] | ServiceAccess;
  groupName: PermissionGroupName;
  grant: 'granted' | 'denied' | 'unknown';
}

function listPermissionCapabilities(access: AppAccess): Capability[] {
  return PERMISSION_CAPABILITIES.flatMap(([groupName, name, shortNames]): Capability[] => {
    const isListedIn = (permissions: string[]) =>
      shortNames.some(shortName => permissions.includes(`android.permission.${shortName}`));
    if (!isListedIn(access.requestedPermissions)) return [];
    // Special access is an app operation, which a package's grant flags do not reflect.
    if (groupName === 'specialAccess') return [{ name, groupName, grant: 'unknown' }];
    return [
      { name, groupName, grant: isListedIn(access.grantedPermissions) ? 'granted' : 'denied' },
    ];
  });
}

function listServiceCapabilities({ declaredServices, enabledServices }: AppAccess): Capability[] {
  return SERVICE_ACCESS_NAMES.filter(
    name => declaredServices.includes(name) || enabledServices.includes(name),
  ).map(name => ({
    name,
    groupName: name,
    grant: enabledServices.includes(name) ? 'granted' : 'denied',
  }));
}

/** Returns what the app requests or declares. Routine permissions, such as INTERNET, are left out. */
export function listCapabilities(access: AppAccess): Capability[] {
  return [...listPermissionCapabilities(access), ...listServiceCapabilities(access)];
}

/** Returns each group of `capabilities` once. */
export function listGroupNames(capabilities: Capability[]): PermissionGroupName[] {
  return [...new Set(capabilities.map(capability => capability.groupName))];
}
