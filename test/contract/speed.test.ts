import { deflateSync } from 'node:zlib';
import { createFetchSpeedTestClient } from '../../dev/server/createFetchSpeedTestClient';
import { ENDPOINTS } from '../../src/api/endpoints';
import { MAX_REQUEST_BYTES } from '../../src/services/speedTest/measureThroughput';
import { createRequestSignal, setUpContractServer } from './setUpContractServer';

const SAMPLE_BYTES = 100_000;

const server = setUpContractServer();
const createClient = () => createFetchSpeedTestClient(server.getUrl());

describe('GET /v1/speed/ping', () => {
  it('answers 204 with no redirect', async () => {
    expect((await server.fetchPath(ENDPOINTS.speedPing)).status).toBe(204);
  });

  it('forbids caching', async () => {
    const { headers } = await server.fetchPath(ENDPOINTS.speedPing);

    expect(headers.get('Cache-Control')).toContain('no-store');
  });
});

describe('GET /v1/speed/download', () => {
  async function downloadBytes(byteCount: number) {
    const response = await server.fetchPath(`${ENDPOINTS.speedDownload}?bytes=${byteCount}`);
    const { status, headers } = response;
    return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
  }

  it.each([1, MAX_REQUEST_BYTES])('sends exactly %d bytes', async byteCount => {
    const { status, body } = await downloadBytes(byteCount);

    expect({ status, byteCount: body.length }).toEqual({ status: 200, byteCount });
  });

  it('sends incompressible bytes', async () => {
    const { body } = await downloadBytes(SAMPLE_BYTES);

    expect(deflateSync(body).length).toBeGreaterThanOrEqual(SAMPLE_BYTES);
  });

  it('forbids caching', async () => {
    const { headers } = await downloadBytes(SAMPLE_BYTES);

    expect(headers.get('Cache-Control')).toContain('no-store');
  });

  it('refuses more than the limit with status 400', async () => {
    expect((await downloadBytes(MAX_REQUEST_BYTES + 1)).status).toBe(400);
  });
});

describe('POST /v1/speed/upload', () => {
  it.each([1, MAX_REQUEST_BYTES])('accepts %d bytes', async byteCount => {
    const upload = createClient().uploadBytes(byteCount, createRequestSignal());

    await expect(upload).resolves.toBeUndefined();
  });
});
