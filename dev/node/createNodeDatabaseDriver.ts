import path from 'node:path';
import { Database as SqliteFile } from 'node-sqlite3-wasm';
import type { Database, DatabaseDriver } from '../../src/types/database';
import { applyAndroidSqlRules } from '../fakes/applyAndroidSqlRules';

/** Opens a SQLite file in place, without loading it into memory. */
export function openSqliteFile(filePath: string, { readOnly = false } = {}): Database {
  const file = new SqliteFile(filePath, { readOnly });
  // The library locks by creating a directory, which would otherwise happen for every statement.
  file.exec('PRAGMA locking_mode = EXCLUSIVE');
  return applyAndroidSqlRules({
    runStatement: (sql, parameters) => file.all(sql, parameters),
    closeEngine: () => file.close(),
  });
}

export function createNodeDatabaseDriver(stateDirectory: string): DatabaseDriver {
  const databases: Database[] = [];
  // Closing releases the locks, so that a later process can use stateDirectory.
  process.prependOnceListener('exit', () => databases.forEach(database => void database.close()));

  async function openFile(relativePath: string, readOnly: boolean) {
    const database = openSqliteFile(path.join(stateDirectory, relativePath), { readOnly });
    databases.push(database);
    return database;
  }

  return {
    openDatabase: fileName => openFile(fileName, false),
    openReadOnlyDatabase: relativePath => openFile(relativePath, true),
  };
}
