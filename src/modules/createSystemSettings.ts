import { OWN_PACKAGE_NAME } from '../types/apps';
import type { SystemScreen, SystemSettings } from '../types/system';
import NativeSystem from './specs/NativeSystem';

export interface SettingsIntent {
  action: string;
  dataUri?: string;
  extras?: Record<string, string>;
}

const SCREEN_ACTIONS: Record<SystemScreen['name'], string> = {
  accessibility: 'android.settings.ACCESSIBILITY_SETTINGS',
  appDetails: 'android.settings.APPLICATION_DETAILS_SETTINGS',
  developerOptions: 'android.settings.APPLICATION_DEVELOPMENT_SETTINGS',
  // No public intent opens the list of device admins, which is a page of the security settings.
  deviceAdmin: 'android.settings.SECURITY_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  notificationAccess: 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS',
  notificationChannel: 'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
  screenLock: 'android.app.action.SET_NEW_PASSWORD',
  security: 'android.settings.SECURITY_SETTINGS',
  systemUpdate: 'android.settings.SYSTEM_UPDATE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

export const OWN_PACKAGE_EXTRAS = { 'android.provider.extra.APP_PACKAGE': OWN_PACKAGE_NAME };

/** Opens the top level of Settings on a device that lacks the screen, as Android allows it to. */
export function openSettingsIntent({ action, dataUri, extras }: SettingsIntent): Promise<void> {
  return NativeSystem.openSystemScreen(action, dataUri ?? null, extras ?? {}).catch(() =>
    NativeSystem.openSystemScreen('android.settings.SETTINGS', null, {}),
  );
}

export function getScreenIntent(screen: SystemScreen): SettingsIntent {
  const action = SCREEN_ACTIONS[screen.name];
  switch (screen.name) {
    case 'appDetails':
      return { action, dataUri: `package:${screen.packageName}` };
    case 'notificationChannel':
      return {
        action,
        extras: { ...OWN_PACKAGE_EXTRAS, 'android.provider.extra.CHANNEL_ID': screen.channelId },
      };
    default:
      return { action };
  }
}

export function createSystemSettings(): SystemSettings {
  return {
    getLanguageTags: () => NativeSystem.getLanguageTags().split(','),
    uses24HourClock: () => NativeSystem.uses24HourClock(),
    openScreen: screen => openSettingsIntent(getScreenIntent(screen)),
  };
}
