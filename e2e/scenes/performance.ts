import { addSpeedTestHistory } from '../support/addSpeedTestHistory';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function openPerformance(preview: PreviewDriver) {
  await preview.openRoute('Performance');
  await preview.waitForText('performance.appsAndSystem');
}

export const SCENES: Scene[] = [
  {
    name: 'latest-results',
    async setUp(preview) {
      await addSpeedTestHistory(preview);
      await preview.runInPage(async ({ services: { cleaner } }) => {
        await cleaner.runAnalysis();
        await cleaner.cleanSelectedItems();
      });
      await openPerformance(preview);
    },
  },
  {
    name: 'low-storage',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.storageGateway.addSystemData(44e9));
      await openPerformance(preview);
    },
  },
  {
    name: 'needs-permission',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.permissionGateway.setGranted('storage', false));
      await preview.openRoute('Performance');
      await preview.waitForText('common.needsPermission');
    },
  },
];
