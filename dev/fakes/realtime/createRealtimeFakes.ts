import type { FakeCore } from '../createFakeCore';
import { connectFakeDownloadsMonitor, connectFakePackageMonitor } from './connectFakeMonitors';
import { createFakeLaunchIntents } from './createFakeLaunchIntents';
import { createFakePeriodicJob } from './createFakePeriodicJob';

export function createRealtimeFakes(core: FakeCore) {
  connectFakePackageMonitor(core);
  connectFakeDownloadsMonitor(core);
  return { launchIntents: createFakeLaunchIntents(core), periodicJob: createFakePeriodicJob(core) };
}
