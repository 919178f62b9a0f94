import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { MainActivityState } from '../../../src/types/overlay';
import type { FakeCore } from '../createFakeCore';
import { LAUNCHER_PACKAGE_NAME } from '../createFakeDisplay';

/** Mirrors ActivityTracker.kt. */
export function createFakeMainActivityGateway({ display, appProcess }: FakeCore) {
  let state: MainActivityState = 'visible';
  let isResultPending = false;
  let isWindowSecure = false;

  display.subscribe(({ isScreenOn, visiblePackageNames }) => {
    const isVisible = isScreenOn && visiblePackageNames.includes(OWN_PACKAGE_NAME);
    if (isVisible === (state === 'visible')) return;
    const stoppedState = isResultPending ? 'awaitingResult' : 'hidden';
    state = isVisible ? 'visible' : stoppedState;
    isResultPending = false;
    void appProcess.sendDeviceEvent({ type: 'mainActivityChanged', state });
  });
  appProcess.subscribeToDeath(() => (isWindowSecure = false));

  return {
    getState: () => state,
    getLauncherPackageName: () => LAUNCHER_PACKAGE_NAME,
    setWindowSecure: (isSecure: boolean) => void (isWindowSecure = isSecure),

    isWindowSecure: () => isWindowSecure,

    /** Hides Quillon behind a picker or a system screen that it opened. */
    startActivityForResult(packageName: string) {
      isResultPending = true;
      display.showApps(packageName);
    },
  };
}
