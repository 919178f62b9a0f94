import type { Changes } from '../types/changes';
import type { Database, SqlStatement } from '../types/database';
import type { Threat } from '../types/threats';
import { buildInserts, queryByValues } from './statements';

const IS_OPEN = "status = 'open' AND targetKind != 'url'";
const MOST_SEVERE_FIRST = `ORDER BY CASE severity WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END,
  targetKind, target`;

export type ThreatRepository = ReturnType<typeof createThreatRepository>;

function buildRecordStatements(threat: Threat): SqlStatement[] {
  const { id, detectionName, severity, category, matchedBy, sha256, archiveEntry } = threat;
  return [
    // The unique index openThreatByTarget keeps two simultaneous scans from both inserting it.
    ...buildInserts('threats', [threat], 'IGNORE'),
    {
      sql: `UPDATE OR IGNORE threats
        SET detectionName = ?, severity = ?, category = ?, matchedBy = ?, sha256 = ?, archiveEntry = ?
        WHERE id = ? AND ${IS_OPEN}`,
      parameters: [detectionName, severity, category, matchedBy, sha256, archiveEntry, id],
    },
    {
      // The user can ignore this hash while the scan is running.
      sql: `DELETE FROM threats WHERE id = ? AND ${IS_OPEN} AND sha256 IN (SELECT sha256 FROM allowItems)`,
      parameters: [id],
    },
    {
      sql: `INSERT OR IGNORE INTO scanRunThreats
        SELECT ?, id FROM threats WHERE target = ? AND sha256 = ? AND ${IS_OPEN}`,
      parameters: [threat.scanRunId, threat.target, sha256],
    },
  ];
}

/** Threats in apps and files. */
export function createThreatRepository(database: Database, changes: Changes) {
  function selectThreats(condition: string, parameters: string[] = []) {
    return database.query<Threat>(
      `SELECT * FROM threats WHERE ${condition} ${MOST_SEVERE_FIRST}`,
      parameters,
    );
  }

  return {
    listOpenThreats: () => selectThreats(IS_OPEN),

    listThreatsOfRun: (scanRunId: string) =>
      selectThreats('id IN (SELECT threatId FROM scanRunThreats WHERE scanRunId = ?)', [scanRunId]),

    async findThreat(id: string): Promise<Threat | null> {
      const [threat] = await selectThreats('id = ?', [id]);
      return threat ?? null;
    },

    /** Inserts each threat, or updates the open threat with its id. Returns those that are open. */
    async recordThreats(threats: Threat[]): Promise<Threat[]> {
      await database.execute(threats.flatMap(buildRecordStatements));
      changes.emit('threats');
      const targets = threats.map(threat => threat.target);
      return queryByValues(
        database,
        `SELECT * FROM threats WHERE ${IS_OPEN} AND target IN`,
        targets,
      );
    },

    async markThreatsRemoved(ids: string[]) {
      if (ids.length === 0) return;
      const sql = "UPDATE threats SET status = 'removed' WHERE id = ? AND status = 'open'";
      await database.execute(ids.map(id => ({ sql, parameters: [id] })));
      changes.emit('threats');
    },
  };
}
