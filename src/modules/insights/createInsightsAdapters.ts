import type { InsightsDeviceDependencies } from '../../types/insights';

export function createInsightsAdapters(): InsightsDeviceDependencies {
  return {};
}
