import type { Bytes } from './crypto';

export interface FileEntry {
  path: string;
  /** `other` is a link, pipe, socket or device. Links are never followed. */
  kind: 'file' | 'directory' | 'other';
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface StorageLayout {
  /** Roots of the mounted shared storage volumes. */
  volumePaths: string[];
  downloadsPath: string;
  /** The app's private directories. */
  filesPath: string;
  cachePath: string;
}

export interface FileSystem {
  getStorageLayout(): Promise<StorageLayout>;
  /** Rejects if the directory is missing or unreadable. */
  readDirectory(path: string): Promise<FileEntry[]>;
  /** Resolves with null if `path` does not exist, and rejects if that cannot be determined. */
  getEntry(path: string): Promise<FileEntry | null>;
  /** Resolves with the SHA-256 in lower-case hex. */
  hashFile(path: string): Promise<string>;
  /** The result is shorter than `length` only at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Bytes>;
  /** Rejects for a directory and for a failed deletion. */
  deleteFile(path: string): Promise<void>;
}

export interface OpenedDocument {
  name: string;
  path: string;
  /** True if the original is private to another app, and `path` is a copy that the caller deletes. */
  isCopy: boolean;
}

export interface DocumentProvider {
  /** Shows the system file picker. Resolves with a content URI, or null if the user cancels. */
  pickDocument(): Promise<string | null>;
  openDocument(uri: string): Promise<OpenedDocument>;
}
