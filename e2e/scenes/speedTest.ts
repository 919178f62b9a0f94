import { addSpeedTestHistory } from '../support/addSpeedTestHistory';
import type { PreviewDriver } from '../support/previewTest';
import { runSpeedTest } from '../support/runSpeedTest';
import type { Scene } from '../support/scenes';

async function startTest(preview: PreviewDriver) {
  await preview.openRoute('SpeedTest');
  await preview.pressButton('speedTest.start');
}

export const SCENES: Scene[] = [
  { name: 'idle', setUp: preview => preview.openRoute('SpeedTest') },
  { name: 'download', setUp: preview => runSpeedTest(preview, 4000) },
  { name: 'upload', setUp: preview => runSpeedTest(preview, 14_000) },
  {
    name: 'result',
    async setUp(preview) {
      await addSpeedTestHistory(preview);
      await runSpeedTest(preview);
      await preview.waitForText('speedTest.testAgain');
    },
  },
  {
    name: 'data-warning',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('cellular'));
      await startTest(preview);
      await preview.waitForText('speedTest.dataWarning.title');
    },
  },
  {
    name: 'offline',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('none'));
      await startTest(preview);
    },
  },
  {
    name: 'network-changed',
    async setUp(preview) {
      await startTest(preview);
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('cellular'));
      await preview.waitForText('speedTest.failures.networkChanged.title');
    },
  },
  {
    name: 'history',
    async setUp(preview) {
      await addSpeedTestHistory(preview);
      await preview.openRoute('SpeedTestHistory');
    },
  },
];
