import { defineStore } from './defineStore';

export const lockableAppsStore = defineStore({
  topics: ['apps', 'lockedApps'],
  loadData: ({ lockedApps }) => lockedApps.listLockableApps(),
});

export const appLabelStore = defineStore({
  topics: ['apps'],
  loadData: ({ lockedApps }, packageName: string) => lockedApps.getAppLabel(packageName),
});

export const fingerprintEnrolmentStore = defineStore({
  // Emitted when the user comes back, possibly from enrolling a fingerprint.
  topics: ['overlay'],
  loadData: ({ lockSecret }) => lockSecret.isFingerprintEnrolled(),
});

export const deviceCredentialStore = defineStore({
  topics: ['overlay'],
  loadData: ({ deviceCredential }) => deviceCredential.isCredentialSet(),
});
