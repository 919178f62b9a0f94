import type { TunnelStatistics, VpnTunnel } from '../../src/types/vpn';
import { SECOND_MS } from '../../src/utils/units';
import type { NetworkNamespace } from './networkNamespaces';
import { generateKeyPair, startInterface } from './wireGuard';

/** Takes the place of WireGuardTunnel.kt. */
export function createNamespaceTunnel(namespace: NetworkNamespace): VpnTunnel {
  let isUp = false;

  function readPeerField(field: string): number[] {
    const line = namespace.runProgram(['wg', 'show', namespace.name, field]);
    return line.split('\t').slice(1).map(Number);
  }

  function readStatistics(): TunnelStatistics | null {
    if (!isUp) return null;
    const [bytesIn = 0, bytesOut = 0] = readPeerField('transfer');
    const [handshakeSeconds = 0] = readPeerField('latest-handshakes');
    return { bytesIn, bytesOut, lastHandshakeAtMs: handshakeSeconds * SECOND_MS };
  }

  return {
    generateKeyPair: async () => generateKeyPair(),
    getStatistics: async () => readStatistics(),

    async startTunnel(configuration) {
      await startInterface(namespace, configuration);
      isUp = true;
    },

    async stopTunnel() {
      const statistics = readStatistics();
      if (isUp) namespace.runIp(`link delete ${namespace.name}`);
      isUp = false;
      return statistics;
    },
  };
}
