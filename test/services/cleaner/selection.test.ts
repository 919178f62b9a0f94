import { DAY_MS, HOUR_MS } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import {
  addFile,
  analyzeItems,
  APP_CACHE,
  getListedItems,
  selectPath,
} from '../../support/cleanerFixtures';

async function createAnalyzedApp(relativePath: string, sizeMb = 200) {
  const app = await createTestApp();
  const path = addFile(app.phone, relativePath, { sizeMb });
  await analyzeItems(app.services);
  return { ...app, path };
}

it('cannot tick a protected file', async () => {
  const { services, path } = await createAnalyzedApp('Movies/wedding.mp4');

  await selectPath(services, path, true);

  expect(getListedItems(services)).toMatchObject([{ selection: 'protected' }]);
});

it('keeps the tick of an unchanged large file through a new analysis', async () => {
  const { services, path } = await createAnalyzedApp('Images/disk.iso');
  await selectPath(services, path, true);

  expect(await analyzeItems(services)).toMatchObject([{ selection: 'selected' }]);
});

it('drops the tick of a large file after an hour', async () => {
  const { phone, services, path } = await createAnalyzedApp('Images/disk.iso');
  await selectPath(services, path, true);
  phone.clock.advanceTime(HOUR_MS);

  expect(await analyzeItems(services)).toMatchObject([{ selection: 'unselected' }]);
});

it('drops the tick of a large file that was replaced', async () => {
  const { phone, services, path } = await createAnalyzedApp('Images/disk.iso');
  await selectPath(services, path, true);
  addFile(phone, path, { sizeMb: 200, ageMs: DAY_MS });

  expect(await analyzeItems(services)).toMatchObject([{ selection: 'unselected' }]);
});

it('does not tick an installer that appears after its category was ticked', async () => {
  const { phone, services } = await createAnalyzedApp('Apps/first.apk');
  await services.cleaner.selectCategory('installers', true);
  addFile(phone, 'Apps/second.apk');

  const items = await analyzeItems(services);

  expect(items.map(item => item.selection)).toEqual(['selected', 'unselected']);
});

it('does not tick a cache file that appears after its category was unticked', async () => {
  const { phone, services } = await createAnalyzedApp(`${APP_CACHE}/first`);
  await services.cleaner.selectCategory('cache', false);
  addFile(phone, `${APP_CACHE}/second`);

  const items = await analyzeItems(services);

  expect(items.map(item => item.selection)).toEqual(['unselected', 'unselected']);
});

it('remembers an unticked file after a restart', async () => {
  const { services, path, restartApp } = await createAnalyzedApp('Editor/draft.tmp', 20);
  await selectPath(services, path, false);

  expect(await analyzeItems(await restartApp())).toMatchObject([{ selection: 'unselected' }]);
});

it('forgets the exclusion of a file that is ticked again', async () => {
  const { services, path, restartApp } = await createAnalyzedApp('Editor/draft.tmp', 20);
  await selectPath(services, path, false);
  await selectPath(services, path, true);

  expect(await analyzeItems(await restartApp())).toMatchObject([{ selection: 'selected' }]);
});

it('stores the last of several overlapping choices', async () => {
  const { services, path, restartApp } = await createAnalyzedApp('Editor/draft.tmp', 20);

  await Promise.all([false, true, false].map(choice => selectPath(services, path, choice)));

  expect(await analyzeItems(await restartApp())).toMatchObject([{ selection: 'unselected' }]);
});

it('leaves an unticked file out of the junk total', async () => {
  const { services, path } = await createAnalyzedApp('Editor/draft.tmp', 20);

  await selectPath(services, path, false);

  expect(await services.cleaner.findSummary()).toMatchObject({ junkBytes: 0 });
});
