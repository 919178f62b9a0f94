import { defineStore } from './defineStore';

export const scanHistoryStore = defineStore({
  topics: ['scanRuns'],
  loadData: ({ scan }) => scan.listScanRuns(),
});

export const scanResultStore = defineStore({
  topics: ['scanRuns', 'threats'],
  loadData: ({ scan }, scanRunId: string) => scan.findScanResult(scanRunId),
});

export const deviceStatusStore = defineStore({
  topics: ['scanRuns', 'threats'],
  async loadData({ scan, threats }) {
    const [lastScan, openThreats] = await Promise.all([
      scan.findLastDeviceScan(),
      threats.listOpenThreats(),
    ]);
    return { lastScan, openThreats };
  },
});

export const allowListStore = defineStore({
  topics: ['allowItems'],
  loadData: ({ threats }) => threats.listAllowItems(),
});
