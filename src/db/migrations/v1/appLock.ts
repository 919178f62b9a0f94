export const APP_LOCK_SCHEMA = [
  `CREATE TABLE lockedApps (
    packageName TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    locked INTEGER NOT NULL,
    lastUnlockedAt TEXT
  )`,
];
