import type { Settings } from '../../types/settings';
import type { LocalDate, TimeZone } from '../../types/timeZone';
import { addCalendarDays, getLocalDate, getLocalInstantMs } from '../../utils/localTime';

const WEEK_DAY_COUNT = 7;

type ScanSchedule = Pick<Settings, 'scheduledScan' | 'scanTime' | 'scanWeekday'>;

export function getPeriodDayCount({ scheduledScan }: ScanSchedule): number {
  return scheduledScan === 'weekly' ? WEEK_DAY_COUNT : 1;
}

/**
 * Returns the newest occurrence that has started by `nowMs`. An occurrence is a local date, not an
 * instant, so it stays the same one when daylight saving or travel skips or repeats its hour.
 */
export function findLatestOccurrence(
  schedule: ScanSchedule,
  timeZone: TimeZone,
  nowMs: number,
): LocalDate {
  const periodDayCount = getPeriodDayCount(schedule);
  const today = getLocalDate(timeZone, nowMs);
  const weekday = new Date(today).getUTCDay();
  const ageDayCount = (weekday - schedule.scanWeekday + WEEK_DAY_COUNT) % periodDayCount;
  const date = addCalendarDays(today, -ageDayCount);
  const hasStarted = getLocalInstantMs(timeZone, date, schedule.scanTime) <= nowMs;
  return hasStarted ? date : addCalendarDays(date, -periodDayCount);
}
