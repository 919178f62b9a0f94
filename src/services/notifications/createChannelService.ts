import { NOTIFICATION_KINDS, type NotificationKind } from '../../types/notifications';
import type { ServiceContext } from '../serviceContext';

type ChannelServiceDependencies = Pick<
  ServiceContext,
  | 'backgroundGateway'
  | 'changes'
  | 'i18n'
  | 'notificationGateway'
  | 'notifications'
  | 'systemSettings'
>;

/** Keeps Android's notification channels in the app's language, and knows which ones are blocked. */
export function createChannelService(dependencies: ChannelServiceDependencies) {
  const { backgroundGateway, changes, i18n, notificationGateway, notifications, systemSettings } =
    dependencies;
  let appliedLanguageTag: string | null = null;
  let blockedKinds: NotificationKind[] = [];

  async function applyLanguage() {
    const languageTag = i18n.language;
    if (languageTag === appliedLanguageTag) return;
    await Promise.all([
      ...NOTIFICATION_KINDS.map(notifications.saveChannel),
      backgroundGateway.setNotificationTexts(
        i18n.t('realtime.service.channelName'),
        i18n.t('realtime.service.title'),
      ),
    ]);
    appliedLanguageTag = languageTag;
  }

  async function refreshBlockedKinds() {
    const currentKinds = await notificationGateway.listBlockedKinds();
    if (currentKinds.join() === blockedKinds.join()) return;
    blockedKinds = currentKinds;
    changes.emit('permissions');
  }

  return {
    /** The kinds whose channel the user has turned off in Android's settings, as last read. */
    getBlockedKinds: () => blockedKinds,

    async synchronizeChannels() {
      await applyLanguage();
      await refreshBlockedKinds();
    },

    async openChannelSettings(kind: NotificationKind) {
      await systemSettings.openScreen({ name: 'notificationChannel', channelId: kind });
      await refreshBlockedKinds();
    },
  };
}
