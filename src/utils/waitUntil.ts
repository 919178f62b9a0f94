import { waitForDelay } from './cancellation';

const POLL_INTERVAL_MS = 100;

/** Polls `isMet`. Resolves with false if it is still false after `timeoutMs`. */
export async function waitUntil(isMet: () => Promise<boolean> | boolean, timeoutMs: number) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    if (await isMet()) return true;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  return isMet();
}
