import type { CleanerItem, StorageAnalysis } from '../../types/cleaner';
import type { FileEntry } from '../../types/fileSystem';
import { throwIfAborted } from '../../utils/cancellation';
import { runConcurrently } from '../../utils/concurrency';
import { getExtension } from '../../utils/paths';
import { walkDirectories } from '../files/walkDirectories';
import type { ServiceContext } from '../serviceContext';
import {
  createDeletionPolicy,
  findCandidateCategory,
  MIN_LARGE_FILE_BYTES,
} from './createDeletionPolicy';
import { findCacheOwner, findRootPath, getDirectoryKind, listRootPaths } from './directoryKinds';
import { getDefaultSelection } from './selection';
import { getContentType } from './userContent';

/** More than the native pool has threads, so that none of them waits for JavaScript. */
const READ_CONCURRENCY = 32;

export interface AnalysisOptions {
  signal?: AbortSignal;
  onProgress?(fileCount: number): void;
}

/** Lists what the Cleaner offers, in one walk. It reads only the first bytes of the candidates. */
export async function analyzeStorage(
  { fileSystem, clock }: Pick<ServiceContext, 'fileSystem' | 'clock'>,
  { signal, onProgress }: AnalysisOptions = {},
): Promise<StorageAnalysis> {
  const layout = await fileSystem.getStorageLayout();
  const internalVolumePath = findRootPath(layout.downloadsPath, layout);
  const contentBytes = { photos: 0, videos: 0, audio: 0, documents: 0, other: 0 };
  const candidates: FileEntry[] = [];
  let fileCount = 0;

  function collectCandidates(path: string, entries: FileEntry[]) {
    const directoryKind = getDirectoryKind(path, layout);
    const isInternal = findRootPath(path, layout) === internalVolumePath;
    for (const entry of entries) {
      const extension = getExtension(entry.path);
      if (findCandidateCategory(entry, directoryKind, extension)) candidates.push(entry);
      if (entry.kind !== 'file') continue;
      fileCount += 1;
      if (isInternal) contentBytes[getContentType(extension)] += entry.sizeBytes;
    }
  }

  const emptyPaths = new Set<string>();
  await walkDirectories(fileSystem, {
    rootPaths: listRootPaths(layout),
    signal,
    onDirectory(path, entries) {
      if (entries.length === 0) emptyPaths.add(path);
      collectCandidates(path, entries);
      onProgress?.(fileCount);
    },
    onUnreadableDirectory(path) {
      // "No junk" must not be the result of having seen nothing.
      if (path === internalVolumePath) throw new Error('the internal volume is unreadable');
    },
  });

  const decideDeletion = createDeletionPolicy(fileSystem, layout, clock.getNow().getTime());
  const items: CleanerItem[] = [];
  await runConcurrently(candidates, READ_CONCURRENCY, async candidate => {
    throwIfAborted(signal);
    if (candidate.kind === 'directory' && !emptyPaths.has(candidate.path)) return;
    const entry = candidate.kind === 'directory' ? { ...candidate, sizeBytes: 0 } : candidate;
    const decision = await decideDeletion(entry);
    if (decision.verdict === 'deletable') {
      const { category } = decision;
      const ownerPackageName = findCacheOwner(entry.path, layout);
      items.push({ entry, category, selection: getDefaultSelection(category), ownerPackageName });
    } else if (decision.verdict === 'userContent' && entry.sizeBytes >= MIN_LARGE_FILE_BYTES) {
      items.push({ entry, category: 'largeFiles', selection: 'protected' });
    }
  });

  items.sort((first, second) => second.entry.sizeBytes - first.entry.sizeBytes);
  return { items, contentBytes, analyzedAt: clock.getNow().toISOString() };
}
