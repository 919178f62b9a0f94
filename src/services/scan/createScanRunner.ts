import type { ScanRunRepository } from '../../db/scanRunRepository';
import type { ScanActivity, ScanRun, ScanType } from '../../types/scan';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import { createScanExecution, type ScanPlan } from './createScanExecution';
import type { ScanSessionDependencies } from './startScanSession';
import { MAX_VERDICT_AGE_MS } from './verdictPolicy';

const PROGRESS_INTERVAL_MS = 100;

export interface ScanRunnerDependencies
  extends
    ScanSessionDependencies,
    Pick<ServiceContext, 'changes' | 'runBackgroundTask' | 'threats'> {
  scanRunRepository: ScanRunRepository;
}

export interface ScanRequest {
  type: ScanType;
  /** Pauses the scan after this time if Android refuses to start the foreground service. */
  timeBudgetMs?: number;
  createPlan(): Promise<Omit<ScanPlan, 'signal'>>;
}

/** Runs scans one at a time in a background task, stores their runs and publishes their progress. */
export function createScanRunner(dependencies: ScanRunnerDependencies) {
  const { changes, clock, diagnostics, runBackgroundTask, threats } = dependencies;
  const { scanRunRepository, digestCache, verdictCache } = dependencies;
  const runExclusive = createMutex();
  const controllers: AbortController[] = [];
  let activity: ScanActivity = { state: 'idle' };
  let budgetTimer: ReturnType<typeof setTimeout> | undefined;

  function setActivity(nextActivity: ScanActivity) {
    activity = nextActivity;
    changes.emit('scanActivity');
  }

  function publishStart(type: ScanType) {
    const counts = { itemsChecked: 0, threatsFound: 0, pendingLookupCount: 0 };
    setActivity({ state: 'running', progress: { type, stages: [], currentItem: null, ...counts } });
  }

  function publishEnd(scanRun: ScanRun | undefined) {
    setActivity(
      scanRun && !scanRun.paused ? { state: 'finished', scanRunId: scanRun.id } : { state: 'idle' },
    );
  }

  async function pruneStoredData(listedPaths: ReadonlySet<string>) {
    await digestCache.pruneDigests(listedPaths);
    await verdictCache.pruneVerdicts(clock.getNow().getTime() - MAX_VERDICT_AGE_MS);
    await scanRunRepository.pruneScanRuns();
  }

  async function executeRequest(
    request: ScanRequest,
    controller: AbortController,
    timeBudgetMs?: number,
  ) {
    const plan = await request.createPlan();
    await scanRunRepository.saveScanRun(plan.scanRun);
    const execution = createScanExecution(dependencies, { ...plan, signal: controller.signal });

    let isBudgetSpent = false;
    const pauseScan = () => {
      isBudgetSpent = true;
      controller.abort();
    };
    const publishProgress = () =>
      setActivity({ state: 'running', progress: execution.getProgress() });
    if (timeBudgetMs !== undefined) budgetTimer = setTimeout(pauseScan, timeBudgetMs);
    const progressTimer = setInterval(publishProgress, PROGRESS_INTERVAL_MS);
    const endedRun = await execution.executeScan();
    clearTimeout(budgetTimer);
    clearInterval(progressTimer);

    const isPaused = isBudgetSpent && endedRun.status === 'cancelled';
    const scanRun: ScanRun = isPaused
      ? { ...endedRun, status: 'running', endedAt: null, paused: true }
      : endedRun;
    await threats
      .closeMissingThreats()
      .catch(error => diagnostics.recordError('scan.closeMissingThreats', error));
    await scanRunRepository.saveScanRun(scanRun);

    const hasListedEverything = ['full', 'scheduled'].includes(scanRun.type) && !scanRun.appsOnly;
    if (scanRun.status === 'done' && hasListedEverything) {
      await pruneStoredData(execution.getListedPaths()).catch(error =>
        diagnostics.recordError('scan.prune', error),
      );
    }
    return scanRun;
  }

  return {
    getActivity: () => activity,
    /** Cancels the running scan. A file that was shared meanwhile is still scanned. */
    cancelScan: () => controllers[0]?.abort(),
    /** Lets the running scan finish, because the foreground service has started after all. */
    clearTimeBudget: () => clearTimeout(budgetTimer),

    /** Starts after the scans that were requested earlier. Rejects if the run cannot be stored. */
    enqueueScan(request: ScanRequest): Promise<ScanRun> {
      const controller = new AbortController();
      const isQueued = controllers.length > 0;
      controllers.push(controller);
      // Published at once, so that a screen opened in the same tick never sees the previous scan.
      if (!isQueued) publishStart(request.type);
      return runExclusive(async () => {
        if (isQueued) publishStart(request.type);
        let scanRun: ScanRun | undefined;
        try {
          scanRun = await runBackgroundTask(
            task =>
              executeRequest(
                request,
                controller,
                task.hasForegroundService ? undefined : request.timeBudgetMs,
              ),
            { isLong: true },
          );
          return scanRun;
        } finally {
          controllers.shift();
          // The progress screen follows the queue to the user's latest request.
          if (controllers.length === 0) publishEnd(scanRun);
        }
      });
    },
  };
}
