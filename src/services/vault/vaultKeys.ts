import type { Bytes, CryptoKey, WebCrypto } from '../../types/crypto';
import type { VaultConfig } from '../../types/vault';
import { convertBytesToText, convertTextToBytes } from '../../utils/encoding';
import { createSalt, deriveSecretBytes, isEqualInConstantTime } from '../secrets/secretHashing';

/** Every derived key depends on it, so a new format must keep this value for existing files. */
export const FORMAT_VERSION = 1;
export const NONCE_LENGTH = 12;
const KEY_LENGTH = 32;

type WrappedKey = Pick<VaultConfig, 'salt' | 'passwordHash' | 'keyWrapped'>;

export function createMasterKeyBytes(crypto: WebCrypto): Bytes {
  return crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
}

export function importHkdfKey(crypto: WebCrypto, keyBytes: Bytes): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', keyBytes, { name: 'HKDF' }, false, ['deriveBits']);
}

async function deriveBytes(crypto: WebCrypto, key: CryptoKey, salt: Bytes, label: string) {
  const info = convertTextToBytes(`quillon-vault/${FORMAT_VERSION}/${label}`, 'utf8');
  const parameters = { name: 'HKDF', hash: 'SHA-256', salt, info } as const;
  return new Uint8Array(await crypto.subtle.deriveBits(parameters, key, KEY_LENGTH * 8));
}

export async function deriveAesKey(crypto: WebCrypto, key: CryptoKey, salt: Bytes, label: string) {
  const keyBytes = await deriveBytes(crypto, key, salt, label);
  return crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
    'encrypt',
    'decrypt',
  ]);
}

/** HKDF makes the two results independent, so `passwordHash` does not reveal `wrappingKey`. */
async function derivePasswordKeys(crypto: WebCrypto, password: string, salt: Bytes) {
  const passwordKey = await importHkdfKey(crypto, await deriveSecretBytes(crypto, password, salt));
  return {
    passwordHash: await deriveBytes(crypto, passwordKey, salt, 'password-hash'),
    wrappingKey: await deriveAesKey(crypto, passwordKey, salt, 'wrapping-key'),
  };
}

export async function wrapMasterKey(
  crypto: WebCrypto,
  masterKeyBytes: Bytes,
  password: string,
): Promise<WrappedKey> {
  const salt = createSalt(crypto);
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
  const { passwordHash, wrappingKey } = await derivePasswordKeys(crypto, password, salt);
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    wrappingKey,
    masterKeyBytes,
  );
  return {
    salt: convertBytesToText(salt, 'base64'),
    passwordHash: convertBytesToText(passwordHash, 'base64'),
    keyWrapped: convertBytesToText(Uint8Array.of(...iv, ...new Uint8Array(ciphertext)), 'base64'),
  };
}

/** Resolves with null for a wrong password. Rejects if the password is right and `keyWrapped` is damaged. */
export async function unwrapMasterKey(
  crypto: WebCrypto,
  wrappedKey: WrappedKey,
  password: string,
): Promise<Bytes | null> {
  const salt = convertTextToBytes(wrappedKey.salt, 'base64');
  const keyWrapped = convertTextToBytes(wrappedKey.keyWrapped, 'base64');
  const { passwordHash, wrappingKey } = await derivePasswordKeys(crypto, password, salt);
  const parameters = { name: 'AES-GCM', iv: keyWrapped.slice(0, NONCE_LENGTH) } as const;
  try {
    return new Uint8Array(
      await crypto.subtle.decrypt(parameters, wrappingKey, keyWrapped.slice(NONCE_LENGTH)),
    );
  } catch (error) {
    // The hash is checked last, so that a damaged hash does not reject the right password.
    const storedHash = convertTextToBytes(wrappedKey.passwordHash, 'base64');
    if (isEqualInConstantTime(storedHash, passwordHash)) throw error;
    return null;
  }
}
