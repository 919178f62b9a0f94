import type { DeviceEventHandlers } from './deviceEvents';

/** The receivers and observers that ProtectionService can hold; see MonitorRegistry.kt. */
export type MonitorName = 'packages' | 'downloads' | 'wifi' | 'vpn' | 'appLock';

export interface BackgroundTask {
  taskId: number;
  /** False if the task is short, or if Android refused to start the foreground service. */
  hasForegroundService: boolean;
}

export interface BackgroundGateway {
  /** Keeps timers and the CPU running until `endTask`. A long task also holds the foreground service. */
  beginTask(isLong: boolean): Promise<BackgroundTask>;
  endTask(taskId: number): Promise<void>;
  /** The choice survives a reboot. Resolves with false if the service or the monitor could not start. */
  setMonitorEnabled(name: MonitorName, isEnabled: boolean): Promise<boolean>;
  /** Stores the texts of the service's notification, which Android cannot translate to the app's language. */
  setNotificationTexts(channelName: string, title: string): Promise<void>;
}

/** What one feature does with no screen mounted. A failure in one worker does not affect another. */
export interface BackgroundWorker {
  /** Runs once in each process before any screen or event, so it must be quick. */
  recoverState?(): Promise<void>;
  /** Runs after start-up, and after each change of settings or permissions. Calls never overlap. */
  applyConfiguration?(): Promise<void>;
  /** Runs about every 15 minutes, inside a background task. */
  runDueJobs?(): Promise<void>;
  eventHandlers?: DeviceEventHandlers;
}
