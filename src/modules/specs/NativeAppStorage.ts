import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  clearAppData(): Promise<void>;
  closeManageSpace(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonAppStorage');
