import type { BackgroundWorker } from '../../types/background';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import { createDefinitionsUpdater } from './createDefinitionsUpdater';

export function createDefinitionsFeature(context: ServiceContext) {
  const { definitions, diagnostics, runBackgroundTask, scan, threatNotifier } = context;
  const { pendingRecheck } = definitions;
  const definitionsUpdater = createDefinitionsUpdater(context);
  const runExclusive = createMutex();

  async function recheckCachedHashes() {
    const result = await scan.recheckCachedHashes({ onNewThreats: threatNotifier.reportThreats });
    await threatNotifier.flushThreats();
    return result;
  }

  /** A recheck that fails or is killed stays pending, and the next periodic job repeats it. */
  function runPendingRecheck() {
    return runExclusive(async () => {
      const version = await pendingRecheck.readValue();
      if (version === null) return;
      const { scanRun } = await runBackgroundTask(recheckCachedHashes);
      const isSuperseded = (await pendingRecheck.readValue()) !== version;
      if (scanRun.status === 'done' && !isSuperseded) await pendingRecheck.writeValue(null);
    });
  }

  definitions.subscribeToUpgrades(() => {
    runPendingRecheck().catch(error => diagnostics.recordError('definitions.recheck', error));
  });

  const worker: BackgroundWorker = {
    async runDueJobs() {
      await definitionsUpdater.checkIfDue();
      await runPendingRecheck();
    },
  };
  return { services: { definitionsUpdater }, worker };
}
