import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { LaunchEvent } from '../../../src/types/launch';
import type { LocalNotification } from '../../../src/types/notifications';
import type { FakeCore } from '../createFakeCore';
import { getDocumentUri } from '../createFakeDocumentProvider';

/** The ways in which Android opens Quillon for a purpose: a notification press and a share. */
export function createFakeLaunchIntents(core: FakeCore) {
  const { appProcess, crypto, display, notificationGateway } = core;

  function launchApp(event: LaunchEvent) {
    display.showApps(OWN_PACKAGE_NAME);
    return appProcess.sendDeviceEvent(event);
  }

  return {
    /** Presses the newest notification by default. */
    async pressNotification(
      notification: LocalNotification | undefined = notificationGateway
        .getVisibleNotifications()
        .at(-1),
    ) {
      if (!notification) throw new Error('notification is undefined: the shade is empty');
      await notificationGateway.cancelNotification(notification.id);
      const postId = crypto.randomUUID();
      await launchApp({ type: 'notificationPressed', postId, data: notification.target });
    },

    shareFiles: (...paths: string[]) =>
      launchApp({ type: 'contentShared', uris: paths.map(getDocumentUri), text: null }),
    shareText: (text: string) => launchApp({ type: 'contentShared', uris: [], text }),
  };
}
