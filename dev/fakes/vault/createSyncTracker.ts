import type { FakeFileSystem } from '../createFakeFileSystem';

export type SyncTracker = ReturnType<typeof createSyncTracker>;

/** Appends to files, and remembers which of them have not been synced since. */
export function createSyncTracker(fileSystem: FakeFileSystem) {
  const unsyncedPaths = new Set<string>();

  return {
    appendBytes(path: string, bytes: Uint8Array) {
      fileSystem.assertFreeSpace(path);
      const oldContent = fileSystem.readFile(path);
      const content = new Uint8Array(oldContent.length + bytes.length);
      content.set(oldContent);
      content.set(bytes, oldContent.length);
      fileSystem.writeFile(path, content);
      unsyncedPaths.add(path);
    },

    syncFile: (path: string) => void unsyncedPaths.delete(path),

    renameFile(path: string, newPath: string) {
      fileSystem.renameFile(path, newPath);
      if (unsyncedPaths.delete(path)) unsyncedPaths.add(newPath);
    },

    /** What a power loss does: a file that was not synced keeps its name and loses its content. */
    discardUnsyncedWrites() {
      for (const path of unsyncedPaths)
        if (fileSystem.hasPath(path)) fileSystem.writeFile(path, '');
      unsyncedPaths.clear();
    },
  };
}
