import type { RouteTable } from '../../navigation/tabs';
import type { CleanCategory } from '../../types/cleaner';
import { CleanerItemsScreen } from './CleanerItemsScreen';
import { CleanerScreen } from './CleanerScreen';
import { CleanHistoryScreen } from './CleanHistoryScreen';
import { SkippedItemsScreen } from './SkippedItemsScreen';

export type CleanerRouteParams = {
  Cleaner: undefined;
  CleanerItems: { category: CleanCategory };
  SkippedItems: undefined;
  CleanHistory: undefined;
};

export const CLEANER_ROUTES: RouteTable<CleanerRouteParams> = {
  Cleaner: { component: CleanerScreen, tab: 'Performance' },
  CleanerItems: { component: CleanerItemsScreen, tab: 'Performance' },
  SkippedItems: { component: SkippedItemsScreen, tab: 'Performance' },
  CleanHistory: { component: CleanHistoryScreen, tab: 'Performance' },
};
