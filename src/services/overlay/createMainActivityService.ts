import type { Unsubscribe } from '../../types/common';
import type { MainActivityState } from '../../types/overlay';
import { createEmitter } from '../../utils/createEmitter';
import { MINUTE_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';

/** A longer stay on a picker or a system screen counts as leaving Quillon. */
const RESULT_TIMEOUT_MS = 3 * MINUTE_MS;

export type MainActivityService = ReturnType<typeof createMainActivityService>;

/** Follows the main Activity alone. React Native's AppState also reports the overlay's Activity. */
export function createMainActivityService({
  mainActivityGateway,
  clock,
  changes,
}: Pick<ServiceContext, 'mainActivityGateway' | 'clock' | 'changes'>) {
  const exits = createEmitter<{ exitUptimeMs: number }>();
  let state = mainActivityGateway.getState();
  let stateUptimeMs = clock.getUptime().elapsedMs;
  let secureWindowCount = 0;
  let visiblePackageNames: string[] = [];

  function emitExit() {
    exits.emit({ exitUptimeMs: state === 'visible' ? clock.getUptime().elapsedMs : stateUptimeMs });
  }

  function emitExitIfOnLauncher() {
    if (state !== 'awaitingResult') return;
    const launcherPackageName = mainActivityGateway.getLauncherPackageName();
    if (visiblePackageNames.some(packageName => packageName === launcherPackageName)) emitExit();
  }

  return {
    isVisible: () => state === 'visible',

    /** Reports that the user left Quillon or turned the screen off. One exit can be reported twice. */
    subscribeToExit: exits.subscribe,

    /** Keeps FLAG_SECURE set until every caller has released it. */
    acquireSecureWindow(): Unsubscribe {
      secureWindowCount += 1;
      mainActivityGateway.setWindowSecure(true);
      return () => {
        secureWindowCount -= 1;
        mainActivityGateway.setWindowSecure(secureWindowCount > 0);
      };
    },

    handleStateChanged(nextState: MainActivityState) {
      const { elapsedMs } = clock.getUptime();
      // Timers do not run behind another app, so the timeout is checked on return.
      if (state === 'awaitingResult' && elapsedMs - stateUptimeMs >= RESULT_TIMEOUT_MS) emitExit();
      state = nextState;
      stateUptimeMs = elapsedMs;
      if (state === 'visible') visiblePackageNames = [];
      if (state === 'hidden') emitExit();
      // After Home on a system dialog, the launcher is reported before the Activity stops.
      emitExitIfOnLauncher();
      changes.emit('overlay');
    },

    handleVisibleAppsChanged(packageNames: string[]) {
      visiblePackageNames = packageNames;
      emitExitIfOnLauncher();
    },

    handleScreenOff: emitExit,
  };
}
