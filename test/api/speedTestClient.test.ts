import { deflateSync } from 'node:zlib';
import { createFetchSpeedTestClient } from '../../dev/server/createFetchSpeedTestClient';
import { startDevServer, type DevServer } from '../../dev/server/startDevServer';
import { ENDPOINTS } from '../../src/api/endpoints';
import type { SpeedTestClient } from '../../src/types/speedTest';

const { signal } = new AbortController();
let server: DevServer;
let client: SpeedTestClient;

beforeEach(async () => {
  server = await startDevServer();
  client = createFetchSpeedTestClient(`${server.url}/`);
});
afterEach(() => server.stopServer());

describe.each([
  ['a ping', () => client.sendPing(signal)],
  ['a download', () => client.downloadBytes(600_001, signal)],
  ['an upload', () => client.uploadBytes(70_001, signal)],
])('%s', (_name, sendRequest) => {
  it('completes against dev/server', async () => {
    await expect(sendRequest()).resolves.toBeUndefined();
  });

  it.each([302, 503])('rejects status %d', async statusCode => {
    server.overrideRoutes((request, response) =>
      request.resume().on('end', () => response.writeHead(statusCode, { Location: '/' }).end()),
    );

    await expect(sendRequest()).rejects.toThrow(`statusCode must be 200 or 204, got ${statusCode}`);
  });

  it('rejects a sign-in page with status 200', async () => {
    server.overrideRoutes((request, response) =>
      request.resume().on('end', () => response.end('<h1>Sign in</h1>')),
    );

    await expect(sendRequest()).rejects.toThrow('receivedByteCount must be');
  });
});

it('downloads uncached, incompressible bytes', async () => {
  const response = await fetch(`${server.url}${ENDPOINTS.speedDownload}?bytes=600000`);

  expect(response.headers.get('Cache-Control')).toContain('no-store');
  expect(deflateSync(Buffer.from(await response.arrayBuffer())).length).toBeGreaterThan(600_000);
});

it.each([0, 1.5, 25_000_001])('is refused a download of %d bytes', async byteCount => {
  await expect(client.downloadBytes(byteCount, signal)).rejects.toThrow('got 400');
});
