import type { RouteTable } from '../../navigation/tabs';
import type { ThreatCategory } from '../../types/threats';
import { AllowListScreen } from './AllowListScreen';
import { OpenThreatsScreen } from './OpenThreatsScreen';
import { ScanHistoryScreen } from './ScanHistoryScreen';
import { ScanProgressScreen } from './ScanProgressScreen';
import { ScanResultsScreen } from './ScanResultsScreen';
import { ThreatGuideScreen } from './ThreatGuideScreen';

export type ScanRouteParams = {
  ScanProgress: undefined;
  ScanResults: { scanRunId: string };
  /** `threatId` opens that threat's details. */
  OpenThreats: { threatId: string } | undefined;
  ThreatGuide: { category: ThreatCategory };
  ScanHistory: undefined;
  AllowList: undefined;
};

export const SCAN_ROUTES: RouteTable<ScanRouteParams> = {
  ScanProgress: { component: ScanProgressScreen },
  ScanResults: { component: ScanResultsScreen },
  OpenThreats: { component: OpenThreatsScreen, tab: 'Home' },
  ThreatGuide: { component: ThreatGuideScreen },
  ScanHistory: { component: ScanHistoryScreen, tab: 'Protection' },
  AllowList: { component: AllowListScreen, tab: 'Protection' },
};
