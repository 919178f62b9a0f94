export const PRIVACY_SCHEMA = [
  `CREATE TABLE privacyFindings (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    packageName TEXT,
    appLabel TEXT,
    message TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'open',
    isDismissed INTEGER NOT NULL DEFAULT 0,
    resolvedAt TEXT
  )`,
];
