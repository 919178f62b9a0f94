export interface RealtimeDeviceDependencies {}

export type RealtimeEvent =
  { type: 'packageChanged'; packageName: string } | { type: 'packageRemoved'; packageName: string };
