import { createStoredValue } from '../../db/createStoredValue';
import type { VaultItemRepository } from '../../db/vaultItemRepository';
import { splitIntoChunks } from '../../utils/collections';
import type { ServiceContext } from '../serviceContext';
import { KEY_FILE_NAME } from './createConfigStore';
import { ITEM_FILE_KINDS, type ItemFileKind, type ItemFiles } from './createItemFiles';
import { TEMPORARY_SUFFIX, type VaultDirectory } from './createVaultDirectory';

const REBUILD_BATCH_SIZE = 50;

interface ItemIndexDependencies extends Pick<ServiceContext, 'database' | 'diagnostics'> {
  directory: VaultDirectory;
  itemRepository: VaultItemRepository;
}

function listItemIds(fileNames: string[], kind: ItemFileKind): string[] {
  const suffix = `.${kind}`;
  return fileNames.filter(name => name.endsWith(suffix)).map(name => name.slice(0, -suffix.length));
}

export type ItemIndex = ReturnType<typeof createItemIndex>;

/** Keeps the rows in agreement with the files, which are the source of truth. */
export function createItemIndex(dependencies: ItemIndexDependencies) {
  const { database, diagnostics, directory, itemRepository } = dependencies;
  // It is true only between updates, and is lost with the database. It saves a listing at each unlock.
  const consistencyFlag = createStoredValue<boolean>(database, 'vault.isIndexConsistent');

  /** A full disk must not stop a deletion, so a failure is only logged. */
  function tryStoreFlag(isConsistent: boolean) {
    return consistencyFlag
      .writeValue(isConsistent)
      .catch(error => diagnostics.recordError('vault.flagWriteFailed', error));
  }

  async function deleteItem(id: string) {
    for (const kind of ITEM_FILE_KINDS) await directory.deleteFile(`${id}.${kind}`);
    await itemRepository.removeItem(id);
  }

  /** Resolves with the number of items that could not be read. They do not stop the others. */
  async function rebuildRows(itemFiles: ItemFiles, ids: string[]): Promise<number> {
    let failedCount = 0;
    for (const batch of splitIntoChunks(ids, REBUILD_BATCH_SIZE)) {
      const results = await Promise.all(batch.map(id => itemFiles.buildRow(id).catch(() => null)));
      const rows = results.filter(row => row !== null);
      if (rows.length > 0) await itemRepository.addItems(rows);
      failedCount += batch.length - rows.length;
    }
    return failedCount;
  }

  async function reconcileRows(itemFiles: ItemFiles) {
    const fileNames = await directory.listFileNames();
    const photoIds = new Set(listItemIds(fileNames, 'photo'));
    const rowIds = new Set((await itemRepository.listItems()).map(item => item.id));
    const unlistedIds = [...photoIds].filter(id => !rowIds.has(id));
    const failedCount = await rebuildRows(itemFiles, unlistedIds);

    const fileIds = ITEM_FILE_KINDS.flatMap(kind => listItemIds(fileNames, kind));
    for (const id of new Set([...rowIds, ...fileIds])) {
      // The second look guards against a listing that is incomplete.
      if (!photoIds.has(id) && !(await directory.findFile(`${id}.photo`))) await deleteItem(id);
    }
    for (const fileName of fileNames.filter(name => name.endsWith(TEMPORARY_SUFFIX)))
      await directory.deleteFile(fileName);
    if (failedCount > 0) throw new Error(`failedCount=${failedCount} rows could not be rebuilt`);
  }

  return {
    deleteItem,

    hasPhotoFiles: async () => listItemIds(await directory.listFileNames(), 'photo').length > 0,

    /** Rebuilds lost rows and removes the remains of interrupted work. No update may be running. */
    async repairIndex(itemFiles: ItemFiles) {
      try {
        if (await consistencyFlag.readValue()) return;
        await reconcileRows(itemFiles);
        await tryStoreFlag(true);
      } catch (error) {
        // With no rows, the vault would look empty although it may not be.
        if ((await itemRepository.getTotals()).itemCount === 0) throw error;
        diagnostics.recordError('vault.indexRepairFailed', error);
      }
    },

    /** Runs `update`. If it is interrupted or reports failures, the next unlock repairs the index. */
    async runUpdate<Result extends { failedCount: number }>(update: () => Promise<Result>) {
      const wasConsistent = await consistencyFlag.readValue();
      await tryStoreFlag(false);
      const result = await update();
      if (wasConsistent && result.failedCount === 0) await tryStoreFlag(true);
      return result;
    },

    async deleteAllItems() {
      await tryStoreFlag(false);
      for (const fileName of await directory.listFileNames())
        if (fileName !== KEY_FILE_NAME) await directory.deleteFile(fileName);
      await itemRepository.removeAllItems();
    },
  };
}
