import type { LocalNotification, NotificationKind } from '../../src/types/notifications';
import type { FakePermissionGateway } from './createFakePermissionGateway';

export function createFakeNotificationGateway(permissions: FakePermissionGateway) {
  const channelNames = new Map<NotificationKind, string>();
  const visibleNotifications = new Map<string, LocalNotification>();
  const postedNotifications: LocalNotification[] = [];

  return {
    saveChannel: async (kind: NotificationKind, name: string) => void channelNames.set(kind, name),
    cancelNotification: async (id: string) => void visibleNotifications.delete(id),

    /** Android silently drops a notification that lacks its permission or its channel. */
    async showNotification(notification: LocalNotification) {
      if (!permissions.isGranted('notifications') || !channelNames.has(notification.kind)) return;
      visibleNotifications.set(notification.id, notification);
      postedNotifications.push(notification);
    },

    /** What the notification shade holds now. */
    getVisibleNotifications: () => [...visibleNotifications.values()],
    /** Every post, including the ones that replaced an earlier notification. */
    getPostedNotifications: () => postedNotifications,
  };
}
