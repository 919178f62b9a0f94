import { filterByCategory } from '../services/cleaner/selection';
import type { CleanCategory } from '../types/cleaner';
import { defineStore } from './defineStore';

export const storageTotalsStore = defineStore({
  topics: ['storageSummary', 'cleanRuns', 'apps'],
  loadData: ({ storage }) => storage.getStorageTotals(),
});

/** Null before the first analysis, and while the files that it describes are out of reach. */
export const storageSummaryStore = defineStore({
  topics: ['storageSummary', 'permissions'],
  loadData: ({ cleaner, permissions }) =>
    permissions.getGrants().storage ? cleaner.findSummary() : null,
});

export const cleanHistoryStore = defineStore({
  topics: ['cleanRuns'],
  loadData: ({ cleaner }) => cleaner.listCleanRuns(),
});

export const categoryItemsStore = defineStore({
  topics: ['cleaner'],
  loadData({ cleaner }, category: CleanCategory) {
    const activity = cleaner.getActivity();
    return activity.state === 'ready' ? filterByCategory(activity.items, category) : [];
  },
});

export const skippedItemsStore = defineStore({
  topics: ['cleaner'],
  loadData({ cleaner }) {
    const activity = cleaner.getActivity();
    return activity.state === 'cleaned' ? activity.result.skippedItems : [];
  },
});

export const installerStatusStore = defineStore({
  topics: ['apps'],
  loadData: ({ storage }, path: string) => storage.getInstallerStatus(path),
});
