import type { RouteTable } from '../../navigation/tabs';
import { VpnHistoryScreen } from './VpnHistoryScreen';
import { VpnScreen } from './VpnScreen';

export type VpnRouteParams = {
  Vpn: undefined;
  VpnHistory: undefined;
};

export const VPN_ROUTES: RouteTable<VpnRouteParams> = {
  Vpn: { component: VpnScreen, tab: 'Protection' },
  VpnHistory: { component: VpnHistoryScreen, tab: 'Protection' },
};
