import { defineStore } from './defineStore';

export const nextScanStore = defineStore({
  topics: ['settings', 'realtime', 'scanRuns'],
  loadData: ({ scanScheduler }) => scanScheduler.getNextScan(),
});
