import { createEmitter } from '../../../src/utils/createEmitter';
import type { FakeCore } from '../createFakeCore';
import { LAUNCHER_PACKAGE_NAME } from '../createFakeDisplay';

export type FakeOverlayGateway = ReturnType<typeof createFakeOverlayGateway>;

/** Mirrors OverlayController.kt. The display keeps listing the apps that are below the overlay. */
export function createFakeOverlayGateway({ display, appProcess, permissionGateway }: FakeCore) {
  const stateChanges = createEmitter();
  let activityState: 'destroyed' | 'foreground' | 'background' = 'destroyed';
  let coveredPackageNames: string[] = [];
  let isScreenPinned = false;

  function setActivityState(nextState: typeof activityState) {
    activityState = nextState;
    stateChanges.emit();
  }

  display.subscribe(({ visiblePackageNames }) => {
    // Each call of display.showApps makes a new array, and brings those apps to the front.
    if (activityState === 'foreground' && visiblePackageNames !== coveredPackageNames)
      setActivityState('background');
  });
  appProcess.subscribeToDeath(() => {
    if (activityState !== 'destroyed') setActivityState('destroyed');
  });

  return {
    async showOverlay() {
      const canStartFromBackground =
        permissionGateway.isGranted('accessibility') || permissionGateway.isGranted('overlay');
      if (activityState === 'foreground' || isScreenPinned || !canStartFromBackground) return;
      coveredPackageNames = display.getState().visiblePackageNames;
      setActivityState('foreground');
      void appProcess.sendDeviceEvent({ type: 'overlayStarted' });
    },

    hideOverlay: async () => setActivityState('destroyed'),

    async openLauncher() {
      if (!isScreenPinned) display.showApps(LAUNCHER_PACKAGE_NAME);
    },

    isOverlayVisible: () => activityState === 'foreground',
    isScreenPinned: () => isScreenPinned,
    /** Android starts no Activity of another task while an app is pinned. */
    setScreenPinned: (isPinned: boolean) => void (isScreenPinned = isPinned),
    subscribe: stateChanges.subscribe,
  };
}
