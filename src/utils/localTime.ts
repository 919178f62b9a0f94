import type { LocalDate, TimeZone } from '../types/timeZone';
import { DAY_MS } from './units';

function getUtcDate(instantMs: number): LocalDate {
  return new Date(instantMs).toISOString().slice(0, 10);
}

export function getLocalDate(timeZone: TimeZone, instantMs: number): LocalDate {
  return getUtcDate(instantMs + timeZone.getUtcOffsetMs(instantMs));
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/**
 * Returns the instant at which the local clock shows `time` (HH:mm) on `date`. A time that occurs
 * twice gives its first occurrence. A time that is skipped moves forward by the length of the gap.
 */
export function getLocalInstantMs(timeZone: TimeZone, date: LocalDate, time = '00:00'): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = timeZone.getUtcOffsetMs(wallClockMs - DAY_MS);
  const laterOffsetMs = timeZone.getUtcOffsetMs(wallClockMs + DAY_MS);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => timeZone.getUtcOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}
