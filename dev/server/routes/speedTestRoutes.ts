import { randomBytes } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { number } from 'yup';
import { ENDPOINTS } from '../../../src/api/endpoints';
import { MAX_REQUEST_BYTES } from '../../../src/services/speedTest/measureThroughput';
import { createThrottle } from '../../fakes/speedTest/createThrottle';
import { getCloseSignal, type Route } from '../http';

const BURST_MS = 50;
const RANDOM_BLOCK = randomBytes(256 * 1024);
const UNCACHED = { 'Cache-Control': 'no-store, no-transform' };

const byteCountSchema = number().label('bytes').integer().min(1).max(MAX_REQUEST_BYTES).required();

export function createSpeedTestRoutes() {
  let limitMbps = Infinity;
  const downlink = createThrottle(() => limitMbps, BURST_MS);
  const uplink = createThrottle(() => limitMbps, BURST_MS);

  async function* generateBody(byteCount: number, signal: AbortSignal) {
    for (let offset = 0; offset < byteCount; offset += RANDOM_BLOCK.length) {
      const chunk = RANDOM_BLOCK.subarray(0, byteCount - offset);
      await downlink.passBytes(chunk.length, signal);
      yield chunk;
    }
  }

  const routes: Route[] = [
    {
      method: 'GET',
      path: ENDPOINTS.speedPing,
      handleRequest: (_request, response) => response.writeHead(204, UNCACHED).end(),
    },
    {
      method: 'GET',
      path: ENDPOINTS.speedDownload,
      async handleRequest(_request, response, url) {
        const byteCount = byteCountSchema.validateSync(url.searchParams.get('bytes'));
        response.writeHead(200, {
          ...UNCACHED,
          'Content-Type': 'application/octet-stream',
          'Content-Length': byteCount,
        });
        await pipeline(generateBody(byteCount, getCloseSignal(response)), response);
      },
    },
    {
      method: 'POST',
      path: ENDPOINTS.speedUpload,
      async handleRequest(request, response) {
        byteCountSchema.validateSync(request.headers['content-length']);
        const signal = getCloseSignal(response);
        for await (const chunk of request) await uplink.passBytes(chunk.length, signal);
        response.writeHead(204, UNCACHED).end();
      },
    },
  ];

  return {
    routes,
    /** Limits each direction, across all connections. */
    setLimitMbps: (mbps: number) => void (limitMbps = mbps),
  };
}
