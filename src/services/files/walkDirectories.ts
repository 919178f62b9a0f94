import type { FileEntry, FileSystem } from '../../types/fileSystem';
import { throwIfAborted } from '../../utils/cancellation';
import { runConcurrently } from '../../utils/concurrency';

const READ_CONCURRENCY = 4;

export interface WalkOptions {
  rootPaths: string[];
  /** Directories that are listed by their parent but not entered. */
  excludedPaths?: string[];
  signal?: AbortSignal;
  /** Called once for each readable directory, after its parent. */
  onDirectory(path: string, entries: FileEntry[]): void;
  onUnreadableDirectory?(path: string): void;
}

/** Walks trees breadth first with one call a directory. Links are not followed, so cycles cannot occur. */
export async function walkDirectories(
  fileSystem: Pick<FileSystem, 'readDirectory'>,
  options: WalkOptions,
) {
  const { rootPaths, excludedPaths = [], signal } = options;
  let levelPaths = rootPaths;
  while (levelPaths.length > 0) {
    const childPaths: string[] = [];
    await runConcurrently(levelPaths, READ_CONCURRENCY, async path => {
      const entries = await fileSystem.readDirectory(path).catch(() => null);
      throwIfAborted(signal);
      if (entries === null) return options.onUnreadableDirectory?.(path);
      options.onDirectory(path, entries);
      for (const entry of entries) {
        if (entry.kind === 'directory' && !excludedPaths.includes(entry.path))
          childPaths.push(entry.path);
      }
    });
    levelPaths = childPaths;
  }
}
