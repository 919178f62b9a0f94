/** Each kind has its own Android channel and its own toggle in Settings. */
export const NOTIFICATION_KINDS = ['threats', 'wifi', 'vpn', 'usageGoals', 'maintenance'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  | { screen: 'threat'; threatId: string }
  | { screen: 'appUsage'; packageName: string }
  | { screen: 'home' | 'threats' | 'wifi' | 'vpn' | 'cleaner' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationGateway {
  /** Creates the channel, or renames it. */
  saveChannel(kind: NotificationKind, name: string): Promise<void>;
  /** The kinds whose channel the user has turned off in Android's settings. */
  listBlockedKinds(): Promise<NotificationKind[]>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
