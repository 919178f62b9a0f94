import { createWifiScanRepository } from '../../db/wifiScanRepository';
import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';
import { createAutoScanner } from './createAutoScanner';
import { createWifiService } from './createWifiService';
import { isAutoScanEnabled } from './scanPolicy';

export function createWifiFeature(context: ServiceContext) {
  const { backgroundGateway, changes, database, diagnostics, settings } = context;
  const scanRepository = createWifiScanRepository(database, changes);
  const wifi = createWifiService({ ...context, scanRepository });
  const runAutoScan = createAutoScanner({ ...context, wifi });

  const worker: BackgroundWorker = {
    async applyConfiguration() {
      // What Android reveals depends on location access, and on whether the app is in front.
      changes.emit('wifi');
      // Not awaited, because a scan can take seconds and would delay the other workers.
      runAutoScan().catch(error => diagnostics.recordError('wifi.runAutoScan', error));
      await backgroundGateway.setMonitorEnabled('wifi', isAutoScanEnabled(settings.getSettings()));
    },
    eventHandlers: {
      wifiChanged() {
        changes.emit('wifi');
        return runAutoScan();
      },
    },
  };
  return { services: { wifi }, worker };
}
