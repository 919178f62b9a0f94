import type { BackgroundWorker } from '../../types/background';
import { createMainActivityService } from '../overlay/createMainActivityService';
import { createOverlayService, type OverlayService } from '../overlay/createOverlayService';
import type { ServiceContext } from '../serviceContext';

export function createAppLockFeature(context: ServiceContext & { overlay?: OverlayService }) {
  const { deviceCredential, overlay = createOverlayService(context) } = context;
  const mainActivity = createMainActivityService(context);
  const worker: BackgroundWorker = {
    eventHandlers: {
      mainActivityChanged: ({ state }) => mainActivity.handleStateChanged(state),
      overlayStarted: overlay.closeIfEmpty,
      screenOff: mainActivity.handleScreenOff,
      visibleAppsChanged: ({ packageNames }) => mainActivity.handleVisibleAppsChanged(packageNames),
    },
  };
  return { services: { deviceCredential, mainActivity, overlay }, worker };
}
