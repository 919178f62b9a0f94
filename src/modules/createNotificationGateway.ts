import notifee, { AndroidImportance, AndroidStyle } from '@notifee/react-native';
import {
  NOTIFICATION_KINDS,
  type NotificationGateway,
  type NotificationKind,
} from '../types/notifications';
import { escapeHtml } from '../utils/text';

const CHANNEL_IMPORTANCES: Record<NotificationKind, AndroidImportance> = {
  threats: AndroidImportance.HIGH,
  wifi: AndroidImportance.HIGH,
  vpn: AndroidImportance.HIGH,
  usageGoals: AndroidImportance.DEFAULT,
  maintenance: AndroidImportance.LOW,
};

export function createNotificationGateway(): NotificationGateway {
  return {
    async saveChannel(kind, name) {
      await notifee.createChannel({ id: kind, name, importance: CHANNEL_IMPORTANCES[kind] });
    },

    async listBlockedKinds() {
      const channels = await notifee.getChannels();
      return NOTIFICATION_KINDS.filter(kind =>
        channels.some(channel => channel.id === kind && channel.blocked),
      );
    },

    async showNotification({ id, kind, title, body, target }) {
      // Notifee parses both texts as HTML on Android, and they can contain a file or network name.
      const bodyHtml = escapeHtml(body);
      await notifee.displayNotification({
        id,
        title: escapeHtml(title),
        body: bodyHtml,
        data: { ...target, postId: `${id}@${Date.now()}` },
        android: {
          channelId: kind,
          smallIcon: 'ic_notification',
          color: '#1D4ED8',
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: bodyHtml },
        },
      });
    },

    cancelNotification: id => notifee.cancelNotification(id),
  };
}
