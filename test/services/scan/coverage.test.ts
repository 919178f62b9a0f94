import { computeSha256 } from '../../../dev/fakes/content';
import { getDocumentUri } from '../../../dev/fakes/createFakeDocumentProvider';
import { CACHE_PATH, STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import { GIGABYTE } from '../../../src/utils/units';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  EICAR_TEXT,
  PACKAGE_NAME,
  scanForThreat,
} from '../../support/scanFixtures';

const FOREIGN_PATH = '/data/user/0/com.example.mail/attachment.com';

async function createPopulatedApp(options?: Parameters<typeof createScanTestApp>[0]) {
  const app = await createScanTestApp(options);
  app.phone.fileSystem.writeFile(`${STORAGE_PATH}/photo.jpg`, 'photo');
  app.phone.fileSystem.writeFile(`${STORAGE_PATH}/Backup/old.apk`, 'installer');
  app.phone.fileSystem.writeFile(DOWNLOAD_PATH, 'download');
  app.phone.appInventory.installApp({ packageName: PACKAGE_NAME, apkContents: ['app'] });
  return app;
}

describe('a device scan', () => {
  it('looks up apps, then Downloads, then executables, then other files', async () => {
    const { phone, services } = await createPopulatedApp();

    await services.scan.runScan('full');

    expect(phone.reputationService.getRequestedHashes()).toEqual(
      ['app', 'download', 'installer', 'photo'].map(computeSha256),
    );
  });

  it('covers only apps and Downloads when it is quick', async () => {
    const { services } = await createPopulatedApp();

    expect((await services.scan.runScan('quick')).scanRun).toMatchObject({
      itemsChecked: 2,
      appsChecked: 1,
    });
  });

  it('covers only apps without storage access, and records that', async () => {
    const { services } = await createPopulatedApp({ deniedPermissions: ['storage'] });

    expect((await services.scan.runScan('full')).scanRun).toMatchObject({
      itemsChecked: 1,
      appsOnly: true,
    });
  });

  it('covers a second storage volume', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.setVolumePaths([STORAGE_PATH, '/storage/1A2B-3C4D']);
    phone.fileSystem.writeFile('/storage/1A2B-3C4D/eicar.com', EICAR_TEXT);

    expect((await scanForThreat(services)).target).toBe('/storage/1A2B-3C4D/eicar.com');
  });

  it('covers a Downloads directory that appears after its stage', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, EICAR_TEXT);
    jest.spyOn(phone.fileSystem, 'getEntry').mockResolvedValueOnce(null);

    expect((await scanForThreat(services)).target).toBe(DOWNLOAD_PATH);
  });

  it('reaches a file 500 directories deep', async () => {
    const { phone, services } = await createScanTestApp();
    const deepPath = `${STORAGE_PATH}${'/d'.repeat(500)}/eicar.com`;
    phone.fileSystem.writeFile(deepPath, EICAR_TEXT);

    expect((await scanForThreat(services)).target).toBe(deepPath);
  });

  it('does not follow a link cycle', async () => {
    const { phone, services } = await createPopulatedApp();
    phone.fileSystem.createLink(`${STORAGE_PATH}/Backup/cycle`, STORAGE_PATH);

    expect((await services.scan.runScan('full')).scanRun.itemsChecked).toBe(4);
  });

  it.each([0, 5 * GIGABYTE])('checks a file of %d bytes', async sizeBytes => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, '', { sizeBytes });

    expect((await services.scan.runScan('full')).scanRun).toMatchObject({
      itemsChecked: 1,
      threatsFound: 0,
    });
  });

  it('counts an unreadable file as skipped and goes on', async () => {
    const { phone, services } = await createPopulatedApp();
    phone.fileSystem.denyReading(DOWNLOAD_PATH);

    expect((await services.scan.runScan('full')).scanRun).toMatchObject({
      status: 'done',
      itemsChecked: 3,
      itemsSkipped: 1,
    });
  });

  it('counts Android/data and Android/obb as skipped directories', async () => {
    const { services } = await createScanTestApp();

    expect((await services.scan.runScan('full')).scanRun.directoriesSkipped).toBe(2);
  });
});

describe('a file scan', () => {
  it('reports a file in shared storage under its path', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, EICAR_TEXT);

    const { threats } = await services.scan.scanDocuments([getDocumentUri(DOWNLOAD_PATH)]);

    expect(threats).toMatchObject([{ target: DOWNLOAD_PATH }]);
  });

  it("keeps the threat in another app's file open", async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(FOREIGN_PATH, EICAR_TEXT);
    await services.scan.scanDocuments([getDocumentUri(FOREIGN_PATH)]);

    await services.threats.closeMissingThreats();

    expect(await services.threats.listOpenThreats()).toMatchObject([{ label: 'attachment.com' }]);
  });

  it("deletes its copy of another app's file", async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(FOREIGN_PATH, 'attachment');

    await services.scan.scanDocuments([getDocumentUri(FOREIGN_PATH)]);

    expect(phone.fileSystem.listFiles(CACHE_PATH)).toEqual([]);
  });

  it('skips a document that cannot be opened and checks the others', async () => {
    const { services } = await createPopulatedApp();

    const { scanRun } = await services.scan.scanDocuments(
      [FOREIGN_PATH, DOWNLOAD_PATH].map(getDocumentUri),
    );

    expect(scanRun).toMatchObject({ status: 'done', itemsChecked: 1, itemsSkipped: 1 });
  });

  it('does not count as a scan of the device', async () => {
    const { services } = await createPopulatedApp();

    await services.scan.scanDocuments([getDocumentUri(DOWNLOAD_PATH)]);

    expect(await services.scan.findLastDeviceScan()).toBeNull();
  });
});
