import fc from 'fast-check';
import { randomBytes, webcrypto } from 'node:crypto';
import {
  CHUNK_SIZE,
  collectBytes,
  createMemoryReader,
  createMemorySource,
  readAllChunks,
} from '../../../src/services/vault/chunkSources';
import {
  createVaultCipher,
  DamagedStreamError,
} from '../../../src/services/vault/createVaultCipher';
import type { WebCrypto } from '../../../src/types/crypto';

const HEADER_LENGTH = 37;
const ENCRYPTED_CHUNK_SIZE = CHUNK_SIZE + 16;
const STREAM_NAME = 'first.photo';

const createCipher = () => createVaultCipher(webcrypto as WebCrypto, new Uint8Array(32).fill(7));

async function encryptBytes(plaintext: Buffer): Promise<Buffer> {
  const cipher = await createCipher();
  const source = createMemorySource(new Uint8Array(plaintext));
  return Buffer.from(await collectBytes(write => cipher.encryptStream(STREAM_NAME, source, write)));
}

async function decryptBytes(stream: Buffer, streamName = STREAM_NAME): Promise<Buffer> {
  const readRange = createMemoryReader(new Uint8Array(stream));
  const source = await (await createCipher()).openStream(streamName, stream.length, readRange);
  return Buffer.from(await readAllChunks(source));
}

function getChunk(stream: Buffer, index: number): Buffer {
  const offset = HEADER_LENGTH + index * ENCRYPTED_CHUNK_SIZE;
  return stream.subarray(offset, offset + ENCRYPTED_CHUNK_SIZE);
}

it.each([0, 1, CHUNK_SIZE - 1, CHUNK_SIZE, CHUNK_SIZE + 1, 3 * CHUNK_SIZE])(
  'decrypts %i bytes to the plaintext',
  async byteCount => {
    const plaintext = randomBytes(byteCount);

    const decrypted = await decryptBytes(await encryptBytes(plaintext));

    expect(decrypted.equals(plaintext)).toBe(true);
  },
);

it('encrypts the same plaintext differently each time', async () => {
  const plaintext = randomBytes(64);

  const [first, second] = [await encryptBytes(plaintext), await encryptBytes(plaintext)];

  expect(getChunk(first, 0)).not.toEqual(getChunk(second, 0));
});

it.each([
  ['truncation at a chunk boundary', [0, 1]],
  ['truncation to the header', []],
  ['reordered chunks', [1, 0, 2]],
  ['a removed chunk', [0, 2]],
  ['a repeated chunk', [0, 1, 2, 2]],
])('detects %s', async (_description, chunkIndexes) => {
  const stream = await encryptBytes(randomBytes(3 * CHUNK_SIZE));

  const chunks = chunkIndexes.map(index => getChunk(stream, index));
  const alteredStream = Buffer.concat([stream.subarray(0, HEADER_LENGTH), ...chunks]);

  await expect(decryptBytes(alteredStream)).rejects.toThrow(DamagedStreamError);
});

it.each([1, 16, 17])('detects %i bytes appended to a full chunk', async byteCount => {
  const stream = await encryptBytes(randomBytes(CHUNK_SIZE));

  const alteredStream = Buffer.concat([stream, Buffer.alloc(byteCount)]);

  await expect(decryptBytes(alteredStream)).rejects.toThrow(DamagedStreamError);
});

it('detects a chunk from another stream', async () => {
  const stream = await encryptBytes(randomBytes(2 * CHUNK_SIZE));
  const otherStream = await encryptBytes(randomBytes(2 * CHUNK_SIZE));

  stream.set(getChunk(otherStream, 0), HEADER_LENGTH);

  await expect(decryptBytes(stream)).rejects.toThrow(DamagedStreamError);
});

it.each(['second.photo', 'first.thumb'])('detects a stream that was moved to %s', async name => {
  const stream = await encryptBytes(randomBytes(64));

  await expect(decryptBytes(stream, name)).rejects.toThrow(DamagedStreamError);
});

it('detects any altered byte', async () => {
  const stream = await encryptBytes(randomBytes(20));
  const offsets = fc.nat(stream.length - 1);

  const property = fc.asyncProperty(
    offsets,
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const alteredStream = Buffer.from(stream);
      alteredStream.writeUInt8(stream.readUInt8(offset) ^ mask, offset);
      await expect(decryptBytes(alteredStream)).rejects.toThrow(DamagedStreamError);
    },
  );

  await fc.assert(property, { seed: 7 });
});
