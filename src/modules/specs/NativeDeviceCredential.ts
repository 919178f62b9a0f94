import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isCredentialSet(): Promise<boolean>;
  confirmCredential(title: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonDeviceCredential');
