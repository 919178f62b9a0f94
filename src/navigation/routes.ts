import { APP_LOCK_ROUTES, type AppLockRouteParams } from '../screens/appLock/routes';
import { CLEANER_ROUTES, type CleanerRouteParams } from '../screens/cleaner/routes';
import { DEFINITIONS_ROUTES, type DefinitionsRouteParams } from '../screens/definitions/routes';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { INSIGHTS_ROUTES, type InsightsRouteParams } from '../screens/insights/routes';
import { PerformanceScreen } from '../screens/performance/PerformanceScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { PRIVACY_ROUTES, type PrivacyRouteParams } from '../screens/privacy/routes';
import { ProtectionScreen } from '../screens/protection/ProtectionScreen';
import { REALTIME_ROUTES, type RealtimeRouteParams } from '../screens/realtime/routes';
import { SCAN_ROUTES, type ScanRouteParams } from '../screens/scan/routes';
import { SETTINGS_ROUTES, type SettingsRouteParams } from '../screens/settings/routes';
import { SPEED_TEST_ROUTES, type SpeedTestRouteParams } from '../screens/speedTest/routes';
import { VAULT_ROUTES, type VaultRouteParams } from '../screens/vault/routes';
import { VPN_ROUTES, type VpnRouteParams } from '../screens/vpn/routes';
import { WEB_SHIELD_ROUTES, type WebShieldRouteParams } from '../screens/webShield/routes';
import { WIFI_ROUTES, type WifiRouteParams } from '../screens/wifi/routes';
import type { RouteTable, TabName } from './tabs';

export type RouteParams = Record<TabName, undefined> &
  AppLockRouteParams &
  CleanerRouteParams &
  DefinitionsRouteParams &
  InsightsRouteParams &
  PrivacyRouteParams &
  RealtimeRouteParams &
  ScanRouteParams &
  SettingsRouteParams &
  SpeedTestRouteParams &
  VaultRouteParams &
  VpnRouteParams &
  WebShieldRouteParams &
  WifiRouteParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RouteParams {}
  }
}

/** The tabs come first, in the order of TAB_NAMES, as createStackRouter expects. */
export const ROUTES: RouteTable<RouteParams> = {
  Home: { component: HomeScreen },
  Protection: { component: ProtectionScreen },
  Performance: { component: PerformanceScreen },
  Privacy: { component: PrivacyScreen },
  Insights: { component: InsightsScreen },
  ...APP_LOCK_ROUTES,
  ...CLEANER_ROUTES,
  ...DEFINITIONS_ROUTES,
  ...INSIGHTS_ROUTES,
  ...PRIVACY_ROUTES,
  ...REALTIME_ROUTES,
  ...SCAN_ROUTES,
  ...SETTINGS_ROUTES,
  ...SPEED_TEST_ROUTES,
  ...VAULT_ROUTES,
  ...VPN_ROUTES,
  ...WEB_SHIELD_ROUTES,
  ...WIFI_ROUTES,
};
