import type { RouteTable } from '../../navigation/tabs';

export type AppLockRouteParams = {};

export const APP_LOCK_ROUTES: RouteTable<AppLockRouteParams> = {};
