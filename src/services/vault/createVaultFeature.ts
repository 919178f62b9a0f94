import { createVaultItemRepository } from '../../db/vaultItemRepository';
import type { BackgroundWorker } from '../../types/background';
import type { VaultItem } from '../../types/vault';
import type { MainActivityService } from '../overlay/createMainActivityService';
import { createAttemptLimiter } from '../secrets/createAttemptLimiter';
import type { ServiceContext } from '../serviceContext';
import { createBatchRunner } from './createBatchRunner';
import { createConfigStore, KEY_FILE_NAME } from './createConfigStore';
import { createGalleryAccess } from './createGalleryAccess';
import { createItemIndex } from './createItemIndex';
import { createPhotoImporter } from './createPhotoImporter';
import { createVaultAccess } from './createVaultAccess';
import { createVaultDirectory } from './createVaultDirectory';
import { createVaultSession } from './createVaultSession';
import { createVaultTransfers } from './createVaultTransfers';

export function createVaultFeature(
  context: ServiceContext & { mainActivity: MainActivityService },
) {
  const directory = createVaultDirectory(context);
  const itemRepository = createVaultItemRepository(context.database, context.changes);
  const itemIndex = createItemIndex({ ...context, directory, itemRepository });
  const batchRunner = createBatchRunner({ ...context, itemIndex });
  const session = createVaultSession(context);
  const gallery = createGalleryAccess(context);
  const attemptLimiter = createAttemptLimiter(context, 'vault');
  const configStore = createConfigStore(context, directory);
  const shared = {
    ...context,
    directory,
    itemRepository,
    itemIndex,
    batchRunner,
    session,
    gallery,
  };
  const { deleteLeftoverPlaintextIfIdle, ...transfers } = createVaultTransfers({
    ...shared,
    importer: createPhotoImporter(shared),
  });
  context.mainActivity.subscribeToExit(session.lockVault);

  const vault = {
    ...createVaultAccess({ ...shared, attemptLimiter, configStore }),
    ...transfers,
    attempts: { getStatus: attemptLimiter.getStatus, subscribe: attemptLimiter.subscribe },
    isUnlocked: session.isUnlocked,
    lockVault: session.lockVault,
    listItems: itemRepository.listItems,
    getTotals: itemRepository.getTotals,
    getActivity: batchRunner.getActivity,
    stopBatch: batchRunner.stopBatch,
    dismissReport: batchRunner.dismissReport,
    loadName: async (item: VaultItem) => session.getImages().loadName(item),
    loadThumbnail: async (item: VaultItem) => session.getImages().loadThumbnail(item),
    loadPreview: async (item: VaultItem) => session.getImages().loadPreview(item),
  };

  const worker: BackgroundWorker = {
    async recoverState() {
      await attemptLimiter.loadStatus();
      if (await directory.findFile(KEY_FILE_NAME)) void deleteLeftoverPlaintextIfIdle();
    },
    // The process can live for weeks, so a failed clean-up must not wait for the next start.
    runDueJobs: deleteLeftoverPlaintextIfIdle,
  };
  return { services: { vault, appStorage: context.appStorage }, worker };
}
