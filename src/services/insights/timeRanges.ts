import type { TimeRange } from '../../types/insights';
import { sumBy } from '../../utils/collections';

/** Returns the union of `ranges` as disjoint ranges in time order. */
function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  const sortedRanges = [...ranges].sort((first, second) => first.startMs - second.startMs);
  for (const { startMs, endMs } of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}

/** Cuts each of `ranges` to `bounds`, and drops those outside. */
export function clipRanges<Range extends TimeRange>(
  ranges: readonly Range[],
  bounds: TimeRange,
): Range[] {
  return ranges
    .filter(range => range.startMs < bounds.endMs && range.endMs > bounds.startMs)
    .map(range => ({
      ...range,
      startMs: Math.max(range.startMs, bounds.startMs),
      endMs: Math.min(range.endMs, bounds.endMs),
    }));
}

/** Time that several of `ranges` cover counts once. */
export function getUnionDurationMs(ranges: readonly TimeRange[]): number {
  return sumBy(mergeRanges(ranges), range => range.endMs - range.startMs);
}
