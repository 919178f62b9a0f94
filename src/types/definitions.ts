import type { Classification } from './threats';

export const INDICATOR_KINDS = ['sha256', 'package', 'signer', 'host'] as const;

/** Hashes and signers are lower-case hex. A host is an ASCII domain or an IP address. */
export type IndicatorKind = (typeof INDICATOR_KINDS)[number];

/** Both functions reject if the installed definitions are unreadable. */
export interface Definitions {
  getVersion(): Promise<string>;
  /** Returns the classification of each of `values` that is listed. */
  findIndicators(kind: IndicatorKind, values: string[]): Promise<Map<string, Classification>>;
}

/** A field is null if the builder does not know the feed's origin. */
export interface FeedCredit {
  name: string;
  publisher: string | null;
  license: string | null;
  url: string | null;
  /** The feed's LICENSE file, which the MIT and BSD licenses require in every copy. */
  licenseText: string | null;
}

export interface DefinitionsSummary {
  /** The build time in UTC as `YYYY.MM.DD.hhmmss`, so versions compare as strings. */
  version: string;
  builtAt: string;
  /** True for the invented set of dev builds, which a release build refuses. */
  isSample: boolean;
  indicatorCounts: Record<IndicatorKind, number>;
}

/** Identifies one definitions file. */
export interface DefinitionsRelease {
  version: string;
  sha256: string;
  sizeBytes: number;
}

/** The subdirectory of `StorageLayout.filesPath` that holds the installed definitions. */
export const DEFINITIONS_DIRECTORY_NAME = 'definitions';

/** The files in the definitions directory, and the file that is bundled with the app. */
export interface DefinitionsStorage {
  getBundledRelease(): Promise<DefinitionsRelease>;
  copyBundledFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  hashFile(fileName: string): Promise<string>;
  /** Atomic. The content is on the disk before the new name is. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Also resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface DefinitionsManifest extends DefinitionsRelease {
  fileName: string;
  /** Ed25519 over the other fields, in base64. */
  signature: string;
}

export interface DownloadRequest {
  manifest: DefinitionsManifest;
  /** The name of the file to write in the definitions directory. */
  targetName: string;
  onProgress(receivedBytes: number): void;
}

export interface DefinitionsUpdateClient {
  /** The raw Ed25519 key in base64. Null if the build has none, which turns updates off. */
  getPublicKey(): string | null;
  /** Resolves with null for a 404. The caller verifies the signature and sets the timeout. */
  fetchManifest(signal: AbortSignal): Promise<DefinitionsManifest | null>;
  /** Streams at most `manifest.sizeBytes` to the disk, and resolves with the byte count. */
  downloadFile(request: DownloadRequest, signal: AbortSignal): Promise<number>;
}

export type UpdateFailure =
  | 'offline'
  | 'unreachable'
  | 'badSignature'
  | 'olderVersion'
  | 'incompleteDownload'
  | 'wrongHash'
  | 'diskFull'
  | 'notInstallable';

/** A `deferred` update waits for an unmetered network. */
export type UpdateOutcome =
  | { result: 'updated' | 'noUpdate' | 'disabled' | 'cancelled' }
  | { result: 'deferred'; sizeBytes: number }
  | { result: 'failed'; reason: UpdateFailure };

export interface UpdateCheck {
  outcome: UpdateOutcome;
  checkedAt: string;
  /** The version in use after the check. Null if the definitions were unreadable. */
  installedVersion: string | null;
}

export type UpdateActivity =
  | { state: 'idle' | 'checking' | 'installing' }
  | { state: 'downloading'; receivedBytes: number; sizeBytes: number };

export interface DefinitionsStatus {
  summary: DefinitionsSummary;
  /** Calendar days since the definitions were built. */
  ageDays: number;
  isOutdated: boolean;
  areUpdatesEnabled: boolean;
  activity: UpdateActivity;
  lastCheck: UpdateCheck | null;
}

export interface DefinitionsDeviceDependencies {
  definitionsStorage: DefinitionsStorage;
}

export interface DefinitionsRemoteDependencies {
  definitionsUpdateClient: DefinitionsUpdateClient;
}
