import { defineStore } from './defineStore';

export const diagnosticLogStore = defineStore({
  topics: ['diagnostics'],
  loadData: ({ diagnosticLog }) => diagnosticLog.listEntries(),
});
