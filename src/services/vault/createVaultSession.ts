import type { ServiceContext } from '../serviceContext';
import type { ItemFiles } from './createItemFiles';
import { createVaultImages, type VaultImages } from './createVaultImages';

export type VaultSession = ReturnType<typeof createVaultSession>;

/** Holds the master key and the decrypted images while the vault is unlocked. */
export function createVaultSession({
  changes,
  diagnostics,
  imageProcessor,
}: Pick<ServiceContext, 'changes' | 'diagnostics' | 'imageProcessor'>) {
  let content: { itemFiles: ItemFiles; images: VaultImages } | null = null;
  let lockCount = 0;

  function getContent() {
    if (content === null) throw new Error('the vault is locked');
    return content;
  }

  function clearImageCache() {
    imageProcessor
      .clearImageCache()
      .catch(error => diagnostics.recordError('vault.clearImageCache', error));
  }

  return {
    isUnlocked: () => content !== null,
    getItemFiles: () => getContent().itemFiles,
    getImages: () => getContent().images,

    /** Returns the function that completes the unlock. It has no effect if the user has left since. */
    beginUnlock() {
      const initialLockCount = lockCount;
      return (itemFiles: ItemFiles) => {
        if (lockCount !== initialLockCount) return;
        content = { itemFiles, images: createVaultImages(itemFiles) };
        changes.emit('vaultActivity');
      };
    },

    lockVault() {
      lockCount += 1;
      if (content === null) return;
      content = null;
      changes.emit('vaultActivity');
      clearImageCache();
    },

    evictImages(id: string) {
      content?.images.evictThumbnail(id);
      clearImageCache();
    },
  };
}
