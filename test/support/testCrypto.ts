import { createHash, webcrypto } from 'node:crypto';
import type { WebCrypto } from '../../src/types/crypto';

const { subtle } = webcrypto as WebCrypto;

/**
 * Node's WebCrypto, with `digest` on the calling thread as in react-native-quick-crypto.
 * Node's own runs on the thread pool, which `flushPromises` does not wait for.
 */
export const testCrypto: WebCrypto = {
  randomUUID: () => webcrypto.randomUUID(),
  getRandomValues: bytes => webcrypto.getRandomValues(bytes),
  subtle: {
    digest: async (_algorithm, data) =>
      new Uint8Array(createHash('sha256').update(data).digest()).buffer,
    importKey: subtle.importKey.bind(subtle),
    deriveBits: subtle.deriveBits.bind(subtle),
    encrypt: subtle.encrypt.bind(subtle),
    decrypt: subtle.decrypt.bind(subtle),
    verify: subtle.verify.bind(subtle),
  },
};
