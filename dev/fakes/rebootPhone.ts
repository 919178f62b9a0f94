import type { FakePhone } from './createFakePhone';

/** Mirrors a reboot and BootReceiver.kt. Resolves with the services of the app's new process. */
export function rebootPhone({
  appProcess,
  backgroundGateway,
  clock,
  notificationGateway,
}: FakePhone) {
  appProcess.killProcess();
  notificationGateway.clearNotifications();
  clock.restartUptime();
  backgroundGateway.restoreService();
  return appProcess.getServices();
}
