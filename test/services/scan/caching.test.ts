import { STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import { sumBy } from '../../../src/utils/collections';
import { DAY_MS, HOUR_MS } from '../../../src/utils/units';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  flagContent,
  PACKAGE_NAME,
  writeDistinctFiles,
} from '../../support/scanFixtures';

describe('the hash cache', () => {
  it('lets a rescan hash nothing', async () => {
    const { phone, services } = await createScanTestApp();
    writeDistinctFiles(phone, 1200);
    await services.scan.runScan('full');
    const hashFile = jest.spyOn(phone.fileSystem, 'hashFile');

    const { scanRun } = await services.scan.runScan('full');

    expect(hashFile).not.toHaveBeenCalled();
    expect(scanRun.itemsChecked).toBe(1200);
  });

  it('does not hide a file that changed and kept its size', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, 'good');
    await services.scan.runScan('full');
    phone.fileSystem.writeFile(DOWNLOAD_PATH, flagContent(phone, 'evil'));

    expect((await services.scan.runScan('full')).threats).toHaveLength(1);
  });

  it('loses the rows of deleted files after a full scan', async () => {
    const { phone, services } = await createScanTestApp();
    writeDistinctFiles(phone, 1200);
    phone.fileSystem.writeFile(DOWNLOAD_PATH, 'download');
    await services.scan.runScan('full');
    phone.fileSystem.removePath(`${STORAGE_PATH}/Documents`);

    await services.scan.runScan('full');

    const cacheDatabase = await phone.databaseDriver.openDatabase('scan-cache.db');
    expect(await cacheDatabase.query('SELECT path FROM fileDigests')).toEqual([
      { path: DOWNLOAD_PATH },
    ]);
  });
});

describe('the verdict cache', () => {
  it('looks up identical files once', async () => {
    const { phone, services } = await createScanTestApp();
    for (const path of [DOWNLOAD_PATH, `${STORAGE_PATH}/a`, `${STORAGE_PATH}/b`])
      phone.fileSystem.writeFile(path, 'same');

    await services.scan.runScan('full');

    expect(phone.reputationService.getRequestedHashes()).toHaveLength(1);
  });

  it.each([
    { path: 'Download/new.pdf', ageMs: 23 * HOUR_MS, expectedRequestCount: 1 },
    { path: 'Download/new.pdf', ageMs: 25 * HOUR_MS, expectedRequestCount: 2 },
    { path: 'Backup/app.APK', ageMs: 25 * HOUR_MS, expectedRequestCount: 2 },
    { path: 'DCIM/photo.jpg', ageMs: 29 * DAY_MS, expectedRequestCount: 1 },
    { path: 'DCIM/photo.jpg', ageMs: 31 * DAY_MS, expectedRequestCount: 2 },
  ])(
    'makes $expectedRequestCount requests for $path in two scans $ageMs ms apart',
    async ({ path, ageMs, expectedRequestCount }) => {
      const { phone, services } = await createScanTestApp();
      phone.fileSystem.writeFile(`${STORAGE_PATH}/${path}`, 'content');
      await services.scan.runScan('full');
      phone.clock.advanceTime(ageMs);

      await services.scan.runScan('full');

      expect(phone.reputationService.getRequestedHashes()).toHaveLength(expectedRequestCount);
    },
  );

  it('learns after a day that an app has become known as malicious', async () => {
    const { phone, services } = await createScanTestApp();
    phone.appInventory.installApp({ packageName: PACKAGE_NAME, apkContents: ['app'] });
    await services.scan.runScan('full');
    flagContent(phone, 'app');
    phone.clock.advanceTime(DAY_MS);

    expect((await services.scan.runScan('full')).threats).toHaveLength(1);
  });

  it('reports known malware offline after its verdict has expired', async () => {
    const { phone, services } = await createScanTestApp();
    const movedPath = `${STORAGE_PATH}/moved.dat`;
    phone.fileSystem.writeFile(DOWNLOAD_PATH, flagContent(phone, 'evil'));
    await services.scan.runScan('full');
    phone.fileSystem.renameFile(DOWNLOAD_PATH, movedPath);
    phone.clock.advanceTime(31 * DAY_MS);
    phone.connectivity.setConnectionType('none');

    expect((await services.scan.runScan('full')).threats).toMatchObject([{ target: movedPath }]);
  });

  it('never holds a failed lookup', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, flagContent(phone, 'evil'));
    phone.reputationService.setMode('refuse');
    await services.scan.runScan('full');
    phone.reputationService.setMode('answer');

    expect((await services.scan.runScan('full')).threats).toHaveLength(1);
  });
});

describe('calls to native code', () => {
  const FILE_COUNT = 5000;

  async function createCountedApp() {
    const { phone, services } = await createScanTestApp();
    writeDistinctFiles(phone, FILE_COUNT);
    await services.definitions.getVersion();
    const fileSpies = (['hashFile', 'readBytes', 'getEntry', 'readDirectory'] as const).map(name =>
      jest.spyOn(phone.fileSystem, name),
    );
    const getCallCount = () =>
      sumBy(fileSpies, spy => spy.mock.calls.length) + phone.databaseDriver.getCallCount();

    return async function countScanCalls() {
      const initialCallCount = getCallCount();
      await services.scan.runScan('full');
      return getCallCount() - initialCallCount;
    };
  }

  it('number about one a file in a first scan', async () => {
    const countScanCalls = await createCountedApp();

    expect(await countScanCalls()).toBeLessThan(1.05 * FILE_COUNT);
  });

  it('number one a directory plus one for 100 files in a rescan', async () => {
    const directoryCount = 6;
    const countScanCalls = await createCountedApp();
    await countScanCalls();

    expect(await countScanCalls()).toBeLessThanOrEqual(directoryCount + FILE_COUNT / 100);
  });
});
