export const VAULT_SCHEMA = [
  `CREATE TABLE vaultItems (
    id TEXT PRIMARY KEY,
    encryptedPath TEXT NOT NULL,
    thumbPath TEXT NOT NULL,
    originalName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    addedAt TEXT NOT NULL
  )`,
  'CREATE INDEX vaultItemsByDate ON vaultItems (addedAt)',
  'CREATE INDEX vaultItemsBySize ON vaultItems (sizeBytes)',
];
