import type { Changes } from '../types/changes';
import type { Database, SqlStatement } from '../types/database';
import type { DataSourceUsage, DataVolume, NetworkType } from '../types/insights';
import type { LocalDate } from '../types/timeZone';
import { createStoredValue } from './createStoredValue';

/** The first day whose traffic was not final at the last pull, and the instant at which it began. */
export interface DataUsageCursor {
  date: LocalDate;
  startMs: number;
}

export interface DayTraffic {
  date: LocalDate;
  networkType: NetworkType;
  deviceBytes: number;
  bytesBySource: Map<string, number>;
}

function buildReplacement(traffic: DayTraffic): SqlStatement[] {
  const { date, deviceBytes, bytesBySource } = traffic;
  const column: keyof DataVolume = `${traffic.networkType}Bytes`;
  return [
    {
      sql: `INSERT INTO deviceDays (date, ${column}) VALUES (?, ?)
        ON CONFLICT (date) DO UPDATE SET ${column} = excluded.${column}`,
      parameters: [date, deviceBytes],
    },
    { sql: `UPDATE usageDays SET ${column} = 0 WHERE date = ?`, parameters: [date] },
    ...[...bytesBySource].map(([sourceId, byteCount]) => ({
      sql: `INSERT INTO usageDays (date, packageName, ${column}) VALUES (?, ?, ?)
        ON CONFLICT (date, packageName) DO UPDATE SET ${column} = excluded.${column}`,
      parameters: [date, sourceId, byteCount],
    })),
  ];
}

export type DataUsageRepository = ReturnType<typeof createDataUsageRepository>;

/** Date ranges include both bounds. The column `packageName` holds a `sourceId`. */
export function createDataUsageRepository(database: Database, changes: Changes) {
  const storedCursor = createStoredValue<DataUsageCursor>(database, 'dataUsageCursor');

  return {
    findCursor: storedCursor.readValue,

    async replaceTraffic(days: DayTraffic[], cursor: DataUsageCursor) {
      await database.execute(days.flatMap(buildReplacement));
      await storedCursor.writeValue(cursor);
      changes.emit('usage');
    },

    async getDeviceTotal(firstDate: LocalDate, lastDate: LocalDate): Promise<DataVolume> {
      const [total] = await database.query<DataVolume>(
        `SELECT TOTAL(mobileBytes) AS mobileBytes, TOTAL(wifiBytes) AS wifiBytes
          FROM deviceDays WHERE date BETWEEN ? AND ?`,
        [firstDate, lastDate],
      );
      return total ?? { mobileBytes: 0, wifiBytes: 0 };
    },

    /** The source with the most traffic comes first. */
    listSourceTotals: (firstDate: LocalDate, lastDate: LocalDate) =>
      database.query<DataSourceUsage>(
        `SELECT packageName AS sourceId, COALESCE(label, packageName) AS label, mobileBytes, wifiBytes
          FROM (SELECT packageName, SUM(mobileBytes) AS mobileBytes, SUM(wifiBytes) AS wifiBytes
            FROM usageDays WHERE date BETWEEN ? AND ? GROUP BY packageName)
          LEFT JOIN usageLabels USING (packageName)
          WHERE mobileBytes + wifiBytes > 0 ORDER BY mobileBytes + wifiBytes DESC, packageName`,
        [firstDate, lastDate],
      ),
  };
}
