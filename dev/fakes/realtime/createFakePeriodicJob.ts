import type { FakeCore } from '../createFakeCore';

/** Stands for react-native-background-fetch, whose job Android runs about every 15 minutes. */
export function createFakePeriodicJob({ appProcess, clock }: FakeCore) {
  /** Starts the app's process if it is not running. */
  async function runJob() {
    const services = await appProcess.getServices();
    await services.background.runDueJobs();
  }

  return {
    runJob,

    /** Lets `durationMs` pass with no timer or job running, as in Doze, then runs the job once. */
    runJobAfter(durationMs: number) {
      clock.advanceTime(durationMs);
      return runJob();
    },
  };
}
