import { defineStore } from './defineStore';

export const ratedAppsStore = defineStore({
  topics: ['apps', 'permissions'],
  loadData: ({ appRisks }) => appRisks.listRatedApps(),
});

export const privacyReportStore = defineStore({
  topics: ['apps', 'permissions', 'privacyFindings'],
  loadData: ({ privacyAdvisor }) => privacyAdvisor.checkPrivacy(),
});
