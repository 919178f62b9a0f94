import type { RouteTable } from '../../navigation/tabs';
import { WifiScanScreen } from './WifiScanScreen';

export type WifiRouteParams = {
  WifiScan: undefined;
};

export const WIFI_ROUTES: RouteTable<WifiRouteParams> = {
  WifiScan: { component: WifiScanScreen, tab: 'Protection' },
};
