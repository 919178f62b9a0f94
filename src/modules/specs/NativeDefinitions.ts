import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A `fileName` names a file in the app's definitions directory. */
export interface Spec extends TurboModule {
  /** Resolves with the JSON that scripts/definitions/writeAssets.ts wrote. */
  readBundledRelease(): Promise<string>;
  copyBundledFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonDefinitions');
