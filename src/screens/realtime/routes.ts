import type { RouteTable } from '../../navigation/tabs';

export type RealtimeRouteParams = {};

export const REALTIME_ROUTES: RouteTable<RealtimeRouteParams> = {};
