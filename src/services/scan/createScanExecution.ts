import type { ScanProgress, ScanRun, ScanStageProgress, ScanType } from '../../types/scan';
import { AbortError, raceWithSignal } from '../../utils/cancellation';
import { sumBy } from '../../utils/collections';
import type { ServiceContext } from '../serviceContext';
import type { ThreatRecorderOptions } from './createThreatRecorder';
import { describeTarget, getItemFiles, type ScanItem } from './scanItems';
import type { ScanStage } from './scanStages';
import {
  startScanSession,
  type ScanSession,
  type ScanSessionDependencies,
} from './startScanSession';

export interface ScanPlan extends Omit<ThreatRecorderOptions, 'scanRunId'> {
  scanRun: ScanRun;
  stages: ScanStage[];
  signal: AbortSignal;
}

export function createScanRun(
  { clock, crypto }: Pick<ServiceContext, 'clock' | 'crypto'>,
  type: ScanType,
): ScanRun {
  return {
    id: crypto.randomUUID(),
    type,
    startedAt: clock.getNow().toISOString(),
    endedAt: null,
    status: 'running',
    definitionsVersion: '',
    itemsChecked: 0,
    appsChecked: 0,
    itemsCheckedLocally: 0,
    itemsSkipped: 0,
    directoriesSkipped: 0,
    archivesNotChecked: 0,
    threatsFound: 0,
    offline: false,
    appsOnly: false,
    paused: false,
  };
}

/** Runs the stages of one scan through a session, and tracks their progress. */
export function createScanExecution(dependencies: ScanSessionDependencies, plan: ScanPlan) {
  const { definitions, clock, diagnostics } = dependencies;
  const { signal } = plan;
  const scanRun: ScanRun = { ...plan.scanRun, directoriesSkipped: 0 };
  const checkedItemLists: ScanItem[][] = [];
  const stages = plan.stages.map(({ name, listItems }) => {
    const progress: Omit<ScanStageProgress, 'processedCount'> = {
      name,
      state: 'waiting',
      itemCount: 0,
    };
    return { listItems, progress };
  });
  let session: ScanSession | undefined;

  async function runStages({ checkItems, countSkippedItems, waitForLookups }: ScanSession) {
    for (const { listItems, progress } of stages) {
      progress.state = 'listing';
      const items = await listItems({
        signal,
        onItemsFound: itemCount => (progress.itemCount = itemCount),
        onUnreadableItems: countSkippedItems,
        onUnreadableDirectory: () => (scanRun.directoriesSkipped += 1),
      });
      progress.itemCount = items.length;
      progress.state = 'checking';
      await checkItems(items);
      checkedItemLists.push(items);
      progress.state = 'done';
    }
    await waitForLookups();
  }

  async function runSession() {
    scanRun.definitionsVersion = await raceWithSignal(definitions.getVersion(), signal);
    session = await startScanSession(dependencies, { ...plan, scanRunId: scanRun.id });
    try {
      // Native calls cannot be interrupted, so an abort does not wait for them.
      await raceWithSignal(runStages(session), signal);
    } finally {
      await session.closeSession();
    }
  }

  return {
    getListedPaths: () =>
      new Set(
        checkedItemLists
          .flat()
          .flatMap(getItemFiles)
          .map(file => file.path),
      ),

    getProgress(): ScanProgress {
      const { itemsChecked, itemsSkipped, threatsFound } = session?.getTotals() ?? scanRun;
      const doneItemCount = sumBy(stages, ({ progress }) =>
        progress.state === 'done' ? progress.itemCount : 0,
      );
      const processedCounts = {
        waiting: 0,
        listing: 0,
        checking: itemsChecked + itemsSkipped - doneItemCount,
      };
      const item = session?.getCurrentItem() ?? null;
      return {
        type: scanRun.type,
        stages: stages.map(({ progress }) => ({
          ...progress,
          processedCount:
            progress.state === 'done' ? progress.itemCount : processedCounts[progress.state],
        })),
        currentItem: item && (item.kind === 'file' ? item.file.path : describeTarget(item).label),
        itemsChecked,
        threatsFound,
        pendingLookupCount: session?.getPendingLookupCount() ?? 0,
      };
    },

    /** Resolves with the ended run, which is not yet stored. Never rejects. */
    async executeScan(): Promise<ScanRun> {
      let status: ScanRun['status'] = 'done';
      try {
        await runSession();
      } catch (error) {
        status = error instanceof AbortError ? 'cancelled' : 'failed';
        if (status === 'failed') diagnostics.recordError('scan.failed', error);
      }
      return { ...scanRun, ...session?.getTotals(), status, endedAt: clock.getNow().toISOString() };
    },
  };
}
