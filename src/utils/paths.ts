const VOLUME_ROOT = /^\/storage\/emulated\/\d+\//;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Returns the lower-case extension without its dot, or an empty string. */
export function getExtension(path: string): string {
  const dotIndex = path.lastIndexOf('.');
  return dotIndex > path.lastIndexOf('/') ? path.slice(dotIndex + 1).toLowerCase() : '';
}

export function isInsideDirectory(path: string, directoryPath: string): boolean {
  return path.startsWith(`${directoryPath}/`);
}

/** Drops the root of internal storage, as file managers do. */
export function getDisplayPath(path: string): string {
  return path.replace(VOLUME_ROOT, '');
}

/** Returns the root of the shared storage volume that holds `path`, or an empty string. */
export function getVolumePath(path: string): string {
  return /^\/storage\/(emulated\/\d+|[^/]+)/.exec(path)?.[0] ?? '';
}
