import type { InstalledApp } from '../../types/apps';
import type { FileEntry, FileSystem } from '../../types/fileSystem';
import type { KnownItem } from '../../types/realtime';
import { getExtension, getFileName } from '../../utils/paths';
import { walkDirectories } from '../files/walkDirectories';
import { isExecutablePath, type ScanItem } from '../scan/scanItems';

// Browsers and MediaStore rename these when the download is complete. A full scan includes them.
const PARTIAL_EXTENSIONS = ['crdownload', 'part', 'partial', 'opdownload'];
const PARTIAL_OR_TRASHED_PREFIXES = ['.pending-', '.com.google.Chrome.', '.trashed-'];

/** An app or a download as it is on the device now. */
export interface ObservedItem extends Omit<KnownItem, 'remainingRetryCount'> {
  changedAtMs: number;
  scanItem: ScanItem;
}

export function convertToKnownItem(
  { kind, target, version }: ObservedItem,
  remainingRetryCount: number,
): KnownItem {
  return { kind, target, version, remainingRetryCount };
}

export function observeApp(app: InstalledApp): ObservedItem {
  return {
    kind: 'app',
    target: app.packageName,
    version: `${app.versionCode}:${app.updatedAtMs}`,
    changedAtMs: app.updatedAtMs,
    scanItem: { kind: 'app', app },
  };
}

function observeFile(file: FileEntry): ObservedItem {
  return {
    kind: 'file',
    target: file.path,
    version: `${file.sizeBytes}:${file.modifiedAtMs}`,
    changedAtMs: file.modifiedAtMs,
    scanItem: { kind: 'file', file },
  };
}

function isCompleteDownload({ kind, path }: FileEntry): boolean {
  return (
    kind === 'file' &&
    !PARTIAL_EXTENSIONS.includes(getExtension(path)) &&
    !PARTIAL_OR_TRASHED_PREFIXES.some(prefix => getFileName(path).startsWith(prefix))
  );
}

/** Puts executables first and then small files, so that a few videos cannot delay a verdict. */
function compareByPriority(first: FileEntry, second: FileEntry): number {
  const executableOrder =
    Number(isExecutablePath(second.path)) - Number(isExecutablePath(first.path));
  return executableOrder || first.sizeBytes - second.sizeBytes;
}

export async function observeDownloads(fileSystem: FileSystem): Promise<ObservedItem[]> {
  const { downloadsPath } = await fileSystem.getStorageLayout();
  const fileLists: FileEntry[][] = [];
  await walkDirectories(fileSystem, {
    rootPaths: [downloadsPath],
    onDirectory: (_path, entries) => fileLists.push(entries.filter(isCompleteDownload)),
  });
  return fileLists.flat().sort(compareByPriority).map(observeFile);
}
