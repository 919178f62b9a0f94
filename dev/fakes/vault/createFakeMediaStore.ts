import type { Bytes } from '../../../src/types/crypto';
import type { FileEntry } from '../../../src/types/fileSystem';
import type { GalleryPhoto } from '../../../src/types/vault';
import { getFileName, getParentPath } from '../../../src/utils/paths';
import type { FakeCore } from '../createFakeCore';
import { STORAGE_PATH } from '../createFakeFileSystem';
import { createFileError } from '../createFileTree';
import type { SyncTracker } from './createSyncTracker';
import { hasImageSignature, redactLocation } from './photoContent';

const URI_PREFIX = 'content://media/external_primary/images/media/';
const FIRST_MEDIA_ID = 1_000_000_001;
const PENDING_PREFIX = /^\.pending-\d+-/;

const isPending = (path: string) => PENDING_PREFIX.test(getFileName(path));

export type FakeMediaStore = ReturnType<typeof createFakeMediaStore>;

/** Indexes the files in shared storage that hold an image. */
export function createFakeMediaStore(core: FakeCore, syncTracker: SyncTracker) {
  const { fileSystem, permissionGateway } = core;
  const state = core.state.defineSection('mediaStore', {
    urisByPath: new Map<string, string>(),
    ownUris: new Set<string>(),
    nextId: FIRST_MEDIA_ID,
  });
  const isAccessible = (uri: string) =>
    state.ownUris.has(uri) || permissionGateway.isGranted('storage');

  fileSystem.subscribe(({ type, path }) => type === 'removed' && state.urisByPath.delete(path));

  function getUri(path: string): string {
    const uri = state.urisByPath.get(path) ?? URI_PREFIX + state.nextId++;
    state.urisByPath.set(path, uri);
    return uri;
  }

  function getPath(uri: string): string {
    const [path] = [...state.urisByPath].find(([, knownUri]) => knownUri === uri) ?? [];
    if (path === undefined) throw createFileError('ENOENT', uri);
    if (!isAccessible(uri)) throw createFileError('EACCES', uri);
    return path;
  }

  function convertEntry({ path, sizeBytes }: FileEntry): GalleryPhoto {
    const relativePath = `${getParentPath(path).slice(STORAGE_PATH.length + 1)}/`;
    return { uri: getUri(path), name: getFileName(path), path, relativePath, sizeBytes };
  }

  /** What the gallery app and the system picker show, newest first. */
  function listPhotos(): GalleryPhoto[] {
    return fileSystem
      .listFiles(STORAGE_PATH)
      .filter(({ path }) => !isPending(path) && hasImageSignature(fileSystem.readFile(path)))
      .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
      .map(convertEntry);
  }

  const listAccessiblePhotos = () => listPhotos().filter(photo => isAccessible(photo.uri));

  function findUnusedPath(path: string): string {
    let unusedPath = path;
    for (let suffix = 1; fileSystem.hasPath(unusedPath); suffix += 1)
      unusedPath = path.replace(/(\.\w+)?$/, ` (${suffix})$1`);
    return unusedPath;
  }

  return {
    listPhotos,

    findPhotosBySize: async (sizeBytes: number) =>
      listAccessiblePhotos().filter(photo => photo.sizeBytes === sizeBytes),

    findPhoto: async (uri: string) =>
      listAccessiblePhotos().find(photo => photo.uri === uri) ?? null,

    async readBytes(uri: string, offset: number, length: number) {
      const content = fileSystem.readFile(getPath(uri));
      const isRedacted = !state.ownUris.has(uri) && !permissionGateway.isGranted('mediaLocation');
      return (isRedacted ? redactLocation(content) : content).slice(offset, offset + length);
    },

    deletePhoto: async (uri: string) => fileSystem.deleteFile(getPath(uri)),

    async createPendingPhoto(name: string, _mimeType: string, relativePath: string) {
      if (!/^(DCIM|Pictures)\//.test(relativePath))
        throw new Error(`relativePath must be in DCIM or Pictures, got ${relativePath}`);
      const fileName = `.pending-${state.nextId}-${name.replaceAll('/', '_')}`;
      const path = `${STORAGE_PATH}/${relativePath}${fileName}`;
      fileSystem.assertFreeSpace(path);
      fileSystem.writeFile(path, '');
      state.ownUris.add(getUri(path));
      return getUri(path);
    },

    appendBytes: async (uri: string, bytes: Bytes) => syncTracker.appendBytes(getPath(uri), bytes),

    syncPhoto: async (uri: string) => syncTracker.syncFile(getPath(uri)),

    async publishPhoto(uri: string) {
      const path = getPath(uri);
      const name = getFileName(path).replace(PENDING_PREFIX, '');
      const newPath = findUnusedPath(`${getParentPath(path)}/${name}`);
      syncTracker.renameFile(path, newPath);
      state.urisByPath.delete(path);
      state.urisByPath.set(newPath, uri);
    },

    async deletePendingPhotos() {
      for (const [path, uri] of state.urisByPath)
        if (isPending(path) && state.ownUris.has(uri)) fileSystem.removePath(path);
    },
  };
}
