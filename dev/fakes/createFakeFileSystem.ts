import type { Clock } from '../../src/types/clock';
import { waitForDelay } from '../../src/utils/cancellation';
import { getParentPath } from '../../src/utils/paths';
import { computeSha256 } from './content';
import type { FakePermissionGateway } from './createFakePermissionGateway';
import { createFileError, createFileTree } from './createFileTree';
import type { PhoneState } from './createPhoneState';

export const STORAGE_PATH = '/storage/emulated/0';
export const DOWNLOADS_PATH = `${STORAGE_PATH}/Download`;
export const FILES_PATH = '/data/user/0/com.quillon.security/files';
export const CACHE_PATH = '/data/user/0/com.quillon.security/cache';

// All-files access does not open these.
const OTHER_APPS_STORAGE = /^\/storage\/(emulated\/\d+|[^/]+)\/Android\/(data|obb)(\/|$)/;

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

/** The app's view of a file tree, with Android's access rules. The tree's own functions bypass them. */
export function createFakeFileSystem(
  phoneState: PhoneState,
  clock: Clock,
  permissions: FakePermissionGateway,
) {
  const tree = createFileTree(phoneState, clock);
  const state = phoneState.defineSection('storage', {
    volumePaths: [STORAGE_PATH],
    unreadablePaths: new Set<string>(),
    undeletablePaths: new Set<string>(),
    isDiskFull: false,
    hashLatencyMs: 0,
    deleteLatencyMs: 0,
  });
  const standardPaths = [
    DOWNLOADS_PATH,
    `${STORAGE_PATH}/Android/data`,
    `${STORAGE_PATH}/Android/obb`,
  ];
  for (const path of [...standardPaths, FILES_PATH, CACHE_PATH]) tree.createDirectory(path);

  const isHidden = (path: string) =>
    path.startsWith('/storage/') && !permissions.isGranted('storage');

  function assertReadable(path: string) {
    if (isHidden(path) || OTHER_APPS_STORAGE.test(path) || state.unreadablePaths.has(path)) {
      throw createFileError('EACCES', path);
    }
  }

  return {
    ...tree,

    getStorageLayout: async () => ({
      volumePaths: state.volumePaths,
      downloadsPath: DOWNLOADS_PATH,
      filesPath: FILES_PATH,
      cachePath: CACHE_PATH,
    }),

    async readDirectory(path: string) {
      assertReadable(path);
      return tree.listChildren(path);
    },

    async getEntry(path: string) {
      if (isHidden(path)) return null;
      assertReadable(getParentPath(path));
      return tree.findEntry(path);
    },

    async hashFile(path: string) {
      if (state.hashLatencyMs > 0) await waitForDelay(state.hashLatencyMs);
      assertReadable(path);
      return computeSha256(tree.readFile(path));
    },

    async readBytes(path: string, offset: number, length: number) {
      assertReadable(path);
      return tree.readFile(path).slice(offset, offset + length);
    },

    async deleteFile(path: string) {
      if (state.deleteLatencyMs > 0) await waitForDelay(state.deleteLatencyMs);
      const entry = isHidden(path) ? null : tree.findEntry(path);
      if (entry === null) throw createFileError('ENOENT', path);
      if (entry.kind === 'directory') throw createFileError('EISDIR', path);
      if (state.undeletablePaths.has(path)) throw createFileError('EACCES', path);
      tree.removePath(path);
    },

    assertReadable,

    /** Other fakes call this before they write on the app's behalf. */
    assertFreeSpace(path: string) {
      if (state.isDiskFull) throw createFileError('ENOSPC', path);
    },

    isDiskFull: () => state.isDiskFull,
    setDiskFull: (isDiskFull: boolean) => void (state.isDiskFull = isDiskFull),
    setHashLatency: (latencyMs: number) => void (state.hashLatencyMs = latencyMs),
    setDeleteLatency: (latencyMs: number) => void (state.deleteLatencyMs = latencyMs),
    setVolumePaths: (volumePaths: string[]) => void (state.volumePaths = volumePaths),
    denyReading: (path: string) => void state.unreadablePaths.add(path),
    denyDeletion: (path: string) => void state.undeletablePaths.add(path),
  };
}
