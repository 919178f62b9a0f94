import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getStorageTotals(): Promise<{ totalBytes: number; freeBytes: number }>;
  removeEmptyDirectory(path: string): Promise<void>;
  readApkManifest(path: string): Promise<{ packageName: string; versionCode: number } | null>;
  openFile(path: string): Promise<boolean>;
  requestAppCacheClearing(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonStorage');
