import type { RouteTable } from '../../navigation/tabs';
import { SpeedTestHistoryScreen } from './SpeedTestHistoryScreen';
import { SpeedTestScreen } from './SpeedTestScreen';

export type SpeedTestRouteParams = {
  SpeedTest: undefined;
  SpeedTestHistory: undefined;
};

export const SPEED_TEST_ROUTES: RouteTable<SpeedTestRouteParams> = {
  SpeedTest: { component: SpeedTestScreen, tab: 'Performance' },
  SpeedTestHistory: { component: SpeedTestHistoryScreen, tab: 'Performance' },
};
