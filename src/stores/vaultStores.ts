import { defineStore } from './defineStore';

export const vaultStatusStore = defineStore({
  topics: ['vault'],
  loadData: ({ vault }) => vault.getStatus(),
});

export const vaultTotalsStore = defineStore({
  topics: ['vaultItems'],
  loadData: ({ vault }) => vault.getTotals(),
});

/** Rows hold no plaintext, so the store can outlive a lock. Decrypted values never go in a store. */
export const vaultItemsStore = defineStore({
  topics: ['vaultItems'],
  loadData: ({ vault }, limit: number | 'all') =>
    limit === 'all' ? vault.listItems() : vault.listItems(limit),
});
