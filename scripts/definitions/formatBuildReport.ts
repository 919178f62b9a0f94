import { INDICATOR_KINDS, type IndicatorKind } from '../../src/types/definitions';
import { sumBy } from '../../src/utils/collections';
import type { Collection, FeedReport } from './collectIndicators';

const KIND_LABELS: Record<IndicatorKind, string> = {
  sha256: 'hashes',
  package: 'packages',
  signer: 'signers',
  host: 'domains and IP addresses',
};

function formatCountLine(verb: 'took' | 'skipped', count: number, label: string): string {
  return `  ${verb.padEnd(7)} ${count.toLocaleString('en-US').padStart(9)}  ${label}`;
}

function formatTakenLines(reports: FeedReport[]): string[] {
  const lines = INDICATOR_KINDS.flatMap(kind => {
    const count = sumBy(reports, report => report.takenCounts[kind]);
    return count > 0 ? formatCountLine('took', count, KIND_LABELS[kind]) : [];
  });
  return lines.length > 0 ? lines : [formatCountLine('took', 0, 'indicators')];
}

/** Lists what the builder took and skipped from each file, then in total. */
export function formatBuildReport({ reports, ignoredPaths, feeds }: Collection): string {
  const reasons = [...new Set(reports.flatMap(report => [...report.skips.keys()]))].sort();
  return [
    ...reports.flatMap(report => [
      report.path,
      ...formatTakenLines([report]),
      ...Array.from(report.skips, ([reason, { count, firstLineNumber }]) =>
        formatCountLine('skipped', count, `${reason} (first at line ${firstLineNumber})`),
      ),
    ]),
    ...ignoredPaths.map(path => `${path}: not a feed`),
    ...feeds
      .filter(feed => feed.publisher === null)
      .map(feed => `${feed.name}: no publisher to credit; add a credit.json beside it`),
    'Total',
    ...formatTakenLines(reports),
    ...reasons.map(reason => {
      const count = sumBy(reports, report => report.skips.get(reason)?.count ?? 0);
      return formatCountLine('skipped', count, reason);
    }),
  ].join('\n');
}
