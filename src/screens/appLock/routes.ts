import type { RouteTable } from '../../navigation/tabs';
import { AppLockScreen } from './AppLockScreen';
import { AppLockSettingsScreen } from './AppLockSettingsScreen';
import { ChangeSecretScreen } from './ChangeSecretScreen';

export type AppLockRouteParams = {
  AppLock: undefined;
  AppLockSettings: undefined;
  ChangeSecret: undefined;
};

export const APP_LOCK_ROUTES: RouteTable<AppLockRouteParams> = {
  AppLock: { component: AppLockScreen, tab: 'Privacy' },
  AppLockSettings: { component: AppLockSettingsScreen, tab: 'Privacy' },
  ChangeSecret: { component: ChangeSecretScreen },
};
