import type { AppScreenTime, UsageGoal } from '../../types/insights';
import type { UsageTracker } from './createUsageTracker';
import { findInstalledApps } from './findInstalledApps';
import type { InsightsContext } from './insightsContext';
import { getWeekRange } from './usageDates';

const MAX_DAILY_LIMIT_MIN = 24 * 60 - 1;

type UsageGoalServiceDependencies = Pick<
  InsightsContext,
  | 'appInventory'
  | 'apps'
  | 'diagnostics'
  | 'getToday'
  | 'screenTimeRepository'
  | 'usageGoalRepository'
  | 'usageHistoryRepository'
>;

export function createUsageGoalService(
  dependencies: UsageGoalServiceDependencies,
  usageTracker: UsageTracker,
) {
  const { appInventory, apps, diagnostics, getToday } = dependencies;
  const { screenTimeRepository, usageGoalRepository, usageHistoryRepository } = dependencies;

  /** The change is saved by now, so a failed check is not the caller's failure. The next pull repeats it. */
  function checkChangedGoals() {
    return usageTracker
      .checkGoals()
      .catch(error => diagnostics.recordError('insights.checkGoals', error));
  }

  async function saveGoal(goal: Omit<UsageGoal, 'notifiedOn'>) {
    await usageHistoryRepository.saveLabels(
      await findInstalledApps(appInventory, [goal.packageName]),
    );
    await usageGoalRepository.saveGoal(goal);
    await checkChangedGoals();
  }

  return {
    listGoals: () => usageGoalRepository.listGoals(getToday()),
    restoreGoal: saveGoal,

    /** The launchable apps that have no goal, the most used of the last 7 days first. */
    async listCandidateApps(): Promise<AppScreenTime[]> {
      const [installedApps, totals, goals] = await Promise.all([
        apps.listApps(),
        screenTimeRepository.listAppTotals(...getWeekRange(getToday())),
        usageGoalRepository.listGoals(getToday()),
      ]);
      const weekMsByPackage = new Map(totals.map(app => [app.packageName, app.foregroundMs]));
      return installedApps
        .filter(
          app => app.hasLauncherIcon && !goals.some(goal => goal.packageName === app.packageName),
        )
        .map(({ packageName, label }) => ({
          packageName,
          label,
          foregroundMs: weekMsByPackage.get(packageName) ?? 0,
        }))
        .sort((first, second) => second.foregroundMs - first.foregroundMs);
    },

    async setGoal(packageName: string, dailyLimitMin: number) {
      if (
        !Number.isInteger(dailyLimitMin) ||
        dailyLimitMin < 1 ||
        dailyLimitMin > MAX_DAILY_LIMIT_MIN
      ) {
        throw new RangeError(
          `dailyLimitMin must be an integer from 1 to ${MAX_DAILY_LIMIT_MIN}, got ${dailyLimitMin}`,
        );
      }
      await saveGoal({ packageName, dailyLimitMin, startedOn: getToday() });
    },

    async removeGoal(packageName: string) {
      await usageGoalRepository.deleteGoal(packageName);
      await checkChangedGoals();
    },
  };
}
