import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { Settings } from '../types/settings';
import { buildInserts } from './statements';

const DEFAULT_SETTINGS: Settings = {
  realtimeOn: true,
  webShieldOn: true,
  autoWifiScan: true,
  scheduledScan: 'weekly',
  scanTime: '03:00',
  scanWeekday: 0,
  autoClean: 'off',
  autoCleanMinMb: 500,
  diagnosticsOptIn: false,
  locale: 'system',
  theme: 'system',
  mutedNotificationKinds: [],
  onboardingStep: 'security',
  pushToken: null,
};

export type SettingsRepository = Awaited<ReturnType<typeof loadSettingsRepository>>;

/** Reads the settings once, so that `getSettings` is synchronous. */
export async function loadSettingsRepository(database: Database, changes: Changes) {
  const rows = await database.query<{ name: string; json: string }>('SELECT * FROM settings');
  const storedEntries = rows.map(row => [row.name, JSON.parse(row.json) as unknown] as const);
  let settings: Settings = { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };

  return {
    getSettings: () => settings,

    async updateSettings(update: Partial<Settings>) {
      const updatedRows = Object.entries(update).map(([name, value]) => ({
        name,
        json: JSON.stringify(value),
      }));
      await database.execute(buildInserts('settings', updatedRows, 'REPLACE'));
      settings = { ...settings, ...update };
      changes.emit('settings');
    },
  };
}
