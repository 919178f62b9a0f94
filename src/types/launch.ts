import type { NotificationTarget } from './notifications';

/** Any app can cause these events, so their content is untrusted. */
export type LaunchEvent =
  /** `postId` identifies one post of a notification. Its press can be reported more than once. */
  | { type: 'notificationPressed'; postId: string; data: unknown }
  | { type: 'contentShared'; uris: string[]; text: string | null };

/** What the user opened the app for. */
export type LaunchRequest =
  | { type: 'openScreen'; target: NotificationTarget }
  | { type: 'scanDocuments'; uris: string[] }
  | { type: 'checkText'; text: string }
  | { type: 'reportUnsupportedShare' };
