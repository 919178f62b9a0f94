import { lstatSync, readdirSync, type Dirent, type Stats } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import type { FileEntry, FileSystem } from '../../src/types/fileSystem';
import { createHashPool } from './createHashPool';

function getEntryKind(stats: Stats | Dirent): FileEntry['kind'] {
  if (stats.isFile()) return 'file';
  return stats.isDirectory() ? 'directory' : 'other';
}

function convertStats(filePath: string, stats: Stats): FileEntry {
  return {
    path: filePath,
    kind: getEntryKind(stats),
    sizeBytes: stats.size,
    modifiedAtMs: Math.floor(stats.mtimeMs),
  };
}

/** A real directory as the phone's one storage volume, read-only. */
export function createNodeFileSystem(volumePath: string, stateDirectory: string): FileSystem {
  return {
    hashFile: createHashPool().hashFile,

    getStorageLayout: async () => ({
      volumePaths: [volumePath],
      downloadsPath: path.join(volumePath, 'Download'),
      filesPath: stateDirectory,
      cachePath: path.join(stateDirectory, 'cache'),
    }),

    async readDirectory(directoryPath) {
      const pathPrefix = path.join(directoryPath, path.sep);
      return readdirSync(directoryPath, { withFileTypes: true }).map(child => {
        const childPath = pathPrefix + child.name;
        try {
          return convertStats(childPath, lstatSync(childPath));
        } catch {
          // The entry stays listed, so the caller meets the error when it opens the path.
          return { path: childPath, kind: getEntryKind(child), sizeBytes: 0, modifiedAtMs: 0 };
        }
      });
    },

    async getEntry(filePath) {
      const stats = lstatSync(filePath, { throwIfNoEntry: false });
      return stats ? convertStats(filePath, stats) : null;
    },

    async readBytes(filePath, offset, length) {
      const file = await open(filePath);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },

    async deleteFile(filePath) {
      throw new Error(`the file system is read-only: path=${filePath}`);
    },
  };
}
