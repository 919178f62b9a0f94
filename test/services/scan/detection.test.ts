import { computeSha256 } from '../../../dev/fakes/content';
import { DOWNLOADS_PATH } from '../../../dev/fakes/createFakeFileSystem';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  EICAR_TEXT,
  flagContent,
  PACKAGE_NAME,
  scanForThreat,
} from '../../support/scanFixtures';

describe('the EICAR test file', () => {
  it.each([
    ['no suffix', ''],
    ['LF', '\n'],
    ['CRLF', '\r\n'],
    ['whitespace up to 128 bytes', ' \t'.repeat(30)],
  ])('is found with %s', async (_name, suffix) => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, EICAR_TEXT + suffix);

    expect(await scanForThreat(services)).toMatchObject({
      target: DOWNLOAD_PATH,
      detectionName: 'EICAR-Test-File',
      severity: 'high',
      sha256: computeSha256(EICAR_TEXT + suffix),
    });
  });

  it.each([
    ['whitespace past 128 bytes', EICAR_TEXT + ' '.repeat(61)],
    ['other text after it', `${EICAR_TEXT} is the test string`],
    ['text before it', ` ${EICAR_TEXT}`],
  ])('is not reported with %s', async (_name, content) => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, content);

    expect((await services.scan.runScan('full')).threats).toEqual([]);
  });

  it.each([
    'a#b.com',
    'a?b=1',
    '100%41',
    `it's "x"`,
    '🦠.com',
    'photo\u202egpj.com',
    "'); DROP TABLE threats;--",
  ])('is found under the name %s', async fileName => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/${fileName}`, EICAR_TEXT);

    expect((await scanForThreat(services)).target).toBe(`${DOWNLOADS_PATH}/${fileName}`);
  });

  it('is not sent to the reputation service', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, EICAR_TEXT);

    await services.scan.runScan('full');

    expect(phone.reputationService.getRequestedHashes()).toEqual([]);
  });
});

describe('a reputation verdict', () => {
  it('of pua is a threat with the severity of the reply', async () => {
    const { phone, services } = await createScanTestApp();
    phone.fileSystem.writeFile(
      DOWNLOAD_PATH,
      flagContent(phone, 'ads', { verdict: 'pua', severity: 'medium' }),
    );

    expect(await scanForThreat(services)).toMatchObject({
      severity: 'medium',
      category: 'unwanted',
    });
  });

  it('on a split APK flags its app', async () => {
    const { phone, services } = await createScanTestApp();
    phone.appInventory.installApp({
      packageName: PACKAGE_NAME,
      apkContents: ['base', flagContent(phone, 'split')],
    });

    expect(await scanForThreat(services)).toMatchObject({
      targetKind: 'app',
      target: PACKAGE_NAME,
      sha256: computeSha256('split'),
    });
  });

  it('on several APKs of one app gives one threat', async () => {
    const { phone, services } = await createScanTestApp();
    phone.appInventory.installApp({
      packageName: PACKAGE_NAME,
      apkContents: [flagContent(phone, 'base'), flagContent(phone, 'split')],
    });

    expect((await services.scan.runScan('full')).threats).toHaveLength(1);
  });
});
