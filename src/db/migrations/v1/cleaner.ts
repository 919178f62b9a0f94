export const CLEANER_SCHEMA = [
  `CREATE TABLE cleanRuns (
    id TEXT PRIMARY KEY,
    auto INTEGER NOT NULL,
    categories TEXT NOT NULL,
    bytesFreed INTEGER NOT NULL,
    ranAt TEXT NOT NULL
  )`,
  'CREATE TABLE cleanExclusions (path TEXT PRIMARY KEY) WITHOUT ROWID',
];
