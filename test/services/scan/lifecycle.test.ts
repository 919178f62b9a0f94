import { SECOND_MS } from '../../../src/utils/units';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  EICAR_TEXT,
  writeDistinctFiles,
} from '../../support/scanFixtures';
import { advanceUntilSettled, flushPromises } from '../../support/time';

const FILE_COUNT = 80;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** A full scan hashes 8 files each second. */
async function createSlowApp() {
  const app = await createScanTestApp();
  writeDistinctFiles(app.phone, FILE_COUNT);
  app.phone.fileSystem.setHashLatency(SECOND_MS);
  return app;
}

it('joins a second request to the running scan', async () => {
  const { services } = await createSlowApp();

  await advanceUntilSettled(
    Promise.all([services.scan.runScan('full'), services.scan.runScan('full')]),
  );

  expect(await services.scan.listScanRuns()).toHaveLength(1);
});

it('starts a scan of another type only after the running one', async () => {
  const { services } = await createSlowApp();

  void services.scan.runScan('full');
  void services.scan.runScan('scheduled');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(await services.scan.listScanRuns()).toMatchObject([{ type: 'full', status: 'running' }]);
});

it('stops on cancel without waiting for the files being hashed', async () => {
  const { services } = await createSlowApp();
  const result = services.scan.runScan('full');
  await jest.advanceTimersByTimeAsync(1500);

  services.scan.cancelScan();

  expect((await result).scanRun).toMatchObject({ status: 'cancelled', itemsChecked: 8 });
});

it('keeps the threats that a cancelled scan had found', async () => {
  const { phone, services } = await createSlowApp();
  phone.fileSystem.writeFile(DOWNLOAD_PATH, EICAR_TEXT);
  const result = services.scan.runScan('full');
  await jest.advanceTimersByTimeAsync(SECOND_MS + 1);

  services.scan.cancelScan();

  expect((await result).threats).toHaveLength(1);
});

it('holds a background task only while it runs', async () => {
  const { phone, services } = await createSlowApp();
  const result = services.scan.runScan('full');
  await flushPromises();
  const taskCountDuringScan = phone.backgroundGateway.getActiveTaskCount();

  await advanceUntilSettled(result);

  expect([taskCountDuringScan, phone.backgroundGateway.getActiveTaskCount()]).toEqual([1, 0]);
});

it('publishes progress 10 times a second', async () => {
  const { services } = await createSlowApp();
  void services.scan.runScan('full');
  await flushPromises();
  const topics: string[] = [];
  services.changes.subscribe(topic => topics.push(topic));

  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  expect(topics.filter(topic => topic === 'scanActivity')).toHaveLength(20);
});

it('can run again after a full disk refused a scan', async () => {
  const { phone, services } = await createScanTestApp();
  phone.fileSystem.setDiskFull(true);
  await expect(services.scan.runScan('full')).rejects.toThrow('ENOSPC');
  phone.fileSystem.setDiskFull(false);

  expect((await services.scan.runScan('full')).scanRun.status).toBe('done');
});

it('reports a run as failed if its last write is refused', async () => {
  const { phone, services } = await createSlowApp();
  const result = services.scan.runScan('full');
  await flushPromises();

  phone.fileSystem.setDiskFull(true);
  await expect(advanceUntilSettled(result)).rejects.toThrow('ENOSPC');

  expect(await services.scan.listScanRuns()).toMatchObject([{ status: 'failed' }]);
});

describe('after process death during a scan', () => {
  async function killDuringScan() {
    const { phone, services, restartApp } = await createSlowApp();
    void services.scan.runScan('full');
    await jest.advanceTimersByTimeAsync(3500);
    return { phone, services: await restartApp() };
  }

  it('marks the run as failed', async () => {
    const { services } = await killDuringScan();

    expect(await services.scan.listScanRuns()).toMatchObject([{ status: 'failed' }]);
  });

  it('keeps the finished hashes', async () => {
    const { phone, services } = await killDuringScan();
    const hashFile = jest.spyOn(phone.fileSystem, 'hashFile');

    await advanceUntilSettled(services.scan.runScan('full'));

    expect(hashFile).toHaveBeenCalledTimes(FILE_COUNT - 3 * 8);
  });
});
