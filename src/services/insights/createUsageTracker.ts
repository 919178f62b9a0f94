import type { GoalProgress } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { createMutex } from '../../utils/concurrency';
import { addCalendarDays, getLocalInstantMs } from '../../utils/localTime';
import {
  getLimitMs,
  getNextCheckDelayMs,
  hasNotified,
  isGoalExceeded,
  MIN_CHECK_DELAY_MS,
} from './goalRules';
import type { InsightsContext } from './insightsContext';
import { pullDataUsage, type DataUsagePullDependencies } from './pullDataUsage';
import { pullScreenTime, type ScreenTimePullDependencies } from './pullScreenTime';

const RETENTION_DAYS = 365;

type UsageTrackerDependencies = ScreenTimePullDependencies &
  DataUsagePullDependencies &
  Pick<
    InsightsContext,
    | 'formatters'
    | 'getToday'
    | 'goalTimer'
    | 'i18n'
    | 'notifications'
    | 'permissions'
    | 'usageGoalRepository'
  >;

export type UsageTracker = ReturnType<typeof createUsageTracker>;

/** Copies Android's usage into the database, and notifies about the goals that it exceeds. */
export function createUsageTracker(dependencies: UsageTrackerDependencies) {
  const { clock, formatters, getToday, goalTimer, i18n, notifications, permissions } = dependencies;
  const { timeZone, usageGoalRepository, usageHistoryRepository } = dependencies;
  // Separate, so that a slow traffic query cannot delay a goal's notification.
  const runScreenTimeExclusive = createMutex();
  const runDataUsageExclusive = createMutex();

  /** Stores the date first, so that a process killed in between cannot notify twice. */
  async function notifyGoalExceeded(goal: GoalProgress, today: LocalDate) {
    const { packageName } = goal;
    await usageGoalRepository.setNotifiedOn(packageName, today);
    try {
      await notifications.showNotification({
        id: `usageGoal:${packageName}`,
        kind: 'usageGoals',
        title: i18n.t('insights.notification.title', { name: goal.label }),
        body: i18n.t('insights.notification.body', {
          limit: formatters.formatDuration(getLimitMs(goal)),
        }),
        target: { screen: 'appUsage', packageName },
      });
    } catch (error) {
      await usageGoalRepository.clearNotifiedOn(packageName);
      throw error;
    }
  }

  async function updateScreenTime() {
    await pullScreenTime(dependencies);
    const today = getToday();
    const goals = await usageGoalRepository.listGoals(today);
    if (goals.length === 0) return;
    const midnightMs = getLocalInstantMs(timeZone, addCalendarDays(today, 1));
    // The timer starts first, so that it also retries a notification that fails.
    goalTimer.startTimer(getNextCheckDelayMs(goals, today, midnightMs - clock.getNow().getTime()));
    for (const goal of goals) {
      if (isGoalExceeded(goal) && !hasNotified(goal, today)) await notifyGoalExceeded(goal, today);
    }
  }

  return {
    /** Does nothing without usage access. */
    async pullUsage() {
      if (!(await permissions.checkPermission('usageAccess'))) return;
      await runScreenTimeExclusive(updateScreenTime);
      await runDataUsageExclusive(() => pullDataUsage(dependencies));
    },

    /** Pulls screen time only, and only if there is a goal. */
    checkGoals: () =>
      runScreenTimeExclusive(async () => {
        const goals = await usageGoalRepository.listGoals(getToday());
        if (goals.length === 0 || !(await permissions.checkPermission('usageAccess')))
          return goalTimer.cancelTimer();
        // Retries a pull that fails. One that succeeds replaces this timer.
        goalTimer.startTimer(MIN_CHECK_DELAY_MS);
        await updateScreenTime();
      }),

    deleteExpiredHistory: () =>
      usageHistoryRepository.deleteHistoryBefore(addCalendarDays(getToday(), -RETENTION_DAYS)),
  };
}
