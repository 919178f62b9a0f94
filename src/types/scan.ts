export type ScanType = 'full' | 'quick' | 'file' | 'scheduled';

export interface ScanTotals {
  /** Apps and files. An app counts once, whatever its number of APKs. */
  itemsChecked: number;
  appsChecked: number;
  /** Checked items that have no verdict from the reputation service. */
  itemsCheckedLocally: number;
  /** Items that were unreadable or had vanished. */
  itemsSkipped: number;
  directoriesSkipped: number;
  /** Archives whose content was encrypted, damaged or past a limit. */
  archivesNotChecked: number;
  threatsFound: number;
  /** True if there was no network, or if a lookup failed. */
  offline: boolean;
}

export interface ScanRun extends ScanTotals {
  id: string;
  type: ScanType;
  startedAt: string;
  endedAt: string | null;
  status: 'running' | 'done' | 'cancelled' | 'failed';
  definitionsVersion: string;
  /** True if files were left out because storage access was missing. */
  appsOnly: boolean;
  /** True while a running scheduled scan waits for the next background job. */
  paused: boolean;
}

export type ScanStageName = 'apps' | 'downloads' | 'otherFiles' | 'chosenFiles';

export interface ScanStageProgress {
  name: ScanStageName;
  state: 'waiting' | 'listing' | 'checking' | 'done';
  itemCount: number;
  processedCount: number;
}

export interface ScanProgress {
  type: ScanType;
  stages: ScanStageProgress[];
  /** An app's label or a file's path. */
  currentItem: string | null;
  itemsChecked: number;
  threatsFound: number;
  pendingLookupCount: number;
}

export type ScanActivity =
  | { state: 'idle' }
  | { state: 'running'; progress: ScanProgress }
  | { state: 'finished'; scanRunId: string };

export interface ContentDigest {
  sha256: string;
  /** True for the EICAR test string followed by whitespace, which has no fixed hash. */
  isPaddedEicar: boolean;
}

export interface ArchiveEntryDigest extends ContentDigest {
  path: string;
}

export interface ArchiveDigest {
  entries: ArchiveEntryDigest[];
  isComplete: boolean;
}

/** What reading a file revealed. It is cached by path, size and modification time. */
export interface FileDigest extends ContentDigest {
  archive: ArchiveDigest | null;
}
