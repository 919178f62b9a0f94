import { defineStore } from './defineStore';

export const vpnRegionsStore = defineStore({
  topics: ['vpnRegions'],
  loadData: ({ vpnRegions }) => vpnRegions.getSelection(),
});

/** Asks the server when a screen starts to use it. The list arrives through `vpnRegionsStore`. */
export const vpnRegionsRefreshStore = defineStore({
  topics: [],
  loadData: ({ vpnRegions }) => vpnRegions.refreshRegions(),
});

export const vpnHistoryStore = defineStore({
  topics: ['vpnSessions'],
  loadData: ({ vpnHistory }) => vpnHistory.listSessions(),
});
