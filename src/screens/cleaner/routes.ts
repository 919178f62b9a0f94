import type { RouteTable } from '../../navigation/tabs';
import { CleanerScreen } from './CleanerScreen';

export type CleanerRouteParams = { Cleaner: undefined };

export const CLEANER_ROUTES: RouteTable<CleanerRouteParams> = {
  Cleaner: { component: CleanerScreen, tab: 'Performance' },
};
