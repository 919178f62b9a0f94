import type { RouteTable } from '../../navigation/tabs';
import { RecentNetworksScreen } from './RecentNetworksScreen';
import { WifiPasswordScreen } from './WifiPasswordScreen';
import { WifiScanScreen } from './WifiScanScreen';

export type WifiRouteParams = {
  WifiScan: undefined;
  WifiPassword: { connectionKey: string; ssid: string };
  RecentNetworks: undefined;
};

export const WIFI_ROUTES: RouteTable<WifiRouteParams> = {
  WifiScan: { component: WifiScanScreen, tab: 'Protection' },
  WifiPassword: { component: WifiPasswordScreen, tab: 'Protection' },
  RecentNetworks: { component: RecentNetworksScreen, tab: 'Protection' },
};
