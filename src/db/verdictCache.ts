import type { Database } from '../types/database';
import type { HashReputation } from '../types/reputation';
import { buildInserts, queryByValues } from './statements';

export interface CachedVerdict extends HashReputation {
  checkedAtMs: number;
}

export type VerdictCache = ReturnType<typeof createVerdictCache>;

export function createVerdictCache(cacheDatabase: Database) {
  return {
    async findVerdicts(hashes: string[]): Promise<Map<string, CachedVerdict>> {
      const rows = await queryByValues<CachedVerdict>(
        cacheDatabase,
        'SELECT * FROM verdicts WHERE sha256 IN',
        hashes,
      );
      return new Map(rows.map(row => [row.sha256, row]));
    },

    saveVerdicts: (verdicts: CachedVerdict[]) =>
      cacheDatabase.execute(buildInserts('verdicts', verdicts, 'REPLACE')),

    pruneVerdicts: (minCheckedAtMs: number) =>
      cacheDatabase.execute([
        { sql: 'DELETE FROM verdicts WHERE checkedAtMs < ?', parameters: [minCheckedAtMs] },
      ]),
  };
}
