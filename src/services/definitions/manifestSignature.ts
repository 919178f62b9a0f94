import type { Bytes, WebCrypto } from '../../types/crypto';
import type { DefinitionsManifest } from '../../types/definitions';
import { convertTextToBytes } from '../../utils/encoding';

const ED25519 = { name: 'Ed25519' } as const;
// Keeps a signature that the same key made for another purpose from being valid here.
const SIGNATURE_CONTEXT = 'quillon-definitions-v1';

/** Returns the message that a manifest's signature covers: every other field, one a line. */
export function encodeSignedFields(fields: Omit<DefinitionsManifest, 'signature'>): Bytes {
  const { version, fileName, sizeBytes, sha256 } = fields;
  const lines = [SIGNATURE_CONTEXT, version, fileName, sizeBytes, sha256];
  return convertTextToBytes(lines.join('\n'), 'utf8');
}

export async function verifyManifest(
  { subtle }: WebCrypto,
  manifest: DefinitionsManifest,
  publicKey: string,
): Promise<boolean> {
  const keyBytes = convertTextToBytes(publicKey, 'base64');
  const key = await subtle.importKey('raw', keyBytes, ED25519, true, ['verify']);
  const signature = convertTextToBytes(manifest.signature, 'base64');
  return subtle.verify(ED25519, key, signature, encodeSignedFields(manifest));
}
