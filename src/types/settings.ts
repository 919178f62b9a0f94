import type { NotificationKind } from './notifications';
import type { OnboardingStep } from './onboarding';

export const LANGUAGES = ['en', 'es', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  realtimeOn: boolean;
  webShieldOn: boolean;
  autoWifiScan: boolean;
  scheduledScan: 'off' | 'daily' | 'weekly';
  /** Local time as HH:mm. */
  scanTime: string;
  /** The day of a weekly scan, from 0 for Sunday to 6. */
  scanWeekday: number;
  autoClean: 'off' | 'weekly';
  autoCleanMinMb: number;
  diagnosticsOptIn: boolean;
  locale: 'system' | Language;
  theme: 'system' | 'light' | 'dark';
  mutedNotificationKinds: NotificationKind[];
  onboardingStep: OnboardingStep;
  /** Always null: every notification is local. */
  pushToken: string | null;
}

export interface BuildInfo {
  version: string;
  buildNumber: string;
  deviceModel: string;
  androidVersion: string;
}

export interface SettingsDeviceDependencies {
  buildInfoProvider: { getBuildInfo(): BuildInfo };
  /** Android's share sheet. */
  shareSheet: { shareText(text: string): Promise<void> };
}
