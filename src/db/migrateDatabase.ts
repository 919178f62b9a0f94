import type { Database } from '../types/database';

/** The statements that take a database from one `user_version` to the next. */
export type Migration = readonly string[];

export class DatabaseVersionError extends Error {
  override name = 'DatabaseVersionError';
}

/** Applies each pending migration in a transaction of its own. `migrations[0]` makes version 1. */
export async function migrateDatabase(database: Database, migrations: readonly Migration[]) {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  let version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new DatabaseVersionError(
      `user_version must be at most ${migrations.length}, got ${version}`,
    );
  }
  for (const migration of migrations.slice(version)) {
    version += 1;
    await database.execute(
      [...migration, `PRAGMA user_version = ${version}`].map(sql => ({ sql })),
    );
  }
}
