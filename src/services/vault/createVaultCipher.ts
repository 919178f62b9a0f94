import type { AesGcmParameters, Bytes, WebCrypto } from '../../types/crypto';
import { convertTextToBytes } from '../../utils/encoding';
import {
  CHUNK_SIZE,
  getChunkCount,
  type ChunkSource,
  type ReadRange,
  type WriteBytes,
} from './chunkSources';
import { deriveAesKey, FORMAT_VERSION, importHkdfKey, NONCE_LENGTH } from './vaultKeys';

const SIGNATURE = Uint8Array.of(...convertTextToBytes('QVLT', 'latin1'), FORMAT_VERSION);
const SALT_LENGTH = 32;
const HEADER_LENGTH = SIGNATURE.length + SALT_LENGTH;
const TAG_LENGTH = 16;
const ENCRYPTED_CHUNK_SIZE = CHUNK_SIZE + TAG_LENGTH;

export class DamagedStreamError extends Error {
  override name = 'DamagedStreamError';
}

export function getPlaintextSize(streamSize: number): number {
  const bodySize = streamSize - HEADER_LENGTH;
  return Math.max(0, bodySize - Math.ceil(bodySize / ENCRYPTED_CHUNK_SIZE) * TAG_LENGTH);
}

/** The nonce binds a chunk to its position, which detects reordering and truncation. */
function getChunkParameters(header: Bytes, index: number, isLast: boolean): AesGcmParameters {
  const nonce = new DataView(new ArrayBuffer(NONCE_LENGTH));
  nonce.setUint32(NONCE_LENGTH - 5, index);
  nonce.setUint8(NONCE_LENGTH - 1, Number(isLast));
  return { name: 'AES-GCM', iv: new Uint8Array(nonce.buffer), additionalData: header };
}

export type VaultCipher = Awaited<ReturnType<typeof createVaultCipher>>;

/**
 * Holds the master key, and implements the encrypted stream of docs/vault-format.md.
 * A stream's key depends on `streamName`, so one stream cannot replace another.
 */
export async function createVaultCipher(crypto: WebCrypto, masterKeyBytes: Bytes) {
  const masterKey = await importHkdfKey(crypto, masterKeyBytes);
  const deriveStreamKey = (header: Bytes, streamName: string) =>
    deriveAesKey(crypto, masterKey, header.slice(SIGNATURE.length), `stream/${streamName}`);

  return {
    async encryptStream(streamName: string, source: ChunkSource, writeBytes: WriteBytes) {
      const salt = crypto.getRandomValues(new Uint8Array(SALT_LENGTH));
      const header = Uint8Array.of(...SIGNATURE, ...salt);
      const key = await deriveStreamKey(header, streamName);
      const chunkCount = getChunkCount(source.sizeBytes);
      await writeBytes(header);
      for (let index = 0; index < chunkCount; index += 1) {
        const parameters = getChunkParameters(header, index, index === chunkCount - 1);
        const plaintext = await source.readChunk(index);
        await writeBytes(new Uint8Array(await crypto.subtle.encrypt(parameters, key, plaintext)));
      }
    },

    /** `readChunk` of the result rejects with DamagedStreamError if authentication fails. */
    async openStream(
      streamName: string,
      streamSize: number,
      readRange: ReadRange,
    ): Promise<ChunkSource> {
      const sizeBytes = getPlaintextSize(streamSize);
      const chunkCount = getChunkCount(sizeBytes);
      if (streamSize !== HEADER_LENGTH + sizeBytes + chunkCount * TAG_LENGTH)
        throw new DamagedStreamError(`streamSize=${streamSize} ends inside the header or a tag`);
      const header = await readRange(0, HEADER_LENGTH);
      const key = await deriveStreamKey(header, streamName);

      async function readChunk(index: number) {
        const offset = HEADER_LENGTH + index * ENCRYPTED_CHUNK_SIZE;
        const ciphertext = await readRange(offset, ENCRYPTED_CHUNK_SIZE);
        const parameters = getChunkParameters(header, index, index === chunkCount - 1);
        try {
          return new Uint8Array(await crypto.subtle.decrypt(parameters, key, ciphertext));
        } catch {
          throw new DamagedStreamError(`chunk ${index} of ${chunkCount} failed authentication`);
        }
      }

      return { sizeBytes, readChunk };
    },
  };
}
