import type { MainActivityGateway, OverlayEvent, OverlayGateway } from './overlay';

export const SECRET_TYPES = ['pin', 'pattern'] as const;

export type SecretType = (typeof SECRET_TYPES)[number];

/** `unreadable` keeps everything locked. */
export type LockState =
  { state: 'unset' } | { state: 'set'; secretType: SecretType } | { state: 'unreadable' };

export interface Secret {
  secretType: SecretType;
  /** The PIN's digits, or the pattern's dots in drawing order, numbered 1 to 9 by row. */
  value: string;
}

export const RELOCK_SECONDS = [0, 60, 300] as const;

export interface LockOptions {
  biometricEnabled: boolean;
  relockSeconds: (typeof RELOCK_SECONDS)[number];
}

export interface LockedApp {
  packageName: string;
  label: string;
  locked: boolean;
  lastUnlockedAt: string | null;
}

/** What Kotlin needs to cover a locked app without waiting for JavaScript. */
export interface CoverPolicy {
  lockedPackageNames: string[];
  /** Packages whose windows appear over an app without replacing it. */
  transientPackageNames: string[];
  /** An app is unlocked while the uptime is below its `deadlineMs`. */
  unlockDeadlines: { packageName: string; deadlineMs: number }[];
}

interface AppLockGateway {
  /** The package names are persisted. The deadlines end with the process. */
  saveCoverPolicy(policy: CoverPolicy): Promise<void>;
  getLockedPackageNames(): Promise<string[]>;
  /** The default phone app, and the preinstalled one, which shows emergency calls. */
  getDialerPackageNames(): Promise<string[]>;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Resolves with false if the user or Android cancels the prompt. */
  confirmFingerprint(title: string, cancelLabel: string): Promise<boolean>;
}

/** The PIN, pattern or password of Android's own lock screen. */
interface DeviceCredential {
  isCredentialSet(): Promise<boolean>;
  /** Resolves with false if the user cancels, or if no credential is set. */
  confirmCredential(title: string): Promise<boolean>;
}

export interface AppLockDeviceDependencies {
  appLockGateway: AppLockGateway;
  biometrics: Biometrics;
  deviceCredential: DeviceCredential;
  mainActivityGateway: MainActivityGateway;
  overlayGateway: OverlayGateway;
}

export type AppLockEvent =
  | OverlayEvent
  /** Empty while the screen is off, or the keyguard, the shade or our overlay hides every app. */
  | { type: 'visibleAppsChanged'; packageNames: string[] };
