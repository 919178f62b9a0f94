import type { CleanerRepository } from '../../db/cleanerRepository';
import type { CleanerItem, CleanResult, CleanRun, StorageAnalysis } from '../../types/cleaner';
import { createMutex } from '../../utils/concurrency';
import { createEmitter } from '../../utils/createEmitter';
import type { ServiceContext } from '../serviceContext';
import { analyzeStorage, type AnalysisOptions } from './analyzeStorage';
import { deleteItems, type DeletionOptions } from './deleteItems';
import { isJunk, listCategories, sumItemBytes } from './selection';

interface CleanRunnerDependencies extends Pick<
  ServiceContext,
  | 'clock'
  | 'crypto'
  | 'diagnostics'
  | 'fileSystem'
  | 'runBackgroundTask'
  | 'storageGateway'
  | 'threats'
> {
  cleanerRepository: CleanerRepository;
}

interface CleanRequest extends DeletionOptions {
  analysis: StorageAnalysis;
  /** The part of `analysis.items` to delete. */
  items: CleanerItem[];
  auto: boolean;
}

export type CleanRunner = ReturnType<typeof createCleanRunner>;

export function omitPaths(analysis: StorageAnalysis, paths: Set<string>): StorageAnalysis {
  return { ...analysis, items: analysis.items.filter(item => !paths.has(item.entry.path)) };
}

/** Runs the analyses and cleans of the user and of auto-clean one at a time, and stores their results. */
export function createCleanRunner(dependencies: CleanRunnerDependencies) {
  const { clock, crypto, diagnostics, runBackgroundTask, threats, cleanerRepository } =
    dependencies;
  const runExclusive = createMutex();
  const results = createEmitter<CleanResult>();

  /** A full disk fails database writes, and that is when the Cleaner has to work. */
  const recordWriteError = (error: unknown) => diagnostics.recordError('cleaner.write', error);

  async function listJunkItems({ items }: StorageAnalysis): Promise<CleanerItem[]> {
    const excludedPaths = new Set(await cleanerRepository.listExcludedPaths());
    return items.filter(item => isJunk(item) && !excludedPaths.has(item.entry.path));
  }

  async function saveSummary(analysis: StorageAnalysis) {
    const { contentBytes, analyzedAt } = analysis;
    const junkBytes = sumItemBytes(await listJunkItems(analysis));
    await cleanerRepository
      .saveSummary({ junkBytes, contentBytes, analyzedAt })
      .catch(recordWriteError);
  }

  function saveCleanRun(fields: Omit<CleanRun, 'id' | 'ranAt'>): Promise<void> {
    return cleanerRepository
      .addCleanRun({ id: crypto.randomUUID(), ...fields, ranAt: clock.getNow().toISOString() })
      .catch(recordWriteError);
  }

  async function executeAnalysis(options?: AnalysisOptions) {
    const analysis = await analyzeStorage(dependencies, options);
    await saveSummary(analysis);
    return analysis;
  }

  async function executeClean({ analysis, items, auto, ...options }: CleanRequest) {
    const result = await deleteItems(dependencies, items, options);
    const categories = listCategories(result.removedItems);
    if (categories.length > 0)
      await saveCleanRun({ auto, categories, bytesFreed: result.bytesFreed });
    await saveSummary(omitPaths(analysis, result.processedPaths));
    // A deleted installer can have been an open threat.
    await threats.closeMissingThreats().catch(recordWriteError);
    results.emit(result);
    return result;
  }

  return {
    listJunkItems,
    saveSummary,
    saveCleanRun,
    subscribeToResults: results.subscribe,

    runAnalysis: (options?: AnalysisOptions) =>
      runExclusive(() => runBackgroundTask(() => executeAnalysis(options))),

    runClean: (request: CleanRequest) =>
      runExclusive(() => runBackgroundTask(() => executeClean(request), { isLong: true })),
  };
}
