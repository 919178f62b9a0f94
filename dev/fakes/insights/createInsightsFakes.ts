import type { FakeCore } from '../createFakeCore';
import { createFakeTimeZone } from '../createFakeTimeZone';
import { createFakeGoalTimer } from './createFakeGoalTimer';
import { createFakeNetworkStats } from './createFakeNetworkStats';
import { createFakeUsageStats } from './createFakeUsageStats';

export function createInsightsFakes(core: FakeCore) {
  return {
    goalTimer: createFakeGoalTimer(core),
    timeZone: createFakeTimeZone(),
    usageGateway: { ...createFakeUsageStats(core), ...createFakeNetworkStats(core) },
  };
}
