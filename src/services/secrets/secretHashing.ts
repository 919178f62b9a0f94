import type { Bytes, WebCrypto } from '../../types/crypto';
import { convertBytesToText, convertTextToBytes } from '../../utils/encoding';

const PBKDF2_ITERATION_COUNT = 100_000;
const SALT_LENGTH = 16;
const DERIVED_BIT_COUNT = 256;

/** Both values are base64. */
interface HashedSecret {
  secretHash: string;
  salt: string;
}

export function createSalt(crypto: WebCrypto): Bytes {
  return crypto.getRandomValues(new Uint8Array(SALT_LENGTH));
}

/** PBKDF2-SHA-256 of `secret` in NFKC, because keyboards encode one character in different ways. */
export async function deriveSecretBytes(
  crypto: WebCrypto,
  secret: string,
  salt: Bytes,
): Promise<Bytes> {
  const secretBytes = convertTextToBytes(secret.normalize('NFKC'), 'utf8');
  const key = await crypto.subtle.importKey('raw', secretBytes, { name: 'PBKDF2' }, false, [
    'deriveBits',
  ]);
  const derivedBits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATION_COUNT },
    key,
    DERIVED_BIT_COUNT,
  );
  return new Uint8Array(derivedBits);
}

/** The running time depends only on the length of `expected`. */
export function isEqualInConstantTime(expected: Bytes, actual: Bytes): boolean {
  const difference = expected.reduce(
    (bits, byte, index) => bits | (byte ^ (actual[index] ?? 0)),
    expected.length ^ actual.length,
  );
  return difference === 0;
}

export async function hashSecret(crypto: WebCrypto, secret: string): Promise<HashedSecret> {
  const salt = createSalt(crypto);
  return {
    secretHash: convertBytesToText(await deriveSecretBytes(crypto, secret, salt), 'base64'),
    salt: convertBytesToText(salt, 'base64'),
  };
}

export async function verifySecret(
  crypto: WebCrypto,
  secret: string,
  { secretHash, salt }: HashedSecret,
): Promise<boolean> {
  const derivedBytes = await deriveSecretBytes(crypto, secret, convertTextToBytes(salt, 'base64'));
  return isEqualInConstantTime(convertTextToBytes(secretHash, 'base64'), derivedBytes);
}
