import type { RouteTable } from '../../navigation/tabs';
import { AppUsageScreen } from './AppUsageScreen';

export type InsightsRouteParams = {
  AppUsage: { packageName: string };
};

export const INSIGHTS_ROUTES: RouteTable<InsightsRouteParams> = {
  AppUsage: { component: AppUsageScreen, tab: 'Insights' },
};
