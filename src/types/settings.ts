import type { NotificationKind } from './notifications';

export const LANGUAGES = ['en', 'es', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  realtimeOn: boolean;
  webShieldOn: boolean;
  autoWifiScan: boolean;
  scheduledScan: 'off' | 'daily' | 'weekly';
  /** Local time as HH:mm. */
  scanTime: string;
  autoClean: 'off' | 'weekly';
  autoCleanMinMb: number;
  diagnosticsOptIn: boolean;
  locale: 'system' | Language;
  theme: 'system' | 'light' | 'dark';
  mutedNotificationKinds: NotificationKind[];
  /** Always null: every notification is local. */
  pushToken: string | null;
}

export interface SettingsDeviceDependencies {}
