import { DAY_MS, SECOND_MS } from '../../../src/utils/units';
import { writeDistinctFiles } from '../../support/scanFixtures';
import { createScheduledApp, JOB_INTERVAL_MS } from '../../support/scheduleFixtures';
import { advanceUntilSettled, flushPromises } from '../../support/time';

describe('a scan that outlasts the time budget', () => {
  /** The scan needs 80 s. */
  async function createSlowApp({ isStartRefused }: { isStartRefused: boolean }) {
    const app = await createScheduledApp();
    writeDistinctFiles(app.phone, 64);
    app.phone.fileSystem.setHashLatency(10 * SECOND_MS);
    app.phone.backgroundGateway.setStartRefused(isStartRefused);
    return app;
  }

  it('finishes in one job under the foreground service', async () => {
    const app = await createSlowApp({ isStartRefused: false });

    await app.runJobAfter(DAY_MS);

    expect(await app.listScanRuns()).toMatchObject([{ status: 'done', itemsChecked: 64 }]);
  });

  it('continues as the same ScanRun in the next process if the service is refused', async () => {
    const app = await createSlowApp({ isStartRefused: true });
    await app.runJobAfter(DAY_MS);
    const [pausedRun] = await app.listScanRuns();
    app.phone.appProcess.killProcess();

    await app.runJobAfter(JOB_INTERVAL_MS);

    expect(pausedRun).toMatchObject({ paused: true, itemsChecked: 32 });
    expect(await app.listScanRuns()).toMatchObject([
      { id: pausedRun?.id, status: 'done', itemsChecked: 64 },
    ]);
  });

  it('does not pause once the user has opened the app', async () => {
    const app = await createSlowApp({ isStartRefused: true });
    const job = app.phone.periodicJob.runJobAfter(DAY_MS);
    await flushPromises();
    app.phone.backgroundGateway.setStartRefused(false);

    await app.services.background.handleAppResumed();
    await advanceUntilSettled(job);

    expect(await app.listScanRuns()).toMatchObject([{ status: 'done' }]);
  });

  it('is dropped after three attempts that make no progress', async () => {
    const app = await createSlowApp({ isStartRefused: true });
    jest.spyOn(app.phone.fileSystem, 'hashFile').mockReturnValue(new Promise(() => undefined));
    await app.runJobAfter(DAY_MS);

    for (let index = 0; index < 4; index += 1) await app.runJobAfter(JOB_INTERVAL_MS);

    expect(app.phone.notificationGateway.getPostedNotifications()).toMatchObject([
      { title: 'The scheduled scan didn’t finish' },
    ]);
  });

  it('does not start when the user cancels a scan that it came due in', async () => {
    const app = await createSlowApp({ isStartRefused: false });
    const fullScan = app.services.scan.runScan('full');
    const job = app.phone.periodicJob.runJobAfter(DAY_MS);
    await flushPromises();

    app.services.scan.cancelScan();
    await advanceUntilSettled(Promise.all([fullScan, job]));

    expect(await app.listScanRuns()).toMatchObject([{ type: 'full', status: 'cancelled' }]);
  });

  it('is cancelled when the schedule is turned off during its pause', async () => {
    const app = await createSlowApp({ isStartRefused: true });
    await app.runJobAfter(DAY_MS);

    await app.services.settings.updateSettings({ scheduledScan: 'off' });
    await flushPromises();

    expect(await app.listScanRuns()).toMatchObject([{ status: 'cancelled', paused: false }]);
  });

  it('is not restarted after the user cancels it', async () => {
    const app = await createSlowApp({ isStartRefused: false });
    setTimeout(app.services.scan.cancelScan, SECOND_MS);
    await app.runJobAfter(DAY_MS);

    await app.runJobAfter(JOB_INTERVAL_MS);

    expect(await app.listScanRuns()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is repeated after it ends with the process', async () => {
    const app = await createSlowApp({ isStartRefused: false });
    void app.phone.periodicJob.runJobAfter(DAY_MS);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    app.phone.appProcess.killProcess();

    await app.runJobAfter(JOB_INTERVAL_MS);

    expect(await app.listScanRuns()).toMatchObject([{ status: 'done' }, { status: 'failed' }]);
  });
});
