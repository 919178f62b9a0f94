import type { Unsubscribe } from './common';
import type { Language } from './settings';

/** Asks the server to choose the region. */
export const AUTOMATIC_REGION = 'auto';

export interface VpnRegion {
  id: string;
  names: { en: string } & Partial<Record<Language, string>>;
}

/** The app or the server failed. The state becomes `error`. */
export type VpnErrorCode =
  | 'PERMISSION_DENIED'
  | 'OFFLINE'
  | 'SERVER_TIMEOUT'
  | 'SERVER_REFUSED'
  | 'INVALID_REPLY'
  | 'TUNNEL_FAILED'
  | 'HANDSHAKE_TIMEOUT'
  | 'CONNECTION_LOST';

/** Android revoked the VPN or ended the process. The state becomes `disconnected`. */
type VpnDropCode = 'REVOKED' | 'INTERRUPTED';

/** Why a session ended without a request from the user. */
export type VpnEndCode = VpnErrorCode | VpnDropCode;

export interface VpnSession {
  id: string;
  region: string;
  state: VpnState['state'];
  requestedAt: string;
  /** The time of the first handshake. Null if there was none. */
  startedAt: string | null;
  durationMs: number;
  bytesIn: number;
  bytesOut: number;
  errorCode: VpnEndCode | null;
  /** Set while the server holds a lease for this session. */
  leaseId: string | null;
}

export type VpnState =
  | { state: 'disconnected'; dropCode: VpnDropCode | null }
  | { state: 'connecting'; region: string; isReconnecting: boolean }
  | { state: 'connected'; region: string; durationMs: number; bytesIn: number; bytesOut: number }
  | { state: 'error'; errorCode: VpnErrorCode };

export interface VpnService {
  /** Resolves when the attempt has ended. Its outcome is in the state. */
  connect(region: string): Promise<void>;
  disconnect(): Promise<void>;
  getState(): VpnState;
  subscribe(listener: (state: VpnState) => void): Unsubscribe;
}

/** The server's half of a session: its WireGuard peer, and the addresses that it assigned. */
export interface VpnLease {
  id: string;
  region: string;
  serverPublicKey: string;
  /** An IP address and a port. */
  endpoint: string;
  /** In CIDR notation. */
  addresses: string[];
  dnsServers: string[];
}

export interface VpnLeaseRequest {
  region: string;
  publicKey: string;
}

export type VpnLeaseResult =
  { lease: VpnLease } | { errorCode: Extract<VpnErrorCode, 'SERVER_REFUSED' | 'INVALID_REPLY'> };

/** Every returned field is validated. The caller sets the timeout. */
export interface VpnApi {
  listRegions(signal: AbortSignal): Promise<VpnRegion[]>;
  /** Rejects only if no reply arrives. It is idempotent for one `publicKey`. */
  createLease(request: VpnLeaseRequest, signal: AbortSignal): Promise<VpnLeaseResult>;
  deleteLease(leaseId: string, signal: AbortSignal): Promise<void>;
}

/** Curve25519 keys in base64. */
export interface VpnKeyPair {
  privateKey: string;
  publicKey: string;
}

export interface TunnelStatistics {
  bytesIn: number;
  bytesOut: number;
  /** Wall-clock time. Zero before the first handshake. */
  lastHandshakeAtMs: number;
}

/** The device's one WireGuard interface. Calls take effect in the order in which they are made. */
export interface VpnTunnel {
  generateKeyPair(): Promise<VpnKeyPair>;
  /** Resolves when the interface exists, which proves nothing about the peer. */
  startTunnel(wgQuickConfiguration: string): Promise<void>;
  /** Resolves with the final statistics, or null if the tunnel was already down. */
  stopTunnel(): Promise<TunnelStatistics | null>;
  /** Resolves with null if the tunnel is down. */
  getStatistics(): Promise<TunnelStatistics | null>;
}

export interface VpnRemoteDependencies {
  vpnApi: VpnApi;
  vpnTunnel: VpnTunnel;
}

/** Sent at intervals by the `vpn` monitor, and at once when Android stops the tunnel. */
export type VpnEvent = { type: 'vpnCheckDue' };
