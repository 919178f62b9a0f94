import { object, string } from 'yup';
import type { Bytes } from '../../types/crypto';
import type { PhotoMetadata, VaultItem } from '../../types/vault';
import { convertBytesToText, convertTextToBytes } from '../../utils/encoding';
import {
  collectBytes,
  createMemoryReader,
  createMemorySource,
  hasSameContent,
  readAllChunks,
  type ChunkSource,
} from './chunkSources';
import { DamagedStreamError, getPlaintextSize, type VaultCipher } from './createVaultCipher';
import type { VaultDirectory } from './createVaultDirectory';

/** An item exists exactly while its `photo` file does, so that is written last and deleted first. */
export const ITEM_FILE_KINDS = ['photo', 'preview', 'thumb', 'meta'] as const;

export type ItemFileKind = (typeof ITEM_FILE_KINDS)[number];

interface ItemContent {
  metadata: PhotoMetadata;
  thumbnail: Bytes;
  preview: Bytes;
  photo: ChunkSource;
}

const metadataSchema = object({
  originalName: string().defined(),
  mimeType: string().defined(),
  relativePath: string().nullable().defined(),
  addedAt: string().required(),
});

export type ItemFiles = ReturnType<typeof createItemFiles>;

/** Reads and writes the encrypted files of items. Whoever holds the result holds the master key. */
export function createItemFiles(directory: VaultDirectory, cipher: VaultCipher) {
  async function getFile(fileName: string) {
    const file = await directory.findFile(fileName);
    if (file === null) throw new DamagedStreamError(`fileName=${fileName} is missing`);
    return file;
  }

  async function openFile(id: string, kind: ItemFileKind): Promise<ChunkSource> {
    const { sizeBytes, readRange } = await getFile(`${id}.${kind}`);
    return cipher.openStream(`${id}.${kind}`, sizeBytes, readRange);
  }

  function writeFile(id: string, kind: ItemFileKind, source: ChunkSource) {
    const fileName = `${id}.${kind}`;
    return directory.writeFile(fileName, {
      writeContent: writeBytes => cipher.encryptStream(fileName, source, writeBytes),
      verifyContent: async ({ sizeBytes, readRange }) =>
        hasSameContent(source, await cipher.openStream(fileName, sizeBytes, readRange)),
    });
  }

  /** Damaged metadata gives defaults, so that it does not make the photo unreachable. */
  async function readMetadata(id: string): Promise<PhotoMetadata> {
    try {
      const bytes = await readAllChunks(await openFile(id, 'meta'));
      return metadataSchema.validateSync(JSON.parse(convertBytesToText(bytes, 'utf8')));
    } catch (error) {
      if (!(error instanceof DamagedStreamError)) throw error;
      const addedAt = new Date((await getFile(`${id}.photo`)).modifiedAtMs).toISOString();
      return { originalName: `${id}.jpg`, mimeType: 'image/jpeg', relativePath: null, addedAt };
    }
  }

  return {
    openFile,
    readMetadata,

    async writeItem(id: string, { metadata, thumbnail, preview, photo }: ItemContent) {
      const metadataBytes = convertTextToBytes(JSON.stringify(metadata), 'utf8');
      await writeFile(id, 'meta', createMemorySource(metadataBytes));
      await writeFile(id, 'thumb', createMemorySource(thumbnail));
      await writeFile(id, 'preview', createMemorySource(preview));
      await writeFile(id, 'photo', photo);
    },

    /** Builds the index row of an item from its files alone. */
    async buildRow(id: string): Promise<VaultItem> {
      const { originalName, addedAt } = await readMetadata(id);
      const name = createMemorySource(convertTextToBytes(originalName, 'utf8'));
      const encryptedName = await collectBytes(writeBytes =>
        cipher.encryptStream(`${id}.name`, name, writeBytes),
      );
      return {
        id,
        encryptedPath: `${id}.photo`,
        thumbPath: `${id}.thumb`,
        originalName: convertBytesToText(encryptedName, 'base64'),
        sizeBytes: getPlaintextSize((await getFile(`${id}.photo`)).sizeBytes),
        addedAt,
      };
    },

    async decryptName({ id, originalName }: VaultItem): Promise<string> {
      const stream = convertTextToBytes(originalName, 'base64');
      const name = await cipher.openStream(`${id}.name`, stream.length, createMemoryReader(stream));
      return convertBytesToText(await readAllChunks(name), 'utf8');
    },
  };
}
