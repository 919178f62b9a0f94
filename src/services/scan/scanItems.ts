import type { InstalledApp } from '../../types/apps';
import type { FileEntry, FileSystem } from '../../types/fileSystem';
import type { ContentDigest, FileDigest } from '../../types/scan';
import type { Detection, Threat } from '../../types/threats';
import { getExtension, getFileName } from '../../utils/paths';

const EXECUTABLE_EXTENSIONS = new Set(
  'apk apks apkm xapk aab dex jar so sh bin elf exe dll com scr bat cmd msi ps1 vbs js'.split(' '),
);

export type ScanItem =
  | { kind: 'app'; app: InstalledApp }
  | { kind: 'file'; file: FileEntry }
  /** Another app's private file, read through the temporary copy `file`. */
  | { kind: 'document'; file: FileEntry; uri: string; name: string };

export interface HashedItem {
  item: ScanItem;
  /** One digest for each of the item's files, in the same order. */
  digests: [FileDigest, ...FileDigest[]];
}

/** A file of an item, or an entry of such a file. */
export interface ItemContent extends ContentDigest {
  /** What a detection in this content records. */
  location: Pick<Detection, 'sha256' | 'archiveEntry'>;
}

/** Returns null unless the item has files and every one of them has a digest. */
export function createHashedItem(
  item: ScanItem,
  fileDigests: (FileDigest | undefined)[],
): HashedItem | null {
  const [first, ...others] = fileDigests;
  return first && others.every(digest => digest !== undefined)
    ? { item, digests: [first, ...others] }
    : null;
}

export function listContents({ digests }: HashedItem): ItemContent[] {
  const contents: ItemContent[] = [];
  for (const { sha256, isPaddedEicar, archive } of digests) {
    contents.push({ sha256, isPaddedEicar, location: { sha256, archiveEntry: null } });
    for (const entry of archive?.entries ?? [])
      contents.push({ ...entry, location: { sha256, archiveEntry: entry.path } });
  }
  return contents;
}

export function getItemFiles(item: ScanItem): FileEntry[] {
  return item.kind === 'app' ? item.app.apkFiles : [item.file];
}

/** True if every file of `item` still has the size and modification time that it was listed with. */
export async function isItemUnchanged(fileSystem: FileSystem, item: ScanItem): Promise<boolean> {
  for (const { path, sizeBytes, modifiedAtMs } of getItemFiles(item)) {
    const entry = await fileSystem.getEntry(path).catch(() => null);
    if (entry?.sizeBytes !== sizeBytes || entry.modifiedAtMs !== modifiedAtMs) return false;
  }
  return true;
}

export function describeTarget(item: ScanItem): Pick<Threat, 'targetKind' | 'target' | 'label'> {
  switch (item.kind) {
    case 'app':
      return { targetKind: 'app', target: item.app.packageName, label: item.app.label };
    case 'file':
      return { targetKind: 'file', target: item.file.path, label: getFileName(item.file.path) };
    case 'document':
      return { targetKind: 'file', target: item.uri, label: item.name };
  }
}

export function isExecutablePath(path: string): boolean {
  return EXECUTABLE_EXTENSIONS.has(getExtension(path));
}
