import type { Database, SqlStatement } from '../types/database';
import type { FileEntry } from '../types/fileSystem';
import type { ArchiveEntryDigest, ContentDigest, FileDigest } from '../types/scan';
import { buildInserts, createPlaceholders, queryByValues, type Row } from './statements';

const PAGE_SIZE = 999;

interface DigestRow extends Row<ContentDigest>, Omit<FileEntry, 'kind'> {
  /** Null for a file that is no archive. */
  isArchiveComplete: number | null;
}

type ArchiveEntryRow = Row<ArchiveEntryDigest> & { archivePath: string };

export interface DigestedFile {
  file: FileEntry;
  digest: FileDigest;
}

export type DigestCache = ReturnType<typeof createDigestCache>;

function buildArchiveStatements({ file, digest: { archive } }: DigestedFile): SqlStatement[] {
  if (archive === null) return [];
  const rows = archive.entries.map(entry => ({ archivePath: file.path, ...entry }));
  return [
    { sql: 'DELETE FROM archiveEntries WHERE archivePath = ?', parameters: [file.path] },
    ...buildInserts('archiveEntries', rows),
  ];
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

  async function addArchiveEntries(digests: Map<string, FileDigest>) {
    const archivePaths = [...digests.keys()].filter(path => digests.get(path)?.archive);
    const sql = 'SELECT * FROM archiveEntries WHERE archivePath IN';
    for (const row of await queryByValues<ArchiveEntryRow>(cacheDatabase, sql, archivePaths)) {
      const entry = { path: row.path, sha256: row.sha256, isPaddedEicar: row.isPaddedEicar === 1 };
      digests.get(row.archivePath)?.archive?.entries.push(entry);
    }
  }

  return {
    visitCachedFiles,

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
        if (row?.sizeBytes !== file.sizeBytes || row.modifiedAtMs !== file.modifiedAtMs) continue;
        digests.set(file.path, {
          sha256: row.sha256,
          isPaddedEicar: row.isPaddedEicar === 1,
          archive:
            row.isArchiveComplete === null
              ? null
              : { entries: [], isComplete: row.isArchiveComplete === 1 },
        });
      }
      await addArchiveEntries(digests);
      return digests;
    },

    saveDigests(digestedFiles: DigestedFile[]): Promise<void> {
      const rows = digestedFiles.map(({ file, digest }) => ({
        path: file.path,
        sizeBytes: file.sizeBytes,
        modifiedAtMs: file.modifiedAtMs,
        sha256: digest.sha256,
        isPaddedEicar: digest.isPaddedEicar,
        isArchiveComplete: digest.archive?.isComplete ?? null,
      }));
      return cacheDatabase.execute([
        ...buildInserts('fileDigests', rows, 'REPLACE'),
        ...digestedFiles.flatMap(buildArchiveStatements),
      ]);
    },

    pruneDigests: (retainedPaths: ReadonlySet<string>) =>
      visitCachedFiles(async files => {
        const parameters = files.map(file => file.path).filter(path => !retainedPaths.has(path));
        if (parameters.length === 0) return;
        const placeholders = createPlaceholders(parameters.length);
        await cacheDatabase.execute([
          { sql: `DELETE FROM fileDigests WHERE path IN (${placeholders})`, parameters },
          { sql: `DELETE FROM archiveEntries WHERE archivePath IN (${placeholders})`, parameters },
        ]);
      }),
  };
}
