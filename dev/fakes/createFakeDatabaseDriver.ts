import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { SqlValue } from '../../src/types/database';
import { applyAndroidSqlRules } from './applyAndroidSqlRules';
import { FILES_PATH, type FakeFileSystem } from './createFakeFileSystem';
import type { PhoneState } from './createPhoneState';

function runSqlJsStatement(database: SqlJsDatabase, sql: string, parameters: SqlValue[]) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: unknown[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. A database outlives the app's process, as a file would. */
export function createFakeDatabaseDriver(
  phoneState: PhoneState,
  sqlJs: SqlJsStatic,
  fileSystem: FakeFileSystem,
) {
  const { images } = phoneState.defineSection('databases', {
    images: new Map<string, Uint8Array>(),
  });
  const databases = new Map<string, SqlJsDatabase>();
  let callCount = 0;
  const countCall = () => void (callCount += 1);

  return {
    getCallCount: () => callCount,

    async openDatabase(fileName: string) {
      const database = databases.get(fileName) ?? new sqlJs.Database(images.get(fileName));
      databases.set(fileName, database);
      return applyAndroidSqlRules({
        runStatement: (sql, parameters) => runSqlJsStatement(database, sql, parameters),
        assertWritable: () => fileSystem.assertFreeSpace(fileName),
        onCall: countCall,
        closeEngine: () => undefined,
      });
    },

    async openReadOnlyDatabase(relativePath: string) {
      const database = new sqlJs.Database(fileSystem.readFile(`${FILES_PATH}/${relativePath}`));
      database.run('PRAGMA query_only = ON');
      return applyAndroidSqlRules({
        runStatement: (sql, parameters) => runSqlJsStatement(database, sql, parameters),
        onCall: countCall,
        closeEngine: () => database.close(),
      });
    },

    /** What Android does to a corrupt database. The app's next process starts with an empty one. */
    deleteDatabase(fileName: string) {
      databases.delete(fileName);
      images.delete(fileName);
    },

    /** Copies every database into the phone's state. */
    exportDatabases() {
      for (const [fileName, database] of databases) images.set(fileName, database.export());
    },
  };
}
