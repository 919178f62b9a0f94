import type { InsightsDeviceDependencies, UsageGateway } from '../../types/insights';
import NativeUsage, { type Spec } from '../specs/NativeUsage';

export function createInsightsAdapters(): InsightsDeviceDependencies {
  const untypedGateway: Pick<Spec, keyof UsageGateway> = NativeUsage;
  return {
    goalTimer: {
      startTimer: delayMs => NativeUsage.startGoalTimer(delayMs),
      cancelTimer: () => NativeUsage.cancelGoalTimer(),
    },
    usageGateway: untypedGateway as UsageGateway,
  };
}
