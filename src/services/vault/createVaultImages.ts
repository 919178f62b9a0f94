import type { VaultItem } from '../../types/vault';
import { convertBytesToText } from '../../utils/encoding';
import { readAllChunks } from './chunkSources';
import type { ItemFiles } from './createItemFiles';

/** About 10 MB of data URIs. */
const MAX_CACHED_THUMBNAIL_COUNT = 240;

export type VaultImages = ReturnType<typeof createVaultImages>;

/** Decrypts what the screens show. Images are data URIs, so they exist only in memory. */
export function createVaultImages(itemFiles: ItemFiles) {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const thumbnails = new Map<string, string>();

  async function decryptImage(id: string, kind: 'thumb' | 'preview') {
    const bytes = await readAllChunks(await itemFiles.openFile(id, kind));
    return `data:image/jpeg;base64,${convertBytesToText(bytes, 'base64')}`;
  }

  return {
    loadName: itemFiles.decryptName,
    loadPreview: ({ id }: VaultItem) => decryptImage(id, 'preview'),

    async loadThumbnail({ id }: VaultItem): Promise<string> {
      const uri = thumbnails.get(id) ?? (await decryptImage(id, 'thumb'));
      thumbnails.delete(id);
      thumbnails.set(id, uri);
      const [oldestId] = thumbnails.keys();
      if (oldestId && thumbnails.size > MAX_CACHED_THUMBNAIL_COUNT) thumbnails.delete(oldestId);
      return uri;
    },

    evictThumbnail: (id: string) => void thumbnails.delete(id),
  };
}
