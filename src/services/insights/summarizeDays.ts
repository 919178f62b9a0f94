import type { ScreenTimeIncrement } from '../../db/screenTimeRepository';
import type { TimeRange } from '../../types/insights';
import type { LocalDate, TimeZone } from '../../types/timeZone';
import { addCalendarDays, getLocalDate, getLocalInstantMs } from '../../utils/localTime';
import type { Session } from './buildSessions';
import { clipRanges, getUnionDurationMs } from './timeRanges';

// The text `insights.balance.lateNightHours` names the same hours.
const LATE_NIGHT = { startTime: '23:00', endTime: '05:00' };

interface UsageTimeline {
  sessions: Session[];
  unlockTimesMs: number[];
}

function splitAtLocalMidnight(range: TimeRange, timeZone: TimeZone) {
  const days: (TimeRange & { date: LocalDate })[] = [];
  let { startMs } = range;
  let date = getLocalDate(timeZone, startMs);
  while (startMs < range.endMs) {
    const nextDate = addCalendarDays(date, 1);
    const endMs = Math.min(getLocalInstantMs(timeZone, nextDate), range.endMs);
    days.push({ date, startMs, endMs });
    date = nextDate;
    startMs = endMs;
  }
  return days;
}

/** Totals the part of `timeline` that lies in `range`, for each local date. */
export function summarizeDays(
  timeline: UsageTimeline,
  range: TimeRange,
  timeZone: TimeZone,
): ScreenTimeIncrement {
  const increment: ScreenTimeIncrement = { appDays: [], deviceDays: [] };

  for (const { date, startMs, endMs } of splitAtLocalMidnight(range, timeZone)) {
    const sessions = clipRanges(timeline.sessions, { startMs, endMs });
    const daytimeSessions = clipRanges(sessions, {
      startMs: getLocalInstantMs(timeZone, date, LATE_NIGHT.endTime),
      endMs: getLocalInstantMs(timeZone, date, LATE_NIGHT.startTime),
    });
    const foregroundMs = getUnionDurationMs(sessions);
    increment.deviceDays.push({
      date,
      foregroundMs,
      lateNightMs: foregroundMs - getUnionDurationMs(daytimeSessions),
      unlockCount: timeline.unlockTimesMs.filter(timeMs => timeMs >= startMs && timeMs < endMs)
        .length,
    });
    for (const packageName of new Set(sessions.map(session => session.packageName))) {
      const appSessions = sessions.filter(session => session.packageName === packageName);
      increment.appDays.push({ date, packageName, foregroundMs: getUnionDurationMs(appSessions) });
    }
  }
  return increment;
}
