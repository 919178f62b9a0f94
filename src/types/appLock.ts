export interface AppLockDeviceDependencies {}

export type AppLockEvent = { type: 'visibleAppsChanged'; packageNames: string[] };
