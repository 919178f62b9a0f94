import type { RouteTable } from '../../navigation/tabs';

export type InsightsRouteParams = {};

export const INSIGHTS_ROUTES: RouteTable<InsightsRouteParams> = {};
