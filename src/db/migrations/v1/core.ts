export const CORE_SCHEMA = [
  'CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL)',
  'CREATE TABLE storedValues (name TEXT PRIMARY KEY, json TEXT NOT NULL)',
  `CREATE TABLE diagnosticEntries (
    id INTEGER PRIMARY KEY,
    loggedAt TEXT NOT NULL,
    event TEXT NOT NULL,
    detail TEXT NOT NULL
  )`,
];
