import type { DatabaseDriver } from '../types/database';
import { migrateDatabase, type Migration } from './migrateDatabase';
import { CACHE_MIGRATIONS } from './migrations/cacheMigrations';
import { RECORD_MIGRATIONS } from './migrations/recordMigrations';

/** Opens the user's records, and the scan cache, which can be deleted at any time without loss. */
export async function openDatabases(databaseDriver: DatabaseDriver) {
  async function openMigratedDatabase(fileName: string, migrations: Migration[]) {
    const database = await databaseDriver.openDatabase(fileName);
    await migrateDatabase(database, migrations);
    return database;
  }

  const [database, cacheDatabase] = await Promise.all([
    openMigratedDatabase('quillon.db', RECORD_MIGRATIONS),
    openMigratedDatabase('scan-cache.db', CACHE_MIGRATIONS),
  ]);
  return { database, cacheDatabase };
}
