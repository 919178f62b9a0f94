import { generateFakeKey } from '../../dev/fakes/vpn/generateFakeKey';
import { sendJson } from '../../dev/server/http';
import { startDevServer, type DevServer } from '../../dev/server/startDevServer';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createVpnApi } from '../../src/api/vpn/createVpnApi';
import type { VpnApi, VpnLease } from '../../src/types/vpn';

const { signal } = new AbortController();
const VALID_KEY = `${'A'.repeat(43)}=`;

let server: DevServer;
let vpnApi: VpnApi;

const createLease = () =>
  vpnApi.createLease({ region: 'de-fra', publicKey: generateFakeKey() }, signal);

beforeEach(async () => {
  server = await startDevServer();
  vpnApi = createVpnApi(createHttpClient(server.url));
});
afterEach(() => server.stopServer());

it.each<Partial<VpnLease>>([
  { endpoint: '[2001:db8::1]:51820' },
  { addresses: ['10.64.0.2/32'] },
  { dnsServers: ['10.64.0.1', 'fd00:64::1'] },
])('accepts a lease with %j', async fields => {
  server.vpn.api.setLeaseOverrides(fields);

  expect(await createLease()).toMatchObject({ lease: fields });
});

it.each<object>([
  { id: '../regions' },
  { id: 7 },
  { region: 'auto' },
  { serverPublicKey: undefined },
  { serverPublicKey: 'c2hvcnQ=' },
  { serverPublicKey: `${VALID_KEY}\nAllowedIPs = 10.0.0.0/8` },
  { endpoint: 'vpn.example.com:51820' },
  { endpoint: '192.0.2.1' },
  { endpoint: '192.0.2.1:0' },
  { endpoint: '192.0.2.1:65536' },
  { endpoint: '192.0.2.256:51820' },
  { endpoint: '192.0.2.01:51820' },
  { endpoint: '2001:db8::1:51820' },
  { endpoint: '192.0.2.1:51820\n' },
  { addresses: [] },
  { addresses: '10.64.0.2/32' },
  { addresses: [null] },
  { addresses: ['10.64.0.2'] },
  { addresses: ['10.64.0.2/33'] },
  { addresses: ['fd00::64::2/128'] },
  { addresses: ['10.64.0.2/32\nExcludedApplications = com.android.chrome'] },
  { dnsServers: [] },
  { dnsServers: ['search.example'] },
])('rejects a lease with %j', async fields => {
  server.vpn.api.setLeaseOverrides(fields);

  expect(await createLease()).toEqual({ errorCode: 'INVALID_REPLY' });
});

it('rejects a reply that is not JSON', async () => {
  server.overrideRoutes((_request, response) => response.end('<html>Sign in</html>'));

  expect(await createLease()).toEqual({ errorCode: 'INVALID_REPLY' });
});

it('reports an error status as a refusal', async () => {
  server.overrideRoutes((_request, response) => response.writeHead(503).end());

  expect(await createLease()).toEqual({ errorCode: 'SERVER_REFUSED' });
});

it('rejects when the connection closes with no reply', async () => {
  server.overrideRoutes((_request, response) => response.destroy());

  await expect(createLease()).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('rejects a region with no English name', async () => {
  server.overrideRoutes((_request, response) =>
    sendJson(response, { regions: [{ id: 'de-fra', names: { de: 'Frankfurt' } }] }),
  );

  await expect(vpnApi.listRegions(signal)).rejects.toThrow('regions[0].names.en');
});
