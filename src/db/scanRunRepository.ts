import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { ScanRun } from '../types/scan';
import { buildInserts, type Row } from './statements';

const MAX_RUN_COUNT = 1000;
const NEWEST_FIRST = 'ORDER BY startedAt DESC, rowid DESC';

export type ScanRunRepository = ReturnType<typeof createScanRunRepository>;

export function createScanRunRepository(database: Database, changes: Changes) {
  const activeRunIds = new Set<string>();

  /** A run that nothing will end has failed: its process died, or its last write was refused. */
  function getStatus({ id, status, paused }: Row<ScanRun>): ScanRun['status'] {
    return status === 'running' && paused === 0 && !activeRunIds.has(id) ? 'failed' : status;
  }

  async function selectRuns(clauses: string, parameters: string[] = []): Promise<ScanRun[]> {
    const rows = await database.query<Row<ScanRun> & { threatCount: number }>(
      `SELECT *, (SELECT COUNT(*) FROM scanRunThreats WHERE scanRunId = id) AS threatCount
        FROM scanRuns ${clauses}`,
      parameters,
    );
    return rows.map(({ threatCount, ...row }) => ({
      ...row,
      status: getStatus(row),
      // The stored total is written only when the run ends.
      threatsFound: Math.max(row.threatsFound, threatCount),
      offline: row.offline === 1,
      appsOnly: row.appsOnly === 1,
      paused: row.paused === 1,
    }));
  }

  async function selectNewestRun(condition: string, parameters?: string[]) {
    const [scanRun] = await selectRuns(`WHERE ${condition} ${NEWEST_FIRST} LIMIT 1`, parameters);
    return scanRun ?? null;
  }

  return {
    listScanRuns: () => selectRuns(NEWEST_FIRST),
    findScanRun: (id: string) => selectNewestRun('id = ?', [id]),
    findPausedRun: () => selectNewestRun('paused = 1'),
    /** The newest completed run that covered the device, not a single file. */
    findLastDeviceScan: () => selectNewestRun("status = 'done' AND type != 'file'"),

    async saveScanRun(scanRun: ScanRun) {
      activeRunIds.add(scanRun.id);
      try {
        await database.execute(buildInserts('scanRuns', [scanRun], 'REPLACE'));
      } finally {
        if (scanRun.status !== 'running' || scanRun.paused) activeRunIds.delete(scanRun.id);
        changes.emit('scanRuns');
      }
    },

    async pruneScanRuns() {
      await database.execute([
        {
          sql: `DELETE FROM scanRuns WHERE id NOT IN (SELECT id FROM scanRuns ${NEWEST_FIRST} LIMIT ?)`,
          parameters: [MAX_RUN_COUNT],
        },
        { sql: 'DELETE FROM scanRunThreats WHERE scanRunId NOT IN (SELECT id FROM scanRuns)' },
        {
          sql: `DELETE FROM threats WHERE status = 'removed' AND targetKind != 'url'
            AND id NOT IN (SELECT threatId FROM scanRunThreats)`,
        },
      ]);
      changes.emit('scanRuns');
    },
  };
}
