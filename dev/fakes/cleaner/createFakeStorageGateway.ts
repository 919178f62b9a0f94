import { sumBy } from '../../../src/utils/collections';
import { convertBytesToText } from '../../../src/utils/encoding';
import { getFileName } from '../../../src/utils/paths';
import { GIGABYTE } from '../../../src/utils/units';
import type { FakeCore } from '../createFakeCore';
import { STORAGE_PATH } from '../createFakeFileSystem';
import { createFileError } from '../createFileTree';

const TOTAL_BYTES = 128 * GIGABYTE;
const INSTALLER_CONTENT = /^Installer of (\S+) (\d+)$/;

/** Returns file content that the fake parses as an APK. */
export function buildInstallerContent(packageName: string, versionCode: number): string {
  return `Installer of ${packageName} ${versionCode}`;
}

export function createFakeStorageGateway(core: FakeCore) {
  const { fileSystem, dialogs, permissionGateway } = core;
  const state = core.state.defineSection('storageUsage', {
    systemBytes: 58 * GIGABYTE,
    otherAppCacheBytes: 0,
    hasFileViewer: true,
  });
  const openedPaths: string[] = [];

  return {
    async getStorageTotals() {
      const files = [...fileSystem.listFiles(STORAGE_PATH), ...fileSystem.listFiles('/data')];
      const usedBytes =
        state.systemBytes + state.otherAppCacheBytes + sumBy(files, file => file.sizeBytes);
      const freeBytes = fileSystem.isDiskFull() ? 0 : Math.max(TOTAL_BYTES - usedBytes, 0);
      return { totalBytes: TOTAL_BYTES, freeBytes };
    },

    async removeEmptyDirectory(path: string) {
      fileSystem.assertReadable(path);
      if (fileSystem.listChildren(path).length > 0) throw createFileError('ENOTEMPTY', path);
      fileSystem.removePath(path);
    },

    async readApkManifest(path: string) {
      fileSystem.assertReadable(path);
      const content = convertBytesToText(fileSystem.readFile(path), 'utf8');
      const [, packageName, versionCode] = INSTALLER_CONTENT.exec(content) ?? [];
      return packageName ? { packageName, versionCode: Number(versionCode) } : null;
    },

    async openFile(path: string) {
      if (!state.hasFileViewer) return false;
      openedPaths.push(path);
      await dialogs.showDialog({
        title: getFileName(path),
        message: 'A phone opens this file in another app.',
        choices: ['Go back'],
      });
      return true;
    },

    /** Without all-files access, Android shows no dialog and reports a cancellation. */
    async requestAppCacheClearing() {
      if (!permissionGateway.isGranted('storage')) return false;
      const choice = await dialogs.showDialog({
        title: 'Clear the cache of your apps?',
        message: 'Quillon asks Android to remove the temporary files of every app.',
        choices: ['Clear', 'Cancel'],
      });
      if (choice === 'Clear') state.otherAppCacheBytes = 0;
      return choice === 'Clear';
    },

    getOpenedPaths: () => openedPaths,
    hasFileViewer: () => state.hasFileViewer,
    setHasFileViewer: (hasFileViewer: boolean) => void (state.hasFileViewer = hasFileViewer),
    /** Other apps' external caches use space that the app cannot list. */
    addOtherAppCache: (byteCount: number) => void (state.otherAppCacheBytes += byteCount),
    addSystemData: (byteCount: number) => void (state.systemBytes += byteCount),
  };
}
