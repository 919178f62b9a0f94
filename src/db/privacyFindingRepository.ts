import type { Changes } from '../types/changes';
import type { Database, SqlStatement } from '../types/database';
import type { DetectedFinding, PrivacyFinding } from '../types/privacy';

interface FindingChanges {
  detectedFindings: DetectedFinding[];
  resolvedIds: string[];
  expiredIds: string[];
}

function buildUpsert({ id, kind, packageName, appLabel, message }: DetectedFinding): SqlStatement {
  return {
    // isDismissed outlives the resolved status, so a cause that returns is still dismissed.
    sql: `INSERT INTO privacyFindings (id, kind, packageName, appLabel, message) VALUES (?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET appLabel = excluded.appLabel, message = excluded.message,
        status = CASE WHEN isDismissed THEN 'dismissed' ELSE 'open' END, resolvedAt = NULL`,
    parameters: [id, kind, packageName, appLabel, message],
  };
}

export type PrivacyFindingRepository = ReturnType<typeof createPrivacyFindingRepository>;

export function createPrivacyFindingRepository(database: Database, changes: Changes) {
  return {
    listFindings: () =>
      database.query<PrivacyFinding>(
        `SELECT id, kind, packageName, appLabel, message, status, resolvedAt
          FROM privacyFindings ORDER BY appLabel COLLATE NOCASE, id`,
      ),

    /** Emits no change: it runs while the report loads, and the report includes its result. */
    async applyChanges(findingChanges: FindingChanges, checkedAt: string) {
      const statements = [
        ...findingChanges.expiredIds.map(id => ({
          sql: 'DELETE FROM privacyFindings WHERE id = ?',
          parameters: [id],
        })),
        ...findingChanges.detectedFindings.map(buildUpsert),
        ...findingChanges.resolvedIds.map(id => ({
          sql: "UPDATE privacyFindings SET status = 'resolved', resolvedAt = ? WHERE id = ?",
          parameters: [checkedAt, id],
        })),
      ];
      if (statements.length > 0) await database.execute(statements);
    },

    async setDismissed(id: string, isDismissed: boolean) {
      await database.execute([
        {
          sql: "UPDATE privacyFindings SET status = ?, isDismissed = ? WHERE id = ? AND status != 'resolved'",
          parameters: [isDismissed ? 'dismissed' : 'open', Number(isDismissed), id],
        },
      ]);
      changes.emit('privacyFindings');
    },
  };
}
