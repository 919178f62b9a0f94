import { sha256 } from '@noble/hashes/sha2';
import { BlobReader, Reader, ZipReader, type FileEntry as ZipEntry } from '@zip.js/zip.js';
import type { ArchiveLimits, ArchiveListing, ArchiveReader } from '../../src/types/archives';
import type { Bytes } from '../../src/types/crypto';
import type { FileSystem } from '../../src/types/fileSystem';
import { convertBytesToText } from '../../src/utils/encoding';
import { getExtension } from '../../src/utils/paths';

type CreateHash = () => { update(chunk: Bytes): unknown; digest(): Uint8Array };

/** Mirrors ArchiveInspection.kt. */
function createInspection(limits: ArchiveLimits, createHash: CreateHash) {
  const listing: ArchiveListing = { entries: [], isComplete: true };
  const markIncomplete = () => void (listing.isComplete = false);
  let entryCount = 0;
  let expandedBytes = 0;

  function checkLimits() {
    if (entryCount > limits.maxEntryCount || expandedBytes > limits.maxExpandedBytes) {
      throw new Error(
        `entryCount=${entryCount} or expandedBytes=${expandedBytes} exceeds the limit`,
      );
    }
  }

  async function inspectEntry(entry: ZipEntry, path: string, depth: number) {
    if (expandedBytes + entry.uncompressedSize > limits.maxExpandedBytes) return markIncomplete();
    const isArchive = limits.archiveExtensions.includes(getExtension(path));
    const isInline = entry.uncompressedSize <= limits.maxInlineBytes;
    const hash = createHash();
    const chunks: Bytes[] = [];
    const sink = new WritableStream<Bytes>({
      write(chunk) {
        expandedBytes += chunk.length;
        checkLimits();
        hash.update(chunk);
        if (isArchive || isInline) chunks.push(chunk.slice());
      },
    });
    await entry.getData(sink, { checkSignature: true, useWebWorkers: false });

    const inlineContent = isInline ? Uint8Array.from(chunks.flatMap(chunk => [...chunk])) : null;
    listing.entries.push({
      path,
      sha256: convertBytesToText(hash.digest(), 'hex'),
      contentBase64: inlineContent && convertBytesToText(inlineContent, 'base64'),
    });
    if (isArchive && depth === limits.maxDepth) markIncomplete();
    else if (isArchive)
      await inspectArchive(new BlobReader(new Blob(chunks)), `${path}/`, depth + 1);
  }

  async function inspectArchive(reader: Reader<unknown>, pathPrefix = '', depth = 1) {
    try {
      for await (const entry of new ZipReader(reader, {
        filenameValidation: 'tolerant',
      }).getEntriesGenerator()) {
        if (entry.directory) continue;
        entryCount += 1;
        checkLimits();
        await inspectEntry(entry, pathPrefix + entry.filename, depth).catch(markIncomplete);
      }
    } catch {
      markIncomplete();
    }
    return listing;
  }

  return { inspectArchive };
}

/** Reads ZIP files through any FileSystem. Node passes its own, faster `createHash`. */
export function createFakeArchiveReader(
  fileSystem: Pick<FileSystem, 'getEntry' | 'readBytes'>,
  createHash: CreateHash = sha256.create,
): ArchiveReader {
  return {
    async readArchive(path, limits) {
      const reader = Object.assign(new Reader(path), {
        size: (await fileSystem.getEntry(path))?.sizeBytes ?? 0,
        readUint8Array: (offset: number, length: number) =>
          fileSystem.readBytes(path, offset, length),
      });
      return createInspection(limits, createHash).inspectArchive(reader);
    },
  };
}
