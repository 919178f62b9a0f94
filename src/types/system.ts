import type { Unsubscribe } from './common';

export type SystemScreen =
  | { name: 'appDetails'; packageName: string }
  | { name: 'notificationChannel'; channelId: string }
  | {
      name:
        | 'accessibility'
        | 'developerOptions'
        | 'deviceAdmin'
        | 'location'
        | 'notificationAccess'
        | 'screenLock'
        | 'security'
        | 'systemUpdate'
        | 'wifi';
    };

export interface SystemSettings {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** Opens a screen of Android's Settings, and resolves when the user is back. */
  openScreen(screen: SystemScreen): Promise<void>;
}

export interface BackButton {
  /** Gives Android's Back to `handlePress` until unsubscribed. The newest handler wins. */
  interceptPress(handlePress: () => void): Unsubscribe;
}
