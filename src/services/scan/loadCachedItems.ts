import type { DigestCache } from '../../db/digestCache';
import { isArchiveName } from './computeFileDigest';
import { createHashedItem, getItemFiles, type HashedItem, type ScanItem } from './scanItems';

const MAX_BATCH_WEIGHT = 900;
// An archive brings all its entries into memory.
const ARCHIVE_WEIGHT = 50;

/** Splits `items`, in order, into batches that each take one query. */
export function splitIntoCacheBatches(items: ScanItem[]): ScanItem[][] {
  const batches: ScanItem[][] = [];
  let batchWeight = MAX_BATCH_WEIGHT;
  for (const item of items) {
    if (batchWeight >= MAX_BATCH_WEIGHT) {
      batches.push([]);
      batchWeight = 0;
    }
    batches.at(-1)?.push(item);
    batchWeight += item.kind === 'file' && isArchiveName(item.file.path) ? ARCHIVE_WEIGHT : 1;
  }
  return batches;
}

/** Separates the items whose files are all cached and unchanged from those that must be read. */
export async function loadCachedItems(digestCache: DigestCache, items: ScanItem[]) {
  const digestsByPath = await digestCache.findDigests(items.flatMap(getItemFiles));
  const hashedItems: HashedItem[] = [];
  const uncachedItems: ScanItem[] = [];
  for (const item of items) {
    const digests = getItemFiles(item).map(file => digestsByPath.get(file.path));
    const hashedItem = createHashedItem(item, digests);
    if (hashedItem) hashedItems.push(hashedItem);
    else uncachedItems.push(item);
  }
  return { hashedItems, uncachedItems };
}
