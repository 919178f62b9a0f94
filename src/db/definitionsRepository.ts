import type { Database } from '../types/database';
import type { DefinitionsSummary, FeedCredit, IndicatorKind } from '../types/definitions';
import type { Classification } from '../types/threats';
import { queryByValues, type Row } from './statements';

/** The `user_version` of a definitions file. docs/definitions.md describes the format. */
export const DEFINITIONS_FORMAT_VERSION = 1;

type MetadataRow = Row<Omit<DefinitionsSummary, 'indicatorCounts'>> &
  Record<`${IndicatorKind}Count`, number>;

export function createDefinitionsRepository(database: Database) {
  return {
    /** Rejects if `database` is not a definitions file of the supported format. */
    async readSummary(): Promise<DefinitionsSummary> {
      const [header] = await database.query<{ user_version: number }>('PRAGMA user_version');
      if (header?.user_version !== DEFINITIONS_FORMAT_VERSION) {
        throw new Error(
          `user_version must be ${DEFINITIONS_FORMAT_VERSION}, got ${header?.user_version}`,
        );
      }
      const [row] = await database.query<MetadataRow>('SELECT * FROM metadata');
      if (!row) throw new Error('the metadata table must have a row, got none');
      return {
        version: row.version,
        builtAt: row.builtAt,
        isSample: row.isSample === 1,
        indicatorCounts: {
          sha256: row.sha256Count,
          package: row.packageCount,
          signer: row.signerCount,
          host: row.hostCount,
        },
      };
    },

    listFeedCredits: () => database.query<FeedCredit>('SELECT * FROM feeds ORDER BY name'),

    async findIndicators(kind: IndicatorKind, values: string[]) {
      const rows = await queryByValues<Classification & { value: string }>(
        database,
        `SELECT value, detectionName, severity, category FROM ${kind}Indicators
          JOIN classifications ON id = classificationId WHERE value IN`,
        values,
      );
      return new Map(rows.map(({ value, ...classification }) => [value, classification]));
    },
  };
}
