import type { RouteTable } from '../../navigation/tabs';

export type DefinitionsRouteParams = {};

export const DEFINITIONS_ROUTES: RouteTable<DefinitionsRouteParams> = {};
