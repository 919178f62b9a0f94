import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeTunnelStatistics = {
  bytesIn: number;
  bytesOut: number;
  lastHandshakeAtMs: number;
};

export interface Spec extends TurboModule {
  generateKeyPair(): Promise<{ privateKey: string; publicKey: string }>;
  startTunnel(wgQuickConfiguration: string): Promise<void>;
  stopTunnel(): Promise<NativeTunnelStatistics | null>;
  getStatistics(): Promise<NativeTunnelStatistics | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonVpnTunnel');
