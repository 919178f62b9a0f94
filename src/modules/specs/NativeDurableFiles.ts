import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  createFile(path: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  syncFile(path: string): Promise<void>;
  renameFile(path: string, newPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonDurableFiles');
