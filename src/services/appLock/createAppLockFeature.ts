import type { BackgroundWorker } from '../../types/background';
import { createMainActivityService } from '../overlay/createMainActivityService';
import type { ServiceContext } from '../serviceContext';
import { createAppLockService } from './createAppLockService';
import { createLockedAppService } from './createLockedAppService';
import { createLockSecretService } from './createLockSecretService';
import { createQuillonLockService } from './createQuillonLockService';

export function createAppLockFeature(context: ServiceContext) {
  const { changes, deviceCredential, diagnostics, overlay } = context;
  const mainActivity = createMainActivityService(context);
  const lockedApps = createLockedAppService(context);
  const lockSecret = createLockSecretService({ ...context, lockedApps });
  const appLock = createAppLockService({ ...context, lockedApps, lockSecret });
  const quillonLock = createQuillonLockService({ ...context, lockSecret, mainActivity });

  mainActivity.subscribeToExit(({ exitUptimeMs }) => {
    quillonLock.handleExit(exitUptimeMs);
    lockSecret.cancelRecovery();
  });
  changes.subscribe(topic => {
    if (topic !== 'lockedApps') return;
    appLock
      .applyConfiguration()
      .catch(error => diagnostics.recordError('appLock.applyConfiguration', error));
  });

  const worker: BackgroundWorker = {
    async recoverState() {
      // A failed step must not skip the next one.
      await lockedApps
        .loadLocks()
        .finally(lockSecret.loadState)
        .finally(quillonLock.handleVisibilityChanged);
    },

    applyConfiguration: appLock.applyConfiguration,

    eventHandlers: {
      mainActivityChanged({ state }) {
        mainActivity.handleStateChanged(state);
        quillonLock.handleVisibilityChanged();
      },
      overlayActivityChanged: ({ isVisible }) => overlay.handleActivityChanged(isVisible),
      screenOn: appLock.handleScreenOn,
      screenOff() {
        mainActivity.handleScreenOff();
        return appLock.handleScreenOff();
      },
      visibleAppsChanged({ packageNames }) {
        mainActivity.handleVisibleAppsChanged(packageNames);
        return appLock.handleVisibleAppsChanged(packageNames);
      },
    },
  };
  return {
    services: {
      appLock,
      deviceCredential,
      lockedApps,
      lockSecret,
      mainActivity,
      overlay,
      quillonLock,
    },
    worker,
  };
}
