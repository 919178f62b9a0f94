import type { RouteTable } from '../../navigation/tabs';
import { VpnScreen } from './VpnScreen';

export type VpnRouteParams = {
  Vpn: undefined;
};

export const VPN_ROUTES: RouteTable<VpnRouteParams> = {
  Vpn: { component: VpnScreen, tab: 'Protection' },
};
