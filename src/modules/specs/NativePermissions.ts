import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeGrants = {
  notifications: boolean;
  storage: boolean;
  usageAccess: boolean;
  accessibility: boolean;
  vpn: boolean;
  location: boolean;
  backgroundLocation: boolean;
  mediaLocation: boolean;
  overlay: boolean;
  batteryExemption: boolean;
};

export interface Spec extends TurboModule {
  getGrants(): Promise<NativeGrants>;
  requestVpnConsent(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonPermissions');
