import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeWifiLink = {
  networkHandle: string;
  securityType: number | null;
  hosts: string[];
  isCaptivePortal: boolean;
  isValidated: boolean;
  isLocationEnabled: boolean;
};

export interface Spec extends TurboModule {
  getLink(): Promise<NativeWifiLink | null>;
  setObserving(isObserving: boolean): void;
  requestStatus(networkHandle: string, url: string): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonWifi');
