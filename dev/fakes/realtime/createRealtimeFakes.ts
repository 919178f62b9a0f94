import type { FakeCore } from '../createFakeCore';
import { createFakePeriodicJob } from './createFakePeriodicJob';

export function createRealtimeFakes(core: FakeCore) {
  return { periodicJob: createFakePeriodicJob(core) };
}
