export const WIFI_SCHEMA = [
  `CREATE TABLE wifiScans (
    id TEXT PRIMARY KEY,
    connectionKey TEXT NOT NULL,
    ssid TEXT NOT NULL,
    bssidHash TEXT NOT NULL,
    security TEXT NOT NULL,
    hostsHash TEXT NOT NULL,
    encryption TEXT,
    passwordStrength TEXT NOT NULL,
    captivePortal INTEGER NOT NULL,
    portalChecked INTEGER NOT NULL,
    gatewayFlagged INTEGER NOT NULL,
    gatewayChecked INTEGER NOT NULL,
    flaggedHost TEXT,
    verdict TEXT,
    scannedAt TEXT NOT NULL,
    UNIQUE (ssid, bssidHash)
  )`,
];
