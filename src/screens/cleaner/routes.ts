import type { RouteTable } from '../../navigation/tabs';

export type CleanerRouteParams = {};

export const CLEANER_ROUTES: RouteTable<CleanerRouteParams> = {};
