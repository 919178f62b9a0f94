import type { Changes } from '../types/changes';
import type { Database, SqlStatement } from '../types/database';
import type { Threat } from '../types/threats';
import { buildInserts, queryByValues } from './statements';

const IS_OPEN = "status = 'open' AND targetKind != 'url'";
const MOST_SEVERE_FIRST = `ORDER BY CASE severity WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END,
  targetKind, target`;

export type ThreatRepository = ReturnType<typeof createThreatRepository>;

function buildRecordStatements(threat: Threat): SqlStatement[] {
  const { detectionName, severity, category, matchedBy, sha256, target } = threat;
  return [
    // The unique index openThreatByTarget turns this insert into a no-op on a rescan.
    ...buildInserts('threats', [threat], 'IGNORE'),
    {
      sql: `UPDATE threats SET detectionName = ?, severity = ?, category = ?, matchedBy = ?, sha256 = ?
        WHERE target = ? AND ${IS_OPEN}`,
      parameters: [detectionName, severity, category, matchedBy, sha256, target],
    },
    {
      // The user can ignore a threat while the scan that finds it again is running.
      sql: 'DELETE FROM threats WHERE id = ? AND sha256 IN (SELECT sha256 FROM allowItems)',
      parameters: [threat.id],
    },
    {
      sql: `INSERT OR IGNORE INTO scanRunThreats SELECT ?, id FROM threats WHERE target = ? AND ${IS_OPEN}`,
      parameters: [threat.scanRunId, target],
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

    /** Inserts each threat, or updates the open threat of its target. Returns the stored threats. */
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
