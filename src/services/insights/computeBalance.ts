import type { DeviceDay } from '../../types/insights';
import { sumBy } from '../../utils/collections';
import type { GoalRecord } from './goalRules';

/** With fewer days in either week, a comparison says more about the weekday than about a trend. */
const MIN_COMPARABLE_DAY_COUNT = 3;

/** Daily averages. A figure is null while there are too few days for it. */
export interface Balance {
  /** Negative if screen time has fallen since the previous week. */
  changeMs: number | null;
  unlockCount: number | null;
  lateNightMs: number | null;
  goalRecord: GoalRecord;
}

export function getDailyAverage(
  days: DeviceDay[],
  field: Exclude<keyof DeviceDay, 'date'>,
): number {
  return sumBy(days, day => day[field]) / Math.max(days.length, 1);
}

export function computeBalance(
  week: DeviceDay[],
  previousWeek: DeviceDay[],
  goalRecords: GoalRecord[],
): Balance {
  const isComparable = Math.min(week.length, previousWeek.length) >= MIN_COMPARABLE_DAY_COUNT;
  return {
    changeMs: isComparable
      ? getDailyAverage(week, 'foregroundMs') - getDailyAverage(previousWeek, 'foregroundMs')
      : null,
    unlockCount: week.length > 0 ? getDailyAverage(week, 'unlockCount') : null,
    lateNightMs: week.length > 0 ? getDailyAverage(week, 'lateNightMs') : null,
    goalRecord: {
      keptDayCount: sumBy(goalRecords, record => record.keptDayCount),
      dayCount: sumBy(goalRecords, record => record.dayCount),
    },
  };
}
