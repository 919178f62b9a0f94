import type { Bytes } from '../../types/crypto';
import { sumBy } from '../../utils/collections';

/** Part of the file format. AES-GCM runs on the JavaScript thread, so a chunk must fit in a frame. */
export const CHUNK_SIZE = 256 * 1024;

/** The result is shorter than `length` only at the end of the content. */
export type ReadRange = (offset: number, length: number) => Promise<Bytes>;

export type WriteBytes = (bytes: Bytes) => Promise<unknown> | unknown;

/** Plaintext that is read one chunk at a time, so that memory use does not depend on its size. */
export interface ChunkSource {
  sizeBytes: number;
  readChunk(index: number): Promise<Bytes>;
}

/** Empty content has one empty chunk. */
export function getChunkCount(sizeBytes: number): number {
  return Math.max(1, Math.ceil(sizeBytes / CHUNK_SIZE));
}

export function createChunkSource(sizeBytes: number, readRange: ReadRange): ChunkSource {
  return {
    sizeBytes,
    async readChunk(index) {
      const offset = index * CHUNK_SIZE;
      const expectedLength = Math.min(CHUNK_SIZE, sizeBytes - offset);
      const isLast = index === getChunkCount(sizeBytes) - 1;
      // The extra byte detects content that is longer than sizeBytes, which MediaStore can understate.
      const chunk = await readRange(offset, isLast ? expectedLength + 1 : expectedLength);
      if (chunk.length !== expectedLength)
        throw new Error(`chunk ${index} must have ${expectedLength} bytes, got ${chunk.length}`);
      return chunk;
    },
  };
}

export function createMemoryReader(bytes: Bytes): ReadRange {
  return async (offset, length) => bytes.slice(offset, offset + length);
}

export function createMemorySource(bytes: Bytes): ChunkSource {
  return createChunkSource(bytes.length, createMemoryReader(bytes));
}

export async function copyChunks(source: ChunkSource, writeBytes: WriteBytes) {
  for (let index = 0; index < getChunkCount(source.sizeBytes); index += 1)
    await writeBytes(await source.readChunk(index));
}

/** Returns everything that `produceBytes` writes, as one array. */
export async function collectBytes(
  produceBytes: (writeBytes: WriteBytes) => Promise<void>,
): Promise<Bytes> {
  const parts: Bytes[] = [];
  await produceBytes(part => parts.push(part));
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function readAllChunks(source: ChunkSource): Promise<Bytes> {
  return collectBytes(writeBytes => copyChunks(source, writeBytes));
}

/** True if `copy` equals `original`, except for at most `maxZeroedCount` bytes that are 0 in `copy`. */
export async function hasSameContent(
  original: ChunkSource,
  copy: ChunkSource,
  maxZeroedCount = 0,
): Promise<boolean> {
  if (original.sizeBytes !== copy.sizeBytes) return false;
  let zeroedCount = 0;
  for (let index = 0; index < getChunkCount(original.sizeBytes); index += 1) {
    const originalChunk = await original.readChunk(index);
    const copyChunk = await copy.readChunk(index);
    const { length } = originalChunk;
    for (let offset = 0; offset < length; offset += 1) {
      if (originalChunk[offset] === copyChunk[offset]) continue;
      zeroedCount += 1;
      if (copyChunk[offset] !== 0 || zeroedCount > maxZeroedCount) return false;
    }
  }
  return true;
}
