import type { DataUsageCursor, DayTraffic } from '../../db/dataUsageRepository';
import type { NetworkType, TimeRange } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { addCalendarDays, getLocalDate, getLocalInstantMs } from '../../utils/localTime';
import { DAY_MS, HOUR_MS } from '../../utils/units';
import { attributeTraffic, listSourcePackageNames } from './attributeTraffic';
import { findInstalledApps } from './findInstalledApps';
import type { InsightsContext } from './insightsContext';
import { getFirstDateOfMonth } from './usageDates';

const NETWORK_TYPES: NetworkType[] = ['mobile', 'wifi'];
const MAX_BACKFILL_MS = 45 * DAY_MS;
/** A day's traffic changes until the bucket that spans its end has closed and has been recorded. */
const FINALIZATION_DELAY_MS = 3 * HOUR_MS;

export type DataUsagePullDependencies = Pick<
  InsightsContext,
  | 'appInventory'
  | 'clock'
  | 'dataUsageRepository'
  | 'timeZone'
  | 'usageGateway'
  | 'usageHistoryRepository'
>;

async function findFirstDay(
  { dataUsageRepository, timeZone }: DataUsagePullDependencies,
  nowMs: number,
): Promise<DataUsageCursor> {
  const cursor = await dataUsageRepository.findCursor();
  if (cursor && cursor.startMs <= nowMs && cursor.startMs > nowMs - MAX_BACKFILL_MS) return cursor;
  const date = getFirstDateOfMonth(getLocalDate(timeZone, nowMs));
  return { date, startMs: getLocalInstantMs(timeZone, date) };
}

async function readDayTraffic(
  { dataUsageRepository, usageGateway }: DataUsagePullDependencies,
  { date, startMs, endMs }: TimeRange & { date: LocalDate },
  vpnPackageNames: string[],
): Promise<DayTraffic[]> {
  const storedSources = await dataUsageRepository.listSourceTotals(date, date);
  return Promise.all(
    NETWORK_TYPES.map(async networkType => {
      const traffic = await usageGateway.queryTraffic(networkType, startMs, endMs);
      const storedBytes = new Map(
        storedSources.map(source => [source.sourceId, source[`${networkType}Bytes`]]),
      );
      const bytesBySource = attributeTraffic(traffic, vpnPackageNames, storedBytes);
      return { date, networkType, deviceBytes: traffic.deviceBytes, bytesBySource };
    }),
  );
}

/** A source with stored traffic already has its label. */
async function saveNewSourceLabels(
  { appInventory, dataUsageRepository, usageHistoryRepository }: DataUsagePullDependencies,
  days: DayTraffic[],
  lastDate: LocalDate,
) {
  const sourceIds = new Set(days.flatMap(day => [...day.bytesBySource.keys()]));
  for (const { sourceId } of await dataUsageRepository.listSourceTotals(lastDate, lastDate))
    sourceIds.delete(sourceId);
  const sourceLabels = await Promise.all(
    [...sourceIds].map(async sourceId => {
      const apps = await findInstalledApps(appInventory, listSourcePackageNames(sourceId));
      return { packageName: sourceId, label: apps.map(app => app.label).join(', ') };
    }),
  );
  await usageHistoryRepository.saveLabels(sourceLabels.filter(({ label }) => label !== ''));
}

/**
 * Replaces the traffic of each day since the last pull. Android counts in buckets of about two
 * hours, so shorter increments would be estimates. Each day starts where the previous one ended,
 * also after a change of time zone. Calls must not overlap.
 */
export async function pullDataUsage(dependencies: DataUsagePullDependencies) {
  const { clock, dataUsageRepository, timeZone, usageGateway } = dependencies;
  const nowMs = clock.getNow().getTime();
  const vpnPackageNames = await usageGateway.listVpnPackageNames();
  const days: DayTraffic[] = [];
  let day = await findFirstDay(dependencies, nowMs);
  let cursor = day;

  while (day.startMs <= nowMs) {
    const nextDate = addCalendarDays(day.date, 1);
    const endMs = Math.max(day.startMs, getLocalInstantMs(timeZone, nextDate));
    days.push(...(await readDayTraffic(dependencies, { ...day, endMs }, vpnPackageNames)));
    if (day.startMs <= nowMs - FINALIZATION_DELAY_MS) cursor = day;
    day = { date: nextDate, startMs: endMs };
  }
  await saveNewSourceLabels(dependencies, days, cursor.date);
  await dataUsageRepository.replaceTraffic(days, cursor);
}
