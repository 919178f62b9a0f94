import { defineStore } from './defineStore';

export const installedAppsStore = defineStore({
  topics: ['apps'],
  loadData: ({ apps }) => apps.listApps(),
});

export const appIconStore = defineStore({
  topics: ['apps'],
  loadData: ({ apps }, packageName: string) => apps.getIconUri(packageName),
});
