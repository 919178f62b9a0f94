import type { VpnLease } from '../../src/types/vpn';
import { SERVER_LINK_ADDRESS, type NetworkNamespace } from './networkNamespaces';
import { generateKeyPair, startInterface, waitUntil } from './wireGuard';

const LISTEN_PORT = 51820;
const ECHO_COMMAND = [process.execPath, 'scripts/vpn/udpEcho.mjs'];

export const CLIENT_ADDRESSES = { ipv4: '10.64.0.2', ipv6: 'fd00:64::2' };

/** Two hosts behind the peer, and its DNS server. The client's only route to them is the tunnel. */
export const ECHO_ADDRESSES = { ipv4: '198.51.100.7', ipv6: '2001:db8::7', dns: '10.64.0.1' };

/** Returns the source address that `address` saw, or the code of the error that sending gave. */
export function requestEcho(client: NetworkNamespace, address: string): string {
  return client.runProgram([...ECHO_COMMAND, 'request', address]);
}

export async function startVpnPeer(server: NetworkNamespace) {
  const { privateKey, publicKey } = generateKeyPair();
  const configuration = [
    '[Interface]',
    `PrivateKey = ${privateKey}`,
    `ListenPort = ${LISTEN_PORT}`,
    `Address = ${ECHO_ADDRESSES.dns}/24, fd00:64::1/64`,
  ];
  await startInterface(server, configuration.join('\n'));
  server.runIp(`address add ${ECHO_ADDRESSES.ipv4} dev lo`);
  server.runIp(`address add ${ECHO_ADDRESSES.ipv6} dev lo nodad`);

  const echoAddresses = Object.values(ECHO_ADDRESSES);
  server.spawnProgram([...ECHO_COMMAND, 'serve', ...echoAddresses]);
  await waitUntil(() => {
    const sockets = server.runProgram(['ss', '--udp', '--listening', '--numeric']);
    return echoAddresses.every(address => sockets.includes(address));
  });

  const leaseFields: Partial<VpnLease> = {
    serverPublicKey: publicKey,
    endpoint: `${SERVER_LINK_ADDRESS}:${LISTEN_PORT}`,
    addresses: [`${CLIENT_ADDRESSES.ipv4}/32`, `${CLIENT_ADDRESSES.ipv6}/128`],
    dnsServers: [ECHO_ADDRESSES.dns],
  };

  function addClient(clientKey: string) {
    const allowedIps = Object.values(CLIENT_ADDRESSES).join();
    server.runProgram(['wg', 'set', server.name, 'peer', clientKey, 'allowed-ips', allowedIps]);
  }

  return { leaseFields, addClient };
}
