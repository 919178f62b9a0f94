import type { Database } from '../types/database';
import { buildInserts } from './statements';

/** One small JSON value that a service keeps between processes, such as a job's last period. */
export function createStoredValue<Value>(database: Database, name: string) {
  return {
    async readValue(): Promise<Value | null> {
      const [row] = await database.query<{ json: string }>(
        'SELECT json FROM storedValues WHERE name = ?',
        [name],
      );
      return row ? (JSON.parse(row.json) as Value) : null;
    },

    writeValue(value: Value | null): Promise<void> {
      return database.execute(
        buildInserts('storedValues', [{ name, json: JSON.stringify(value) }], 'REPLACE'),
      );
    },
  };
}
