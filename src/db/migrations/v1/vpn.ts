export const VPN_SCHEMA = [
  `CREATE TABLE vpnSessions (
    id TEXT PRIMARY KEY,
    region TEXT NOT NULL,
    state TEXT NOT NULL,
    requestedAt TEXT NOT NULL,
    startedAt TEXT,
    durationMs INTEGER NOT NULL,
    bytesIn INTEGER NOT NULL,
    bytesOut INTEGER NOT NULL,
    errorCode TEXT,
    leaseId TEXT
  )`,
];
