import type { VaultItemRepository } from '../../db/vaultItemRepository';
import { PICKER_COPY_PREFIX, type GalleryPhoto, type PickedPhoto } from '../../types/vault';
import { getFileName } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';
import { createChunkSource, hasSameContent, type ChunkSource } from './chunkSources';
import type { GalleryAccess } from './createGalleryAccess';
import type { ItemFiles } from './createItemFiles';
import type { ItemIndex } from './createItemIndex';

const THUMBNAIL_PIXEL_COUNT = 180_000;
/** The viewer shows this rendition, so its memory use does not depend on the photo's size. */
const PREVIEW_PIXEL_COUNT = 6_000_000;

interface PhotoImporterDependencies extends Pick<
  ServiceContext,
  'clock' | 'crypto' | 'fileSystem' | 'imageProcessor'
> {
  gallery: GalleryAccess;
  itemIndex: ItemIndex;
  itemRepository: VaultItemRepository;
}

export type PhotoImporter = ReturnType<typeof createPhotoImporter>;

export function createPhotoImporter(dependencies: PhotoImporterDependencies) {
  const { clock, crypto, fileSystem, imageProcessor, gallery, itemIndex, itemRepository } =
    dependencies;

  async function openPickerCopy(path: string): Promise<ChunkSource> {
    const entry = await fileSystem.getEntry(path);
    if (entry === null) throw new Error('copyPath of the picked photo does not exist');
    return createChunkSource(entry.sizeBytes, (offset, length) =>
      fileSystem.readBytes(path, offset, length),
    );
  }

  /** A damaged item does not count, so adding its photo again makes an intact one. */
  async function findIdenticalItemId(itemFiles: ItemFiles, content: ChunkSource) {
    for (const { id } of await itemRepository.findItemsBySize(content.sizeBytes)) {
      const isIdentical = await itemFiles
        .openFile(id, 'photo')
        .then(storedContent => hasSameContent(content, storedContent))
        .catch(() => false);
      if (isIdentical) return id;
    }
    return null;
  }

  async function addItem(
    itemFiles: ItemFiles,
    content: ChunkSource,
    picked: PickedPhoto,
    original: GalleryPhoto | undefined,
  ): Promise<string> {
    const id = crypto.randomUUID();
    const metadata = {
      originalName: original?.name ?? picked.name,
      mimeType: picked.mimeType,
      relativePath: original?.relativePath ?? null,
      addedAt: clock.getNow().toISOString(),
    };
    // Decoding also rejects a copy that a full disk has truncated.
    const thumbnail = await imageProcessor.renderJpeg(picked.copyPath, THUMBNAIL_PIXEL_COUNT);
    const preview = await imageProcessor.renderJpeg(picked.copyPath, PREVIEW_PIXEL_COUNT);
    try {
      await itemFiles.writeItem(id, { metadata, thumbnail, preview, photo: content });
      await itemRepository.addItems([await itemFiles.buildRow(id)]);
    } catch (error) {
      await itemIndex.deleteItem(id);
      throw error;
    }
    return id;
  }

  return {
    /** Stores the original's bytes if it can be identified, and otherwise the picker's copy. */
    async importPhoto(itemFiles: ItemFiles, picked: PickedPhoto, hasStorageAccess: boolean) {
      const copy = await openPickerCopy(picked.copyPath);
      const original = hasStorageAccess ? await gallery.findOriginal(copy, picked.name) : null;
      const content = original?.content ?? copy;
      const itemId =
        (await findIdenticalItemId(itemFiles, content)) ??
        (await addItem(itemFiles, content, picked, original?.photo));
      // This frees space for the next photo. deletePickerCopies repeats it after a failure.
      await fileSystem.deleteFile(picked.copyPath).catch(() => undefined);
      return { itemId, original };
    },

    async deletePickerCopies() {
      const { cachePath } = await fileSystem.getStorageLayout();
      const copies = (await fileSystem.readDirectory(cachePath)).filter(entry =>
        getFileName(entry.path).startsWith(PICKER_COPY_PREFIX),
      );
      await Promise.all(copies.map(copy => fileSystem.deleteFile(copy.path)));
    },
  };
}
