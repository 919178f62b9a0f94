import { openSqliteFile } from '../../dev/node/createNodeDatabaseDriver';
import { DatabaseVersionError, migrateDatabase } from '../../src/db/migrateDatabase';
import type { Database } from '../../src/types/database';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('stored')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN color TEXT'];

let database: Database;

beforeEach(async () => {
  database = openSqliteFile(':memory:');
  await migrateDatabase(database, [FIRST_MIGRATION]);
});
afterEach(() => database.close());

it('applies only the pending migrations and keeps the rows', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'stored', color: null }]);
});

it('rolls back a migration that fails partway', async () => {
  const failingMigration = ['DELETE FROM notes', 'DROP TABLE missing'];

  await expect(migrateDatabase(database, [FIRST_MIGRATION, failingMigration])).rejects.toThrow(
    'no such table',
  );

  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'stored' }]);
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('refuses a database from a newer release', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow(DatabaseVersionError);
});
