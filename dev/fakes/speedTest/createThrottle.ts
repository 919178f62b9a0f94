import { throwIfAborted, waitForDelay } from '../../../src/utils/cancellation';

/** The link time that one transfer takes before the next one has its turn. */
const TIME_SLICE_MS = 25;

/**
 * One direction of a link. All concurrent transfers share its rate.
 * Up to `burstMs` of unused link time is kept, which makes up for a late timer.
 */
export function createThrottle(getMbps: () => number, burstMs = 0) {
  let busyUntilMs = 0;

  return {
    /** Resolves when `byteCount` bytes have crossed the link. */
    async passBytes(byteCount: number, signal: AbortSignal) {
      let remainingBytes = byteCount;
      while (remainingBytes > 0) {
        throwIfAborted(signal);
        const bytesPerMs = (getMbps() * 1000) / 8;
        const sliceBytes = Math.min(remainingBytes, bytesPerMs * TIME_SLICE_MS);
        busyUntilMs = Math.max(busyUntilMs, Date.now() - burstMs) + sliceBytes / bytesPerMs;
        remainingBytes -= sliceBytes;
        const delayMs = Math.ceil(busyUntilMs - Date.now());
        if (delayMs > 0) await waitForDelay(delayMs, signal);
      }
    },
  };
}
