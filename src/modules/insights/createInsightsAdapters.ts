import type { InsightsDeviceDependencies } from '../../types/insights';
import NativeTimeZone from '../specs/NativeTimeZone';

export function createInsightsAdapters(): InsightsDeviceDependencies {
  return { timeZone: NativeTimeZone };
}
