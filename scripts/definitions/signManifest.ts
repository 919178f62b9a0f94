import { encodeSignedFields } from '../../src/services/definitions/manifestSignature';
import type { Bytes } from '../../src/types/crypto';
import type { DefinitionsManifest, DefinitionsRelease } from '../../src/types/definitions';
import { convertBytesToText } from '../../src/utils/encoding';

/** `privateKey` is an Ed25519 key in PKCS #8 DER. */
export async function signManifest(
  release: DefinitionsRelease,
  privateKey: Bytes,
): Promise<DefinitionsManifest> {
  const fields = { ...release, fileName: `definitions-${release.version}.db` };
  const key = await crypto.subtle.importKey('pkcs8', privateKey, 'Ed25519', false, ['sign']);
  const signature = await crypto.subtle.sign('Ed25519', key, encodeSignedFields(fields));
  return { ...fields, signature: convertBytesToText(signature, 'base64') };
}
