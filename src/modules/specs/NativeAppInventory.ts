import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen cannot import types, so createAppInventory.ts declares the shape of an app.
export interface Spec extends TurboModule {
  listApps(): Promise<CodegenTypes.UnsafeObject[]>;
  getApp(packageName: string): Promise<CodegenTypes.UnsafeObject | null>;
  getIconUri(packageName: string): Promise<string | null>;
  requestUninstall(packageName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonAppInventory');
