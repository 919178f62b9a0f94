import type { CleanCategory } from '../../types/cleaner';
import type { FileEntry, FileSystem, StorageLayout } from '../../types/fileSystem';
import { PICKER_COPY_PREFIX } from '../../types/vault';
import { getExtension, getFileName, getParentPath } from '../../utils/paths';
import { DAY_MS, MEGABYTE, MINUTE_MS } from '../../utils/units';
import { getDirectoryKind, isStandardDirectory, type DirectoryKind } from './directoryKinds';
import { hasUserContentName, hasUserContentSignature, SIGNATURE_LENGTH } from './userContent';

export const MIN_LARGE_FILE_BYTES = 100 * MEGABYTE;

/** A younger entry can still be in use, or be a download that has its final name already. */
const MIN_AGE_MS: Record<CleanCategory, number> = {
  cache: 10 * MINUTE_MS,
  temporaryFiles: 7 * DAY_MS,
  installers: 10 * MINUTE_MS,
  emptyDirectories: DAY_MS,
  largeFiles: 10 * MINUTE_MS,
};

const TEMPORARY_EXTENSIONS = ['tmp', 'temp'];
const INSTALLER_EXTENSIONS = ['apk', 'apks', 'apkm', 'xapk'];
/** Covers `.nomedia`, `.stfolder`, and MediaStore's `.pending-` and `.trashed-` files. */
const HIDDEN_NAME = /^\./;
const PARTIAL_DOWNLOAD_NAME = /\.(part|partial|crdownload|opdownload|download|!qb|!ut)(\.|$)/i;
/** Android names a thumbnail after the MediaStore id of its original. */
const THUMBNAIL_NAME = /^\d+\.jpg$/;
const MAX_THUMBNAIL_BYTES = MEGABYTE;

/** The category that an entry's location, extension or size suggests. It is no permission to delete. */
export function findCandidateCategory(
  entry: FileEntry,
  parentKind: DirectoryKind,
  extension = getExtension(entry.path),
): CleanCategory | null {
  if (entry.kind === 'other' || parentKind === 'protected') return null;
  const isInCache = parentKind !== 'general' && parentKind !== 'library';
  if (entry.kind === 'directory') return isInCache ? null : 'emptyDirectories';
  if (isInCache) return 'cache';
  if (INSTALLER_EXTENSIONS.includes(extension)) return 'installers';
  // An extension does not prove that a file is regenerable, so a large one needs its own tick.
  if (entry.sizeBytes >= MIN_LARGE_FILE_BYTES) return 'largeFiles';
  return TEMPORARY_EXTENSIONS.includes(extension) ? 'temporaryFiles' : null;
}

type DeletionVerdict =
  | { verdict: 'deletable'; category: CleanCategory }
  /** A photo, document or media file, or a file that could be one. */
  | { verdict: 'userContent' }
  | { verdict: 'notJunk' };

/** Returns the one function that decides whether an entry may be deleted. */
export function createDeletionPolicy(
  fileSystem: Pick<FileSystem, 'readBytes'>,
  layout: StorageLayout,
  nowMs: number,
) {
  function hasMinimumAge({ modifiedAtMs }: FileEntry, category: CleanCategory): boolean {
    // readDirectory reports a time of 0 for an entry that it could not examine.
    return modifiedAtMs > 0 && nowMs - modifiedAtMs >= MIN_AGE_MS[category];
  }

  function isReserved({ path, kind }: FileEntry): boolean {
    const name = getFileName(path);
    if (kind === 'directory' && isStandardDirectory(path, layout)) return true;
    if (kind === 'directory' && getDirectoryKind(path, layout) === 'protected') return true;
    // The vault can be importing the picker's copy of a photo.
    if (name.startsWith(PICKER_COPY_PREFIX)) return true;
    return HIDDEN_NAME.test(name) || PARTIAL_DOWNLOAD_NAME.test(name);
  }

  /** A file that cannot be read counts as a match. */
  function matchesSignature(path: string): Promise<boolean> {
    return fileSystem
      .readBytes(path, 0, SIGNATURE_LENGTH)
      .then(hasUserContentSignature, () => true);
  }

  async function isUserContent(
    file: FileEntry,
    parentKind: DirectoryKind,
    category: CleanCategory,
  ) {
    const name = getFileName(file.path);
    if (parentKind === 'ownCache') return hasUserContentName(name);
    if (parentKind === 'thumbnails')
      return !THUMBNAIL_NAME.test(name) || file.sizeBytes > MAX_THUMBNAIL_BYTES;
    // An installer is often named after its package, as in `org.example.pdf.apk`.
    if (category === 'installers') return matchesSignature(file.path);
    return parentKind === 'library' || hasUserContentName(name) || matchesSignature(file.path);
  }

  /** The caller establishes that a directory is empty. */
  return async function decideDeletion(entry: FileEntry): Promise<DeletionVerdict> {
    const parentKind = getDirectoryKind(getParentPath(entry.path), layout);
    const category = findCandidateCategory(entry, parentKind);
    if (category === null || isReserved(entry) || !hasMinimumAge(entry, category))
      return { verdict: 'notJunk' };
    if (entry.kind === 'file' && (await isUserContent(entry, parentKind, category)))
      return { verdict: 'userContent' };
    return { verdict: 'deletable', category };
  };
}
