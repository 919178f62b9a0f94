import { copyFileSync, mkdtempSync, rmSync, statSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Database as SqliteFile, type Statement } from 'node-sqlite3-wasm';
import { openDefinitionsReader } from '../../src/services/definitions/openDefinitionsReader';
import type { Database } from '../../src/types/database';

// On Windows a symbolic link needs a privilege.
const createAlias = process.platform === 'win32' ? copyFileSync : symlinkSync;

function openLockedDatabase(filePath: string): Database {
  const file = new SqliteFile(filePath, { readOnly: true });
  // The first read takes the lock and keeps it, so later reads need no directory.
  file.exec('PRAGMA locking_mode = EXCLUSIVE');
  const statementsBySql = new Map<string, Statement>();

  /** Compiling a lookup costs more than running it. */
  function getStatement(sql: string): Statement {
    const statement = statementsBySql.get(sql) ?? file.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    query: async <Row>(sql: string, parameters?: (string | number)[]) =>
      getStatement(sql).all(parameters) as Row[],
    execute: () => Promise.reject(new Error('a definitions file is read-only')),
    async close() {
      for (const statement of statementsBySql.values()) statement.finalize();
      file.close();
    },
  };
}

/**
 * Opens `filePath` in place with the app's reader. node-sqlite3-wasm locks a file by creating a
 * directory beside it, even to read. That fails in a read-only directory, excludes other readers
 * and outlives a killed process, so the file is opened through a private alias.
 */
export async function readDefinitionsFile(filePath: string) {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${filePath}: no such definitions file`);
  }
  const aliasDirectory = mkdtempSync(path.join(os.tmpdir(), 'quillon-definitions-'));
  try {
    const aliasPath = path.join(aliasDirectory, 'definitions.db');
    createAlias(path.resolve(filePath), aliasPath);
    return await openDefinitionsReader(openLockedDatabase(aliasPath));
  } catch (error) {
    throw new Error(
      `${filePath}: damaged, or not written by definitions:build (${(error as Error).message})`,
      { cause: error },
    );
  } finally {
    rmSync(aliasDirectory, { recursive: true });
  }
}
