import type { CleanerRepository } from '../../db/cleanerRepository';
import type { CleanerActivity, CleanerItem, StorageAnalysis } from '../../types/cleaner';
import { raceWithSignal } from '../../utils/cancellation';
import { HOUR_MS, MINUTE_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { omitPaths, type CleanRunner } from './createCleanRunner';
import {
  mergeSelection,
  getDefaultSelection,
  isSelected,
  updateSelection,
  type BulkCategory,
} from './selection';

const PROGRESS_INTERVAL_MS = 100;
/** Opening a screen reuses an analysis, or shows the result of a clean, for this long. */
const MAX_RESULT_AGE_MS = 5 * MINUTE_MS;
/** A later analysis starts from the defaults, so that a forgotten tick deletes no large file. */
const MAX_SELECTION_AGE_MS = HOUR_MS;

interface CleanerServiceDependencies extends Pick<
  ServiceContext,
  'changes' | 'clock' | 'diagnostics' | 'permissions'
> {
  cleanerRepository: CleanerRepository;
  cleanRunner: CleanRunner;
}

/** The user's session in the Cleaner: analyse, choose, clean, and read the result. */
export function createCleanerService(dependencies: CleanerServiceDependencies) {
  const { changes, clock, diagnostics, permissions, cleanerRepository, cleanRunner } = dependencies;
  let activity: CleanerActivity = { state: 'idle' };
  let activityChangedAtMs = 0;
  let selectionChangedAtMs = 0;
  let analysis: StorageAnalysis | null = null;
  let controller = new AbortController();

  const isBusy = () => activity.state === 'analyzing' || activity.state === 'cleaning';
  const getAgeMs = (timeMs: number) => Math.abs(clock.getNow().getTime() - timeMs);
  const getActivityAgeMs = () => getAgeMs(activityChangedAtMs);

  function setActivity(nextActivity: CleanerActivity) {
    activity = nextActivity;
    activityChangedAtMs = clock.getNow().getTime();
    changes.emit('cleaner');
  }

  function reportProgress(nextActivity: CleanerActivity) {
    const isCurrent = activity.state === nextActivity.state;
    if (isCurrent && getActivityAgeMs() >= PROGRESS_INTERVAL_MS) setActivity(nextActivity);
  }

  function setAnalysis(nextAnalysis: StorageAnalysis) {
    analysis = nextAnalysis;
    if (activity.state === 'ready') setActivity({ state: 'ready', items: analysis.items });
  }

  /** Shows `initialActivity` until `operation` resolves with the next one. */
  async function runOperation(
    initialActivity: CleanerActivity,
    operation: (signal: AbortSignal) => Promise<CleanerActivity>,
  ) {
    if (isBusy()) return;
    controller = new AbortController();
    const { signal } = controller;
    setActivity(initialActivity);
    try {
      const isGranted = await permissions.checkPermission('storage');
      setActivity(isGranted ? await operation(signal) : { state: 'idle' });
    } catch (error) {
      if (!signal.aborted) diagnostics.recordError('cleaner.failed', error);
      setActivity({ state: signal.aborted ? 'analysisCancelled' : 'failed' });
    }
  }

  function runAnalysis(): Promise<void> {
    return runOperation({ state: 'analyzing', fileCount: 0 }, async signal => {
      const onProgress = (fileCount: number) => reportProgress({ state: 'analyzing', fileCount });
      const result = await raceWithSignal(cleanRunner.runAnalysis({ signal, onProgress }), signal);
      const excludedPaths = new Set(await cleanerRepository.listExcludedPaths());
      const isSelectionRecent = getAgeMs(selectionChangedAtMs) < MAX_SELECTION_AGE_MS;
      const previousItems = analysis && isSelectionRecent ? analysis.items : [];
      const items = updateSelection(
        mergeSelection(result.items, previousItems),
        item => excludedPaths.has(item.entry.path),
        false,
      );
      setAnalysis({ ...result, items });
      return { state: 'ready', items };
    });
  }

  /** A ticked item loses its stored exclusion. */
  async function selectItems(isTarget: (item: CleanerItem) => boolean, shouldSelect: boolean) {
    if (analysis === null || activity.state !== 'ready') return;
    const items = updateSelection(analysis.items, isTarget, shouldSelect);
    selectionChangedAtMs = clock.getNow().getTime();
    setAnalysis({ ...analysis, items });
    const excludedPaths = await cleanerRepository.listExcludedPaths();
    const selectedPaths = new Set(analysis.items.filter(isSelected).map(item => item.entry.path));
    for (const path of excludedPaths) {
      if (selectedPaths.has(path)) await cleanerRepository.removeExcludedPath(path);
    }
    await cleanRunner.saveSummary(analysis);
  }

  cleanRunner.subscribeToResults(({ processedPaths }) => {
    if (analysis) setAnalysis(omitPaths(analysis, processedPaths));
  });

  return {
    getActivity: () => activity,
    findSummary: cleanerRepository.findSummary,
    listCleanRuns: cleanerRepository.listCleanRuns,
    runAnalysis,
    cancelOperation: () => controller.abort(),

    async refreshStaleAnalysis() {
      const hasResult = activity.state === 'ready' || activity.state === 'cleaned';
      if (!hasResult || getActivityAgeMs() >= MAX_RESULT_AGE_MS) await runAnalysis();
    },

    /** The choice is not stored, and auto-clean ignores it. */
    selectCategory: (category: BulkCategory, shouldSelect: boolean) =>
      selectItems(item => item.category === category, shouldSelect),

    /** An unticked item stays unticked in later analyses, and auto-clean leaves it. */
    async selectItem({ entry: { path }, category }: CleanerItem, shouldSelect: boolean) {
      const isExclusion = !shouldSelect && getDefaultSelection(category) === 'selected';
      await Promise.all([
        isExclusion ? cleanerRepository.addExcludedPath(path) : Promise.resolve(),
        selectItems(item => item.entry.path === path, shouldSelect),
      ]);
    },

    async cleanSelectedItems() {
      if (analysis === null || activity.state !== 'ready') return;
      const request = { analysis, items: analysis.items.filter(isSelected), auto: false };
      const initialProgress = { processedCount: 0, itemCount: request.items.length, bytesFreed: 0 };
      await runOperation({ state: 'cleaning', progress: initialProgress }, async signal => {
        const result = await cleanRunner.runClean({
          ...request,
          signal,
          onProgress: progress => reportProgress({ state: 'cleaning', progress }),
        });
        return { state: 'cleaned', result };
      });
    },

    dismissResult() {
      if (analysis && activity.state === 'cleaned')
        setActivity({ state: 'ready', items: analysis.items });
    },
  };
}
