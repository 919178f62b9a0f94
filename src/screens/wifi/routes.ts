import type { RouteTable } from '../../navigation/tabs';

export type WifiRouteParams = {};

export const WIFI_ROUTES: RouteTable<WifiRouteParams> = {};
