import { defineStore } from './defineStore';

export const wifiNetworkStore = defineStore({
  topics: ['wifi', 'wifiScans'],
  async loadData({ wifi }) {
    // Read first, so that the end of a scan is never shown before its result.
    const isScanning = wifi.isScanning();
    return { isScanning, network: await wifi.getNetwork() };
  },
});

export const recentNetworksStore = defineStore({
  topics: ['wifiScans'],
  loadData: ({ wifi }) => wifi.listRecentScans(),
});
