import type { FakeCore } from '../createFakeCore';
import { createFakeGoalTimer } from './createFakeGoalTimer';
import { createFakeNetworkStats } from './createFakeNetworkStats';
import { createFakeUsageStats } from './createFakeUsageStats';

export function createInsightsFakes(core: FakeCore) {
  return {
    goalTimer: createFakeGoalTimer(core),
    usageGateway: { ...createFakeUsageStats(core), ...createFakeNetworkStats(core) },
  };
}
