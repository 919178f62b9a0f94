import type { Database } from '../types/database';
import type { AppLabel } from '../types/insights';
import type { LocalDate } from '../types/timeZone';
import { buildInserts } from './statements';

export type UsageHistoryRepository = ReturnType<typeof createUsageHistoryRepository>;

/** What screen time and data use share: labels that outlive an uninstall, and retention. */
export function createUsageHistoryRepository(database: Database) {
  return {
    async saveLabels(apps: AppLabel[]) {
      if (apps.length === 0) return;
      const rows = apps.map(({ packageName, label }) => ({ packageName, label }));
      await database.execute(buildInserts('usageLabels', rows, 'REPLACE'));
    },

    async findLabel(packageName: string): Promise<string | null> {
      const sql = 'SELECT * FROM usageLabels WHERE packageName = ?';
      const [row] = await database.query<AppLabel>(sql, [packageName]);
      return row?.label ?? null;
    },

    async deleteHistoryBefore(date: LocalDate) {
      // The search for unused labels reads all of usageDays, so it runs only when a day expires.
      const sql = 'SELECT date FROM deviceDays WHERE date < ? LIMIT 1';
      if ((await database.query(sql, [date])).length === 0) return;
      await database.execute([
        { sql: 'DELETE FROM deviceDays WHERE date < ?', parameters: [date] },
        { sql: 'DELETE FROM usageDays WHERE date < ?', parameters: [date] },
        { sql: 'DELETE FROM usageGoalNotifications WHERE notifiedOn < ?', parameters: [date] },
        {
          sql: `DELETE FROM usageLabels WHERE packageName NOT IN
            (SELECT packageName FROM usageDays UNION SELECT packageName FROM usageGoals)`,
        },
      ]);
    },
  };
}
