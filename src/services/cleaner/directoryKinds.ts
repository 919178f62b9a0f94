import { OWN_PACKAGE_NAME } from '../../types/apps';
import type { StorageLayout } from '../../types/fileSystem';
import { isInsideDirectory } from '../../utils/paths';

/** What a directory's location proves about the files in it. Its name alone proves nothing. */
export type DirectoryKind =
  /** Our own cache directory, which Android itself may empty at any time. */
  | 'ownCache'
  /** Another app's cache, directly inside its own directory in shared storage. */
  | 'appCache'
  /** Previews that Android draws again from the original. */
  | 'thumbnails'
  /** Holds the user's own files, whatever their format. */
  | 'library'
  | 'general'
  | 'protected';

// The patterns match a path relative to its root, such as `/DCIM/Camera`. Shared storage ignores case.
const THUMBNAILS = /^\/(DCIM|Pictures|Movies|Music)\/\.thumbnails$/i;
const APP_CACHE = /^\/Android\/media\/([^/]+)\/\.?cache(?=\/|$)/i;
const LIBRARY =
  /^\/(Android|Alarms|Audiobooks|DCIM|Documents|Movies|Music|Notifications|Pictures|Podcasts|Recordings|Ringtones)(\/|$)/i;
const STANDARD =
  /^\/(Android(\/|$)|(Alarms|Audiobooks|DCIM|Documents|Download|Movies|Music|Notifications|Pictures|Podcasts|Recordings|Ringtones)(\/Camera|\/Screenshots)?$)/i;
const OTHER_APP_DATA = /^\/Android\/(data|obb)(\/|$)/i;
/** Hidden directories hold the gallery's trash, sync state and other apps' vaults. Also matches `..`. */
const HIDDEN = /\/\./;
const RECOVERY_DATA = /trash|recycle|backup|recover|vault|lost\.dir|lost\+found/i;
/** A scan can be reading the copies of shared documents. */
const SCAN_COPIES = /^\/documents(\/|$)/;

function isAtOrInside(path: string, directoryPath: string): boolean {
  return path === directoryPath || isInsideDirectory(path, directoryPath);
}

/** The only trees that the Cleaner enters. */
export function listRootPaths(layout: StorageLayout): string[] {
  return [layout.cachePath, ...layout.volumePaths];
}

export function findRootPath(path: string, layout: StorageLayout): string | undefined {
  return listRootPaths(layout).find(rootPath => isAtOrInside(path, rootPath));
}

export function getDirectoryKind(path: string, layout: StorageLayout): DirectoryKind {
  const rootPath = findRootPath(path, layout);
  if (rootPath === undefined || isAtOrInside(path, layout.filesPath)) return 'protected';
  const relativePath = path.slice(rootPath.length);
  if (RECOVERY_DATA.test(relativePath) || OTHER_APP_DATA.test(relativePath)) return 'protected';
  if (THUMBNAILS.test(relativePath)) return 'thumbnails';
  if (HIDDEN.test(relativePath.replace(APP_CACHE, ''))) return 'protected';
  if (rootPath === layout.cachePath)
    return SCAN_COPIES.test(relativePath) ? 'protected' : 'ownCache';
  if (APP_CACHE.test(relativePath)) return 'appCache';
  return LIBRARY.test(relativePath) ? 'library' : 'general';
}

function getRelativePath(path: string, layout: StorageLayout): string {
  return path.slice(findRootPath(path, layout)?.length);
}

/** Returns the package name of the app whose cache holds `path`. */
export function findCacheOwner(path: string, layout: StorageLayout): string | undefined {
  if (isInsideDirectory(path, layout.cachePath)) return OWN_PACKAGE_NAME;
  return APP_CACHE.exec(getRelativePath(path, layout))?.[1];
}

/** True for the directories that Android and its apps expect to exist. */
export function isStandardDirectory(path: string, layout: StorageLayout): boolean {
  return STANDARD.test(getRelativePath(path, layout));
}
