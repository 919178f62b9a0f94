import { buildEicarText } from '../../../dev/fakes/content';
import { MEGABYTE } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import {
  addDirectory,
  addFile,
  analyzeItems,
  APP_CACHE,
  cleanItems,
  getListedItems,
  JPEG_CONTENT,
  selectPath,
} from '../../support/cleanerFixtures';

/** The analysis has listed 30 MB of cache and a temporary file of 20 MB. */
async function createAnalyzedApp() {
  const app = await createTestApp();
  const cachePath = addFile(app.phone, `${APP_CACHE}/4f2a`, { sizeMb: 30 });
  const temporaryPath = addFile(app.phone, 'Editor/import #1?.tmp', { sizeMb: 20 });
  await analyzeItems(app.services);
  return { ...app, cachePath, temporaryPath };
}

it('deletes the ticked files', async () => {
  const { phone, services, cachePath, temporaryPath } = await createAnalyzedApp();

  await cleanItems(services);

  expect([cachePath, temporaryPath].filter(phone.fileSystem.hasPath)).toEqual([]);
});

it('stores a CleanRun with the freed total', async () => {
  const { services } = await createAnalyzedApp();

  await cleanItems(services);

  expect(await services.cleaner.listCleanRuns()).toMatchObject([
    { auto: false, categories: ['cache', 'temporaryFiles'], bytesFreed: 50 * MEGABYTE },
  ]);
});

it('runs one clean for a double tap', async () => {
  const { phone, services } = await createAnalyzedApp();
  const deleteFile = jest.spyOn(phone.fileSystem, 'deleteFile');

  const [result] = await Promise.all([cleanItems(services), services.cleaner.cleanSelectedItems()]);

  expect(deleteFile).toHaveBeenCalledTimes(2);
  expect(services.cleaner.getActivity()).toEqual({ state: 'cleaned', result });
});

it('still lists and counts an unticked category afterwards', async () => {
  const { services, cachePath } = await createAnalyzedApp();
  await services.cleaner.selectCategory('cache', false);

  await cleanItems(services);
  services.cleaner.dismissResult();

  expect(getListedItems(services)).toMatchObject([{ entry: { path: cachePath } }]);
  expect(await services.cleaner.findSummary()).toMatchObject({ junkBytes: 30 * MEGABYTE });
});

it('deletes only the large file that was ticked', async () => {
  const { phone, services } = await createTestApp();
  const tickedPath = addFile(phone, 'Images/first.iso', { sizeMb: 200 });
  const untickedPath = addFile(phone, 'Images/second.iso', { sizeMb: 200 });
  await analyzeItems(services);
  await selectPath(services, tickedPath, true);

  await cleanItems(services);

  expect([tickedPath, untickedPath].filter(phone.fileSystem.hasPath)).toEqual([untickedPath]);
});

it('lists a failed deletion and does not count it', async () => {
  const { phone, services, temporaryPath } = await createAnalyzedApp();
  phone.fileSystem.denyDeletion(temporaryPath);

  expect(await cleanItems(services)).toMatchObject({
    bytesFreed: 30 * MEGABYTE,
    skippedItems: [{ item: { entry: { path: temporaryPath } }, reason: 'failed' }],
  });
});

it('does not count a file that still exists after a deletion without an error', async () => {
  const { phone, services } = await createAnalyzedApp();
  jest.spyOn(phone.fileSystem, 'deleteFile').mockResolvedValue();

  expect(await cleanItems(services)).toMatchObject({
    bytesFreed: 0,
    skippedItems: [{ reason: 'failed' }, { reason: 'failed' }],
  });
});

it('neither counts nor lists a file that something else removed', async () => {
  const { phone, services, temporaryPath } = await createAnalyzedApp();
  phone.fileSystem.removePath(temporaryPath);

  expect(await cleanItems(services)).toMatchObject({ bytesFreed: 30 * MEGABYTE, skippedItems: [] });
});

