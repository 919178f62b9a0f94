import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  renderJpegBase64(path: string, maxPixelCount: number): Promise<string>;
  clearImageCache(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonImageProcessor');
