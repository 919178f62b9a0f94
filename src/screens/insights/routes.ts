import type { RouteTable } from '../../navigation/tabs';
import { AddUsageGoalScreen } from './AddUsageGoalScreen';
import { AppUsageScreen } from './AppUsageScreen';
import { DataUsageScreen } from './DataUsageScreen';
import { ScreenTimeScreen } from './ScreenTimeScreen';

type AppSearchParams = { query: string } | undefined;

export type InsightsRouteParams = {
  AddUsageGoal: AppSearchParams;
  AppUsage: { packageName: string };
  DataUsage: AppSearchParams;
  ScreenTime: AppSearchParams;
};

export const INSIGHTS_ROUTES: RouteTable<InsightsRouteParams> = {
  AddUsageGoal: { component: AddUsageGoalScreen, tab: 'Insights' },
  AppUsage: { component: AppUsageScreen, tab: 'Insights' },
  DataUsage: { component: DataUsageScreen, tab: 'Insights' },
  ScreenTime: { component: ScreenTimeScreen, tab: 'Insights' },
};
