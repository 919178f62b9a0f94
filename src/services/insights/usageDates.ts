import type { DayScreenTime, UsagePeriod } from '../../types/insights';
import type { LocalDate } from '../../types/timeZone';
import { addCalendarDays } from '../../utils/localTime';

const DAYS_PER_WEEK = 7;

export const CURRENT_WEEK: UsagePeriod = { weekIndex: 0, dayIndex: null };
export const TODAY: UsagePeriod = { weekIndex: 0, dayIndex: DAYS_PER_WEEK - 1 };

/** Both bounds are included. */
type DateRange = [firstDate: LocalDate, lastDate: LocalDate];

/** Returns the 7 days that end `weekIndex` weeks before `date`. */
export function getWeekRange(date: LocalDate, weekIndex = 0): DateRange {
  const lastDate = addCalendarDays(date, -weekIndex * DAYS_PER_WEEK);
  return [addCalendarDays(lastDate, 1 - DAYS_PER_WEEK), lastDate];
}

export function getFirstDateOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, -2)}01`;
}

/** Returns the 7 days from `firstDate`, with 0 for those that `storedDays` lacks. */
export function fillWeek(firstDate: LocalDate, storedDays: DayScreenTime[]): DayScreenTime[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addCalendarDays(firstDate, dayIndex);
    return { date, foregroundMs: storedDays.find(day => day.date === date)?.foregroundMs ?? 0 };
  });
}
