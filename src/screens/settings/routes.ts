import type { RouteTable } from '../../navigation/tabs';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = { Settings: undefined };

export const SETTINGS_ROUTES: RouteTable<SettingsRouteParams> = {
  Settings: { component: SettingsScreen },
};
