import type { Settings } from '../../src/types/settings';
import { MINUTE_MS } from '../../src/utils/units';
import { createTestApp } from './createTestApp';
import { advanceUntilSettled } from './time';

export const JOB_INTERVAL_MS = 30 * MINUTE_MS;
// A Wednesday. Berlin is at UTC+1.
export const START_TIME = '2027-01-13T11:00:00Z';

/** Scans daily at 03:00 in Berlin unless `settings` say otherwise. */
export async function createScheduledApp(settings: Partial<Settings> = {}, startTime = START_TIME) {
  jest.useFakeTimers({ now: new Date(startTime) });
  const { phone, services } = await createTestApp({
    preparePhone: ({ timeZone }) => timeZone.setTimeZone('Europe/Berlin'),
    deniedPermissions: ['usageAccess'],
    settings: { scheduledScan: 'daily', realtimeOn: false, autoWifiScan: false, ...settings },
  });
  const listScanRuns = async () => (await phone.appProcess.getServices()).scan.listScanRuns();
  const runJobAfter = (durationMs: number) =>
    advanceUntilSettled(phone.periodicJob.runJobAfter(durationMs));

  return {
    phone,
    services,
    listScanRuns,
    runJobAfter,
    /** In UTC as MM-DDTHH:mm, oldest first. */
    listStartTimes: async () =>
      (await listScanRuns()).map(run => run.startedAt.slice(5, 16)).sort(),

    async runJobsFor(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += JOB_INTERVAL_MS)
        await phone.periodicJob.runJobAfter(JOB_INTERVAL_MS);
    },
  };
}
