import type { Changes } from '../types/changes';
import type { Database, SqlStatement } from '../types/database';
import type { BlockedSite } from '../types/webShield';
import { buildInserts } from './statements';

export const MAX_BLOCKED_SITE_COUNT = 1000;

const FROM_BLOCKED_SITES = "FROM threats WHERE targetKind = 'url'";
const NEWEST_FIRST = 'ORDER BY detectedAt DESC, rowid DESC';

export type BlockedSiteRepository = ReturnType<typeof createBlockedSiteRepository>;

/** The rows of the threats table that record a blocked page. */
export function createBlockedSiteRepository(database: Database, changes: Changes) {
  async function applyChange(...statements: SqlStatement[]) {
    await database.execute(statements);
    changes.emit('blockedSites');
  }

  return {
    listBlockedSites: () =>
      database.query<BlockedSite>(`SELECT * ${FROM_BLOCKED_SITES} ${NEWEST_FIRST}`),

    /** Counts each hostname once. */
    async countBlockedSites(): Promise<number> {
      const [row] = await database.query<{ siteCount: number }>(
        `SELECT COUNT(DISTINCT label) AS siteCount ${FROM_BLOCKED_SITES}`,
      );
      return row?.siteCount ?? 0;
    },

    addBlockedSite: (blockedSite: BlockedSite) =>
      applyChange(...buildInserts('threats', [blockedSite]), {
        sql: `DELETE ${FROM_BLOCKED_SITES}
          AND id NOT IN (SELECT id ${FROM_BLOCKED_SITES} ${NEWEST_FIRST} LIMIT ?)`,
        parameters: [MAX_BLOCKED_SITE_COUNT],
      }),

    updateStatus: (id: string, status: BlockedSite['status']) =>
      applyChange({ sql: 'UPDATE threats SET status = ? WHERE id = ?', parameters: [status, id] }),

    deleteBlockedSite: (id: string) =>
      applyChange({ sql: `DELETE ${FROM_BLOCKED_SITES} AND id = ?`, parameters: [id] }),

    clearBlockedSites: () => applyChange({ sql: `DELETE ${FROM_BLOCKED_SITES}` }),
  };
}
