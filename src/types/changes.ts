import type { Emitter } from '../utils/createEmitter';

/** Names the stored or in-memory data that has changed. Stores reload on their topics. */
export type ChangeTopic =
  | 'allowItems'
  | 'appLock'
  | 'apps'
  | 'blockedSites'
  | 'cleaner'
  | 'cleanRuns'
  | 'definitions'
  | 'diagnostics'
  | 'launchRequest'
  | 'lockedApps'
  | 'overlay'
  | 'permissionPrompt'
  | 'permissions'
  | 'privacyFindings'
  | 'realtime'
  | 'scanActivity'
  | 'scanRuns'
  | 'settings'
  | 'speedTestActivity'
  | 'speedTests'
  | 'storageSummary'
  | 'threats'
  | 'usage'
  | 'usageGoals'
  | 'vault'
  | 'vaultActivity'
  | 'vaultItems'
  | 'vpn'
  | 'vpnRegions'
  | 'vpnSessions'
  | 'webShield'
  | 'wifi'
  | 'wifiScans';

export type Changes = Emitter<ChangeTopic>;
