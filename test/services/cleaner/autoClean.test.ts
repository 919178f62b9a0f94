import { STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import type { Settings } from '../../../src/types/settings';
import { DAY_MS, HOUR_MS, MEGABYTE } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import {
  addDirectory,
  addFile,
  analyzeItems,
  APP_CACHE,
  getListedItems,
  selectPath,
} from '../../support/cleanerFixtures';

async function createAppWithCache(sizeMb: number, settings: Partial<Settings> = {}) {
  const app = await createTestApp({
    settings: { scheduledScan: 'off', autoClean: 'weekly', ...settings },
  });
  const addCache = () => addFile(app.phone, `${APP_CACHE}/4f2a`, { sizeMb });
  const cachePath = addCache();
  return { ...app, cachePath, addCache, hasCache: () => app.phone.fileSystem.hasPath(cachePath) };
}

it('is off by default, with a threshold of 500 MB', async () => {
  const { services } = await createTestApp();

  expect(services.settings.getSettings()).toMatchObject({ autoClean: 'off', autoCleanMinMb: 500 });
});

it('only refreshes the junk total while it is off', async () => {
  const { phone, services, hasCache } = await createAppWithCache(600, { autoClean: 'off' });

  await phone.periodicJob.runJob();

  expect(hasCache()).toBe(true);
  expect(await services.cleaner.findSummary()).toMatchObject({ junkBytes: 600 * MEGABYTE });
});

it.each([
  [23, 100],
  [24, 150],
])('after %d hours, the junk total is %d MB', async (ageHours, expectedMb) => {
  const { phone, services } = await createAppWithCache(100);
  await phone.periodicJob.runJob();
  addFile(phone, 'Editor/import.tmp', { sizeMb: 50 });

  await phone.periodicJob.runJobAfter(ageHours * HOUR_MS);

  expect(await services.cleaner.findSummary()).toMatchObject({ junkBytes: expectedMb * MEGABYTE });
});

it('cleans when cache and temporary files together reach the threshold', async () => {
  const { phone, services } = await createAppWithCache(200, { autoCleanMinMb: 250 });
  addFile(phone, 'Editor/import.tmp', { sizeMb: 50 });

  await phone.periodicJob.runJob();

  expect(await services.cleaner.listCleanRuns()).toMatchObject([
    { auto: true, categories: ['cache', 'temporaryFiles'], bytesFreed: 250 * MEGABYTE },
  ]);
});

it('does not count other categories towards the threshold', async () => {
  const { phone, hasCache } = await createAppWithCache(499);
  addFile(phone, 'Apps/game.apk', { sizeMb: 80 });

  await phone.periodicJob.runJob();

  expect(hasCache()).toBe(true);
});

it('leaves the other categories even when the user has ticked them', async () => {
  const { phone, services, hasCache } = await createAppWithCache(600);
  const paths = [
    addFile(phone, 'Apps/game.apk'),
    addFile(phone, 'Images/disk.iso', { sizeMb: 900 }),
    addDirectory(phone, 'Unzipped'),
  ];
  await analyzeItems(services);
  for (const path of paths) await selectPath(services, path, true);

  await phone.periodicJob.runJob();

  expect(hasCache()).toBe(false);
  expect(paths.filter(phone.fileSystem.hasPath)).toEqual(paths);
});

it('leaves a large file that is named like a temporary one', async () => {
  const { phone } = await createAppWithCache(600);
  const archivePath = addFile(phone, 'Editor/project.zip.tmp', { sizeMb: 100 });

  await phone.periodicJob.runJob();

  expect(phone.fileSystem.hasPath(archivePath)).toBe(true);
});

it('leaves a file that the user unticked', async () => {
  const { phone, services, hasCache } = await createAppWithCache(600);
  const draftPath = addFile(phone, 'Editor/draft.tmp');
  await analyzeItems(services);
  await selectPath(services, draftPath, false);
  phone.appProcess.killProcess();

  await phone.periodicJob.runJob();

  expect(hasCache()).toBe(false);
  expect(phone.fileSystem.hasPath(draftPath)).toBe(true);
});

it('removes what it cleaned from an open list', async () => {
  const { phone, services } = await createAppWithCache(600);
  await analyzeItems(services);

  await phone.periodicJob.runJob();

  expect(getListedItems(services)).toEqual([]);
});

it.each([
  [6, 1],
  [7, 2],
  [30, 2],
])('%d days and a restart after a clean, %d runs exist', async (ageDays, expectedCount) => {
  const { phone, addCache, restartApp } = await createAppWithCache(600);
  await phone.periodicJob.runJob();
  addCache();
  const services = await restartApp();

  await phone.periodicJob.runJobAfter(ageDays * DAY_MS);
  addCache();
  await analyzeItems(services);
  await phone.periodicJob.runJob();

  expect(await services.cleaner.listCleanRuns()).toHaveLength(expectedCount);
});

it('walks storage once for overlapping jobs', async () => {
  const { phone, services } = await createAppWithCache(600);
  const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

  await Promise.all([services.background.runDueJobs(), services.background.runDueJobs()]);

  expect(readDirectory.mock.calls.filter(([path]) => path === STORAGE_PATH)).toHaveLength(1);
});

it('resumes after a clock that was a year ahead is corrected', async () => {
  const { phone, addCache, hasCache } = await createAppWithCache(600);
  await phone.periodicJob.runJobAfter(365 * DAY_MS);
  phone.clock.setWallClock(new Date());
  addCache();

  await phone.periodicJob.runJob();

  expect(hasCache()).toBe(false);
});

it('notifies with the freed total', async () => {
  const { phone } = await createAppWithCache(600);

  await phone.periodicJob.runJob();

  expect(phone.notificationGateway.getPostedNotifications()).toContainEqual(
    expect.objectContaining({
      title: 'Auto-clean freed 600\u00a0MB',
      target: { screen: 'cleaner' },
    }),
  );
});

it('stops when storage access is revoked', async () => {
  const { phone } = await createAppWithCache(600);
  phone.permissionGateway.setGranted('storage', false);
  const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

  await phone.periodicJob.runJob();

  expect(readDirectory).not.toHaveBeenCalledWith(STORAGE_PATH);
});
