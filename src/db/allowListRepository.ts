import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { AllowItem } from '../types/threats';
import { buildInserts } from './statements';

export type AllowListRepository = ReturnType<typeof createAllowListRepository>;

export function createAllowListRepository(database: Database, changes: Changes) {
  function emitChanges() {
    changes.emit('allowItems');
    changes.emit('threats');
  }

  return {
    listAllowItems: () =>
      database.query<AllowItem>('SELECT * FROM allowItems ORDER BY addedAt DESC'),

    /** Adds the item and marks every open threat with its hash as ignored. */
    async addAllowItem(item: AllowItem) {
      await database.execute([
        ...buildInserts('allowItems', [item], 'IGNORE'),
        {
          sql: "UPDATE threats SET status = 'ignored' WHERE sha256 = ? AND status = 'open'",
          parameters: [item.sha256],
        },
      ]);
      emitChanges();
    },

    /** Removes the item and reopens its threats, except where the target has another open threat. */
    async removeAllowItem(sha256: string) {
      await database.execute([
        { sql: 'DELETE FROM allowItems WHERE sha256 = ?', parameters: [sha256] },
        {
          sql: "UPDATE OR IGNORE threats SET status = 'open' WHERE sha256 = ? AND status = 'ignored'",
          parameters: [sha256],
        },
      ]);
      emitChanges();
    },
  };
}
