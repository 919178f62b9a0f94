import { DOWNLOADS_PATH } from '../../../dev/fakes/createFakeFileSystem';
import {
  NEWLY_LISTED_FILE_CONTENT,
  UPDATED_INDICATORS,
} from '../../../dev/sampleData/definitionsSamples';
import { DAY_MS, HOUR_MS, MEGABYTE } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import { flushPromises } from '../../support/time';

const FILE_PATH = `${DOWNLOADS_PATH}/invoice.pdf`;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('the update check', () => {
  it.each([
    { mode: 'answer', elapsedHours: 23, expectedCount: 1 },
    { mode: 'answer', elapsedHours: 24, expectedCount: 2 },
    { mode: 'refuse', elapsedHours: 0.5, expectedCount: 1 },
    { mode: 'refuse', elapsedHours: 1, expectedCount: 2 },
  ] as const)('is repeated by the schedule %j', async ({ mode, elapsedHours, expectedCount }) => {
    const { phone } = await createTestApp();
    phone.definitionsUpdateClient.setMode(mode);
    await phone.periodicJob.runJob();

    await phone.periodicJob.runJobAfter(elapsedHours * HOUR_MS);

    expect(phone.definitionsUpdateClient.getRequestCounts().manifest).toBe(expectedCount);
  });

  it('runs after the clock is set back', async () => {
    const { phone } = await createTestApp();
    await phone.periodicJob.runJob();
    phone.clock.setWallClock(new Date(Date.now() - 30 * DAY_MS));

    await phone.periodicJob.runJob();

    expect(phone.definitionsUpdateClient.getRequestCounts().manifest).toBe(2);
  });

  it('reports no failure while the phone is offline', async () => {
    const { phone, services } = await createTestApp();
    phone.connectivity.setConnectionType('none');

    await phone.periodicJob.runJob();

    expect((await services.definitionsUpdater.getStatus()).lastCheck).toBeNull();
  });

  it('downloads a deferred update once the network is unmetered', async () => {
    const { phone, services } = await createTestApp();
    const version = phone.definitionsUpdateClient.publishUpdate({ sizeBytes: 15 * MEGABYTE });
    phone.connectivity.setConnectionType('cellular');
    await phone.periodicJob.runJob();
    phone.connectivity.setConnectionType('wifi');

    await phone.periodicJob.runJob();

    expect(await services.definitions.getVersion()).toBe(version);
  });

  it('downloads a damaged update again without waiting a day', async () => {
    const { phone, restartApp } = await createTestApp();
    const version = phone.definitionsUpdateClient.publishUpdate();
    await phone.periodicJob.runJob();
    phone.definitionsStorage.damageInstalledFiles();
    const services = await restartApp();

    await phone.periodicJob.runJob();

    expect(await services.definitions.getVersion()).toBe(version);
  });
});

describe('the recheck of cached hashes', () => {
  async function createScannedApp() {
    const app = await createTestApp({
      preparePhone: phone => phone.fileSystem.writeFile(FILE_PATH, NEWLY_LISTED_FILE_CONTENT),
    });
    app.phone.clock.advanceTime(HOUR_MS);
    await app.services.scan.runScan('full');
    return app;
  }

  it('finds a newly listed file after an update, without reading it', async () => {
    const { phone, services } = await createScannedApp();
    const hashSpy = jest.spyOn(phone.fileSystem, 'hashFile');
    const readSpy = jest.spyOn(phone.fileSystem, 'readBytes');
    phone.definitionsUpdateClient.publishUpdate();

    await services.definitionsUpdater.checkForUpdate();
    await flushPromises();

    expect(await services.threats.listOpenThreats()).toMatchObject([{ target: FILE_PATH }]);
    expect([...hashSpy.mock.calls, ...readSpy.mock.calls]).toEqual([]);
  });

  it('notifies the user of what it finds', async () => {
    const { phone } = await createScannedApp();
    const notificationSpy = jest.spyOn(phone.notificationGateway, 'showNotification');
    phone.definitionsUpdateClient.publishUpdate();

    await phone.periodicJob.runJob();

    expect(notificationSpy).toHaveBeenCalledWith(expect.objectContaining({ kind: 'threats' }));
  });

  it('follows an app update with newer bundled definitions, also offline', async () => {
    const { phone, restartApp } = await createScannedApp();
    phone.definitionsStorage.setBundledIndicators(UPDATED_INDICATORS);
    phone.connectivity.setConnectionType('none');
    const services = await restartApp();

    await phone.periodicJob.runJob();

    expect(await services.threats.listOpenThreats()).toMatchObject([{ target: FILE_PATH }]);
  });

  it('runs in the next process if this one dies after the install', async () => {
    const { phone, services, restartApp } = await createScannedApp();
    phone.definitionsUpdateClient.publishUpdate();
    void services.definitionsUpdater.checkForUpdate();
    await new Promise(resolve => services.definitions.subscribeToUpgrades(resolve));
    const { threats } = await restartApp();

    await phone.periodicJob.runJob();

    expect(await threats.listOpenThreats()).toMatchObject([{ target: FILE_PATH }]);
  });

  it('is no longer pending once it has succeeded', async () => {
    const { phone, services } = await createScannedApp();
    phone.definitionsUpdateClient.publishUpdate();

    await phone.periodicJob.runJob();

    expect(await services.definitions.pendingRecheck.readValue()).toBeNull();
  });
});
