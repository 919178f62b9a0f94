import type { VpnLease } from '../../types/vpn';

/** The smallest MTU that IPv6 allows, so packets fit through any mobile network. */
const MTU_BYTES = 1280;
/** Without a keepalive an idle tunnel starts no handshake, and could not be told from a dead one. */
const KEEPALIVE_SECONDS = 25;

/** Returns a wg-quick configuration. The routes are fixed: a server cannot exclude any traffic. */
export function buildTunnelConfiguration(privateKey: string, lease: VpnLease): string {
  return [
    '[Interface]',
    `PrivateKey = ${privateKey}`,
    `Address = ${lease.addresses.join(', ')}`,
    `DNS = ${lease.dnsServers.join(', ')}`,
    `MTU = ${MTU_BYTES}`,
    '[Peer]',
    `PublicKey = ${lease.serverPublicKey}`,
    `Endpoint = ${lease.endpoint}`,
    'AllowedIPs = 0.0.0.0/0, ::/0',
    `PersistentKeepalive = ${KEEPALIVE_SECONDS}`,
    '',
  ].join('\n');
}
