import type { GalleryPhoto, PhotoMetadata } from '../../types/vault';
import { getFileName, getParentPath } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';
import { copyChunks, createChunkSource, hasSameContent, type ChunkSource } from './chunkSources';

/** The location tags in Exif and XMP take a few hundred bytes. */
const MAX_REDACTED_BYTE_COUNT = 4096;
/** MediaStore accepts new images only in these directories. */
const WRITABLE_RELATIVE_PATH = /^(DCIM|Pictures)\//;
const DEFAULT_RELATIVE_PATH = 'Pictures/Restored/';

interface IdentifiedOriginal {
  photo: GalleryPhoto;
  content: ChunkSource;
  hasOtherCopies: boolean;
}

/** The system picker names a photo after its MediaStore ID. Older pickers use its file name. */
function matchesPickedName(photo: GalleryPhoto, pickedName: string): boolean {
  return photo.name === pickedName || pickedName.startsWith(`${getFileName(photo.uri)}.`);
}

export type GalleryAccess = ReturnType<typeof createGalleryAccess>;

/** Identifies, deletes and creates gallery photos. Each step is proven by content. */
export function createGalleryAccess({
  mediaStore,
  fileSystem,
  permissions,
  diagnostics,
}: Pick<ServiceContext, 'mediaStore' | 'fileSystem' | 'permissions' | 'diagnostics'>) {
  const openPhoto = (uri: string, sizeBytes: number) =>
    createChunkSource(sizeBytes, (offset, length) => mediaStore.readBytes(uri, offset, length));

  async function isOriginalOf(photo: GalleryPhoto, copy: ChunkSource): Promise<boolean> {
    try {
      const content = openPhoto(photo.uri, photo.sizeBytes);
      return await hasSameContent(content, copy, MAX_REDACTED_BYTE_COUNT);
    } catch (error) {
      // MediaStore can list a file that no longer exists.
      diagnostics.recordError('vault.candidateUnreadable', error);
      return false;
    }
  }

  /** MediaStore lists neither the trash nor a volume that is removed. The latter rejects here. */
  async function isOnDisk(path: string): Promise<boolean> {
    const siblings = await fileSystem.readDirectory(getParentPath(path));
    return siblings.some(sibling => sibling.path.replace(/\/\.trashed-\d+-/, '/') === path);
  }

  return {
    /** `pickedName` only chooses between files that all have the content of `copy`. */
    async findOriginal(copy: ChunkSource, pickedName: string): Promise<IdentifiedOriginal | null> {
      const matches: GalleryPhoto[] = [];
      for (const candidate of await mediaStore.findPhotosBySize(copy.sizeBytes))
        if (await isOriginalOf(candidate, copy)) matches.push(candidate);
      const hasOtherCopies = matches.length > 1;
      const [photo, ...ambiguousPhotos] = hasOtherCopies
        ? matches.filter(match => matchesPickedName(match, pickedName))
        : matches;
      if (!photo || ambiguousPhotos.length > 0) return null;
      return { photo, content: openPhoto(photo.uri, photo.sizeBytes), hasOtherCopies };
    },

    /** Deletes `uri` only if it still equals `vaultContent`, and resolves only once it is gone. */
    async deleteOriginal(uri: string, importedPath: string, vaultContent: ChunkSource) {
      // Without the permission, a photo that exists looks deleted.
      if (!(await permissions.checkPermission('storage')))
        throw new Error('the storage permission is required to delete an original');
      const photo = await mediaStore.findPhoto(uri);
      if (photo !== null) {
        if (!(await hasSameContent(openPhoto(uri, photo.sizeBytes), vaultContent)))
          throw new Error(`uri=${uri} has changed since the import`);
        await mediaStore.deletePhoto(uri);
      }
      if ((await mediaStore.findPhoto(uri)) || (await isOnDisk(photo?.path ?? importedPath)))
        throw new Error(`uri=${uri} still exists after its deletion`);
    },

    /** Resolves only once the gallery lists a new, synced file that equals `content`. */
    async addPhoto({ originalName, mimeType, relativePath }: PhotoMetadata, content: ChunkSource) {
      const isWritable = relativePath !== null && WRITABLE_RELATIVE_PATH.test(relativePath);
      const targetPath = isWritable ? relativePath : DEFAULT_RELATIVE_PATH;
      const uri = await mediaStore.createPendingPhoto(originalName, mimeType, targetPath);
      try {
        await copyChunks(content, chunk => mediaStore.appendBytes(uri, chunk));
        await mediaStore.syncPhoto(uri);
        if (!(await hasSameContent(content, openPhoto(uri, content.sizeBytes))))
          throw new Error(`uri=${uri} differs from the content that was written`);
        await mediaStore.publishPhoto(uri);
      } catch (error) {
        await mediaStore.deletePendingPhotos();
        throw error;
      }
      // Publication renames the file, and the new name must also survive a power loss.
      await mediaStore.syncPhoto(uri);
      if ((await mediaStore.findPhoto(uri)) === null)
        throw new Error(`uri=${uri} is not listed after its publication`);
    },
  };
}
