import type { SqlJsStatic } from 'sql.js';
import {
  buildDefinitionsStatements,
  formatVersion,
  type DefinitionsContent,
} from '../../../scripts/definitions/definitionsContent';
import type { Bytes } from '../../../src/types/crypto';
import type { DefinitionsRelease } from '../../../src/types/definitions';
import { computeSha256 } from '../content';

export interface DefinitionsImage {
  release: DefinitionsRelease;
  bytes: Bytes;
}

/** Builds a real definitions file in memory. */
export function buildDefinitionsImage(
  sqlJs: SqlJsStatic,
  content: DefinitionsContent,
): DefinitionsImage {
  const database = new sqlJs.Database();
  // Small pages keep the file quick to hash in JavaScript.
  database.run('PRAGMA page_size = 512');
  for (const { sql, parameters } of buildDefinitionsStatements(content)) {
    database.run(sql, parameters);
  }
  const bytes = new Uint8Array(database.export());
  database.close();
  const version = formatVersion(content.builtAt);
  return { bytes, release: { version, sha256: computeSha256(bytes), sizeBytes: bytes.length } };
}
