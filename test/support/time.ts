import { setImmediate } from 'node:timers/promises';

const TIMER_STEP_MS = 50;

/** Lets every settled promise run its callbacks. No fake time passes. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Advances Jest's fake timers until `promise` settles, and returns its result. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await flushPromises();
  while (!isSettled) await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
  return promise;
}
