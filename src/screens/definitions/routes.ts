import type { RouteTable } from '../../navigation/tabs';
import { DefinitionsScreen } from './DefinitionsScreen';

export type DefinitionsRouteParams = { Definitions: undefined };

export const DEFINITIONS_ROUTES: RouteTable<DefinitionsRouteParams> = {
  Definitions: { component: DefinitionsScreen, tab: 'Protection' },
};
