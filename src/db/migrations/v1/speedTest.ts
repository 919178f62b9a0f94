export const SPEED_TEST_SCHEMA = [
  `CREATE TABLE speedTests (
    id TEXT PRIMARY KEY,
    downMbps REAL NOT NULL,
    upMbps REAL NOT NULL,
    pingMs INTEGER NOT NULL,
    network TEXT NOT NULL,
    testedAt TEXT NOT NULL
  )`,
];
