import type { Bytes } from './crypto';
import type { SecretStore } from './secrets';

/** The content of key.json and of the keychain entry; see docs/vault-format.md. */
export interface VaultConfig {
  formatVersion: number;
  vaultId: string;
  /** Increases with each password change. */
  revision: number;
  salt: string;
  passwordHash: string;
  keyWrapped: string;
}

/** A row of the index. Every row can be rebuilt from the files. */
export interface VaultItem {
  id: string;
  /** Relative to the vault directory, because Android can move the app's data. */
  encryptedPath: string;
  thumbPath: string;
  /** Encrypted, in base64. */
  originalName: string;
  sizeBytes: number;
  addedAt: string;
}

export interface PhotoMetadata {
  originalName: string;
  mimeType: string;
  /** The original's directory in shared storage, such as `DCIM/Camera/`, or null if unknown. */
  relativePath: string | null;
  addedAt: string;
}

/** `keyUnavailable`: a vault exists, but neither copy of its wrapped key can be read. */
export type VaultStatus = 'notSetUp' | 'ready' | 'keyUnavailable';

export interface ImportedOriginal {
  itemId: string;
  uri: string;
  /** The root of its volume. The rest of its path is in the item's encrypted metadata. */
  volumePath: string;
}

export interface ImportReport {
  operation: 'import';
  totalCount: number;
  succeededCount: number;
  failedCount: number;
  /** The originals that were identified by content. Only these are offered for deletion. */
  originals: ImportedOriginal[];
  /** The gallery holds one of the photos in more than one file. */
  hasOtherCopies: boolean;
  hadStorageAccess: boolean;
  hadLocationAccess: boolean;
}

export interface BatchReport {
  operation: 'deleteOriginals' | 'restore' | 'delete';
  totalCount: number;
  succeededCount: number;
  failedCount: number;
  /** The part of `failedCount` whose vault file failed authentication. */
  damagedCount: number;
}

export type VaultReport = ImportReport | BatchReport;

export type VaultActivity =
  | { state: 'idle' }
  | { state: 'picking' }
  | {
      state: 'running';
      operation: VaultReport['operation'];
      completedCount: number;
      totalCount: number;
    }
  | { state: 'finished'; report: VaultReport };

/** Writes in the app's private directory that survive a power loss. */
interface DurableFiles {
  /** Creates or truncates `path`. Creates its directory if that is missing. */
  createFile(path: string): Promise<void>;
  appendBytes(path: string, bytes: Bytes): Promise<void>;
  syncFile(path: string): Promise<void>;
  /** Replaces `newPath` atomically, then syncs its directory. */
  renameFile(path: string, newPath: string): Promise<void>;
}

/** The file name prefix of the plaintext copies that the picker leaves in the cache directory. */
export const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export interface PickedPhoto {
  /** A copy with its GPS tags zeroed. On a full disk it is truncated, with no error. */
  copyPath: string;
  /** The original's name, or its MediaStore ID with an extension. */
  name: string;
  mimeType: string;
}

export interface PhotoPicker {
  /** Resolves with no photos if the user cancels. */
  pickPhotos(): Promise<PickedPhoto[]>;
}

export interface GalleryPhoto {
  uri: string;
  name: string;
  path: string;
  relativePath: string;
  sizeBytes: number;
}

/** MediaStore's images. Without all-files access it holds only the photos that this app created. */
interface MediaStore {
  findPhotosBySize(sizeBytes: number): Promise<GalleryPhoto[]>;
  findPhoto(uri: string): Promise<GalleryPhoto | null>;
  /** Without the `mediaLocation` permission, another app's photo has its GPS tags zeroed. */
  readBytes(uri: string, offset: number, length: number): Promise<Bytes>;
  deletePhoto(uri: string): Promise<void>;
  /** Resolves with the URI of an empty photo that other apps cannot see. */
  createPendingPhoto(name: string, mimeType: string, relativePath: string): Promise<string>;
  appendBytes(uri: string, bytes: Bytes): Promise<void>;
  syncPhoto(uri: string): Promise<void>;
  /** Shows a pending photo in the gallery. Android adds a number to a name that is taken. */
  publishPhoto(uri: string): Promise<void>;
  /** Deletes this app's pending photos. */
  deletePendingPhotos(): Promise<void>;
}

interface ImageProcessor {
  /** Returns an upright JPEG without metadata, and writes no file. Rejects for a truncated image. */
  renderJpeg(path: string, maxPixelCount: number): Promise<Bytes>;
  /** Drops the decoded images that the Image component has cached. */
  clearImageCache(): Promise<void>;
}

interface AppStorage {
  /** Erases all of the app's data, and ends the process. */
  clearAppData(): Promise<void>;
  /** Closes the screen that Android's Settings opens for "Clear storage". */
  closeManageSpace(): Promise<void>;
}

export interface VaultDeviceDependencies {
  appStorage: AppStorage;
  durableFiles: DurableFiles;
  imageProcessor: ImageProcessor;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  secretStore: SecretStore;
}
