import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  pickDocument(): Promise<string | null>;
  openDocument(uri: string): Promise<{ name: string; path: string; isCopy: boolean }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonDocuments');
