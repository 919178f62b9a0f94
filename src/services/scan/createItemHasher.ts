import type { DigestCache, DigestedFile } from '../../db/digestCache';
import type { FileDigest } from '../../types/scan';
import { throwIfAborted } from '../../utils/cancellation';
import { splitIntoChunks } from '../../utils/collections';
import { runConcurrently } from '../../utils/concurrency';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import type { ServiceContext } from '../serviceContext';
import { computeFileDigest, type DigestDependencies } from './computeFileDigest';
import { getItemFiles, type HashedItem, type ScanItem } from './scanItems';

// The native pool has 12 threads, which leaves 4 for real-time checks during a scan.
const HASH_CONCURRENCY = 8;
const CACHE_QUERY_SIZE = 900;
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

/** Returns null unless the item has files and every one of them has a digest. */
function createHashedItem(
  item: ScanItem,
  fileDigests: (FileDigest | undefined)[],
): HashedItem | null {
  const [first, ...others] = fileDigests;
  return first && others.every(digest => digest !== undefined)
    ? { item, digests: [first, ...others] }
    : null;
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
    const digestsByPath = await digestCache.findDigests(items.flatMap(getItemFiles));
    throwIfAborted(signal);
    const hashedItems: HashedItem[] = [];
    const uncachedItems: ScanItem[] = [];
    for (const item of items) {
      const digests = getItemFiles(item).map(file => digestsByPath.get(file.path));
      const hashedItem = createHashedItem(item, digests);
      if (hashedItem) {
        options.onItemStarted(item);
        options.onItemFinished(item, true);
        hashedItems.push(hashedItem);
      } else {
        uncachedItems.push(item);
      }
    }
    await options.onBatchHashed(hashedItems);
    return uncachedItems;
  }

  async function readItem(item: ScanItem) {
    options.onItemStarted(item);
    const digests: (FileDigest | undefined)[] = [];
    for (const file of getItemFiles(item)) {
      const digest = await computeFileDigest(dependencies, file).catch(() => undefined);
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
      for (const chunk of splitIntoChunks(items, CACHE_QUERY_SIZE)) {
        uncachedItems.push(...(await reportCachedItems(chunk)));
      }
      await runConcurrently(uncachedItems, HASH_CONCURRENCY, readItem);
      await flushResults();
    },
  };
}
