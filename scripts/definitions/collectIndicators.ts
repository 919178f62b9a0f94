import type { FeedCredit, IndicatorKind } from '../../src/types/definitions';
import type { ThreatCategory } from '../../src/types/threats';
import type { Indicator } from './definitionsContent';
import { readContentLines, type FeedEntry, type SkipReason } from './feeds/feed';
import { listInputFiles, readFeedFile } from './feeds/feedFiles';
import { createValueError, parseHost } from './feeds/parseValue';
import { readFeedCredit } from './feeds/readFeedCredit';
import { createRefusalPolicy } from './refusals/createRefusalPolicy';

/**
 * Of two categories for one value, the more specific wins. A product that a feed also lists as
 * overt is not called stalkerware, and stalkerware keeps its safety advice.
 */
const CATEGORY_PRIORITIES: Record<ThreatCategory, number> = {
  monitoring: 6,
  stalkerware: 5,
  spyware: 4,
  malware: 3,
  phishing: 2,
  unwanted: 1,
  test: 0,
};

const PUNYCODE_DOMAIN = /^[\w.-]*xn--[\w.-]*$/i;

export interface FeedReport {
  path: string;
  takenCounts: Record<IndicatorKind, number>;
  skips: Map<SkipReason, { count: number; firstLineNumber: number }>;
}

export interface Collection {
  indicators: Indicator[];
  feeds: FeedCredit[];
  reports: FeedReport[];
  ignoredPaths: string[];
}

function readExcludedDomains(filePath: string): string[] {
  const file = readFeedFile(filePath);
  return Array.from(readContentLines(file), ({ line, lineNumber }) => {
    const host = parseHost(line);
    if (typeof host === 'string') return host;
    // Popularity rankings hold names with invalid punycode. No feed entry can match one.
    if (PUNYCODE_DOMAIN.test(line)) return line;
    throw createValueError(file, { kind: 'host', text: line, lineNumber });
  });
}

function recordSkip({ skips }: FeedReport, reason: SkipReason, lineNumber: number) {
  const { count, firstLineNumber } = skips.get(reason) ?? { count: 0, firstLineNumber: lineNumber };
  skips.set(reason, { count: count + 1, firstLineNumber });
}

/** Reads every feed under `inputPaths`, and keeps each value that is safe to list once. */
export function collectIndicators(inputPaths: string[], exclusionPaths: string[]): Collection {
  const findRefusal = createRefusalPolicy(exclusionPaths.flatMap(readExcludedDomains));
  const indicators = new Map<string, Indicator>();
  const credits = new Map<string, FeedCredit>();
  const reports: FeedReport[] = [];
  const ignoredPaths: string[] = [];

  function addEntry(entry: FeedEntry, report: FeedReport) {
    if (entry.kind === 'skipped') return recordSkip(report, entry.reason, entry.lineNumber);
    const { kind, value, classification, lineNumber } = entry;
    const indicator = { kind, value, ...classification };
    const refusal = findRefusal(indicator);
    if (refusal) return recordSkip(report, refusal, lineNumber);

    const key = `${kind} ${value}`;
    const existing = indicators.get(key);
    if (existing) recordSkip(report, 'duplicate', lineNumber);
    else report.takenCounts[kind] += 1;
    const priority = CATEGORY_PRIORITIES[classification.category];
    if (!existing || priority > CATEGORY_PRIORITIES[existing.category]) {
      indicators.set(key, indicator);
    }
  }

  for (const { path, parseFeed } of listInputFiles(inputPaths)) {
    if (!parseFeed) {
      ignoredPaths.push(path);
      continue;
    }
    const takenCounts = { sha256: 0, package: 0, signer: 0, host: 0 };
    const report: FeedReport = { path, takenCounts, skips: new Map() };
    for (const entry of parseFeed(readFeedFile(path))) addEntry(entry, report);
    reports.push(report);
    const credit = readFeedCredit(path);
    credits.set(credit.name, credit);
  }

  if (indicators.size === 0 && reports.every(report => report.skips.size === 0)) {
    throw new Error(`${inputPaths.join(', ')}: no feed entries found`);
  }
  return {
    indicators: [...indicators.values()],
    feeds: [...credits.values()],
    reports,
    ignoredPaths,
  };
}
