import { defineStore } from './defineStore';

export const blockedSitesStore = defineStore({
  topics: ['blockedSites'],
  loadData: ({ blockedSites }) => blockedSites.listBlockedSites(),
});

export const blockedSiteCountStore = defineStore({
  topics: ['blockedSites'],
  loadData: ({ blockedSites }) => blockedSites.countBlockedSites(),
});

export const unsupportedBrowserStore = defineStore({
  topics: ['apps'],
  loadData: ({ webShield }) => webShield.findUnsupportedBrowser(),
});
