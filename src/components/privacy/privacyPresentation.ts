import type { TFunction } from 'i18next';
import type { PermissionGroupName } from '../../services/privacy/permissionGroups';
import { PRIVACY_RULES } from '../../services/privacy/privacyRules';
import type { Tone } from '../../theme/colors';
import type { Severity } from '../../types/common';
import type { FindingKind, PrivacyFinding } from '../../types/privacy';
import type { IconName } from '../common/Icon';

export const RISK_LEVELS: Severity[] = ['high', 'medium', 'low'];

export const RISK_TONES: Record<Severity, Tone> = {
  high: 'danger',
  medium: 'warning',
  low: 'success',
};

const FINDING_TONES: Record<Severity, Tone> = { ...RISK_TONES, low: 'info' };

export const GROUP_ICONS: Record<PermissionGroupName, IconName> = {
  location: 'location-on',
  microphone: 'mic',
  camera: 'photo-camera',
  contacts: 'contacts',
  sms: 'sms',
  accessibility: 'accessibility-new',
  deviceAdmin: 'admin-panel-settings',
  notificationAccess: 'mark-chat-unread',
  phone: 'call',
  calendar: 'event',
  media: 'perm-media',
  sensors: 'directions-run',
  nearbyDevices: 'bluetooth',
  notifications: 'notifications',
  specialAccess: 'layers',
};

export const FINDING_ICONS: Record<FindingKind, IconName> = {
  hiddenApp: 'visibility-off',
  noScreenLock: 'phonelink-lock',
  accessibility: GROUP_ICONS.accessibility,
  deviceAdmin: GROUP_ICONS.deviceAdmin,
  userCertificate: 'workspace-premium',
  notificationAccess: GROUP_ICONS.notificationAccess,
  unusedApp: 'history',
  usbDebugging: 'usb',
  backgroundLocation: GROUP_ICONS.location,
  oldSecurityPatch: 'system-update',
};

export function getFindingTone({ kind, status }: PrivacyFinding): Tone {
  if (status === 'open') return FINDING_TONES[PRIVACY_RULES[kind].severity];
  return status === 'resolved' ? 'success' : 'neutral';
}

/** A title such as "USB debugging is on" is no longer true of a resolved finding. */
export function getRuleTitle({ kind, status }: PrivacyFinding, t: TFunction): string {
  return t(`privacy.rules.${kind}.${status === 'resolved' ? 'checkName' : 'title'}`);
}

export function getFindingTitle(finding: PrivacyFinding, t: TFunction): string {
  return finding.appLabel ?? getRuleTitle(finding, t);
}
