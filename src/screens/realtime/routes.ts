import type { RouteTable } from '../../navigation/tabs';
import { ScanScheduleScreen } from './ScanScheduleScreen';

export type RealtimeRouteParams = { ScanSchedule: undefined };

export const REALTIME_ROUTES: RouteTable<RealtimeRouteParams> = {
  ScanSchedule: { component: ScanScheduleScreen, tab: 'Protection' },
};
