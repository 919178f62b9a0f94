import type { UsagePeriod } from '../../types/insights';
import { sumBy } from '../../utils/collections';
import { addCalendarDays } from '../../utils/localTime';
import { listSourcePackageNames } from './attributeTraffic';
import { computeBalance, getDailyAverage } from './computeBalance';
import { getGoalRecord } from './goalRules';
import type { InsightsContext } from './insightsContext';
import { CURRENT_WEEK, fillWeek, getFirstDateOfMonth, getWeekRange } from './usageDates';

type UsageReportDependencies = Pick<
  InsightsContext,
  | 'appInventory'
  | 'changes'
  | 'dataUsageRepository'
  | 'getToday'
  | 'screenTimeRepository'
  | 'usageGoalRepository'
  | 'usageHistoryRepository'
>;

type UsageReportService = ReturnType<typeof createUsageReportService>;
export type ScreenTimeReport = Awaited<ReturnType<UsageReportService['getScreenTime']>>;
export type AppUsageReport = Awaited<ReturnType<UsageReportService['getAppUsage']>>;

/** Reads the stored usage in the shapes that the screens show. */
export function createUsageReportService(dependencies: UsageReportDependencies) {
  const { appInventory, changes, getToday, dataUsageRepository, screenTimeRepository } =
    dependencies;
  const { usageGoalRepository, usageHistoryRepository } = dependencies;
  let selectedPeriod = CURRENT_WEEK;

  async function listAppWeek(packageName: string) {
    const [firstDate, lastDate] = getWeekRange(getToday());
    return fillWeek(
      firstDate,
      await screenTimeRepository.listAppDays(packageName, firstDate, lastDate),
    );
  }

  /** This month's traffic. */
  async function getDataUsage() {
    const today = getToday();
    const firstDate = getFirstDateOfMonth(today);
    const [cursor, total, sources] = await Promise.all([
      dataUsageRepository.findCursor(),
      dataUsageRepository.getDeviceTotal(firstDate, today),
      dataUsageRepository.listSourceTotals(firstDate, today),
    ]);
    return { hasPulled: cursor !== null, total, sources };
  }

  async function getAppDataUsage(packageName: string) {
    const sources = (await getDataUsage()).sources.filter(source =>
      listSourcePackageNames(source.sourceId).includes(packageName),
    );
    return {
      mobileBytes: sumBy(sources, source => source.mobileBytes),
      wifiBytes: sumBy(sources, source => source.wifiBytes),
      /** Names the apps of a shared uid, whose traffic Android cannot tell apart. */
      sharedLabel: sources.find(source => source.sourceId !== packageName)?.label ?? null,
    };
  }

  return {
    getDataUsage,

    /** The selection outlives the screen, so it is still there on the way back from an app's page. */
    selectPeriod(period: UsagePeriod) {
      selectedPeriod = period;
      changes.emit('usage');
    },

    async getScreenTime(period = selectedPeriod) {
      const today = getToday();
      const [firstDate, lastDate] = getWeekRange(today, period.weekIndex);
      const selectedDate =
        period.dayIndex === null ? null : addCalendarDays(firstDate, period.dayIndex);
      const [cursor, deviceDays, apps, hasEarlierWeek] = await Promise.all([
        screenTimeRepository.findCursor(),
        screenTimeRepository.listDeviceDays(firstDate, lastDate),
        screenTimeRepository.listAppTotals(selectedDate ?? firstDate, selectedDate ?? lastDate),
        screenTimeRepository.hasScreenTimeBefore(firstDate),
      ]);
      const days = fillWeek(firstDate, deviceDays);
      return {
        hasPulled: cursor !== null,
        period,
        today,
        firstDate,
        lastDate,
        days,
        selectedDay: days.find(day => day.date === selectedDate),
        dailyAverageMs: getDailyAverage(deviceDays, 'foregroundMs'),
        apps,
        hasEarlierWeek,
      };
    },

    /** The averages leave out today, whose unfinished total would always look like an improvement. */
    async getBalance() {
      const today = getToday();
      const yesterday = addCalendarDays(today, -1);
      const [week, previousWeek, goals] = await Promise.all([
        screenTimeRepository.listDeviceDays(...getWeekRange(yesterday)),
        screenTimeRepository.listDeviceDays(...getWeekRange(yesterday, 1)),
        usageGoalRepository.listGoals(today),
      ]);
      const goalRecords = await Promise.all(
        goals.map(async goal => getGoalRecord(goal, await listAppWeek(goal.packageName))),
      );
      return computeBalance(week, previousWeek, goalRecords);
    },

    async getAppUsage(packageName: string) {
      const today = getToday();
      const [app, storedLabel, days, deviceDays, goals, dataUsage] = await Promise.all([
        appInventory.getApp(packageName),
        usageHistoryRepository.findLabel(packageName),
        listAppWeek(packageName),
        screenTimeRepository.listDeviceDays(...getWeekRange(today)),
        usageGoalRepository.listGoals(today),
        getAppDataUsage(packageName),
      ]);
      const weekMs = sumBy(days, day => day.foregroundMs);
      return {
        packageName,
        label: app?.label ?? storedLabel ?? packageName,
        isInstalled: app !== null,
        today,
        days,
        weekMs,
        dailyAverageMs: weekMs / Math.max(deviceDays.length, 1),
        goal: goals.find(goal => goal.packageName === packageName) ?? null,
        dataUsage,
      };
    },
  };
}
