import type { LaunchEvent } from './launch';

/** `stopped` means that protection is on, but ProtectionService or a monitor could not start. */
export type RealtimeStatus = 'off' | 'running' | 'stopped';

/** One version of an app or a download that real-time protection no longer treats as new. */
export interface KnownItem {
  kind: 'app' | 'file';
  /** A package name or a path. */
  target: string;
  version: string;
  /** Above 0 if the item's check lacked a lookup or could not read everything. */
  remainingRetryCount: number;
}

export type RealtimeEvent =
  | { type: 'packageMonitorStarted' }
  | { type: 'packageChanged'; packageName: string }
  | { type: 'packageRemoved'; packageName: string }
  /** Sent when the monitor starts, and then at most once a second. */
  | { type: 'downloadsChanged' }
  | LaunchEvent;
