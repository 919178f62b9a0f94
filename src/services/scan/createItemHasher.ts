import type { DigestCache, DigestedFile } from '../../db/digestCache';
import type { FileDigest } from '../../types/scan';
import { throwIfAborted } from '../../utils/cancellation';
import { runConcurrently } from '../../utils/concurrency';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import type { ServiceContext } from '../serviceContext';
import { computeFileDigest, type DigestDependencies } from './computeFileDigest';
import { loadCachedItems, splitIntoCacheBatches } from './loadCachedItems';
import { createHashedItem, getItemFiles, type HashedItem, type ScanItem } from './scanItems';

// The native pool has 12 threads, which leaves 4 for real-time checks during a scan.
const HASH_CONCURRENCY = 8;
const BATCH_DELAY_MS = 250;

export interface ItemHasherDependencies
  extends DigestDependencies, Pick<ServiceContext, 'diagnostics'> {
  digestCache: DigestCache;
}

interface ItemHasherOptions {
  signal: AbortSignal;
  onItemStarted(item: ScanItem): void;
  onItemFinished(item: ScanItem, isReadable: boolean): void;
  onBatchHashed(hashedItems: HashedItem[]): Promise<void>;
}

/** Finds the digests of items in the cache, and reads only the items that have changed. */
export function createItemHasher(dependencies: ItemHasherDependencies, options: ItemHasherOptions) {
  const { digestCache, diagnostics } = dependencies;
  const { signal } = options;
  const hashedItemBuffer = createBatchBuffer(BATCH_DELAY_MS, options.onBatchHashed);
  const cacheBuffer = createBatchBuffer(BATCH_DELAY_MS, (digestedFiles: DigestedFile[]) =>
    // A full disk makes the next scan slower, but does not invalidate this one.
    digestCache
      .saveDigests(digestedFiles)
      .catch(error => diagnostics.recordError('scan.saveDigests', error)),
  );

  /** Reports the cached items and returns the others. */
  async function reportCachedItems(items: ScanItem[]): Promise<ScanItem[]> {
    const { hashedItems, uncachedItems } = await loadCachedItems(digestCache, items);
    throwIfAborted(signal);
    for (const { item } of hashedItems) {
      options.onItemStarted(item);
      options.onItemFinished(item, true);
    }
    await options.onBatchHashed(hashedItems);
    return uncachedItems;
  }

  async function readItem(item: ScanItem) {
    options.onItemStarted(item);
    const digests: (FileDigest | undefined)[] = [];
    for (const file of getItemFiles(item)) {
      const fileName = item.kind === 'document' ? item.name : file.path;
      const digest = await computeFileDigest(dependencies, file, fileName).catch(() => undefined);
      // Saved even after an abort, so a file that outlasts one job's time budget is not read again.
      if (digest && item.kind !== 'document') cacheBuffer.addItem({ file, digest });
      throwIfAborted(signal);
      digests.push(digest);
    }
    const hashedItem = createHashedItem(item, digests);
    options.onItemFinished(item, hashedItem !== null);
    if (hashedItem) hashedItemBuffer.addItem(hashedItem);
  }

  async function flushResults() {
    await Promise.all([cacheBuffer.flushItems(), hashedItemBuffer.flushItems()]);
  }

  return {
    flushResults,

    async hashItems(items: ScanItem[]) {
      const uncachedItems: ScanItem[] = [];
      for (const batch of splitIntoCacheBatches(items)) {
        uncachedItems.push(...(await reportCachedItems(batch)));
      }
      await runConcurrently(uncachedItems, HASH_CONCURRENCY, readItem);
      await flushResults();
    },
  };
}
