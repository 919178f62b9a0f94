import { computeSha256 } from '../../../dev/fakes/content';
import { STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import { SECOND_MS } from '../../../src/utils/units';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  EICAR_TEXT,
  flagContent,
  scanForThreat,
} from '../../support/scanFixtures';
import type { TestApp } from '../../support/createTestApp';
import { advanceUntilSettled, flushPromises } from '../../support/time';

const FILE_PATH = `${STORAGE_PATH}/file.dat`;

beforeEach(() => jest.useFakeTimers());

async function createAppWithThreat() {
  const app = await createScanTestApp();
  app.phone.fileSystem.writeFile(FILE_PATH, EICAR_TEXT);
  return { ...app, threat: await scanForThreat(app.services) };
}

/** Starts a full scan and runs it until its first delay. Returns the function that finishes it. */
async function startScan({ services }: TestApp) {
  const result = services.scan.runScan('full');
  await flushPromises();
  return () => advanceUntilSettled(result);
}

/** Does what real-time protection does. */
async function replaceWithEicarAndCheck({ phone, services }: TestApp) {
  phone.fileSystem.writeFile(FILE_PATH, EICAR_TEXT);
  await services.scan.checkItems([{ kind: 'file', file: phone.fileSystem.findEntry(FILE_PATH)! }]);
}

describe('while the lookup of a file is pending', () => {
  function startScanOf(app: TestApp, content: string) {
    app.phone.fileSystem.writeFile(FILE_PATH, content);
    app.phone.reputationService.setMode('delay');
    return startScan(app);
  }

  it('a clean verdict does not close the threat of content that came later', async () => {
    const app = await createAppWithThreat();
    const finishScan = await startScanOf(app, 'harmless');
    await replaceWithEicarAndCheck(app);

    await finishScan();

    expect(await app.services.threats.listOpenThreats()).toEqual([app.threat]);
  });

  it('two checks that see different malware open one threat', async () => {
    const app = await createScanTestApp();
    const finishScan = await startScanOf(app, flagContent(app.phone, 'trojan'));
    await replaceWithEicarAndCheck(app);

    await finishScan();

    expect(await app.services.threats.listOpenThreats()).toHaveLength(1);
  });
});

describe('before a scan has reached the file of an open threat', () => {
  function startSlowScan(app: TestApp) {
    app.phone.fileSystem.writeFile(DOWNLOAD_PATH, 'hashed first');
    app.phone.fileSystem.setHashLatency(SECOND_MS);
    return startScan(app);
  }

  it('Ignore keeps the threat out of the results', async () => {
    const app = await createAppWithThreat();
    const finishScan = await startSlowScan(app);

    await app.services.threats.ignoreThreat(app.threat.id);

    expect((await finishScan()).threats).toEqual([]);
  });

  it('Ignore does not hide other malware that replaces the file', async () => {
    const app = await createAppWithThreat();
    const finishScan = await startSlowScan(app);
    await app.services.threats.ignoreThreat(app.threat.id);

    app.phone.fileSystem.writeFile(FILE_PATH, flagContent(app.phone, 'trojan'));

    expect((await finishScan()).threats).toMatchObject([
      { sha256: computeSha256('trojan'), status: 'open' },
    ]);
  });
});
