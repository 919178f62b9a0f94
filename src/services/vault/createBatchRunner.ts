import { createStoredValue } from '../../db/createStoredValue';
import type { BatchReport, ImportReport, VaultActivity, VaultReport } from '../../types/vault';
import type { ServiceContext } from '../serviceContext';
import type { ItemIndex } from './createItemIndex';
import { DamagedStreamError } from './createVaultCipher';

interface BatchRunnerDependencies extends Pick<
  ServiceContext,
  'changes' | 'database' | 'diagnostics' | 'runBackgroundTask'
> {
  itemIndex: ItemIndex;
}

type BatchCounts = Omit<BatchReport, 'operation'>;

export type BatchRunner = ReturnType<typeof createBatchRunner>;

/** Runs one batch of photos at a time, and keeps its progress and report while the vault is locked. */
export function createBatchRunner(dependencies: BatchRunnerDependencies) {
  const { changes, database, diagnostics, runBackgroundTask, itemIndex } = dependencies;
  // If the process dies, the user must still learn that the originals are in the gallery.
  const storedReport = createStoredValue<ImportReport>(database, 'vault.importReport');
  let activity: VaultActivity = { state: 'idle' };
  let currentBatch: Promise<unknown> = Promise.resolve();
  let isCancelled = false;

  const isBusy = () => activity.state === 'picking' || activity.state === 'running';

  function setActivity(nextActivity: VaultActivity) {
    activity = nextActivity;
    changes.emit('vaultActivity');
  }

  function storeImportReport(report: ImportReport | null) {
    return storedReport
      .writeValue(report)
      .catch(error => diagnostics.recordError('vault.reportWriteFailed', error));
  }

  async function publishReport(pendingReport: Promise<VaultReport | null>) {
    let report: VaultReport | null = null;
    try {
      report = await pendingReport;
    } finally {
      setActivity(report ? { state: 'finished', report } : { state: 'idle' });
    }
    return report;
  }

  return {
    getActivity: () => activity,
    isBusy,
    storeImportReport,

    /** `work` resolves with null if there is nothing to report. */
    async runBatch(initialActivity: VaultActivity, work: () => Promise<VaultReport | null>) {
      if (isBusy()) throw new Error(`another batch is active: state=${activity.state}`);
      isCancelled = false;
      setActivity(initialActivity);
      const batch = publishReport(work());
      currentBatch = batch.catch(() => undefined);
      return batch;
    },

    /** A failure of one input does not stop the others. */
    processInputs<Input>(
      operation: VaultReport['operation'],
      inputs: Input[],
      processInput: (input: Input) => Promise<void>,
    ): Promise<BatchCounts> {
      const totalCount = inputs.length;
      const counts = { totalCount, succeededCount: 0, failedCount: 0, damagedCount: 0 };

      async function processAllInputs() {
        for (const [completedCount, input] of inputs.entries()) {
          if (isCancelled) break;
          setActivity({ state: 'running', operation, completedCount, totalCount });
          try {
            await processInput(input);
            counts.succeededCount += 1;
          } catch (error) {
            diagnostics.recordError(`vault.${operation}Failed`, error);
            counts.failedCount += 1;
            if (error instanceof DamagedStreamError) counts.damagedCount += 1;
          }
        }
        return counts;
      }

      const isLong = operation === 'import' || operation === 'restore';
      return runBackgroundTask(() => itemIndex.runUpdate(processAllInputs), { isLong });
    },

    /** Resolves once the batch has finished its current photo. */
    async stopBatch() {
      isCancelled = true;
      if (activity.state === 'running') await currentBatch;
    },

    async loadImportReport() {
      const report = activity.state === 'idle' ? await storedReport.readValue() : null;
      if (report) setActivity({ state: 'finished', report });
    },

    async dismissReport() {
      if (isBusy()) return;
      setActivity({ state: 'idle' });
      await storeImportReport(null);
    },
  };
}
