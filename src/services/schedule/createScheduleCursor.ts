import { createStoredValue } from '../../db/createStoredValue';
import type { LocalDate } from '../../types/timeZone';
import { createMutex } from '../../utils/concurrency';
import { addCalendarDays, getLocalDate } from '../../utils/localTime';
import type { ServiceContext } from '../serviceContext';
import { findLatestOccurrence } from './scanOccurrences';

// Time zones span 26 hours, so travel can move the local date back by two days.
const MAX_TRAVEL_DAY_COUNT = 2;

interface ScheduleCursor {
  /** The settings that `handledDate` belongs to. */
  scheduleKey: string;
  /** The newest occurrence that needs no more work. */
  handledDate: LocalDate;
  /** Consecutive attempts at the due occurrence that failed, made no progress or were killed. */
  attemptCount: number;
}

export type ScheduleCursorDependencies = Pick<
  ServiceContext,
  'clock' | 'database' | 'scan' | 'settings' | 'timeZone'
>;

/** Stores how far the schedule has been handled. */
export function createScheduleCursor({
  clock,
  database,
  scan,
  settings,
  timeZone,
}: ScheduleCursorDependencies) {
  const storedCursor = createStoredValue<ScheduleCursor>(database, 'scanScheduleCursor');
  const runExclusive = createMutex();

  /** Returns a cursor for which no occurrence is due. */
  function createCurrentCursor(): ScheduleCursor {
    const schedule = settings.getSettings();
    return {
      scheduleKey: [schedule.scheduledScan, schedule.scanWeekday, schedule.scanTime].join(' '),
      handledDate: findLatestOccurrence(schedule, timeZone, clock.getNow().getTime()),
      attemptCount: 0,
    };
  }

  async function resetCursor(): Promise<ScheduleCursor> {
    const cursor = createCurrentCursor();
    await storedCursor.writeValue(cursor);
    await scan.cancelPausedScan();
    return cursor;
  }

  /** A changed schedule starts from now. So does a clock set far back, which would suspend scans. */
  async function loadCursor(): Promise<ScheduleCursor> {
    const cursor = await storedCursor.readValue();
    const today = getLocalDate(timeZone, clock.getNow().getTime());
    const isValid =
      cursor?.scheduleKey === createCurrentCursor().scheduleKey &&
      cursor.handledDate <= addCalendarDays(today, MAX_TRAVEL_DAY_COUNT);
    return isValid ? cursor : resetCursor();
  }

  return {
    readCursor: () => runExclusive(loadCursor),
    markOccurrenceHandled: () => runExclusive(resetCursor),
    setAttemptCount: (attemptCount: number) =>
      runExclusive(async () => storedCursor.writeValue({ ...(await loadCursor()), attemptCount })),
  };
}
