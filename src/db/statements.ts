import type { Database, SqlStatement, SqlValue } from '../types/database';
import { splitIntoChunks } from '../utils/collections';

const MAX_PARAMETER_COUNT = 999;

/** A record as SQLite returns it: booleans are 0 or 1. Columns have the names of the fields. */
export type Row<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean ? number : Entity[Field];
};

type Storable<Entity> = { [Field in keyof Entity]: SqlValue | boolean };

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** Builds multi-row inserts. The fields of the first entity name the columns. */
export function buildInserts<Entity extends Storable<Entity>>(
  tableName: string,
  entities: Entity[],
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): SqlStatement[] {
  const columns = Object.keys(entities[0] ?? {}) as (keyof Entity & string)[];
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  return splitIntoChunks(entities, Math.floor(MAX_PARAMETER_COUNT / columns.length)).map(chunk => ({
    sql: `INSERT OR ${onConflict} INTO ${tableName} (${columns.join(', ')})
      VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
    parameters: chunk.flatMap(entity => columns.map(column => convertToSqlValue(entity[column]))),
  }));
}

function convertToSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Runs `sqlPrefix`, which ends in `IN`, for any number of `values`. */
export async function queryByValues<Result>(
  database: Database,
  sqlPrefix: string,
  values: string[],
): Promise<Result[]> {
  const results = await Promise.all(
    splitIntoChunks(values, MAX_PARAMETER_COUNT).map(chunk =>
      database.query<Result>(`${sqlPrefix} (${createPlaceholders(chunk.length)})`, chunk),
    ),
  );
  return results.flat();
}