it('keeps a file that changed since it was listed', async () => {
  const { phone, services, temporaryPath } = await createAnalyzedApp();
  addFile(phone, temporaryPath, { sizeMb: 20, ageMs: 0 });

  const { skippedItems } = await cleanItems(services);

  expect(skippedItems).toMatchObject([{ reason: 'changed' }]);
  expect(phone.fileSystem.hasPath(temporaryPath)).toBe(true);
});

it('keeps a photo that replaced a listed file with the same size and time', async () => {
  const { phone, services, temporaryPath } = await createAnalyzedApp();
  const listedEntry = phone.fileSystem.findEntry(temporaryPath)!;
  phone.fileSystem.writeFile(temporaryPath, JPEG_CONTENT, listedEntry);

  const { skippedItems } = await cleanItems(services);

  expect(skippedItems).toMatchObject([{ reason: 'protected' }]);
  expect(phone.fileSystem.hasPath(temporaryPath)).toBe(true);
});

it('removes an empty directory', async () => {
  const { phone, services } = await createTestApp();
  const directoryPath = addDirectory(phone, 'Unzipped');
  await analyzeItems(services);

  await cleanItems(services);

  expect(phone.fileSystem.hasPath(directoryPath)).toBe(false);
});

it('keeps a photo that arrives in a directory just before its removal', async () => {
  const { phone, services } = await createTestApp();
  const photoPath = `${addDirectory(phone, 'Unzipped')}/IMG_1.jpg`;
  await analyzeItems(services);
  const { removeEmptyDirectory } = phone.storageGateway;
  jest.spyOn(phone.storageGateway, 'removeEmptyDirectory').mockImplementation(path => {
    addFile(phone, photoPath);
    return removeEmptyDirectory(path);
  });

  await cleanItems(services);

  expect(phone.fileSystem.hasPath(photoPath)).toBe(true);
});

it('stores what a cancelled clean had freed', async () => {
  const { phone, services } = await createTestApp();
  const paths = Array.from({ length: 20 }, (_, index) => addFile(phone, `${APP_CACHE}/${index}`));
  await analyzeItems(services);
  phone.fileSystem.subscribe(services.cleaner.cancelOperation);

  const { isCancelled } = await cleanItems(services);

  const removedCount = paths.filter(path => !phone.fileSystem.hasPath(path)).length;
  expect(isCancelled).toBe(true);
  expect(removedCount).toBeLessThan(paths.length);
  expect(await services.cleaner.listCleanRuns()).toMatchObject([
    { bytesFreed: removedCount * MEGABYTE },
  ]);
});

it('stores no run when nothing was removed', async () => {
  const { phone, services, cachePath, temporaryPath } = await createAnalyzedApp();
  [cachePath, temporaryPath].forEach(phone.fileSystem.denyDeletion);

  await cleanItems(services);

  expect(await services.cleaner.listCleanRuns()).toEqual([]);
});

it('analyses and cleans on a full disk', async () => {
  const { phone, services } = await createTestApp();
  addFile(phone, `${APP_CACHE}/4f2a`, { sizeMb: 30 });
  phone.fileSystem.setDiskFull(true);
  await analyzeItems(services);

  expect(await cleanItems(services)).toMatchObject({ bytesFreed: 30 * MEGABYTE });
});

it('deletes nothing after storage access is revoked', async () => {
  const { phone, services, cachePath } = await createAnalyzedApp();
  phone.permissionGateway.setGranted('storage', false);

  await services.cleaner.cleanSelectedItems();

  expect(services.cleaner.getActivity()).toEqual({ state: 'idle' });
  expect(phone.fileSystem.hasPath(cachePath)).toBe(true);
});

it('closes the threat of a deleted installer', async () => {
  const { phone, services } = await createTestApp();
  addFile(phone, 'Apps/game.apk', { content: buildEicarText() });
  const { scanRun } = await services.scan.runScan('full');
  await analyzeItems(services);
  await services.cleaner.selectCategory('installers', true);

  await cleanItems(services);

  const scanResult = await services.scan.findScanResult(scanRun.id);
  expect(scanResult?.threats).toMatchObject([{ status: 'removed' }]);
});
