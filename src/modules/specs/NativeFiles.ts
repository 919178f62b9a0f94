import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeFileEntry = {
  path: string;
  isFile: boolean;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtSeconds: number;
};

export type NativeStorageLayout = {
  volumePaths: string[];
  downloadsPath: string;
  filesPath: string;
  cachePath: string;
};

export interface Spec extends TurboModule {
  getStorageLayout(): Promise<NativeStorageLayout>;
  getEntry(path: string): Promise<NativeFileEntry | null>;
  readBase64(path: string, offset: number, length: number): Promise<string>;
  deleteFile(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonFiles');
