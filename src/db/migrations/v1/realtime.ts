export const REALTIME_SCHEMA = [
  `CREATE TABLE knownItems (
    target TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    version TEXT NOT NULL,
    remainingRetryCount INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
