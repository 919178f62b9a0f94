import type { Clock } from '../../../src/types/clock';
import type { TunnelStatistics } from '../../../src/types/vpn';
import { createEmitter } from '../../../src/utils/createEmitter';
import { SECOND_MS } from '../../../src/utils/units';
import { createFakeClock } from '../createFakeClock';
import { createPhoneState, type PhoneState } from '../createPhoneState';
import type { RemoteMode } from '../createRemoteBehavior';
import { generateFakeKey } from './generateFakeKey';

const REKEY_INTERVAL_MS = 120 * SECOND_MS;
const HANDSHAKE_DELAY_MS = 3 * SECOND_MS;
const HANDSHAKE_BYTES = { received: 92, sent: 148 };
const TRAFFIC_BYTES_PER_MS = { received: 127, sent: 8 };

interface FakeVpnTunnelOptions {
  phoneState?: PhoneState;
  clock?: Clock;
  isOnline?(): boolean;
  hasPermission?(): boolean;
}

interface RunningTunnel {
  configuration: string;
  statistics: TunnelStatistics;
  startedAtUptimeMs: number;
  updatedAtUptimeMs: number;
  nextHandshakeAtUptimeMs: number;
}

/**
 * WireGuard's backend and its peer. The peer answers, answers after 3 s (`delay`), or leaves the
 * tunnel up with no handshake (`drop`). In mode `refuse`, Android creates no interface.
 */
export function createFakeVpnTunnel({
  phoneState = createPhoneState(),
  clock = createFakeClock(phoneState),
  isOnline = () => true,
  hasPermission = () => true,
}: FakeVpnTunnelOptions = {}) {
  const state = phoneState.defineSection('vpnTunnel', { tunnel: null as RunningTunnel | null });
  const transitions = createEmitter<'started' | 'stopped' | 'revoked'>();
  let mode: RemoteMode = 'answer';

  function simulateTraffic(tunnel: RunningTunnel) {
    const { statistics } = tunnel;
    const uptimeMs = clock.getUptime().elapsedMs;
    const intervalMs = uptimeMs - tunnel.updatedAtUptimeMs;
    tunnel.updatedAtUptimeMs = uptimeMs;
    const isDelayed = mode === 'delay' && uptimeMs - tunnel.startedAtUptimeMs < HANDSHAKE_DELAY_MS;
    if (mode === 'drop' || isDelayed || !isOnline()) return;
    statistics.bytesIn += intervalMs * TRAFFIC_BYTES_PER_MS.received;
    statistics.bytesOut += intervalMs * TRAFFIC_BYTES_PER_MS.sent;
    if (uptimeMs < tunnel.nextHandshakeAtUptimeMs) return;
    tunnel.nextHandshakeAtUptimeMs = uptimeMs + REKEY_INTERVAL_MS;
    statistics.lastHandshakeAtMs = clock.getNow().getTime();
    statistics.bytesIn += HANDSHAKE_BYTES.received;
    statistics.bytesOut += HANDSHAKE_BYTES.sent;
  }

  function readStatistics(): TunnelStatistics | null {
    if (state.tunnel === null) return null;
    simulateTraffic(state.tunnel);
    return { ...state.tunnel.statistics };
  }

  function removeTunnel(transition: 'stopped' | 'revoked') {
    if (state.tunnel === null) return;
    state.tunnel = null;
    transitions.emit(transition);
  }

  return {
    generateKeyPair: async () => ({ privateKey: generateFakeKey(), publicKey: generateFakeKey() }),
    getStatistics: async () => readStatistics(),

    async startTunnel(configuration: string) {
      if (!hasPermission()) throw new Error('startTunnel failed: VPN_NOT_AUTHORIZED');
      if (mode === 'refuse') throw new Error('startTunnel failed: TUN_CREATION_ERROR');
      const uptimeMs = clock.getUptime().elapsedMs;
      state.tunnel = {
        configuration,
        statistics: { bytesIn: 0, bytesOut: 0, lastHandshakeAtMs: 0 },
        startedAtUptimeMs: uptimeMs,
        updatedAtUptimeMs: uptimeMs,
        nextHandshakeAtUptimeMs: uptimeMs,
      };
      transitions.emit('started');
    },

    async stopTunnel() {
      const statistics = readStatistics();
      removeTunnel('stopped');
      return statistics;
    },

    getMode: () => mode,
    setMode: (nextMode: RemoteMode) => void (mode = nextMode),
    isUp: () => state.tunnel !== null,
    getConfiguration: () => state.tunnel?.configuration ?? null,
    subscribe: transitions.subscribe,
    /** As when another VPN app starts, or the user disconnects in Android's Settings. */
    revokeTunnel: () => removeTunnel('revoked'),
  };
}
