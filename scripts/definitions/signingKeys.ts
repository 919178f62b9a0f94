import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  type KeyObject,
} from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

export function createSigningKey(keyPath: string): KeyObject {
  if (existsSync(keyPath)) throw new Error(`${keyPath}: exists, and a key is never overwritten`);
  const { privateKey } = generateKeyPairSync('ed25519');
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }), { mode: 0o600 });
  return privateKey;
}

export function readSigningKey(keyPath: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(keyPath));
    if (key.asymmetricKeyType !== 'ed25519') throw new Error(`got ${key.asymmetricKeyType}`);
    return key;
  } catch (error) {
    throw new Error(
      `${keyPath}: expected an unencrypted Ed25519 private key in PEM (${(error as Error).message})`,
      { cause: error },
    );
  }
}

/** Returns the build setting with which an app accepts what `privateKey` signs. */
export function formatPublicKeySetting(privateKey: KeyObject): string {
  const { x: rawKey = '' } = createPublicKey(privateKey).export({ format: 'jwk' });
  return `QUILLON_DEFINITIONS_PUBLIC_KEY=${Buffer.from(rawKey, 'base64url').toString('base64')}`;
}
