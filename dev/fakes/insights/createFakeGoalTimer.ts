import type { FakeCore } from '../createFakeCore';

/** Mirrors GoalTimer.kt. */
export function createFakeGoalTimer({ appProcess, display }: FakeCore) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function handleExpiry() {
    timer = undefined;
    if (display.getState().isScreenOn)
      void appProcess.sendDeviceEvent({ type: 'goalTimerExpired' });
  }

  appProcess.subscribeToDeath(cancelTimer);

  return {
    cancelTimer,

    startTimer(delayMs: number) {
      cancelTimer();
      timer = setTimeout(handleExpiry, delayMs);
    },

    isRunning: () => timer !== undefined,
  };
}
