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
  /** Rejects with the code ENOSPC if the disk is full. */
  copyBundledFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  hashFile(fileName: string): Promise<string>;
  /** Atomic. The content is on the disk before the new name is. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Also resolves if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface DefinitionsDeviceDependencies {
  definitionsStorage: DefinitionsStorage;
}

export interface DefinitionsRemoteDependencies {}
