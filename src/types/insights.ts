import type { TimeZone } from './timeZone';

export interface InsightsDeviceDependencies {
  timeZone: TimeZone;
}

export type InsightsEvent = { type: 'goalTimerExpired' };
