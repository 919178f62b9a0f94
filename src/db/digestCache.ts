import type { Database } from '../types/database';
import type { FileEntry } from '../types/fileSystem';
import type { FileDigest } from '../types/scan';
import { buildInserts, createPlaceholders, queryByValues, type Row } from './statements';

const PAGE_SIZE = 999;

type DigestRow = Row<FileDigest> & Omit<FileEntry, 'kind'>;

export interface DigestedFile {
  file: FileEntry;
  digest: FileDigest;
}

export type DigestCache = ReturnType<typeof createDigestCache>;

function convertRowToDigest(row: DigestRow): FileDigest {
  return { sha256: row.sha256, isPaddedEicar: row.isPaddedEicar === 1 };
}

export function createDigestCache(cacheDatabase: Database) {
  /** Passes every cached file to `visitPage`, one page at a time. */
  async function visitCachedFiles(visitPage: (files: FileEntry[]) => Promise<void>) {
    let lastPath: string | undefined = '';
    while (lastPath !== undefined) {
      const files: FileEntry[] = await cacheDatabase.query(
        `SELECT path, 'file' AS kind, sizeBytes, modifiedAtMs FROM fileDigests
          WHERE path > ? ORDER BY path LIMIT ${PAGE_SIZE}`,
        [lastPath],
      );
      await visitPage(files);
      lastPath = files[PAGE_SIZE - 1]?.path;
    }
  }

  return {
    /** Returns, by path, the digests of the files whose size and modification time are unchanged. */
    async findDigests(files: FileEntry[]): Promise<Map<string, FileDigest>> {
      const paths = files.map(file => file.path);
      const rows = await queryByValues<DigestRow>(
        cacheDatabase,
        'SELECT * FROM fileDigests WHERE path IN',
        paths,
      );
      const rowsByPath = new Map(rows.map(row => [row.path, row]));
      const digests = new Map<string, FileDigest>();
      for (const file of files) {
        const row = rowsByPath.get(file.path);
        if (row?.sizeBytes === file.sizeBytes && row.modifiedAtMs === file.modifiedAtMs) {
          digests.set(file.path, convertRowToDigest(row));
        }
      }
      return digests;
    },

    saveDigests(digestedFiles: DigestedFile[]): Promise<void> {
      const rows = digestedFiles.map(({ file: { path, sizeBytes, modifiedAtMs }, digest }) => ({
        path,
        sizeBytes,
        modifiedAtMs,
        ...digest,
      }));
      return cacheDatabase.execute(buildInserts('fileDigests', rows, 'REPLACE'));
    },

    pruneDigests: (retainedPaths: ReadonlySet<string>) =>
      visitCachedFiles(async files => {
        const stalePaths = files.map(file => file.path).filter(path => !retainedPaths.has(path));
        if (stalePaths.length === 0) return;
        const sql = `DELETE FROM fileDigests WHERE path IN (${createPlaceholders(stalePaths.length)})`;
        await cacheDatabase.execute([{ sql, parameters: stalePaths }]);
      }),
  };
}
