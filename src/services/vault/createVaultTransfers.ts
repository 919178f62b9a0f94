import type {
  BatchReport,
  ImportedOriginal,
  ImportReport,
  PickedPhoto,
  VaultActivity,
  VaultReport,
} from '../../types/vault';
import { createLazyValue } from '../../utils/concurrency';
import { getVolumePath } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';
import type { BatchRunner } from './createBatchRunner';
import type { GalleryAccess } from './createGalleryAccess';
import type { ItemFiles } from './createItemFiles';
import type { ItemIndex } from './createItemIndex';
import type { PhotoImporter } from './createPhotoImporter';
import type { VaultSession } from './createVaultSession';

interface VaultTransferDependencies extends Pick<
  ServiceContext,
  'diagnostics' | 'mediaStore' | 'permissions' | 'photoPicker'
> {
  batchRunner: BatchRunner;
  gallery: GalleryAccess;
  importer: PhotoImporter;
  itemIndex: ItemIndex;
  session: VaultSession;
}

/**
 * Moves photos between the gallery and the vault. A batch takes the key when it starts, so it
 * finishes even if the vault locks.
 */
export function createVaultTransfers(dependencies: VaultTransferDependencies) {
  const { diagnostics, mediaStore, permissions, photoPicker } = dependencies;
  const { batchRunner, gallery, importer, itemIndex, session } = dependencies;

  const cleanup = createLazyValue(() =>
    importer.deletePickerCopies().finally(() => mediaStore.deletePendingPhotos()),
  );

  /** Deletes picker copies and unfinished restores. After a success, further calls do nothing. */
  function deleteLeftoverPlaintext() {
    return cleanup.getValue().catch(error => diagnostics.recordError('vault.cleanupFailed', error));
  }

  async function runTransfer(
    initialActivity: VaultActivity,
    transfer: (itemFiles: ItemFiles) => Promise<VaultReport | null>,
  ) {
    const itemFiles = session.getItemFiles();
    return batchRunner.runBatch(initialActivity, async () => {
      // A clean-up that is still running would delete the files of this batch.
      await deleteLeftoverPlaintext();
      try {
        return await transfer(itemFiles);
      } finally {
        cleanup.invalidateValue();
        await deleteLeftoverPlaintext();
      }
    });
  }

  async function importPickedPhotos(itemFiles: ItemFiles, pickedPhotos: PickedPhoto[]) {
    const report: ImportReport = {
      operation: 'import',
      totalCount: pickedPhotos.length,
      succeededCount: 0,
      failedCount: 0,
      originals: [],
      hasOtherCopies: false,
      hadStorageAccess: await permissions.checkPermission('storage'),
      hadLocationAccess: await permissions.checkPermission('mediaLocation'),
    };
    const { failedCount } = await batchRunner.processInputs('import', pickedPhotos, async photo => {
      const { itemId, original } = await importer.importPhoto(
        itemFiles,
        photo,
        report.hadStorageAccess,
      );
      report.succeededCount += 1;
      if (original) {
        const { uri, path } = original.photo;
        report.originals.push({ itemId, uri, volumePath: getVolumePath(path) });
      }
      if (original?.hasOtherCopies) report.hasOtherCopies = true;
      await batchRunner.storeImportReport(report);
    });
    return { ...report, failedCount };
  }

  function runItemBatch<Input>(
    operation: BatchReport['operation'],
    inputs: Input[],
    processInput: (input: Input, itemFiles: ItemFiles) => Promise<void>,
  ) {
    const progress = { operation, completedCount: 0, totalCount: inputs.length };
    return runTransfer({ state: 'running', ...progress }, async itemFiles => {
      const counts = await batchRunner.processInputs(operation, inputs, input =>
        processInput(input, itemFiles),
      );
      return { operation, ...counts };
    });
  }

  async function deleteItem(id: string) {
    await itemIndex.deleteItem(id);
    session.evictImages(id);
  }

  return {
    /** A running batch needs its plaintext, and deletes it when it ends. */
    async deleteLeftoverPlaintextIfIdle() {
      if (!batchRunner.isBusy()) await deleteLeftoverPlaintext();
    },

    /** Shows the picker and encrypts the chosen photos. It deletes no original. */
    importPhotos: () =>
      runTransfer({ state: 'picking' }, async itemFiles => {
        const pickedPhotos = await photoPicker.pickPhotos();
        return pickedPhotos.length > 0 ? importPickedPhotos(itemFiles, pickedPhotos) : null;
      }),

    deleteOriginals: (originals: ImportedOriginal[]) =>
      runItemBatch('deleteOriginals', originals, async ({ itemId, uri, volumePath }, itemFiles) => {
        const { relativePath, originalName } = await itemFiles.readMetadata(itemId);
        const path = `${volumePath}/${relativePath ?? ''}${originalName}`;
        await gallery.deleteOriginal(uri, path, await itemFiles.openFile(itemId, 'photo'));
      }),

    restoreItems: (ids: string[]) =>
      runItemBatch('restore', ids, async (id, itemFiles) => {
        const content = await itemFiles.openFile(id, 'photo');
        await gallery.addPhoto(await itemFiles.readMetadata(id), content);
        await deleteItem(id);
      }),

    deleteItems: (ids: string[]) => runItemBatch('delete', ids, deleteItem),
  };
}
