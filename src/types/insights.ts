import type { LocalDate } from './timeZone';

export interface TimeRange {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

export interface ActivityEvent {
  type: 'resumed' | 'paused' | 'stopped';
  timestampMs: number;
  packageName: string;
  className: string;
}

export type UsageEvent =
  | ActivityEvent
  | { type: 'screenOn' | 'screenOff' | 'unlock' | 'shutdown' | 'startup'; timestampMs: number };

export interface LastUse {
  packageName: string;
  /** 0, or another time before Android's history, if the app has never been on screen. */
  lastUsedAtMs: number;
  /** The start of the period that Android's record covers. */
  recordedSinceMs: number;
}

export type NetworkType = 'mobile' | 'wifi';

export interface UidTraffic {
  uid: number;
  /** Several for a shared uid. None for tethering, removed apps and parts of Android. */
  packageNames: string[];
  byteCount: number;
}

export interface NetworkTraffic {
  /** Measured at the network interface, so it includes VPN traffic exactly once. */
  deviceBytes: number;
  uids: UidTraffic[];
}

/** The queries need usage access. */
export interface UsageGateway {
  /** Android keeps events for a few days, and deletes those of an uninstalled app. */
  queryEvents(startMs: number, endMs: number): Promise<UsageEvent[]>;
  queryLastUses(startMs: number, endMs: number): Promise<LastUse[]>;
  queryTraffic(networkType: NetworkType, startMs: number, endMs: number): Promise<NetworkTraffic>;
  getLauncherPackageName(): Promise<string | null>;
  listVpnPackageNames(): Promise<string[]>;
}

/** A native timer, since JavaScript timers stop in the background. It ends with the process. */
export interface GoalTimer {
  /** Replaces the running timer. Sends `goalTimerExpired` if the screen is on after `delayMs`. */
  startTimer(delayMs: number): void;
  cancelTimer(): void;
}

export interface InsightsDeviceDependencies {
  goalTimer: GoalTimer;
  usageGateway: UsageGateway;
}

export type InsightsEvent = { type: 'goalTimerExpired' };

export interface AppLabel {
  packageName: string;
  label: string;
}

export interface AppScreenTime extends AppLabel {
  foregroundMs: number;
}

export interface DayScreenTime {
  date: LocalDate;
  foregroundMs: number;
}

export interface AppDayScreenTime extends DayScreenTime {
  packageName: string;
}

/** `foregroundMs` is the time during which any app was on screen. */
export interface DeviceDay extends DayScreenTime {
  lateNightMs: number;
  unlockCount: number;
}

export interface DataVolume {
  mobileBytes: number;
  wifiBytes: number;
}

/** Traffic that belongs to no installed app. A package name cannot contain `@`. */
export const NON_APP_SOURCES = {
  system: '@system',
  tethering: '@tethering',
  removedApps: '@removedApps',
} as const;

export interface DataSourceUsage extends DataVolume {
  /** A package name, the comma-separated names of a shared uid, or one of NON_APP_SOURCES. */
  sourceId: string;
  label: string;
}

export interface UsageGoal {
  packageName: string;
  dailyLimitMin: number;
  notifiedOn: LocalDate | null;
  /** The date on which `dailyLimitMin` was set. Earlier days do not count as kept or missed. */
  startedOn: LocalDate;
}

export interface GoalProgress extends UsageGoal, AppLabel {
  todayMs: number;
}

/** Relative to today, so that a selection of today stays on today after midnight. */
export interface UsagePeriod {
  /** 0 is the 7 days that end today, 1 is the 7 days before them. */
  weekIndex: number;
  /** From 0 to 6, oldest first. Null selects the whole week. */
  dayIndex: number | null;
}
