import type { Database } from '../types/database';
import type { KnownItem } from '../types/realtime';
import { buildInserts } from './statements';

export type KnownItemRepository = ReturnType<typeof createKnownItemRepository>;

export function createKnownItemRepository(database: Database) {
  return {
    listKnownItems: (kind: KnownItem['kind']) =>
      database.query<KnownItem>('SELECT * FROM knownItems WHERE kind = ?', [kind]),

    async hasRetryableItems(): Promise<boolean> {
      const sql = 'SELECT target FROM knownItems WHERE remainingRetryCount > 0 LIMIT 1';
      return (await database.query(sql)).length > 0;
    },

    async saveKnownItems(items: KnownItem[]) {
      if (items.length > 0) await database.execute(buildInserts('knownItems', items, 'REPLACE'));
    },

    deleteKnownItems(targets: string[]) {
      const sql = 'DELETE FROM knownItems WHERE target = ?';
      return database.execute(targets.map(target => ({ sql, parameters: [target] })));
    },
  };
}
