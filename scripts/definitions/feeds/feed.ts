import type { IndicatorKind } from '../../../src/types/definitions';
import type { Classification, ThreatCategory } from '../../../src/types/threats';

export type SkipReason =
  | 'duplicate'
  | 'excluded domain'
  | 'host of an institution'
  | 'host of an overt monitoring product'
  | 'invalid host'
  | 'private host'
  | 'public suffix or shared host'
  | 'public test key'
  | 'trivial file'
  | 'unsupported indicator type'
  | 'URL of a single page'
  | 'vendor website'
  | 'withdrawn indicator';

/** `value` is normalized. */
export type FeedEntry = { lineNumber: number } & (
  | { kind: IndicatorKind; value: string; classification: Classification }
  | { kind: 'skipped'; reason: SkipReason }
);

export interface FeedFile {
  path: string;
  /** Has no BOM, and its lines end in LF. */
  text: string;
}

/** Throws MalformedFeedError. */
export type FeedParser = (file: FeedFile) => Iterable<FeedEntry>;

const MAX_QUOTED_LENGTH = 100;

export class MalformedFeedError extends Error {
  constructor(file: FeedFile, lineNumber: number, problem: string) {
    super(`${file.path}:${lineNumber}: ${problem}`);
  }
}

export function quoteValue(text: string): string {
  return JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
}

/** Yields the lines that are not blank, trimmed and without `#` comments. */
export function* readContentLines({ text }: FeedFile) {
  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.replace(/(^|\s)#.*/, '').trim();
    if (line) yield { line, lineNumber: index + 1 };
  }
}

/** Names a family as `Category.FamilyName`. Only overt monitoring has a low severity. */
export function classifyFamily(category: ThreatCategory, familyName: string): Classification {
  const convertToPascalCase = (text: string) =>
    (text.normalize().match(/[\p{L}\p{N}]+/gu) ?? [])
      .map(word => word.charAt(0).toUpperCase() + word.slice(1))
      .join('');
  return {
    detectionName: `${convertToPascalCase(category)}.${convertToPascalCase(familyName) || 'Generic'}`,
    severity: category === 'monitoring' ? 'low' : 'high',
    category,
  };
}
