import type { Scene } from '../support/scenes';

export const SCENES: Scene[] = [
  {
    name: 'home-off',
    setUp: preview =>
      preview.runInPage(({ services }) => services.settings.updateSettings({ realtimeOn: false })),
  },
  {
    name: 'home-stopped',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => {
        phone.backgroundGateway.setStartRefused(true);
        phone.appProcess.killProcess();
      });
      await preview.waitForText('realtime.notices.stopped.title');
    },
  },
  {
    name: 'needs-storage',
    async setUp(preview) {
      await preview.runInPage(({ phone, resumeApp }) => {
        phone.permissionGateway.setGranted('storage', false);
        return resumeApp();
      });
      await preview.openRoute('Protection');
    },
  },
  {
    name: 'schedule',
    async setUp(preview) {
      await preview.runInPage(({ phone, resumeApp }) => {
        phone.permissionGateway.setGranted('batteryExemption', false);
        return resumeApp();
      });
      await preview.openRoute('ScanSchedule');
    },
  },
  {
    name: 'schedule-off',
    async setUp(preview) {
      await preview.runInPage(({ services }) =>
        services.settings.updateSettings({ scheduledScan: 'off' }),
      );
      await preview.openRoute('ScanSchedule');
    },
  },
  {
    name: 'schedule-time',
    async setUp(preview) {
      await preview.openRoute('ScanSchedule');
      await preview.pressButton('schedule.time');
    },
  },
];
