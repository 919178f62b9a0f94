import type { FileEntry } from '../../types/fileSystem';
import type { FileDigest } from '../../types/scan';
import { convertBytesToText } from '../../utils/encoding';
import { EICAR_SHA256, EICAR_SIZE_BYTES } from '../definitions/eicar';
import type { ServiceContext } from '../serviceContext';

// The EICAR standard allows space, tab, LF, CR and Ctrl-Z after the string, up to 128 bytes in all.
const EICAR_PADDING_BYTES = new Set([0x20, 0x09, 0x0a, 0x0d, 0x1a]);
const MAX_EICAR_SIZE_BYTES = 128;

export type DigestDependencies = Pick<ServiceContext, 'fileSystem' | 'crypto'>;

async function isPaddedEicarFile({ fileSystem, crypto }: DigestDependencies, file: FileEntry) {
  if (file.sizeBytes <= EICAR_SIZE_BYTES || file.sizeBytes > MAX_EICAR_SIZE_BYTES) return false;
  const content = await fileSystem.readBytes(file.path, 0, file.sizeBytes);
  if (!content.subarray(EICAR_SIZE_BYTES).every(byte => EICAR_PADDING_BYTES.has(byte)))
    return false;
  const prefixHash = await crypto.subtle.digest('SHA-256', content.slice(0, EICAR_SIZE_BYTES));
  return convertBytesToText(prefixHash, 'hex') === EICAR_SHA256;
}

/** Rejects if the file is unreadable or has vanished. */
export async function computeFileDigest(
  dependencies: DigestDependencies,
  file: FileEntry,
): Promise<FileDigest> {
  return {
    sha256: await dependencies.fileSystem.hashFile(file.path),
    isPaddedEicar: await isPaddedEicarFile(dependencies, file),
  };
}
