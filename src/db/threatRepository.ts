import type { Changes } from '../types/changes';
import type { Database, SqlStatement } from '../types/database';
import type { Threat } from '../types/threats';
import { buildInserts, queryByValues } from './statements';

const IS_OPEN = "status = 'open' AND targetKind != 'url'";
const MOST_SEVERE_FIRST = `ORDER BY CASE severity WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END,
  targetKind, target`;

export type ThreatRepository = ReturnType<typeof createThreatRepository>;

function buildRecordStatements(threat: Threat): SqlStatement[] {
  const { target, detectionName, severity, category, matchedBy, sha256, archiveEntry } = threat;
  return [
    // The unique index openThreatByTarget keeps two simultaneous scans from both inserting it.
    ...buildInserts('threats', [threat], 'IGNORE'),
    {
      sql: `UPDATE threats
        SET detectionName = ?, severity = ?, category = ?, matchedBy = ?, sha256 = ?, archiveEntry = ?
        WHERE target = ? AND ${IS_OPEN}`,
      parameters: [detectionName, severity, category, matchedBy, sha256, archiveEntry, target],
    },
    {
      // The user can ignore this hash while the scan is running.
      sql: `UPDATE threats SET status = 'ignored'
        WHERE target = ? AND ${IS_OPEN} AND sha256 IN (SELECT sha256 FROM allowItems)`,
      parameters: [target],
    },
    {
      sql: `INSERT OR IGNORE INTO scanRunThreats SELECT ?, id FROM threats WHERE target = ? AND ${IS_OPEN}`,
      parameters: [threat.scanRunId, target],
    },
  ];
}

function buildRemovalStatements(id: string): SqlStatement[] {
  return [
    {
      // Real-time protection must check the target again, even if it returns with the same version.
      sql: `DELETE FROM knownItems WHERE target IN (SELECT target FROM threats WHERE id = ? AND ${IS_OPEN})`,
      parameters: [id],
    },
    { sql: `UPDATE threats SET status = 'removed' WHERE id = ? AND ${IS_OPEN}`, parameters: [id] },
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

    /** Inserts each threat, or updates the open threat of its target. Returns those that are open. */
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

    async addThreatsToRun(scanRunId: string, threatIds: string[]) {
      if (threatIds.length === 0) return;
      const rows = threatIds.map(threatId => ({ scanRunId, threatId }));
      await database.execute(buildInserts('scanRunThreats', rows, 'IGNORE'));
    },

    async markThreatsRemoved(ids: string[]) {
      if (ids.length === 0) return;
      await database.execute(ids.flatMap(buildRemovalStatements));
      changes.emit('threats');
    },
  };
}
