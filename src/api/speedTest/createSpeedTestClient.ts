import type { SpeedTestClient } from '../../types/speedTest';
import { ENDPOINTS } from '../endpoints';

/**
 * Sends a POST of `uploadByteCount` random bytes, or a GET if that is 0, and discards the reply's
 * body as it arrives. It uses no cache, compression or cookies, and follows no redirect.
 */
export type TransferBytes = (
  url: string,
  uploadByteCount: number,
  signal: AbortSignal,
) => Promise<{ statusCode: number; receivedByteCount: number }>;

export function createSpeedTestClient(
  apiUrl: string,
  transferBytes: TransferBytes,
): SpeedTestClient {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  async function sendRequest(path: string, uploadByteCount: number, signal: AbortSignal) {
    const reply = await transferBytes(baseUrl + path, uploadByteCount, signal);
    if (reply.statusCode !== 200 && reply.statusCode !== 204)
      throw new Error(`statusCode must be 200 or 204, got ${reply.statusCode}`);
    return reply.receivedByteCount;
  }

  /** A body of another length is a truncated transfer, or the page of a proxy or a captive portal. */
  function assertByteCount(receivedByteCount: number, expectedByteCount: number) {
    if (receivedByteCount !== expectedByteCount)
      throw new Error(`receivedByteCount must be ${expectedByteCount}, got ${receivedByteCount}`);
  }

  return {
    async sendPing(signal) {
      assertByteCount(await sendRequest(ENDPOINTS.speedPing, 0, signal), 0);
    },

    async downloadBytes(byteCount, signal) {
      const path = `${ENDPOINTS.speedDownload}?bytes=${byteCount}`;
      assertByteCount(await sendRequest(path, 0, signal), byteCount);
    },

    async uploadBytes(byteCount, signal) {
      assertByteCount(await sendRequest(ENDPOINTS.speedUpload, byteCount, signal), 0);
    },
  };
}
