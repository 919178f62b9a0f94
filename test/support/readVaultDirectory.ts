/** A reader for docs/vault-format.md. It must import nothing from src/. */
import { createDecipheriv, hkdfSync, pbkdf2Sync } from 'node:crypto';

const HEADER_LENGTH = 37;
const ENCRYPTED_CHUNK_LENGTH = 262_160;

function deriveKey(key: Buffer, salt: Buffer, label: string): Buffer {
  return Buffer.from(hkdfSync('sha256', key, salt, `quillon-vault/1/${label}`, 32));
}

export function decryptGcm(key: Buffer, nonce: Buffer, data: Buffer, aad?: Buffer): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: 16 });
  if (aad) decipher.setAAD(aad);
  decipher.setAuthTag(data.subarray(-16));
  return Buffer.concat([decipher.update(data.subarray(0, -16)), decipher.final()]);
}

function readMasterKey(keyFile: Buffer, password: string): Buffer {
  const fields = JSON.parse(keyFile.toString());
  if (fields.formatVersion !== 1)
    throw new Error(`formatVersion must be 1, got ${fields.formatVersion}`);
  const salt = Buffer.from(fields.salt, 'base64');
  const passwordKey = pbkdf2Sync(password.normalize('NFKC'), salt, 100_000, 32, 'sha256');
  if (deriveKey(passwordKey, salt, 'password-hash').toString('base64') !== fields.passwordHash)
    throw new Error('password does not match passwordHash');
  const keyWrapped = Buffer.from(fields.keyWrapped, 'base64');
  const wrappingKey = deriveKey(passwordKey, salt, 'wrapping-key');
  return decryptGcm(wrappingKey, keyWrapped.subarray(0, 12), keyWrapped.subarray(12));
}

function decryptStream(masterKey: Buffer, streamName: string, stream: Buffer): Buffer {
  const header = stream.subarray(0, HEADER_LENGTH);
  if (header.toString('latin1', 0, 5) !== 'QVLT\x01')
    throw new Error(`streamName=${streamName} has no version 1 header`);
  const streamKey = deriveKey(masterKey, header.subarray(5), `stream/${streamName}`);
  const chunks: Buffer[] = [];
  let rest = stream.subarray(HEADER_LENGTH);
  do {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(chunks.length, 7);
    nonce[11] = rest.length <= ENCRYPTED_CHUNK_LENGTH ? 1 : 0;
    chunks.push(decryptGcm(streamKey, nonce, rest.subarray(0, ENCRYPTED_CHUNK_LENGTH), header));
    rest = rest.subarray(ENCRYPTED_CHUNK_LENGTH);
  } while (rest.length > 0);
  return Buffer.concat(chunks);
}

/** `files` maps each file name in the vault directory to its content. */
export function readVaultDirectory(files: Map<string, Uint8Array>, password: string) {
  const readFile = (fileName: string) => Buffer.from(files.get(fileName) ?? []);
  const masterKey = readMasterKey(readFile('key.json'), password);
  const readStream = (fileName: string) => decryptStream(masterKey, fileName, readFile(fileName));
  return [...files.keys()]
    .filter(fileName => fileName.endsWith('.photo'))
    .map(fileName => fileName.slice(0, -'.photo'.length))
    .map(id => ({
      metadata: JSON.parse(readStream(`${id}.meta`).toString()) as Record<string, string | null>,
      photo: readStream(`${id}.photo`),
      thumbnail: readStream(`${id}.thumb`),
      preview: readStream(`${id}.preview`),
    }));
}
