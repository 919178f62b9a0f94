import type { RouteTable } from '../../navigation/tabs';
import { AllowListScreen } from './AllowListScreen';
import { OpenThreatsScreen } from './OpenThreatsScreen';
import { ScanHistoryScreen } from './ScanHistoryScreen';
import { ScanProgressScreen } from './ScanProgressScreen';
import { ScanResultsScreen } from './ScanResultsScreen';

export type ScanRouteParams = {
  ScanProgress: undefined;
  ScanResults: { scanRunId: string };
  /** `threatId` opens that threat's details. */
  OpenThreats: { threatId: string } | undefined;
  ScanHistory: undefined;
  AllowList: undefined;
};

export const SCAN_ROUTES: RouteTable<ScanRouteParams> = {
  ScanProgress: { component: ScanProgressScreen },
  ScanResults: { component: ScanResultsScreen },
  OpenThreats: { component: OpenThreatsScreen, tab: 'Home' },
  ScanHistory: { component: ScanHistoryScreen, tab: 'Protection' },
  AllowList: { component: AllowListScreen, tab: 'Protection' },
};
