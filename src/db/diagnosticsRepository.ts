import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { DiagnosticEntry } from '../types/diagnostics';
import { buildInserts } from './statements';

const MAX_ENTRY_COUNT = 500;

export type DiagnosticsRepository = ReturnType<typeof createDiagnosticsRepository>;

export function createDiagnosticsRepository(database: Database, changes: Changes) {
  return {
    /** Newest first. */
    listEntries: () =>
      database.query<DiagnosticEntry & { id: number }>(
        'SELECT * FROM diagnosticEntries ORDER BY id DESC',
      ),

    async deleteEntries() {
      await database.execute([{ sql: 'DELETE FROM diagnosticEntries' }]);
      changes.emit('diagnostics');
    },

    async addEntry(entry: DiagnosticEntry) {
      await database.execute([
        ...buildInserts('diagnosticEntries', [entry]),
        {
          sql: 'DELETE FROM diagnosticEntries WHERE id <= (SELECT MAX(id) FROM diagnosticEntries) - ?',
          parameters: [MAX_ENTRY_COUNT],
        },
      ]);
      changes.emit('diagnostics');
    },
  };
}
