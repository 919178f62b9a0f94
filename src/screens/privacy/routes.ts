import type { RouteTable } from '../../navigation/tabs';
import { AppPermissionsScreen } from './AppPermissionsScreen';
import { PrivacyAdvisorScreen } from './PrivacyAdvisorScreen';

export type PrivacyRouteParams = {
  AppPermissions: undefined;
  PrivacyAdvisor: undefined;
};

export const PRIVACY_ROUTES: RouteTable<PrivacyRouteParams> = {
  AppPermissions: { component: AppPermissionsScreen, tab: 'Privacy' },
  PrivacyAdvisor: { component: PrivacyAdvisorScreen, tab: 'Privacy' },
};
