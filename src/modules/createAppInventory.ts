import type { AppInventory, InstalledApp } from '../types/apps';
import { convertNativeEntry } from './createFileSystem';
import NativeAppInventory from './specs/NativeAppInventory';
import type { NativeFileEntry } from './specs/NativeFiles';

/** Written by InstalledAppReader.kt. */
type NativeInstalledApp = Omit<InstalledApp, 'apkFiles'> & { apkFiles: NativeFileEntry[] };

function convertNativeApp(nativeApp: object): InstalledApp {
  const app = nativeApp as NativeInstalledApp;
  return { ...app, apkFiles: app.apkFiles.map(convertNativeEntry) };
}

export function createAppInventory(): AppInventory {
  return {
    listApps: async () => (await NativeAppInventory.listApps()).map(convertNativeApp),
    getIconUri: packageName => NativeAppInventory.getIconUri(packageName),
    requestUninstall: packageName => NativeAppInventory.requestUninstall(packageName),

    async getApp(packageName) {
      const app = await NativeAppInventory.getApp(packageName);
      return app && convertNativeApp(app);
    },
  };
}
