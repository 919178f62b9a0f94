import { createStoredValue } from '../../db/createStoredValue';
import type { Uptime } from '../../types/clock';
import type { AttemptOutcome, AttemptStatus, SecretName } from '../../types/secrets';
import { waitForDelay } from '../../utils/cancellation';
import { createLazyValue, createMutex } from '../../utils/concurrency';
import { createEmitter } from '../../utils/createEmitter';
import { MINUTE_MS, SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';

const ATTEMPTS_PER_BLOCK = 5;
const FIRST_BLOCK_MS = 30 * SECOND_MS;
const MAX_BLOCK_MS = 10 * MINUTE_MS;
// Killing the app erases an attempt that is counted only in memory, so the delay comes first.
const UNSTORED_ATTEMPT_DELAY_MS = 30 * SECOND_MS;

interface Interval {
  startedAt: Uptime;
  durationMs: number;
}

interface AttemptRecord {
  failedAttempts: number;
  block: Interval | null;
}

const EMPTY_RECORD: AttemptRecord = { failedAttempts: 0, block: null };

function addFailure(record: AttemptRecord, now: Uptime): AttemptRecord {
  const failedAttempts = record.failedAttempts + 1;
  if (failedAttempts % ATTEMPTS_PER_BLOCK !== 0) return { failedAttempts, block: null };
  const blockIndex = failedAttempts / ATTEMPTS_PER_BLOCK - 1;
  const durationMs = Math.min(FIRST_BLOCK_MS * 2 ** blockIndex, MAX_BLOCK_MS);
  return { failedAttempts, block: { startedAt: now, durationMs } };
}

function getRemainingMs(interval: Interval | null, now: Uptime): number {
  if (interval === null) return 0;
  const { startedAt, durationMs } = interval;
  const isSameBoot = now.bootCount === startedAt.bootCount && now.elapsedMs >= startedAt.elapsedMs;
  // The time that passed before a reboot is unknown, so the interval starts again at boot.
  const elapsedMs = isSameBoot ? now.elapsedMs - startedAt.elapsedMs : now.elapsedMs;
  return Math.max(0, durationMs - elapsedMs);
}

export type AttemptLimiter = ReturnType<typeof createAttemptLimiter>;

/** Blocks entry after every fifth wrong attempt. Create one instance for each `name`. */
export function createAttemptLimiter(
  { database, clock, diagnostics }: Pick<ServiceContext, 'database' | 'clock' | 'diagnostics'>,
  name: SecretName,
) {
  const storedRecord = createStoredValue<AttemptRecord>(database, `attempts.${name}`);
  const statusChanges = createEmitter();
  const runExclusive = createMutex();
  let record = EMPTY_RECORD;
  let delay: Interval | null = null;

  const loadStatus = createLazyValue(async () => {
    record = (await storedRecord.readValue()) ?? EMPTY_RECORD;
    statusChanges.emit();
  }).getValue;

  function getStatus(): AttemptStatus {
    const now = clock.getUptime();
    const counts = {
      failedAttempts: record.failedAttempts,
      remainingAttempts: ATTEMPTS_PER_BLOCK - (record.failedAttempts % ATTEMPTS_PER_BLOCK),
    };
    if (delay) return { ...counts, state: 'delayed', remainingMs: getRemainingMs(delay, now) };
    const remainingMs = getRemainingMs(record.block, now);
    return { ...counts, state: remainingMs > 0 ? 'blocked' : 'open', remainingMs };
  }

  async function tryStoreRecord(nextRecord: AttemptRecord): Promise<boolean> {
    try {
      await storedRecord.writeValue(nextRecord);
      return true;
    } catch (error) {
      diagnostics.recordError('attempts.storeFailed', error);
      return false;
    }
  }

  async function delayUnstoredAttempt() {
    delay = { startedAt: clock.getUptime(), durationMs: UNSTORED_ATTEMPT_DELAY_MS };
    statusChanges.emit();
    await waitForDelay(UNSTORED_ATTEMPT_DELAY_MS);
    delay = null;
  }

  async function clearRecord() {
    if (record.failedAttempts === 0) return;
    record = EMPTY_RECORD;
    await tryStoreRecord(record);
  }

  function updateRecord<Result>(update: () => Promise<Result>): Promise<Result> {
    return runExclusive(() => loadStatus().then(update).finally(statusChanges.emit));
  }

  return {
    /** Call it in `recoverState`: `getStatus` reports no failures until it resolves. */
    loadStatus,
    getStatus,
    subscribe: statusChanges.subscribe,

    /** Stores the attempt as wrong before it calls `verify`. Simultaneous attempts run in turn. */
    runAttempt: (verify: () => Promise<boolean>) =>
      updateRecord(async (): Promise<AttemptOutcome> => {
        if (getStatus().state === 'blocked') return 'blocked';
        const isStored = await tryStoreRecord(addFailure(record, clock.getUptime()));
        if (!isStored) await delayUnstoredAttempt();
        // Counted in memory only afterwards, so that a correct fifth attempt shows no countdown.
        const isCorrect = await verify().finally(() => {
          record = addFailure(record, clock.getUptime());
        });
        if (!isCorrect) return 'rejected';
        await clearRecord();
        return 'accepted';
      }),

    /** Call it after a fingerprint has matched. It clears the failures, but never ends a block. */
    acceptBiometricMatch: () =>
      updateRecord(async (): Promise<AttemptOutcome> => {
        if (getStatus().state === 'blocked') return 'blocked';
        await clearRecord();
        return 'accepted';
      }),

    /** Also ends a block, so call it only when the secret has been removed or replaced. */
    resetAttempts: () => updateRecord(clearRecord),
  };
}
