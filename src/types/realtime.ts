export interface RealtimeDeviceDependencies {}

export type RealtimeEvent =
  | { type: 'deviceBooted' }
  | { type: 'packageChanged'; packageName: string }
  | { type: 'packageRemoved'; packageName: string };
