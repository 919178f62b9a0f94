import type { ArchiveLimits } from '../../types/archives';
import type { Bytes, WebCrypto } from '../../types/crypto';
import type { FileEntry } from '../../types/fileSystem';
import type { ArchiveDigest, FileDigest } from '../../types/scan';
import { convertBytesToText, convertTextToBytes } from '../../utils/encoding';
import { getExtension } from '../../utils/paths';
import { GIGABYTE } from '../../utils/units';
import { EICAR_SHA256, EICAR_SIZE_BYTES } from '../definitions/eicar';
import type { ServiceContext } from '../serviceContext';

// The EICAR standard allows space, tab, LF, CR and Ctrl-Z after the string, up to 128 bytes in all.
const EICAR_PADDING_BYTES = new Set([0x20, 0x09, 0x0a, 0x0d, 0x1a]);
const MAX_EICAR_SIZE_BYTES = 128;

export const ARCHIVE_LIMITS: ArchiveLimits = {
  maxDepth: 3,
  maxEntryCount: 10_000,
  maxExpandedBytes: 2 * GIGABYTE,
  maxInlineBytes: MAX_EICAR_SIZE_BYTES,
  archiveExtensions: ['zip', 'xapk', 'apks'],
};

export type DigestDependencies = Pick<ServiceContext, 'fileSystem' | 'archiveReader' | 'crypto'>;

export function isArchiveName(fileName: string): boolean {
  return ARCHIVE_LIMITS.archiveExtensions.includes(getExtension(fileName));
}

function isPaddedEicarSize(sizeBytes: number): boolean {
  return sizeBytes > EICAR_SIZE_BYTES && sizeBytes <= MAX_EICAR_SIZE_BYTES;
}

async function isPaddedEicar(crypto: WebCrypto, content: Bytes): Promise<boolean> {
  if (!isPaddedEicarSize(content.length)) return false;
  if (!content.subarray(EICAR_SIZE_BYTES).every(byte => EICAR_PADDING_BYTES.has(byte)))
    return false;
  const prefixHash = await crypto.subtle.digest('SHA-256', content.slice(0, EICAR_SIZE_BYTES));
  return convertBytesToText(prefixHash, 'hex') === EICAR_SHA256;
}

async function computeArchiveDigest(
  { archiveReader, crypto }: DigestDependencies,
  archivePath: string,
): Promise<ArchiveDigest> {
  const listing = await archiveReader.readArchive(archivePath, ARCHIVE_LIMITS);
  const entries = await Promise.all(
    listing.entries.map(async ({ path, sha256, contentBase64 }) => ({
      path,
      sha256,
      isPaddedEicar:
        contentBase64 !== null &&
        (await isPaddedEicar(crypto, convertTextToBytes(contentBase64, 'base64'))),
    })),
  );
  return { entries, isComplete: listing.isComplete };
}

/** `fileName` decides whether the file is an archive. Rejects if it is unreadable or has vanished. */
export async function computeFileDigest(
  dependencies: DigestDependencies,
  { path, sizeBytes }: FileEntry,
  fileName: string,
): Promise<FileDigest> {
  const { fileSystem, crypto } = dependencies;
  return {
    sha256: await fileSystem.hashFile(path),
    isPaddedEicar:
      isPaddedEicarSize(sizeBytes) &&
      (await isPaddedEicar(crypto, await fileSystem.readBytes(path, 0, sizeBytes))),
    archive: isArchiveName(fileName) ? await computeArchiveDigest(dependencies, path) : null,
  };
}
