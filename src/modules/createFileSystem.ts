import { hash, readDir } from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';
import type { Bytes } from '../types/crypto';
import type { FileEntry, FileSystem } from '../types/fileSystem';
import NativeFiles, { type NativeFileEntry } from './specs/NativeFiles';

function getEntryKind(isFile: boolean, isDirectory: boolean): FileEntry['kind'] {
  if (isFile) return 'file';
  return isDirectory ? 'directory' : 'other';
}

export function convertNativeEntry(entry: NativeFileEntry): FileEntry {
  return {
    path: entry.path,
    kind: getEntryKind(entry.isFile, entry.isDirectory),
    sizeBytes: entry.sizeBytes,
    // Rounds as react-native-fs does in readDir, because both results share one cache key.
    modifiedAtMs: new Date(entry.modifiedAtSeconds * 1000).getTime(),
  };
}

export function createFileSystem(): FileSystem {
  return {
    getStorageLayout: () => NativeFiles.getStorageLayout(),
    hashFile: path => hash(path, 'sha256'),
    deleteFile: path => NativeFiles.deleteFile(path),

    async readDirectory(path) {
      return (await readDir(path)).map(item => ({
        path: item.path,
        kind: getEntryKind(item.isFile(), item.isDirectory()),
        sizeBytes: item.size,
        modifiedAtMs: item.mtime?.getTime() ?? 0,
      }));
    },

    async getEntry(path) {
      const entry = await NativeFiles.getEntry(path);
      return entry && convertNativeEntry(entry);
    },

    async readBytes(path, offset, length) {
      return toByteArray(await NativeFiles.readBase64(path, offset, length)) as Bytes;
    },
  };
}
