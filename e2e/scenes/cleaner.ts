import type { CleanCategory } from '../../src/types/cleaner';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function openCleaner(preview: PreviewDriver) {
  await preview.openRoute('Cleaner');
  await preview.waitForText('cleaner.readyToClean');
}

async function openCategory(preview: PreviewDriver, category: CleanCategory) {
  await openCleaner(preview);
  await preview.openRoute('CleanerItems', { category });
}

async function confirmClean(preview: PreviewDriver) {
  await preview.app.getByRole('button').last().click();
  await preview.pressButton('common.delete');
}

async function runClean(preview: PreviewDriver) {
  await openCleaner(preview);
  await confirmClean(preview);
  await preview.waitForText('cleaner.result.freeMore');
}

async function startStalledAnalysis(preview: PreviewDriver) {
  await preview.runInPage(({ phone: { fileSystem, clock } }) => {
    const { readDirectory } = fileSystem;
    fileSystem.readDirectory = path => readDirectory(path).finally(() => clock.advanceTime(100));
    fileSystem.readBytes = () => new Promise(() => undefined);
  });
  await preview.openRoute('Cleaner');
}

async function startStalledClean(preview: PreviewDriver) {
  await openCleaner(preview);
  await preview.runInPage(({ phone: { fileSystem, clock } }) => {
    let removedCount = 0;
    fileSystem.subscribe(() => {
      removedCount += 1;
      clock.advanceTime(20);
      if (removedCount === 70) fileSystem.setDeleteLatency(600_000);
    });
  });
  await confirmClean(preview);
}

async function runCleanWithFailures(preview: PreviewDriver) {
  await openCleaner(preview);
  await preview.runInPage(({ phone: { fileSystem } }) => {
    const getPath = (number: number) => `/storage/emulated/0/Download/import-${number}.tmp`;
    for (const number of [2001, 2002, 2003]) fileSystem.denyDeletion(getPath(number));
    for (const number of [2004, 2005]) fileSystem.writeFile(getPath(number), 'New content');
  });
  await confirmClean(preview);
  await preview.waitForText('cleaner.result.skipped');
}

export const SCENES: Scene[] = [
  { name: 'ready', setUp: openCleaner },
  { name: 'analyzing', setUp: startStalledAnalysis },
  {
    name: 'analysis-cancelled',
    async setUp(preview) {
      await startStalledAnalysis(preview);
      await preview.pressButton('common.cancel');
    },
  },
  {
    name: 'failed',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.fileSystem.denyReading('/storage/emulated/0'));
      await preview.openRoute('Cleaner');
      await preview.waitForText('cleaner.failed');
    },
  },
  {
    name: 'needs-permission',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.permissionGateway.setGranted('storage', false));
      await preview.openRoute('Cleaner');
      await preview.waitForText('cleaner.needsStorage');
    },
  },
  { name: 'items-cache', setUp: preview => openCategory(preview, 'cache') },
  { name: 'items-installers', setUp: preview => openCategory(preview, 'installers') },
  { name: 'items-directories', setUp: preview => openCategory(preview, 'emptyDirectories') },
  { name: 'items-large-files', setUp: preview => openCategory(preview, 'largeFiles') },
  {
    name: 'confirm',
    async setUp(preview) {
      await openCategory(preview, 'largeFiles');
      await preview.app.getByRole('checkbox', { name: /\.iso/ }).click();
      await preview.pressButton('common.done');
      await preview.waitForText('cleaner.readyToClean');
      await preview.app.getByRole('button').last().click();
    },
  },
  { name: 'cleaning', setUp: startStalledClean },
  { name: 'result', setUp: runClean },
  { name: 'result-failures', setUp: runCleanWithFailures },
  {
    name: 'skipped-items',
    async setUp(preview) {
      await runCleanWithFailures(preview);
      await preview.pressButton('cleaner.result.seeAll', { itemCount: 5 });
    },
  },
  {
    name: 'no-junk',
    async setUp(preview) {
      await runClean(preview);
      await preview.pressButton('common.done');
    },
  },
  {
    name: 'auto-clean',
    async setUp(preview) {
      await openCleaner(preview);
      await preview.pressButton('cleaner.autoClean.title');
      await preview.app.getByRole('switch').click();
    },
  },
  { name: 'history-empty', setUp: preview => preview.openRoute('CleanHistory') },
  {
    name: 'history',
    async setUp(preview) {
      await preview.runInPage(async ({ services: { background, cleaner, settings, storage } }) => {
        await settings.updateSettings({ autoClean: 'weekly' });
        await background.runDueJobs();
        await cleaner.runAnalysis();
        await cleaner.selectCategory('installers', true);
        await cleaner.cleanSelectedItems();
        void storage.clearOtherAppCaches();
      });
      await preview.answerSystemDialog('Clear');
      await preview.openRoute('CleanHistory');
    },
  },
  {
    name: 'home-card',
    async setUp(preview) {
      await openCleaner(preview);
      await preview.openRoute('Home');
    },
  },
];
