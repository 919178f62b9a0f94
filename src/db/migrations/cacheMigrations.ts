import type { Migration } from '../migrateDatabase';

export const CACHE_MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE fileDigests (
      path TEXT PRIMARY KEY,
      sizeBytes INTEGER NOT NULL,
      modifiedAtMs INTEGER NOT NULL,
      sha256 TEXT NOT NULL,
      isPaddedEicar INTEGER NOT NULL,
      isArchiveComplete INTEGER
    ) WITHOUT ROWID`,
    `CREATE TABLE archiveEntries (
      archivePath TEXT NOT NULL,
      path TEXT NOT NULL,
      sha256 TEXT NOT NULL,
      isPaddedEicar INTEGER NOT NULL
    )`,
    'CREATE INDEX archiveEntriesByArchive ON archiveEntries (archivePath)',
    `CREATE TABLE verdicts (
      sha256 TEXT PRIMARY KEY,
      verdict TEXT NOT NULL,
      name TEXT,
      severity TEXT,
      checkedAtMs INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
];
