import { useLocale } from '../../hooks/useLocale';
import { getLimitMs, isGoalExceeded } from '../../services/insights/goalRules';
import type { GoalProgress } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { addCalendarDays } from '../../utils/localTime';

/** `useLocale` with the formatters for usage. */
export function useUsageText() {
  const locale = useLocale();
  const { t, formatDuration, formatWallClock } = locale;

  function formatScreenTime(durationMs: number): string {
    return durationMs === 0
      ? t('common.duration.minutes', { minutes: 0 })
      : formatDuration(durationMs);
  }

  return {
    ...locale,
    formatScreenTime,

    formatDay(date: LocalDate, today: LocalDate): string {
      if (date === today) return t('insights.today');
      if (date === addCalendarDays(today, -1)) return t('insights.yesterday');
      return formatWallClock(date, { weekday: 'long', day: 'numeric', month: 'short' });
    },

    formatDateRange: (firstDate: LocalDate, lastDate: LocalDate) =>
      [firstDate, lastDate]
        .map(date => formatWallClock(date, { day: 'numeric', month: 'short' }))
        .join(' – '),

    describeGoal: (goal: GoalProgress) =>
      isGoalExceeded(goal)
        ? t('insights.goals.exceeded', { limit: formatDuration(getLimitMs(goal)) })
        : t('insights.goals.remaining', {
            duration: formatScreenTime(getLimitMs(goal) - goal.todayMs),
          }),
  };
}
