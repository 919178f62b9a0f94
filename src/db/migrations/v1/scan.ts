export const SCAN_SCHEMA = [
  `CREATE TABLE scanRuns (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    status TEXT NOT NULL,
    definitionsVersion TEXT NOT NULL,
    itemsChecked INTEGER NOT NULL,
    appsChecked INTEGER NOT NULL,
    itemsCheckedLocally INTEGER NOT NULL,
    itemsSkipped INTEGER NOT NULL,
    directoriesSkipped INTEGER NOT NULL,
    archivesNotChecked INTEGER NOT NULL,
    threatsFound INTEGER NOT NULL,
    offline INTEGER NOT NULL,
    appsOnly INTEGER NOT NULL,
    paused INTEGER NOT NULL
  )`,
  'CREATE INDEX scanRunsByStart ON scanRuns (startedAt)',
  `CREATE TABLE threats (
    id TEXT PRIMARY KEY,
    scanRunId TEXT,
    targetKind TEXT NOT NULL,
    target TEXT NOT NULL,
    label TEXT NOT NULL,
    detectionName TEXT NOT NULL,
    severity TEXT NOT NULL,
    category TEXT NOT NULL,
    matchedBy TEXT NOT NULL,
    status TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    archiveEntry TEXT,
    detectedAt TEXT NOT NULL
  )`,
  `CREATE UNIQUE INDEX openThreatByTarget ON threats (target)
    WHERE status = 'open' AND targetKind != 'url'`,
  'CREATE INDEX threatsByKind ON threats (targetKind, detectedAt)',
  `CREATE TABLE scanRunThreats (
    scanRunId TEXT NOT NULL,
    threatId TEXT NOT NULL,
    PRIMARY KEY (scanRunId, threatId)
  ) WITHOUT ROWID`,
  `CREATE TABLE allowItems (
    id TEXT PRIMARY KEY,
    targetKind TEXT NOT NULL,
    target TEXT NOT NULL,
    label TEXT NOT NULL,
    sha256 TEXT NOT NULL UNIQUE,
    addedAt TEXT NOT NULL
  )`,
];
