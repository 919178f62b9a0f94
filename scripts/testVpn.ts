/**
 * Connects the app's VPN service to dev/server and to a real WireGuard peer, and sends traffic.
 * Each end is wireguard-go in a network namespace of its own. Needs Linux and root.
 */
import assert from 'node:assert/strict';
import { webcrypto } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createFakePhone } from '../dev/fakes/createFakePhone';
import { installQuillon } from '../dev/fakes/installQuillon';
import { startDevServer } from '../dev/server/startDevServer';
import { createHttpClient } from '../src/api/createHttpClient';
import { createVpnApi } from '../src/api/vpn/createVpnApi';
import type { WebCrypto } from '../src/types/crypto';
import type { VpnApi, VpnRemoteDependencies } from '../src/types/vpn';
import { runCommand } from './runCommand';
import { createNamespaceTunnel } from './vpn/createNamespaceTunnel';
import { createLinkedNamespaces, type NetworkNamespace } from './vpn/networkNamespaces';
import { CLIENT_ADDRESSES, ECHO_ADDRESSES, requestEcho, startVpnPeer } from './vpn/vpnPeer';

const TIMEOUT_MS = 90_000;

async function startVpnService(overrides: VpnRemoteDependencies) {
  const phone = createFakePhone({ sqlJs: await initSqlJs(), crypto: webcrypto as WebCrypto });
  phone.permissionGateway.setGranted('vpn', true);
  installQuillon(phone, overrides);
  return (await phone.appProcess.getServices()).vpn;
}

function assertTrafficUsesTunnel(client: NetworkNamespace) {
  const cases = [
    ['IPv4', ECHO_ADDRESSES.ipv4, CLIENT_ADDRESSES.ipv4],
    ['IPv6', ECHO_ADDRESSES.ipv6, CLIENT_ADDRESSES.ipv6],
    ['DNS', ECHO_ADDRESSES.dns, CLIENT_ADDRESSES.ipv4],
  ] as const;
  for (const [name, address, expectedSource] of cases) {
    assert.equal(requestEcho(client, address), expectedSource);
    console.log(`ok: ${name} traffic to ${address} arrives from ${expectedSource}`);
  }
}

async function testVpn() {
  const namespaces = createLinkedNamespaces();
  const peer = await startVpnPeer(namespaces.server);
  const server = await startDevServer();
  server.vpn.api.setLeaseOverrides(peer.leaseFields);
  const httpApi = createVpnApi(createHttpClient(server.url));
  const vpnApi: VpnApi = {
    ...httpApi,
    createLease(request, signal) {
      peer.addClient(request.publicKey);
      return httpApi.createLease(request, signal);
    },
  };

  try {
    const vpnTunnel = createNamespaceTunnel(namespaces.client);
    const vpn = await startVpnService({ vpnApi, vpnTunnel });
    assert.equal(requestEcho(namespaces.client, ECHO_ADDRESSES.ipv4), 'ENETUNREACH');

    await vpn.connect('de-fra');
    assert.equal(vpn.getState().state, 'connected', JSON.stringify(vpn.getState()));
    console.log('ok: the handshake completes');

    const bytesInAtHandshake = (await vpnTunnel.getStatistics())!.bytesIn;
    assertTrafficUsesTunnel(namespaces.client);
    await vpn.refreshState();
    const state = vpn.getState();
    assert(state.state === 'connected' && state.bytesIn > bytesInAtHandshake);
    console.log(`ok: the state has bytesIn=${state.bytesIn} and bytesOut=${state.bytesOut}`);

    await vpn.disconnect();
    assert.equal(requestEcho(namespaces.client, ECHO_ADDRESSES.ipv4), 'ENETUNREACH');
    console.log('ok: disconnect removes the tunnel');
  } finally {
    await server.stopServer();
  }
}

// Each of these ends in the `exit` event, which removes the namespaces.
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.once(signalName, () => process.exit(1));
setTimeout(() => assert.fail(`no result within timeoutMs=${TIMEOUT_MS}`), TIMEOUT_MS).unref();

runCommand(testVpn);
