import type { InstallerStatus } from '../../types/cleaner';
import type { ServiceContext } from '../serviceContext';
import type { CleanRunner } from './createCleanRunner';

interface StorageServiceDependencies extends Pick<
  ServiceContext,
  'appInventory' | 'storageGateway'
> {
  cleanRunner: CleanRunner;
}

export function createStorageService({
  appInventory,
  storageGateway,
  cleanRunner,
}: StorageServiceDependencies) {
  return {
    getStorageTotals: () => storageGateway.getStorageTotals(),
    openFile: (path: string) => storageGateway.openFile(path),

    async getInstallerStatus(path: string): Promise<InstallerStatus> {
      const manifest = await storageGateway.readApkManifest(path).catch(() => null);
      if (manifest === null) return { state: 'unreadable' };
      const app = await appInventory.getApp(manifest.packageName);
      if (app === null) return { state: 'notInstalled' };
      const state = app.versionCode >= manifest.versionCode ? 'installed' : 'olderVersionInstalled';
      return { state, packageName: app.packageName, label: app.label };
    },

    /** Resolves with the measured gain in free bytes, or null if the user declines Android's dialog. */
    async clearOtherAppCaches(): Promise<number | null> {
      const totalsBefore = await storageGateway.getStorageTotals();
      if (!(await storageGateway.requestAppCacheClearing())) return null;
      const totalsAfter = await storageGateway.getStorageTotals();
      // Another app can write more than was cleared while the dialog is open.
      const bytesFreed = Math.max(totalsAfter.freeBytes - totalsBefore.freeBytes, 0);
      if (bytesFreed > 0)
        await cleanRunner.saveCleanRun({ auto: false, categories: ['otherAppCaches'], bytesFreed });
      return bytesFreed;
    },
  };
}
