import type { Bytes } from '../../../src/types/crypto';
import { createEmitter } from '../../../src/utils/createEmitter';
import type { FakeCore } from '../createFakeCore';
import { CACHE_PATH, FILES_PATH } from '../createFakeFileSystem';
import { createFakeImageProcessor } from './createFakeImageProcessor';
import { createFakeMediaStore } from './createFakeMediaStore';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakeSecretStore } from './createFakeSecretStore';
import { createSyncTracker, type SyncTracker } from './createSyncTracker';

function createFakeDurableFiles({ fileSystem }: FakeCore, syncTracker: SyncTracker) {
  return {
    async createFile(path: string) {
      fileSystem.assertFreeSpace(path);
      fileSystem.writeFile(path, '');
    },
    appendBytes: async (path: string, bytes: Bytes) => syncTracker.appendBytes(path, bytes),
    syncFile: async (path: string) => syncTracker.syncFile(path),
    renameFile: async (path: string, newPath: string) => syncTracker.renameFile(path, newPath),
    discardUnsyncedWrites: syncTracker.discardUnsyncedWrites,
  };
}

function createFakeAppStorage(core: FakeCore, deleteAllSecrets: () => void) {
  const { appProcess, databaseDriver, fileSystem } = core;
  const visibilityChanges = createEmitter();
  let isManageSpaceOpen = false;

  function setManageSpaceOpen(isOpen: boolean) {
    isManageSpaceOpen = isOpen;
    visibilityChanges.emit();
  }
  appProcess.subscribeToDeath(() => setManageSpaceOpen(false));

  return {
    async clearAppData() {
      for (const path of [FILES_PATH, CACHE_PATH]) {
        fileSystem.removePath(path);
        fileSystem.createDirectory(path);
      }
      ['quillon.db', 'scan-cache.db'].forEach(databaseDriver.deleteDatabase);
      deleteAllSecrets();
      appProcess.killProcess();
    },
    closeManageSpace: async () => setManageSpaceOpen(false),

    /** What "Clear storage" does in Android's Settings. */
    openManageSpace: () => setManageSpaceOpen(true),
    isManageSpaceOpen: () => isManageSpaceOpen,
    subscribe: visibilityChanges.subscribe,
  };
}

export function createVaultFakes(core: FakeCore) {
  const syncTracker = createSyncTracker(core.fileSystem);
  const mediaStore = createFakeMediaStore(core, syncTracker);
  const secretStore = createFakeSecretStore(core);
  return {
    appStorage: createFakeAppStorage(core, secretStore.deleteAllSecrets),
    durableFiles: createFakeDurableFiles(core, syncTracker),
    imageProcessor: createFakeImageProcessor(core),
    mediaStore,
    photoPicker: createFakePhotoPicker(core, mediaStore),
    secretStore,
  };
}
