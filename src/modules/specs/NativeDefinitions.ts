import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A `fileName` names a file in the app's definitions directory. */
export interface Spec extends TurboModule {
  /** QUILLON_DEFINITIONS_PUBLIC_KEY, or an empty string. */
  getPublicKey(): string;
  /** Resolves with the JSON that scripts/definitions/releaseFiles.ts wrote. */
  readBundledRelease(): Promise<string>;
  copyBundledFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  /** Resolves with the size of the file. One download runs at a time. */
  downloadFile(url: string, fileName: string, maxSizeBytes: number): Promise<number>;
  getReceivedBytes(): number;
  cancelDownload(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonDefinitions');
