import type { FileEntry } from './fileSystem';

export const CLEAN_CATEGORIES = [
  'cache',
  'temporaryFiles',
  'installers',
  'emptyDirectories',
  'largeFiles',
] as const;

export type CleanCategory = (typeof CLEAN_CATEGORIES)[number];

export interface CleanRun {
  id: string;
  auto: boolean;
  /** The categories from which something was removed. `otherAppCaches` is Android's own dialog. */
  categories: (CleanCategory | 'otherAppCaches')[];
  bytesFreed: number;
  ranAt: string;
}

export interface CleanerItem {
  /** As the analysis listed it. A directory has a size of 0. */
  entry: FileEntry;
  category: CleanCategory;
  /** A `protected` item is listed for information, and can never be selected. */
  selection: 'selected' | 'unselected' | 'protected';
  /** The app whose cache holds the item. */
  ownerPackageName?: string;
}

export interface SkippedItem {
  item: CleanerItem;
  reason: 'changed' | 'protected' | 'failed';
}

export interface CleanResult {
  removedItems: CleanerItem[];
  skippedItems: SkippedItem[];
  /** Also holds the items that something else had already removed. */
  processedPaths: Set<string>;
  bytesFreed: number;
  isCancelled: boolean;
}

export interface CleanProgress {
  processedCount: number;
  itemCount: number;
  bytesFreed: number;
}

export type CleanerActivity =
  | { state: 'idle' }
  | { state: 'analyzing'; fileCount: number }
  | { state: 'analysisCancelled' }
  | { state: 'failed' }
  | { state: 'ready'; items: CleanerItem[] }
  | { state: 'cleaning'; progress: CleanProgress }
  | { state: 'cleaned'; result: CleanResult };

export const CONTENT_TYPES = ['photos', 'videos', 'audio', 'documents', 'other'] as const;

export type ContentType = (typeof CONTENT_TYPES)[number];

export interface StorageAnalysis {
  /** Largest first. */
  items: CleanerItem[];
  /** The files in internal shared storage, by extension. */
  contentBytes: Record<ContentType, number>;
  analyzedAt: string;
}

/** What is stored of the last analysis, so that Home reads no file tree. */
export interface StorageSummary extends Omit<StorageAnalysis, 'items'> {
  /** Cache and temporary files that may be deleted. */
  junkBytes: number;
}

export interface StorageTotals {
  totalBytes: number;
  freeBytes: number;
}

export type InstallerStatus =
  | { state: 'installed' | 'olderVersionInstalled'; packageName: string; label: string }
  | { state: 'notInstalled' | 'unreadable' };

interface StorageGateway {
  /** Of internal storage. It needs no permission. */
  getStorageTotals(): Promise<StorageTotals>;
  /** Rejects for a file, a link and a directory that has entries. */
  removeEmptyDirectory(path: string): Promise<void>;
  /** Resolves with null if Android cannot parse the file. */
  readApkManifest(path: string): Promise<{ packageName: string; versionCode: number } | null>;
  /** Shows the file in another app, read-only. Resolves with false if no app opens its type. */
  openFile(path: string): Promise<boolean>;
  /** Shows Android's dialog that clears every app's external cache. Resolves with false if the user declines. */
  requestAppCacheClearing(): Promise<boolean>;
}

export interface CleanerDeviceDependencies {
  storageGateway: StorageGateway;
}
