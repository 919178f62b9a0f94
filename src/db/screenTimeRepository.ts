import type { Changes } from '../types/changes';
import type { Uptime } from '../types/clock';
import type { Database, SqlStatement } from '../types/database';
import type { AppDayScreenTime, AppScreenTime, DayScreenTime, DeviceDay } from '../types/insights';
import type { LocalDate } from '../types/timeZone';
import { buildInserts } from './statements';

/** Where the last pull ended, with the uptime at that moment. */
export interface ScreenTimeCursor extends Uptime {
  pulledUntilMs: number;
  /** How far before `pulledUntilMs` a session that is still open can have started. */
  lookbackMs: number;
}

export interface ScreenTimeIncrement {
  appDays: AppDayScreenTime[];
  deviceDays: DeviceDay[];
}

function buildAppIncrement({ date, packageName, foregroundMs }: AppDayScreenTime): SqlStatement {
  return {
    sql: `INSERT INTO usageDays (date, packageName, foregroundMs) VALUES (?, ?, ?)
      ON CONFLICT (date, packageName) DO UPDATE SET foregroundMs = foregroundMs + excluded.foregroundMs`,
    parameters: [date, packageName, foregroundMs],
  };
}

function buildDeviceIncrement(day: DeviceDay): SqlStatement {
  return {
    sql: `INSERT INTO deviceDays (date, foregroundMs, lateNightMs, unlockCount) VALUES (?, ?, ?, ?)
      ON CONFLICT (date) DO UPDATE SET foregroundMs = foregroundMs + excluded.foregroundMs,
        lateNightMs = lateNightMs + excluded.lateNightMs, unlockCount = unlockCount + excluded.unlockCount`,
    parameters: [day.date, day.foregroundMs, day.lateNightMs, day.unlockCount],
  };
}

export type ScreenTimeRepository = ReturnType<typeof createScreenTimeRepository>;

/** Date ranges include both bounds. */
export function createScreenTimeRepository(database: Database, changes: Changes) {
  return {
    async findCursor(): Promise<ScreenTimeCursor | null> {
      const [cursor] = await database.query<ScreenTimeCursor>('SELECT * FROM screenTimeCursor');
      return cursor ?? null;
    },

    /** The cursor moves in the same transaction, so no time is added twice or lost. */
    async addScreenTime({ appDays, deviceDays }: ScreenTimeIncrement, cursor: ScreenTimeCursor) {
      await database.execute([
        ...appDays.map(buildAppIncrement),
        ...deviceDays.map(buildDeviceIncrement),
        ...buildInserts('screenTimeCursor', [{ id: 1, ...cursor }], 'REPLACE'),
      ]);
      changes.emit('usage');
    },

    /** Leaves out days with no screen time. */
    listDeviceDays: (firstDate: LocalDate, lastDate: LocalDate) =>
      database.query<DeviceDay>(
        `SELECT date, foregroundMs, lateNightMs, unlockCount FROM deviceDays
          WHERE date BETWEEN ? AND ? AND foregroundMs > 0`,
        [firstDate, lastDate],
      ),

    async hasScreenTimeBefore(date: LocalDate): Promise<boolean> {
      const sql = 'SELECT date FROM deviceDays WHERE date < ? AND foregroundMs > 0 LIMIT 1';
      return (await database.query(sql, [date])).length > 0;
    },

    /** The most used app comes first. */
    listAppTotals: (firstDate: LocalDate, lastDate: LocalDate) =>
      database.query<AppScreenTime>(
        `SELECT packageName, COALESCE(label, packageName) AS label, totalMs AS foregroundMs
          FROM (SELECT packageName, SUM(foregroundMs) AS totalMs FROM usageDays
            WHERE date BETWEEN ? AND ? AND foregroundMs > 0 GROUP BY packageName)
          LEFT JOIN usageLabels USING (packageName) ORDER BY totalMs DESC, packageName`,
        [firstDate, lastDate],
      ),

    listAppDays: (packageName: string, firstDate: LocalDate, lastDate: LocalDate) =>
      database.query<DayScreenTime>(
        'SELECT date, foregroundMs FROM usageDays WHERE date BETWEEN ? AND ? AND packageName = ?',
        [firstDate, lastDate, packageName],
      ),
  };
}
