import type { RouteTable } from '../../navigation/tabs';

export type WebShieldRouteParams = {};

export const WEB_SHIELD_ROUTES: RouteTable<WebShieldRouteParams> = {};
