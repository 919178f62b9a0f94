import type { RouteTable } from '../../navigation/tabs';

export type VpnRouteParams = {};

export const VPN_ROUTES: RouteTable<VpnRouteParams> = {};
