import type { RouteTable } from '../../navigation/tabs';

export type SpeedTestRouteParams = {};

export const SPEED_TEST_ROUTES: RouteTable<SpeedTestRouteParams> = {};
