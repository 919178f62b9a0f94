import {
  createSpeedTestClient,
  type TransferBytes,
} from '../../src/api/speedTest/createSpeedTestClient';

/** The most that one call of getRandomValues fills. It is twice deflate's window. */
const RANDOM_BLOCK_SIZE = 65_536;

function createRandomBody(byteCount: number): Blob {
  const block = new Blob([crypto.getRandomValues(new Uint8Array(RANDOM_BLOCK_SIZE))]);
  const blocks = Array<Blob>(Math.ceil(byteCount / RANDOM_BLOCK_SIZE)).fill(block);
  return new Blob(blocks).slice(0, byteCount, 'application/octet-stream');
}

const transferBytes: TransferBytes = async (url, uploadByteCount, signal) => {
  const upload = uploadByteCount > 0 && { method: 'POST', body: createRandomBody(uploadByteCount) };
  const response = await fetch(url, {
    ...upload,
    cache: 'no-store',
    credentials: 'omit',
    redirect: 'manual',
    signal,
  });
  let receivedByteCount = 0;
  await response.body?.pipeTo(
    new WritableStream<Uint8Array>({ write: chunk => void (receivedByteCount += chunk.length) }),
  );
  return { statusCode: response.status, receivedByteCount };
};

/** The production client for Node and the browser, with fetch in place of Transfer.kt. */
export function createFetchSpeedTestClient(apiUrl: string) {
  return createSpeedTestClient(apiUrl, transferBytes);
}
