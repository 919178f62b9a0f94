import type { Changes } from '../types/changes';
import type { CleanRun, StorageSummary } from '../types/cleaner';
import type { Database } from '../types/database';
import { createStoredValue } from './createStoredValue';
import { buildInserts, type Row } from './statements';

const MAX_RUN_COUNT = 200;

type CleanRunRow = Row<Omit<CleanRun, 'categories'>> & { categories: string };

export type CleanerRepository = ReturnType<typeof createCleanerRepository>;

export function createCleanerRepository(database: Database, changes: Changes) {
  const summary = createStoredValue<StorageSummary>(database, 'storageSummary');
  const lastAutoCleanAt = createStoredValue<string>(database, 'lastAutoCleanAt');

  return {
    findSummary: summary.readValue,
    findLastAutoCleanAt: lastAutoCleanAt.readValue,
    saveLastAutoCleanAt: lastAutoCleanAt.writeValue,

    async saveSummary(nextSummary: StorageSummary) {
      await summary.writeValue(nextSummary);
      changes.emit('storageSummary');
    },

    async listCleanRuns(): Promise<CleanRun[]> {
      const rows = await database.query<CleanRunRow>('SELECT * FROM cleanRuns ORDER BY rowid DESC');
      return rows.map(row => ({
        ...row,
        auto: row.auto === 1,
        categories: JSON.parse(row.categories) as CleanRun['categories'],
      }));
    },

    async addCleanRun(cleanRun: CleanRun) {
      const row = { ...cleanRun, categories: JSON.stringify(cleanRun.categories) };
      await database.execute([
        ...buildInserts('cleanRuns', [row]),
        {
          sql: 'DELETE FROM cleanRuns WHERE rowid <= (SELECT MAX(rowid) FROM cleanRuns) - ?',
          parameters: [MAX_RUN_COUNT],
        },
      ]);
      changes.emit('cleanRuns');
    },

    /** The paths that the user has unticked one by one. */
    async listExcludedPaths(): Promise<string[]> {
      const rows = await database.query<{ path: string }>('SELECT path FROM cleanExclusions');
      return rows.map(row => row.path);
    },

    addExcludedPath: (path: string) =>
      database.execute(buildInserts('cleanExclusions', [{ path }], 'IGNORE')),

    removeExcludedPath: (path: string) =>
      database.execute([{ sql: 'DELETE FROM cleanExclusions WHERE path = ?', parameters: [path] }]),
  };
}
