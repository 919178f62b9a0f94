import type { BackgroundWorker } from '../../types/background';
import { createLaunchService } from '../launch/createLaunchService';
import { createScanScheduler } from '../schedule/createScanScheduler';
import type { ServiceContext } from '../serviceContext';
import { createRealtimeService } from './createRealtimeService';

export function createRealtimeFeature(context: ServiceContext) {
  const realtime = createRealtimeService(context);
  const scanScheduler = createScanScheduler(context);
  const launch = createLaunchService(context);

  const worker: BackgroundWorker = {
    async applyConfiguration() {
      await Promise.all([realtime.synchronizeMonitors(), scanScheduler.applySchedule()]);
    },
    async runDueJobs() {
      await Promise.all([realtime.runMissedChecks(), scanScheduler.runDueScan()]);
    },
    eventHandlers: { ...realtime.eventHandlers, ...launch.eventHandlers },
  };

  return { services: { realtime, scanScheduler, launch }, worker };
}
