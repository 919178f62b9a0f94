export interface VpnRemoteDependencies {}

export type VpnEvent = never;
