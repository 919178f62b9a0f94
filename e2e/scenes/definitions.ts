import type { UpdateFault } from '../../dev/fakes/definitions/createDefinitionsPublisher';
import { DAY_MS } from '../../src/utils/units';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function startCheck(preview: PreviewDriver, fault: UpdateFault = 'none') {
  await preview.runInPage(({ phone }, selectedFault) => {
    phone.definitionsUpdateClient.publishUpdate({ sizeBytes: 15_000_000 });
    phone.definitionsUpdateClient.setFault(selectedFault);
  }, fault);
  await preview.openRoute('Definitions');
  await preview.pressButton('definitions.checkNow');
}

export const SCENES: Scene[] = [
  {
    name: 'installed',
    async setUp(preview) {
      await preview.openRoute('Definitions');
      await preview.waitForText('definitions.neverChecked');
    },
  },
  {
    name: 'downloading',
    async setUp(preview) {
      await preview.runInPage(({ phone }) =>
        phone.definitionsUpdateClient.setChunkLatency(600_000),
      );
      await startCheck(preview);
      await preview.waitForText('definitions.headlines.downloading');
    },
  },
  {
    name: 'updated',
    async setUp(preview) {
      await startCheck(preview);
      await preview.waitForText('definitions.notices.updated');
    },
  },
  {
    name: 'deferred',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('cellular'));
      await startCheck(preview);
      await preview.waitForText('definitions.notices.deferred');
    },
  },
  {
    name: 'bad-signature',
    async setUp(preview) {
      await startCheck(preview, 'badSignature');
      await preview.waitForText('definitions.failures.badSignature');
    },
  },
  {
    name: 'protection-row',
    async setUp(preview) {
      await startCheck(preview, 'truncatedFile');
      await preview.waitForText('definitions.kept');
      await preview.openRoute('Protection');
      const name = await preview.translateKey('definitions.headlines.failed');
      await preview.app.getByRole('button', { name }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'outdated-updates-off',
    async setUp(preview) {
      await preview.runInPage(({ phone }, durationMs) => {
        phone.definitionsUpdateClient.setHasPublicKey(false);
        phone.clock.advanceTime(durationMs);
      }, 40 * DAY_MS);
      await preview.openRoute('Definitions');
      await preview.waitForText('definitions.notices.outdated');
    },
  },
  {
    name: 'unreadable',
    async setUp(preview) {
      await preview.runInPage(async ({ phone, services }) => {
        await services.definitions.getVersion();
        phone.definitionsStorage.damageInstalledFiles();
        phone.fileSystem.setDiskFull(true);
        await services.definitionsUpdater.checkForUpdate();
      });
      await preview.openRoute('Definitions');
      await preview.waitForText('definitions.unreadable.message');
    },
  },
  {
    name: 'feed-credit',
    async setUp(preview) {
      await preview.openRoute('Definitions');
      await preview.app.getByRole('button', { name: 'Sample phishing list' }).click();
    },
  },
];
