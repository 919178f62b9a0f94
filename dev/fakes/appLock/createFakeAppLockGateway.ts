import type { CoverPolicy } from '../../../src/types/appLock';
import type { FakeCore } from '../createFakeCore';
import type { FakeOverlayGateway } from './createFakeOverlayGateway';

export const DIALER_PACKAGE_NAME = 'com.example.phone';

/** Mirrors VisibleApps.kt, LockEnforcer.kt and CoverDecider.kt. With no window transitions, it needs no EXIT_DELAY_MS. */
export function createFakeAppLockGateway(core: FakeCore, overlayGateway: FakeOverlayGateway) {
  const { display, appProcess, permissionGateway, backgroundGateway, clock } = core;
  const storedPolicy = core.state.defineSection('coverPolicy', {
    lockedPackageNames: [] as string[],
    transientPackageNames: [] as string[],
  });
  let unlockDeadlines: CoverPolicy['unlockDeadlines'] = [];
  let sentPackageNames: string[] | null = null;
  let coveredPackageNames: string[] = [];
  let popUpPackageName: string | null = null;

  function canDetectApps() {
    const isPolling =
      backgroundGateway.isMonitorRunning('appLock') && permissionGateway.isGranted('usageAccess');
    return isPolling || permissionGateway.isGranted('accessibility');
  }

  function isLocked(packageName: string) {
    const deadline = unlockDeadlines.find(entry => entry.packageName === packageName);
    return (
      storedPolicy.lockedPackageNames.includes(packageName) &&
      clock.getUptime().elapsedMs >= (deadline?.deadlineMs ?? 0)
    );
  }

  function listVisibleApps(): string[] {
    const { isScreenOn, visiblePackageNames } = display.getState();
    if (!isScreenOn || !canDetectApps()) return [];
    return overlayGateway.isOverlayVisible()
      ? visiblePackageNames.filter(packageName => packageName === popUpPackageName)
      : visiblePackageNames;
  }

  function updateCover() {
    const { isScreenOn, visiblePackageNames } = display.getState();
    const isTransient = (name: string) => storedPolicy.transientPackageNames.includes(name);
    if (isScreenOn && visiblePackageNames.every(isTransient)) return;
    coveredPackageNames = listVisibleApps().filter(isLocked);
    if (coveredPackageNames.length > 0) void overlayGateway.showOverlay();
  }

  function reportVisibleApps() {
    const packageNames = overlayGateway.isOverlayVisible() ? [] : listVisibleApps();
    if (canDetectApps() && packageNames.join() !== sentPackageNames?.join()) {
      sentPackageNames = packageNames;
      void appProcess.sendDeviceEvent({ type: 'visibleAppsChanged', packageNames });
    }
    updateCover();
  }

  display.subscribe(({ visiblePackageNames }) => {
    if (!visiblePackageNames.some(name => name === popUpPackageName)) popUpPackageName = null;
    reportVisibleApps();
  });
  overlayGateway.subscribe(reportVisibleApps);
  appProcess.subscribeToDeath(() => {
    unlockDeadlines = [];
    sentPackageNames = null;
    if (!display.getState().visiblePackageNames.some(isLocked)) return;
    // Android restarts the sticky service and binds the accessibility service again.
    backgroundGateway.synchronizeService();
    reportVisibleApps();
  });

  return {
    async saveCoverPolicy({ unlockDeadlines: deadlines, ...packageLists }: CoverPolicy) {
      Object.assign(storedPolicy, packageLists);
      unlockDeadlines = deadlines;
      updateCover();
    },

    getLockedPackageNames: async () => storedPolicy.lockedPackageNames,
    getDialerPackageNames: async () => [DIALER_PACKAGE_NAME],

    isCoverVisible: () => coveredPackageNames.length > 0,

    /** Opens an app in a floating window, which Android draws above the overlay's Activity. */
    openPopUpWindow(packageName: string) {
      popUpPackageName = packageName;
      display.showApps(...display.getState().visiblePackageNames, packageName);
    },
  };
}
