import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Database as SqliteFile } from 'node-sqlite3-wasm';
import { buildDefinitionsStatements, type DefinitionsContent } from './definitionsContent';

function writeDatabase(filePath: string, content: DefinitionsContent) {
  const file = new SqliteFile(filePath);
  try {
    file.exec('PRAGMA journal_mode = OFF; BEGIN');
    for (const { sql, parameters } of buildDefinitionsStatements(content)) {
      file.run(sql, parameters);
    }
    file.exec('COMMIT');
  } finally {
    file.close();
  }
}

/** Replaces `outputPath` atomically, so a failed build keeps the previous file. */
export function writeDefinitionsFile(outputPath: string, content: DefinitionsContent) {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const temporaryDirectory = mkdtempSync(`${outputPath}.tmp-`);
  try {
    const temporaryPath = path.join(temporaryDirectory, 'definitions.db');
    writeDatabase(temporaryPath, content);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
