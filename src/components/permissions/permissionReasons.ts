import type { Tone } from '../../theme/colors';
import type { OnboardingPermission } from '../../types/onboarding';
import type { IconName } from '../common/Icon';

/** What the user reads before each request. The reasons for accessibility are its full disclosure. */
export const PERMISSION_REASONS = {
  notifications: [
    { name: 'threatAlerts', icon: 'bug-report', tone: 'info' },
    { name: 'networkAlerts', icon: 'wifi', tone: 'info' },
    { name: 'noAdvertising', icon: 'tune', tone: 'success' },
  ],
  storage: [
    { name: 'fileScanning', icon: 'radar', tone: 'info' },
    { name: 'cleaning', icon: 'cleaning-services', tone: 'info' },
    { name: 'checksumLookup', icon: 'smartphone', tone: 'success' },
  ],
  usageAccess: [
    { name: 'screenTime', icon: 'hourglass-empty', tone: 'info' },
    { name: 'unusedApps', icon: 'privacy-tip', tone: 'info' },
    { name: 'localUsage', icon: 'smartphone', tone: 'success' },
  ],
  accessibility: [
    { name: 'urlBar', icon: 'public', tone: 'info' },
    { name: 'urlLookup', icon: 'cloud-upload', tone: 'warning' },
    { name: 'visibleApps', icon: 'apps', tone: 'info' },
  ],
  vpn: [
    { name: 'encryption', icon: 'lock', tone: 'info' },
    { name: 'vpnServer', icon: 'dns', tone: 'info' },
    { name: 'manualConnection', icon: 'touch-app', tone: 'success' },
  ],
} as const satisfies Record<OnboardingPermission, { name: string; icon: IconName; tone: Tone }[]>;

export type PermissionReason = (typeof PERMISSION_REASONS)[OnboardingPermission][number];
