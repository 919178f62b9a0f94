import type { Changes } from '../types/changes';
import type { Database, SqlValue } from '../types/database';
import type { GoalProgress, UsageGoal } from '../types/insights';
import type { LocalDate } from '../types/timeZone';

export type UsageGoalRepository = ReturnType<typeof createUsageGoalRepository>;

export function createUsageGoalRepository(database: Database, changes: Changes) {
  async function executeChange(sql: string, parameters: SqlValue[]) {
    await database.execute([{ sql, parameters }]);
    changes.emit('usageGoals');
  }

  return {
    listGoals: (today: LocalDate) =>
      database.query<GoalProgress>(
        `SELECT goal.*, notifiedOn, COALESCE(label, goal.packageName) AS label,
            COALESCE(foregroundMs, 0) AS todayMs
          FROM usageGoals AS goal
          LEFT JOIN usageGoalNotifications USING (packageName)
          LEFT JOIN usageLabels USING (packageName)
          LEFT JOIN usageDays AS day ON day.date = ? AND day.packageName = goal.packageName
          ORDER BY label COLLATE NOCASE`,
        [today],
      ),

    /** An existing goal is untouched if the limit is the same. */
    saveGoal: ({ packageName, dailyLimitMin, startedOn }: Omit<UsageGoal, 'notifiedOn'>) =>
      executeChange(
        `INSERT INTO usageGoals (packageName, dailyLimitMin, startedOn) VALUES (?, ?, ?)
          ON CONFLICT (packageName) DO UPDATE
          SET dailyLimitMin = excluded.dailyLimitMin, startedOn = excluded.startedOn
          WHERE dailyLimitMin != excluded.dailyLimitMin`,
        [packageName, dailyLimitMin, startedOn],
      ),

    setNotifiedOn: (packageName: string, date: LocalDate) =>
      executeChange(
        'INSERT OR REPLACE INTO usageGoalNotifications (packageName, notifiedOn) VALUES (?, ?)',
        [packageName, date],
      ),

    clearNotifiedOn: (packageName: string) =>
      executeChange('DELETE FROM usageGoalNotifications WHERE packageName = ?', [packageName]),

    deleteGoal: (packageName: string) =>
      executeChange('DELETE FROM usageGoals WHERE packageName = ?', [packageName]),
  };
}
