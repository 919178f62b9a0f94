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
  let wasVisible = false;

  function reportVisibility() {
    const isVisible = activityState === 'foreground' && display.getState().isScreenOn;
    if (isVisible === wasVisible) return;
    wasVisible = isVisible;
    void appProcess.sendDeviceEvent({ type: 'overlayActivityChanged', isVisible });
  }

  function setActivityState(nextState: typeof activityState) {
    activityState = nextState;
    reportVisibility();
    stateChanges.emit();
  }

  display.subscribe(({ visiblePackageNames }) => {
    // Each call of display.showApps makes a new array, and brings those apps to the front.
    if (activityState === 'foreground' && visiblePackageNames !== coveredPackageNames)
      setActivityState('background');
    reportVisibility();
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
