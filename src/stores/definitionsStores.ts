import { defineStore } from './defineStore';

export const definitionsStatusStore = defineStore({
  topics: ['definitions'],
  loadData: ({ definitionsUpdater }) => definitionsUpdater.getStatus(),
});

export const feedCreditsStore = defineStore({
  topics: ['definitions'],
  loadData: ({ definitions }) => definitions.listFeedCredits(),
});
