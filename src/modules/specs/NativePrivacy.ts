import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen cannot import types. The results have the shapes of PrivacyGateway in types/privacy.ts.
export interface Spec extends TurboModule {
  listAppAccess(): Promise<CodegenTypes.UnsafeObject[]>;
  isUsbDebuggingOn(): Promise<boolean>;
  listUserCertificates(): Promise<CodegenTypes.UnsafeObject[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonPrivacy');
