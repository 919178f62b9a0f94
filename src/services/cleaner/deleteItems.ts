import type { CleanerItem, CleanProgress, CleanResult, SkippedItem } from '../../types/cleaner';
import { runConcurrently } from '../../utils/concurrency';
import { getParentPath, isInsideDirectory } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';
import { createDeletionPolicy } from './createDeletionPolicy';
import { findRootPath } from './directoryKinds';
import { isUnchanged } from './selection';

const DELETE_CONCURRENCY = 4;

export interface DeletionOptions {
  signal?: AbortSignal;
  onProgress?(progress: CleanProgress): void;
}

type DeletionOutcome = 'removed' | 'missing' | SkippedItem['reason'];

/** Deletes each of `items` that is unchanged and still deletable. An abort gives a partial result. */
export async function deleteItems(
  dependencies: Pick<ServiceContext, 'clock' | 'fileSystem' | 'storageGateway'>,
  items: CleanerItem[],
  { signal, onProgress }: DeletionOptions = {},
): Promise<CleanResult> {
  const { clock, fileSystem, storageGateway } = dependencies;
  const layout = await fileSystem.getStorageLayout();
  const decideDeletion = createDeletionPolicy(fileSystem, layout, clock.getNow().getTime());

  /** lstat follows a link in any segment but the last, so `path` could name a file elsewhere. */
  async function hasLinkedAncestor(path: string): Promise<boolean> {
    const rootPath = findRootPath(path, layout) ?? '';
    const ancestorPaths: string[] = [];
    let ancestorPath = getParentPath(path);
    while (isInsideDirectory(ancestorPath, rootPath)) {
      ancestorPaths.push(ancestorPath);
      ancestorPath = getParentPath(ancestorPath);
    }
    const ancestors = await Promise.all(
      ancestorPaths.map(parentPath => fileSystem.getEntry(parentPath)),
    );
    return ancestors.some(ancestor => ancestor?.kind !== 'directory');
  }

  async function deleteItem({ entry }: CleanerItem): Promise<DeletionOutcome> {
    const { verdict } = await decideDeletion(entry);
    // Read last, so that the least time passes between this check and the deletion.
    const [isLinked, currentEntry] = await Promise.all([
      hasLinkedAncestor(entry.path),
      fileSystem.getEntry(entry.path),
    ]);
    if (currentEntry === null) return 'missing';
    if (isLinked || !isUnchanged(entry, currentEntry)) return 'changed';
    if (verdict !== 'deletable') return 'protected';

    if (entry.kind === 'directory') await storageGateway.removeEmptyDirectory(entry.path);
    else await fileSystem.deleteFile(entry.path);
    return (await fileSystem.getEntry(entry.path)) === null ? 'removed' : 'failed';
  }

  const removedItems: CleanerItem[] = [];
  const skippedItems: SkippedItem[] = [];
  const processedPaths = new Set<string>();
  let bytesFreed = 0;

  await runConcurrently(items, DELETE_CONCURRENCY, async item => {
    if (signal?.aborted) return;
    const outcome = await deleteItem(item).catch((): DeletionOutcome => 'failed');
    if (outcome === 'removed') {
      removedItems.push(item);
      bytesFreed += item.entry.sizeBytes;
    } else if (outcome !== 'missing') {
      skippedItems.push({ item, reason: outcome });
    }
    processedPaths.add(item.entry.path);
    onProgress?.({ processedCount: processedPaths.size, itemCount: items.length, bytesFreed });
  });

  const isCancelled = processedPaths.size < items.length;
  return { removedItems, skippedItems, processedPaths, bytesFreed, isCancelled };
}
