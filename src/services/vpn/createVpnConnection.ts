import type { TunnelStatistics, VpnErrorCode, VpnSession } from '../../types/vpn';
import {
  runWithTimeout,
  throwIfAborted,
  TimeoutError,
  waitForDelay,
} from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { buildTunnelConfiguration } from './buildTunnelConfiguration';
import type { LeaseClient } from './createLeaseClient';
import { VpnError } from './VpnError';

const CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const POLL_INTERVAL_MS = 250;
/** WireGuard's Reject-After-Time. A live tunnel repeats its handshake after 120 s. */
const MAX_HANDSHAKE_AGE_MS = 180 * SECOND_MS;

export interface VpnConnectionDependencies extends Pick<
  ServiceContext,
  'clock' | 'connectivity' | 'diagnostics' | 'permissions' | 'vpnApi' | 'vpnTunnel'
> {
  leaseClient: LeaseClient;
}

export type VpnConnection = ReturnType<typeof createVpnConnection>;

/** Owns the lease and the tunnel of one session. After `closeTunnel`, it starts nothing more. */
export function createVpnConnection(
  dependencies: VpnConnectionDependencies,
  initialSession: VpnSession,
) {
  const { clock, connectivity, diagnostics, leaseClient, permissions, vpnApi, vpnTunnel } =
    dependencies;
  const closeController = new AbortController();
  let session = initialSession;
  let peerConfirmedAtUptimeMs = -Infinity;

  function updateCounters(statistics: TunnelStatistics | null) {
    const { bytesIn, bytesOut } = statistics ?? session;
    const { startedAt } = session;
    const durationMs = startedAt ? clock.getNow().getTime() - Date.parse(startedAt) : 0;
    session = { ...session, bytesIn, bytesOut, durationMs: Math.max(0, durationMs) };
  }

  async function readStatistics(signal: AbortSignal): Promise<TunnelStatistics> {
    const statistics = await vpnTunnel.getStatistics();
    throwIfAborted(signal);
    updateCounters(statistics);
    if (statistics === null) throw new VpnError('REVOKED');
    return statistics;
  }

  async function waitForPeer(
    hasReplied: (statistics: TunnelStatistics) => boolean,
    signal: AbortSignal,
  ) {
    while (!hasReplied(await readStatistics(signal))) await waitForDelay(POLL_INTERVAL_MS, signal);
    peerConfirmedAtUptimeMs = clock.getUptime().elapsedMs;
  }

  async function runWithinConnectTimeout(
    operation: (signal: AbortSignal) => Promise<void>,
    getTimeoutCode: () => VpnErrorCode,
  ) {
    try {
      await runWithTimeout(operation, CONNECT_TIMEOUT_MS, closeController.signal);
    } catch (error) {
      throw error instanceof TimeoutError ? new VpnError(getTimeoutCode()) : error;
    }
  }

  async function requestConfiguration(signal: AbortSignal): Promise<string> {
    const { privateKey, publicKey } = await vpnTunnel.generateKeyPair();
    throwIfAborted(signal);
    const lease = await leaseClient.acquireLease({ region: session.region, publicKey }, signal);
    if (signal.aborted) leaseClient.releaseLease(lease.id);
    throwIfAborted(signal);
    session = { ...session, region: lease.region, leaseId: lease.id };
    return buildTunnelConfiguration(privateKey, lease);
  }

  async function establishTunnel(signal: AbortSignal) {
    const configuration = await requestConfiguration(signal);
    throwIfAborted(signal);
    try {
      await vpnTunnel.startTunnel(configuration);
    } catch (error) {
      throw (await permissions.checkPermission('vpn')) ? error : new VpnError('REVOKED');
    }
    await waitForPeer(statistics => statistics.lastHandshakeAtMs > 0, signal);
    session = { ...session, startedAt: clock.getNow().toISOString() };
  }

  async function probePeer(signal: AbortSignal) {
    const { bytesIn } = await readStatistics(signal);
    // Keepalives pause in deep sleep. Any packet into the tunnel starts a handshake at once.
    vpnApi.listRegions(signal).catch(() => undefined);
    // WireGuard counts only authenticated packets, handshake replies included.
    await waitForPeer(statistics => statistics.bytesIn > bytesIn, signal);
  }

  return {
    requestedRegion: initialSession.region,
    getSession: () => session,

    async assertCanConnect() {
      if (!(await permissions.checkPermission('vpn'))) throw new VpnError('PERMISSION_DENIED');
      if ((await connectivity.getConnection()).type === 'none') throw new VpnError('OFFLINE');
    },

    /** Resolves after the first handshake. */
    openTunnel: () =>
      runWithinConnectTimeout(establishTunnel, () =>
        session.leaseId === null ? 'SERVER_TIMEOUT' : 'HANDSHAKE_TIMEOUT',
      ),

    /** Resolves when a peer whose handshake has expired replies again. */
    confirmPeer: () => runWithinConnectTimeout(probePeer, () => 'CONNECTION_LOST'),

    /** Updates the counters, and resolves with false if the last handshake has expired. */
    async checkHandshake(): Promise<boolean> {
      const { lastHandshakeAtMs } = await readStatistics(closeController.signal);
      const handshakeAgeMs = Math.abs(clock.getNow().getTime() - lastHandshakeAtMs);
      // After a change of the wall clock, handshakeAgeMs is wrong until the next handshake.
      const confirmationAgeMs = clock.getUptime().elapsedMs - peerConfirmedAtUptimeMs;
      return Math.min(handshakeAgeMs, confirmationAgeMs) <= MAX_HANDSHAKE_AGE_MS;
    },

    async closeTunnel() {
      closeController.abort();
      try {
        const statistics = await vpnTunnel.stopTunnel();
        if (statistics) updateCounters(statistics);
      } catch (error) {
        diagnostics.recordError('vpn.stopTunnel', error);
      }
      if (session.leaseId !== null) leaseClient.releaseLease(session.leaseId);
      session = { ...session, leaseId: null };
    },
  };
}
