import type { RouteTable } from '../../navigation/tabs';
import { AboutScreen } from './AboutScreen';
import { DiagnosticLogScreen } from './DiagnosticLogScreen';
import { LicensesScreen } from './LicensesScreen';
import { OwnPermissionsScreen } from './OwnPermissionsScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = {
  Settings: undefined;
  OwnPermissions: undefined;
  DiagnosticLog: undefined;
  About: undefined;
  Licenses: undefined;
};

export const SETTINGS_ROUTES: RouteTable<SettingsRouteParams> = {
  Settings: { component: SettingsScreen },
  OwnPermissions: { component: OwnPermissionsScreen },
  DiagnosticLog: { component: DiagnosticLogScreen },
  About: { component: AboutScreen },
  Licenses: { component: LicensesScreen },
};
