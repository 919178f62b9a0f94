import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getUtcOffsetMs(instantMs: number): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonTimeZone');
