import { DEFINITIONS_FORMAT_VERSION } from '../../src/db/definitionsRepository';
import { buildInserts } from '../../src/db/statements';
import type { SqlStatement } from '../../src/types/database';
import { INDICATOR_KINDS, type FeedCredit, type IndicatorKind } from '../../src/types/definitions';
import type { Classification } from '../../src/types/threats';

export interface Indicator extends Classification {
  kind: IndicatorKind;
  value: string;
}

export interface DefinitionsContent {
  /** Normalized, with no value twice in one kind. */
  indicators: Indicator[];
  builtAt: Date;
  feeds?: FeedCredit[];
  isSample?: boolean;
}

const SCHEMA = [
  `PRAGMA user_version = ${DEFINITIONS_FORMAT_VERSION}`,
  `CREATE TABLE metadata (version TEXT NOT NULL, builtAt TEXT NOT NULL, isSample INTEGER NOT NULL,
    ${INDICATOR_KINDS.map(kind => `${kind}Count INTEGER NOT NULL`).join(', ')})`,
  'CREATE TABLE feeds (name TEXT NOT NULL, publisher TEXT, license TEXT, url TEXT, licenseText TEXT)',
  `CREATE TABLE classifications (id INTEGER PRIMARY KEY, detectionName TEXT NOT NULL,
    severity TEXT NOT NULL, category TEXT NOT NULL)`,
  ...INDICATOR_KINDS.map(
    kind => `CREATE TABLE ${kind}Indicators
      (value TEXT PRIMARY KEY, classificationId INTEGER NOT NULL) WITHOUT ROWID`,
  ),
];

/** Returns `YYYY.MM.DD.hhmmss` in UTC. */
export function formatVersion(builtAt: Date): string {
  return builtAt.toISOString().slice(0, 19).replace(/[-T]/g, '.').replace(/:/g, '');
}

/** Yields the statements that turn an empty database into a definitions file. */
export function* buildDefinitionsStatements({
  indicators,
  builtAt,
  feeds = [],
  isSample = false,
}: DefinitionsContent): Generator<SqlStatement> {
  const classifications = new Map<string, Classification & { id: number }>();
  const counts: Record<string, number> = {};

  function getClassificationId({ detectionName, severity, category }: Classification): number {
    const key = `${severity} ${category} ${detectionName}`;
    const id = classifications.get(key)?.id ?? classifications.size + 1;
    classifications.set(key, { id, detectionName, severity, category });
    return id;
  }

  yield* SCHEMA.map(sql => ({ sql }));
  for (const kind of INDICATOR_KINDS) {
    // Sorted keys insert quickly, and make the file independent of the order of the feeds' lines.
    const rows = indicators
      .filter(indicator => indicator.kind === kind)
      .sort((first, second) => (first.value < second.value ? -1 : 1))
      .map(indicator => ({
        value: indicator.value,
        classificationId: getClassificationId(indicator),
      }));
    counts[`${kind}Count`] = rows.length;
    yield* buildInserts(`${kind}Indicators`, rows);
  }
  yield* buildInserts('classifications', [...classifications.values()]);
  yield* buildInserts('feeds', feeds);
  yield* buildInserts('metadata', [
    { version: formatVersion(builtAt), builtAt: builtAt.toISOString(), isSample, ...counts },
  ]);
}
