export interface WebShieldDeviceDependencies {}

export type WebShieldEvent = never;
