import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Connection } from '../../types/connectivity';
import type { UpdateCheck, UpdateFailure } from '../../types/definitions';
import { DAY_MS, HOUR_MS, MEGABYTE } from '../../utils/units';

const MAX_METERED_DOWNLOAD_BYTES = 2 * MEGABYTE;
const MAX_CURRENT_AGE_DAYS = 14;
const TRANSIENT_FAILURES: UpdateFailure[] = ['offline', 'unreachable', 'incompleteDownload'];

export function needsUnmeteredNetwork(sizeBytes: number, connection: Connection): boolean {
  return connection.isMetered && sizeBytes > MAX_METERED_DOWNLOAD_BYTES;
}

export function assessAge(builtAt: string, now: Date) {
  const ageDays = Math.max(0, differenceInCalendarDays(now, builtAt));
  return { ageDays, isOutdated: ageDays > MAX_CURRENT_AGE_DAYS };
}

export function isCheckDue(lastCheck: UpdateCheck | null, now: Date, connection: Connection) {
  if (connection.type === 'none') return false;
  if (!lastCheck) return true;
  const { outcome, checkedAt } = lastCheck;
  if (outcome.result === 'deferred' && !connection.isMetered) return true;
  const isTransient = outcome.result === 'failed' && TRANSIENT_FAILURES.includes(outcome.reason);
  const elapsedMs = now.getTime() - Date.parse(checkedAt);
  // A negative time means that the clock was set back.
  return elapsedMs < 0 || elapsedMs >= (isTransient ? HOUR_MS : DAY_MS);
}
