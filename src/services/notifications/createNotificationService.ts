import type { LocalNotification, NotificationKind } from '../../types/notifications';
import type { ServiceContext } from '../serviceContext';

export type NotificationService = ReturnType<typeof createNotificationService>;

export function createNotificationService({
  notificationGateway,
  permissions,
  settings,
  i18n,
}: Pick<ServiceContext, 'notificationGateway' | 'permissions' | 'settings' | 'i18n'>) {
  function saveChannel(kind: NotificationKind) {
    const name = i18n.t(`settings.notificationKinds.${kind}.title`);
    return notificationGateway.saveChannel(kind, name);
  }

  return {
    saveChannel,

    /** Resolves with false if the user has muted the kind or denied notifications. */
    async showNotification(notification: LocalNotification): Promise<boolean> {
      const { kind } = notification;
      if (settings.getSettings().mutedNotificationKinds.includes(kind)) return false;
      if (!(await permissions.checkPermission('notifications'))) return false;
      await saveChannel(kind);
      await notificationGateway.showNotification(notification);
      return true;
    },

    cancelNotification: (id: string) => notificationGateway.cancelNotification(id),
  };
}
