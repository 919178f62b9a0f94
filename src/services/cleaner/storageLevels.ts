import type { StorageSummary, StorageTotals } from '../../types/cleaner';
import { MEGABYTE } from '../../utils/units';

const JUNK_ISSUE_BYTES = 500 * MEGABYTE;
const LOW_FREE_FRACTION = 0.1;

export function hasJunkIssue({ junkBytes }: StorageSummary): boolean {
  return junkBytes > JUNK_ISSUE_BYTES;
}

export function isStorageLow({ freeBytes, totalBytes }: StorageTotals): boolean {
  return freeBytes < totalBytes * LOW_FREE_FRACTION;
}

export function getUsedBytes({ freeBytes, totalBytes }: StorageTotals): number {
  return totalBytes - freeBytes;
}
