import type { Clock } from '../../types/clock';
import type { TransferProgress } from '../../types/speedTest';
import { runWithTimeout, throwIfAborted, TimeoutError } from '../../utils/cancellation';
import { sumBy } from '../../utils/collections';
import { KILOBYTE, MEGABYTE, SECOND_MS } from '../../utils/units';

const PHASE_DURATION_MS = 10 * SECOND_MS;
/** How long the requests that are in flight at the end of the phase may take to complete. */
const DRAIN_TIMEOUT_MS = 5 * SECOND_MS;
const PROGRESS_INTERVAL_MS = 250;

/** One for each parallel stream. They differ, so that the streams do not all idle between requests at once. */
const TARGET_REQUEST_DURATIONS_MS = [700, 900, 1100, 1300];
const FIRST_REQUEST_BYTES = 8 * KILOBYTE;
const MIN_REQUEST_BYTES = 2 * KILOBYTE;
export const MAX_REQUEST_BYTES = 25 * MEGABYTE;
const MAX_GROWTH_FACTOR = 4;

interface ThroughputOptions {
  clock: Pick<Clock, 'getUptime'>;
  signal: AbortSignal;
  sendRequest(byteCount: number, signal: AbortSignal): Promise<void>;
  onProgress(progress: TransferProgress): void;
}

function computeMbps(byteCount: number, durationMs: number): number {
  return (byteCount * 8) / (durationMs / SECOND_MS) / 1_000_000;
}

function getNextByteCount(byteCount: number, durationMs: number, targetDurationMs: number) {
  const factor = Math.min(targetDurationMs / durationMs, MAX_GROWTH_FACTOR);
  return Math.min(Math.max(Math.round(byteCount * factor), MIN_REQUEST_BYTES), MAX_REQUEST_BYTES);
}

/**
 * Resolves with the Mbps of one direction over 10 s. Only completed requests count, because sent
 * bytes can still be in a socket buffer. A request that spans the end of the phase is left to
 * complete, and counts in proportion to its time inside the phase.
 * After a rejection, the caller must abort `signal` to stop the remaining streams.
 */
export async function measureThroughput(options: ThroughputOptions): Promise<number> {
  const { clock, sendRequest, onProgress } = options;
  const phaseStartMs = clock.getUptime().elapsedMs;
  const getElapsedMs = () => clock.getUptime().elapsedMs - phaseStartMs;
  const streams = TARGET_REQUEST_DURATIONS_MS.map(targetDurationMs => ({
    targetDurationMs,
    confirmedBytes: 0,
    currentMbps: 0,
    isFinished: false,
  }));

  async function runStream(stream: (typeof streams)[number], signal: AbortSignal) {
    let byteCount = FIRST_REQUEST_BYTES;
    for (let startMs = getElapsedMs(); startMs < PHASE_DURATION_MS; startMs = getElapsedMs()) {
      await sendRequest(byteCount, signal);
      throwIfAborted(signal);
      const durationMs = Math.max(getElapsedMs() - startMs, 1);
      stream.confirmedBytes += byteCount * Math.min((PHASE_DURATION_MS - startMs) / durationMs, 1);
      stream.currentMbps = computeMbps(byteCount, durationMs);
      byteCount = getNextByteCount(byteCount, durationMs, stream.targetDurationMs);
    }
    stream.isFinished = true;
  }

  function reportProgress() {
    onProgress({
      fraction: Math.min(getElapsedMs() / PHASE_DURATION_MS, 1),
      currentMbps: sumBy(streams, stream => stream.currentMbps),
    });
  }

  reportProgress();
  const progressTimer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  try {
    await runWithTimeout(
      signal => Promise.all(streams.map(stream => runStream(stream, signal))),
      PHASE_DURATION_MS + DRAIN_TIMEOUT_MS,
      options.signal,
    );
  } catch (error) {
    // A stalled connection leaves the link to the others, so one finished stream is a valid result.
    const isValid = error instanceof TimeoutError && streams.some(stream => stream.isFinished);
    if (!isValid) throw error;
  } finally {
    clearInterval(progressTimer);
  }
  const confirmedBytes = sumBy(streams, stream => stream.confirmedBytes);
  return computeMbps(confirmedBytes, PHASE_DURATION_MS);
}
