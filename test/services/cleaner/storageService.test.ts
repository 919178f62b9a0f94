import { buildInstallerContent } from '../../../dev/fakes/cleaner/createFakeStorageGateway';
import { MEGABYTE } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import { addFile } from '../../support/cleanerFixtures';

const PACKAGE_NAME = 'com.example.chess';

it.each([
  [buildInstallerContent(PACKAGE_NAME, 4), 'installed'],
  [buildInstallerContent(PACKAGE_NAME, 5), 'installed'],
  [buildInstallerContent(PACKAGE_NAME, 6), 'olderVersionInstalled'],
  [buildInstallerContent('com.example.other', 1), 'notInstalled'],
  ['A truncated file', 'unreadable'],
])('with version 5 installed, reports "%s" as %s', async (content, expectedState) => {
  const { phone, services } = await createTestApp({
    preparePhone: ({ appInventory }) =>
      appInventory.installApp({ packageName: PACKAGE_NAME, versionCode: 5 }),
  });
  const path = addFile(phone, 'Apps/chess.apk', { content });

  expect((await services.storage.getInstallerStatus(path)).state).toBe(expectedState);
});

describe("other apps' caches", () => {
  const createAppWithHiddenCache = () =>
    createTestApp({ preparePhone: phone => phone.storageGateway.addOtherAppCache(820 * MEGABYTE) });

  it('stores the measured gain as a run of its own', async () => {
    const { services } = await createAppWithHiddenCache();

    await services.storage.clearOtherAppCaches();

    expect(await services.cleaner.listCleanRuns()).toMatchObject([
      { categories: ['otherAppCaches'], bytesFreed: 820 * MEGABYTE },
    ]);
  });

  it('reports nothing when the user declines the dialog', async () => {
    const { phone, services } = await createAppWithHiddenCache();
    phone.dialogs.queueChoice('Cancel');

    expect(await services.storage.clearOtherAppCaches()).toBeNull();
  });

  it('reports no gain when other writes exceed the cleared cache', async () => {
    const { phone, services } = await createAppWithHiddenCache();
    phone.dialogs.setPresenter(() => {
      phone.storageGateway.addSystemData(900 * MEGABYTE);
      return 'Clear';
    });

    expect(await services.storage.clearOtherAppCaches()).toBe(0);
  });
});
