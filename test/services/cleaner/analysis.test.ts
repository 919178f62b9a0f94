import { CACHE_PATH, STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { MEGABYTE, MINUTE_MS } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import { flushPromises } from '../../support/time';
import {
  addDirectory,
  addFile,
  analyzeItems,
  APP_CACHE,
  getListedItems,
} from '../../support/cleanerFixtures';

it('lists the five categories, largest first, with installers and large files unticked', async () => {
  const { phone, services } = await createTestApp();
  addFile(phone, `${APP_CACHE}/4f2a`, { sizeMb: 3 });
  addFile(phone, 'Editor/import.tmp', { sizeMb: 2 });
  addFile(phone, 'Apps/game.apk', { sizeMb: 40 });
  addFile(phone, 'Images/disk.iso', { sizeMb: 900 });
  addDirectory(phone, 'Unzipped');

  expect(await analyzeItems(services)).toMatchObject([
    { category: 'largeFiles', selection: 'unselected' },
    { category: 'installers', selection: 'unselected' },
    { category: 'cache', selection: 'selected' },
    { category: 'temporaryFiles', selection: 'selected' },
    { category: 'emptyDirectories', selection: 'selected' },
  ]);
});

it('lists a large video inside a cache as a protected large file', async () => {
  const { phone, services } = await createTestApp();
  addFile(phone, `${APP_CACHE}/wedding.mp4`, { sizeMb: 400 });

  expect(await analyzeItems(services)).toMatchObject([
    { category: 'largeFiles', selection: 'protected' },
  ]);
});

it('names the app that owns a cache file', async () => {
  const { phone, services } = await createTestApp();
  addFile(phone, `${APP_CACHE}/4f2a`, { sizeMb: 2 });
  addFile(phone, `${CACHE_PATH}/4f2a`);

  const items = await analyzeItems(services);

  expect(items.map(item => item.ownerPackageName)).toEqual(['com.example.clips', OWN_PACKAGE_NAME]);
});

it('does not list an unreadable directory as empty', async () => {
  const { phone, services } = await createTestApp();
  phone.fileSystem.denyReading(addDirectory(phone, 'Private'));

  expect(await analyzeItems(services)).toEqual([]);
});

it('does not list a directory that holds only a hidden file', async () => {
  const { phone, services } = await createTestApp();
  addDirectory(phone, 'Stickers');
  addFile(phone, 'Stickers/.nomedia', { sizeMb: 0 });

  expect(await analyzeItems(services)).toEqual([]);
});

it('reads each directory once', async () => {
  const { phone, services } = await createTestApp();
  addFile(phone, `${APP_CACHE}/4f2a`);
  addDirectory(phone, 'Unzipped');
  const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

  await analyzeItems(services);

  const readPaths = readDirectory.mock.calls.map(([path]) => path);
  expect(readPaths).toContain(`${STORAGE_PATH}/Unzipped`);
  expect(readPaths).toEqual([...new Set(readPaths)]);
});

it('fails when internal storage is unreadable', async () => {
  const { phone, services } = await createTestApp();
  phone.fileSystem.denyReading(STORAGE_PATH);

  await services.cleaner.runAnalysis();

  expect(services.cleaner.getActivity()).toEqual({ state: 'failed' });
});

it('does not analyse without storage access', async () => {
  const { services } = await createTestApp({ deniedPermissions: ['storage'] });

  await services.cleaner.runAnalysis();

  expect(services.cleaner.getActivity()).toEqual({ state: 'idle' });
});

it('stores nothing for a cancelled analysis', async () => {
  const { services } = await createTestApp();

  const analysis = services.cleaner.runAnalysis();
  services.cleaner.cancelOperation();
  await analysis;
  await flushPromises();

  expect(services.cleaner.getActivity()).toEqual({ state: 'analysisCancelled' });
  expect(await services.cleaner.findSummary()).toBeNull();
});

it.each([
  [4, 0],
  [5, 1],
])('after %d minutes, a refresh lists %d new files', async (ageMinutes, expectedCount) => {
  const { phone, services } = await createTestApp();
  await analyzeItems(services);
  addFile(phone, 'Editor/import.tmp');
  phone.clock.advanceTime(ageMinutes * MINUTE_MS);

  await services.cleaner.refreshStaleAnalysis();

  expect(getListedItems(services)).toHaveLength(expectedCount);
});

describe('the stored summary', () => {
  it('counts only cache and temporary files as junk', async () => {
    const { phone, services } = await createTestApp();
    addFile(phone, `${APP_CACHE}/4f2a`, { sizeMb: 30 });
    addFile(phone, 'Editor/import.tmp', { sizeMb: 20 });
    addFile(phone, 'Apps/game.apk', { sizeMb: 40 });
    addFile(phone, 'Images/disk.iso', { sizeMb: 900 });
    phone.storageGateway.addOtherAppCache(700 * MEGABYTE);

    await analyzeItems(services);

    expect(await services.cleaner.findSummary()).toMatchObject({ junkBytes: 50 * MEGABYTE });
  });

  it('sums the content of internal storage only', async () => {
    const { phone, services } = await createTestApp();
    phone.fileSystem.setVolumePaths(['/storage/1A2B-3C4D', STORAGE_PATH]);
    addFile(phone, '/storage/1A2B-3C4D/DCIM/IMG_2.jpg', { sizeMb: 50 });
    addFile(phone, 'DCIM/IMG_1.JPG', { sizeMb: 4 });
    addFile(phone, 'Music/track.flac', { sizeMb: 30 });

    await analyzeItems(services);

    expect((await services.cleaner.findSummary())?.contentBytes).toEqual({
      photos: 4 * MEGABYTE,
      videos: 0,
      audio: 30 * MEGABYTE,
      documents: 0,
      other: 0,
    });
  });

  it('is available after a restart without a walk', async () => {
    const { phone, services, restartApp } = await createTestApp();
    addFile(phone, `${APP_CACHE}/4f2a`, { sizeMb: 600 });
    await analyzeItems(services);
    const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

    const summary = await (await restartApp()).cleaner.findSummary();

    expect(summary?.junkBytes).toBe(600 * MEGABYTE);
    expect(readDirectory).not.toHaveBeenCalledWith(STORAGE_PATH);
  });
});
