import { HOUR_MS } from '../../src/utils/units';
import type { PhoneState } from './createPhoneState';

/** Follows `Date.now`, so Jest's fake timers move it too. */
export function createFakeClock(phoneState: PhoneState) {
  const state = phoneState.defineSection('clock', {
    wallOffsetMs: 0,
    bootedAtMs: Date.now() - HOUR_MS,
    bootCount: 1,
  });

  return {
    getNow: () => new Date(Date.now() + state.wallOffsetMs),
    getUptime: () => ({ elapsedMs: Date.now() - state.bootedAtMs, bootCount: state.bootCount }),

    /** Lets time pass with no timer firing, as in deep sleep. */
    advanceTime(durationMs: number) {
      state.wallOffsetMs += durationMs;
      state.bootedAtMs -= durationMs;
    },

    /** Changes the date as a user can in Settings. Uptime is unaffected. */
    setWallClock(date: Date) {
      state.wallOffsetMs = date.getTime() - Date.now();
    },

    restartUptime() {
      state.bootedAtMs = Date.now();
      state.bootCount += 1;
    },
  };
}
