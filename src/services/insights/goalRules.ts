import type { DayScreenTime, GoalProgress, UsageGoal } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { addCalendarDays } from '../../utils/localTime';
import { MINUTE_MS, SECOND_MS } from '../../utils/units';

/** Bounds both the rate of checks and the lateness of a notification. */
export const MIN_CHECK_DELAY_MS = 30 * SECOND_MS;

export interface GoalRecord {
  keptDayCount: number;
  dayCount: number;
}

export function getLimitMs(goal: Pick<UsageGoal, 'dailyLimitMin'>): number {
  return goal.dailyLimitMin * MINUTE_MS;
}

export function isGoalExceeded(goal: GoalProgress): boolean {
  return goal.todayMs > getLimitMs(goal);
}

/** Travel to the west can set the date back to one that has had its notification. */
export function hasNotified({ notifiedOn }: UsageGoal, today: LocalDate): boolean {
  return notifiedOn === today || notifiedOn === addCalendarDays(today, 1);
}

/** Returns the shortest time in which any of `goals` can come to need a notification. */
export function getNextCheckDelayMs(
  goals: GoalProgress[],
  today: LocalDate,
  untilMidnightMs: number,
): number {
  const remainingTimesMs = goals.map(goal =>
    hasNotified(goal, today) ? untilMidnightMs + getLimitMs(goal) : getLimitMs(goal) - goal.todayMs,
  );
  return Math.max(Math.min(...remainingTimesMs) + SECOND_MS, MIN_CHECK_DELAY_MS);
}

/** Counts those of `days` on which the current limit applied. Today is kept until it is exceeded. */
export function getGoalRecord(goal: UsageGoal, days: DayScreenTime[]): GoalRecord {
  const goalDays = days.filter(day => day.date >= goal.startedOn);
  return {
    keptDayCount: goalDays.filter(day => day.foregroundMs <= getLimitMs(goal)).length,
    dayCount: goalDays.length,
  };
}
