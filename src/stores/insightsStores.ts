import { defineStore } from './defineStore';

/** Pulls when a screen opens, and on each return to the app, which emits `apps`. */
export const usagePullStore = defineStore({
  topics: ['apps', 'permissions'],
  loadData: ({ usageTracker }) => usageTracker.pullUsage(),
});

export const screenTimeStore = defineStore({
  topics: ['usage'],
  loadData: ({ usageReports }) => usageReports.getScreenTime(),
});

export const dataUsageStore = defineStore({
  topics: ['usage'],
  loadData: ({ usageReports }) => usageReports.getDataUsage(),
});

export const balanceStore = defineStore({
  topics: ['usage', 'usageGoals'],
  loadData: ({ usageReports }) => usageReports.getBalance(),
});

export const usageGoalsStore = defineStore({
  topics: ['usage', 'usageGoals'],
  loadData: ({ usageGoals }) => usageGoals.listGoals(),
});

export const appUsageStore = defineStore({
  topics: ['apps', 'usage', 'usageGoals'],
  loadData: ({ usageReports }, packageName: string) => usageReports.getAppUsage(packageName),
});

export const goalCandidatesStore = defineStore({
  topics: ['apps', 'usageGoals'],
  loadData: ({ usageGoals }) => usageGoals.listCandidateApps(),
});
