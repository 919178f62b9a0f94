import path from 'node:path';
import { Database as SqliteFile } from 'node-sqlite3-wasm';
import type { Database, DatabaseDriver } from '../../src/types/database';
import { applyAndroidSqlRules } from '../fakes/applyAndroidSqlRules';

/** Opens a SQLite file in place, without loading it into memory. */
export function openSqliteFile(filePath: string, { readOnly = false } = {}): Database {
  const file = new SqliteFile(filePath, { readOnly });
  return applyAndroidSqlRules({
    runStatement: (sql, parameters) => file.all(sql, parameters),
    closeEngine: () => file.close(),
  });
}

export function createNodeDatabaseDriver(stateDirectory: string): DatabaseDriver {
  return {
    openDatabase: async fileName => openSqliteFile(path.join(stateDirectory, fileName)),
    openReadOnlyDatabase: async relativePath =>
      openSqliteFile(path.join(stateDirectory, relativePath), { readOnly: true }),
  };
}
