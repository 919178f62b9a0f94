import type { LockedApp } from '../types/appLock';
import type { Database } from '../types/database';
import type { Row } from './statements';

export function createLockedAppRepository(database: Database) {
  return {
    async listLockedApps(): Promise<LockedApp[]> {
      const rows = await database.query<Row<LockedApp>>('SELECT * FROM lockedApps');
      return rows.map(row => ({ ...row, locked: row.locked !== 0 }));
    },

    saveLocks: (apps: Pick<LockedApp, 'packageName' | 'label'>[], locked: boolean) =>
      database.execute(
        apps.map(({ packageName, label }) => ({
          sql: `INSERT INTO lockedApps (packageName, label, locked) VALUES (?, ?, ?)
            ON CONFLICT (packageName) DO UPDATE SET label = excluded.label, locked = excluded.locked`,
          parameters: [packageName, label, Number(locked)],
        })),
      ),

    saveUnlockTime: (packageName: string, lastUnlockedAt: string) =>
      database.execute([
        {
          sql: 'UPDATE lockedApps SET lastUnlockedAt = ? WHERE packageName = ?',
          parameters: [lastUnlockedAt, packageName],
        },
      ]),
  };
}
