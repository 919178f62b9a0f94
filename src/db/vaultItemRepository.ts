import type { Changes } from '../types/changes';
import type { Database } from '../types/database';
import type { VaultItem } from '../types/vault';
import { buildInserts } from './statements';

export type VaultItemRepository = ReturnType<typeof createVaultItemRepository>;

export function createVaultItemRepository(database: Database, changes: Changes) {
  return {
    /** Newest first. SQLite reads a negative `limit` as no limit. */
    listItems: (limit = -1) =>
      database.query<VaultItem>(
        'SELECT * FROM vaultItems ORDER BY addedAt DESC, rowid DESC LIMIT CAST(? AS INTEGER)',
        [limit],
      ),

    findItemsBySize: (sizeBytes: number) =>
      database.query<VaultItem>('SELECT * FROM vaultItems WHERE sizeBytes = ?', [sizeBytes]),

    async getTotals() {
      const [totals] = await database.query<{ itemCount: number; sizeBytes: number }>(
        'SELECT COUNT(*) AS itemCount, TOTAL(sizeBytes) AS sizeBytes FROM vaultItems',
      );
      return totals ?? { itemCount: 0, sizeBytes: 0 };
    },

    async addItems(items: VaultItem[]) {
      await database.execute(buildInserts('vaultItems', items));
      changes.emit('vaultItems');
    },

    async removeItem(id: string) {
      await database.execute([{ sql: 'DELETE FROM vaultItems WHERE id = ?', parameters: [id] }]);
      changes.emit('vaultItems');
    },

    async removeAllItems() {
      await database.execute([{ sql: 'DELETE FROM vaultItems' }]);
      changes.emit('vaultItems');
    },
  };
}
