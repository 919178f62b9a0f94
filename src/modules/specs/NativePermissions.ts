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

export type NativeRestrictions = {
  apiLevel: number;
  isInstalledFromFile: boolean;
  isAdvancedProtectionOn: boolean;
};

export interface Spec extends TurboModule {
  getGrants(): Promise<NativeGrants>;
  getRestrictions(): Promise<NativeRestrictions>;
  shouldShowRationale(permission: string): Promise<boolean>;
  requestVpnConsent(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonPermissions');
