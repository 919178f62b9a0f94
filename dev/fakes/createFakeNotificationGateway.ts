import {
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationKind,
} from '../../src/types/notifications';
import type { FakePermissionGateway } from './createFakePermissionGateway';

export function createFakeNotificationGateway(permissions: FakePermissionGateway) {
  const channelNames = new Map<NotificationKind, string>();
  const blockedKinds = new Set<NotificationKind>();
  const visibleNotifications = new Map<string, LocalNotification>();
  const postedNotifications: LocalNotification[] = [];

  return {
    saveChannel: async (kind: NotificationKind, name: string) => void channelNames.set(kind, name),
    listBlockedKinds: async () => NOTIFICATION_KINDS.filter(kind => blockedKinds.has(kind)),
    cancelNotification: async (id: string) => void visibleNotifications.delete(id),

    /** Android silently drops a notification that lacks its permission or an open channel. */
    async showNotification(notification: LocalNotification) {
      const { id, kind } = notification;
      const isChannelOpen = channelNames.has(kind) && !blockedKinds.has(kind);
      if (!permissions.isGranted('notifications') || !isChannelOpen) return;
      visibleNotifications.set(id, notification);
      postedNotifications.push(notification);
    },

    /** What the notification shade holds now. */
    getVisibleNotifications: () => [...visibleNotifications.values()],
    /** Every post, including the ones that replaced an earlier notification. */
    getPostedNotifications: () => postedNotifications,
    clearNotifications: () => visibleNotifications.clear(),
    getChannelName: (kind: NotificationKind) => channelNames.get(kind),
    isChannelBlocked: (kind: NotificationKind) => blockedKinds.has(kind),

    setChannelBlocked(kind: NotificationKind, isBlocked: boolean) {
      if (isBlocked) blockedKinds.add(kind);
      else blockedKinds.delete(kind);
    },
  };
}
