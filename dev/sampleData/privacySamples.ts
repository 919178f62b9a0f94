import type { FakePhone } from '../fakes/createFakePhone';
import type { AccessSettings } from '../fakes/privacy/createFakeAppAccess';

const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];
const BACKGROUND_LOCATION = [...LOCATION, 'ACCESS_BACKGROUND_LOCATION'];
const VIDEO = ['CAMERA', 'RECORD_AUDIO'];
const CONTACTS = ['READ_CONTACTS', 'WRITE_CONTACTS'];
const SMS = ['READ_SMS', 'RECEIVE_SMS', 'SEND_SMS'];
const CALENDAR = ['READ_CALENDAR', 'WRITE_CALENDAR'];

const ACCESS_BY_LABEL: Record<string, AccessSettings> = {
  Quillon: {
    granted: [...BACKGROUND_LOCATION, 'POST_NOTIFICATIONS'],
    denied: ['MANAGE_EXTERNAL_STORAGE', 'PACKAGE_USAGE_STATS', 'SYSTEM_ALERT_WINDOW'],
    enabledServices: ['accessibility'],
  },
  Browser: { granted: LOCATION, denied: VIDEO },
  Calendar: { granted: [...CALENDAR, 'READ_CONTACTS'] },
  Camera: { granted: [...VIDEO, ...LOCATION] },
  Contacts: { granted: [...CONTACTS, 'GET_ACCOUNTS', 'CALL_PHONE'] },
  Gallery: { granted: ['READ_MEDIA_IMAGES'] },
  Keyboard: { granted: ['RECORD_AUDIO'], denied: ['READ_CONTACTS'] },
  Messages: { granted: [...SMS, 'READ_CONTACTS'], denied: VIDEO },
  Phone: { granted: [...CONTACTS, 'RECORD_AUDIO', 'CALL_PHONE', 'READ_CALL_LOG'] },
  'Atlas Maps': { granted: LOCATION, denied: ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'] },
  Basket: { granted: ['CAMERA'], denied: LOCATION },
  Boarding: { granted: ['POST_NOTIFICATIONS'], denied: ['CAMERA', ...CALENDAR] },
  'Bright Torch': {
    granted: ['CAMERA'],
    denied: [...LOCATION, 'READ_CONTACTS', 'SYSTEM_ALERT_WINDOW'],
  },
  Chatter: {
    granted: [...VIDEO, ...CONTACTS, 'READ_MEDIA_IMAGES', 'POST_NOTIFICATIONS'],
    denied: [...LOCATION, 'RECEIVE_SMS'],
  },
  'City Transit': { granted: LOCATION },
  Clips: {
    granted: [...VIDEO, 'POST_NOTIFICATIONS'],
    denied: ['ACCESS_COARSE_LOCATION', 'READ_CONTACTS'],
  },
  'Cloud Locker': { granted: ['READ_MEDIA_IMAGES'], denied: ['CAMERA'] },
  'Doc Scanner': { granted: ['CAMERA', 'READ_MEDIA_IMAGES'] },
  Doorstep: { granted: [...LOCATION, 'POST_NOTIFICATIONS'] },
  Forecast: { granted: BACKGROUND_LOCATION },
  Friendsy: { granted: ['CAMERA', 'READ_MEDIA_IMAGES'], denied: [...LOCATION, 'READ_CONTACTS'] },
  'Harbor Bank': { granted: ['CAMERA', 'POST_NOTIFICATIONS'], denied: ['READ_CONTACTS'] },
  'Home Hub': { granted: ['BLUETOOTH_SCAN', ...LOCATION] },
  Huddle: { granted: [...VIDEO, 'BLUETOOTH_CONNECT'], denied: ['READ_CONTACTS', 'READ_CALENDAR'] },
  Keysafe: { granted: ['CAMERA'], disabledServices: ['accessibility'] },
  'Lens Lab': { granted: [...VIDEO, 'READ_MEDIA_IMAGES'], denied: LOCATION },
  'Lingo Steps': { granted: ['RECORD_AUDIO', 'POST_NOTIFICATIONS'] },
  Mailbox: { granted: ['READ_CONTACTS', 'READ_CALENDAR', 'POST_NOTIFICATIONS'] },
  Notes: { denied: ['CAMERA'] },
  'Park Easy': { granted: LOCATION },
  'QR Reader': { granted: ['CAMERA'] },
  'Ride Now': { granted: LOCATION, denied: ['READ_CONTACTS', 'CALL_PHONE'] },
  'Sleep Well': { granted: ['ACTIVITY_RECOGNITION'], denied: ['RECORD_AUDIO', 'BODY_SENSORS'] },
  'Sync Helper': {
    granted: [...BACKGROUND_LOCATION, 'RECORD_AUDIO', 'READ_SMS', 'READ_CALL_LOG'],
    enabledServices: ['accessibility'],
    disabledServices: ['deviceAdmin'],
  },
  'Trail Log': { granted: [...LOCATION, 'RECORD_AUDIO', 'ACTIVITY_RECOGNITION'] },
  Tunes: {
    granted: ['READ_MEDIA_AUDIO', 'BLUETOOTH_CONNECT'],
    enabledServices: ['notificationAccess'],
  },
};

export function installPrivacySamples({ appInventory, privacyGateway }: FakePhone) {
  for (const { packageName, label } of [...appInventory.getInstalledApps().values()])
    privacyGateway.setAppAccess(
      packageName,
      ACCESS_BY_LABEL[label] ?? { granted: ['POST_NOTIFICATIONS'] },
    );
  privacyGateway.updateDeviceSecurity({ hasUsbDebugging: true });
}
