export interface WifiDeviceDependencies {}

export interface WifiRemoteDependencies {}

export type WifiEvent = never;
