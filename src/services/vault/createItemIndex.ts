import { createStoredValue } from '../../db/createStoredValue';
import type { VaultItemRepository } from '../../db/vaultItemRepository';
import { splitIntoChunks } from '../../utils/collections';
import { createMutex } from '../../utils/concurrency';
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
  // The directory's modification time when the rows last agreed with it. It saves a listing at each
  // unlock. A flag would not do: a power loss can undo the last transactions and keep the files.
  const indexedTime = createStoredValue<number>(database, 'vault.indexedModifiedAtMs');
  // A repair deletes temporary files, so it must not overlap a write.
  const runExclusive = createMutex();

  async function isConsistent(): Promise<boolean> {
    const indexedTimeMs = await indexedTime.readValue();
    return indexedTimeMs !== null && indexedTimeMs === (await directory.findModifiedAtMs());
  }

  /** A full disk must not stop a deletion, so a failure is only logged. */
  async function tryStoreConsistency(isNowConsistent: boolean) {
    try {
      await indexedTime.writeValue(isNowConsistent ? await directory.findModifiedAtMs() : null);
    } catch (error) {
      diagnostics.recordError('vault.consistencyWriteFailed', error);
    }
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

    /** Rebuilds lost rows and removes the remains of interrupted work. */
    repairIndex: (itemFiles: ItemFiles) =>
      runExclusive(async () => {
        try {
          if (await isConsistent()) return;
          await reconcileRows(itemFiles);
          await tryStoreConsistency(true);
        } catch (error) {
          // With no rows, the vault would look empty although it may not be.
          if ((await itemRepository.getTotals()).itemCount === 0) throw error;
          diagnostics.recordError('vault.indexRepairFailed', error);
        }
      }),

    /** Runs `update`. If it is interrupted or reports failures, the next unlock repairs the index. */
    runUpdate: <Result extends { failedCount: number }>(update: () => Promise<Result>) =>
      runExclusive(async () => {
        const wasConsistent = await isConsistent();
        await tryStoreConsistency(false);
        const result = await update();
        if (wasConsistent && result.failedCount === 0) await tryStoreConsistency(true);
        return result;
      }),

    deleteAllItems: () =>
      runExclusive(async () => {
        await tryStoreConsistency(false);
        for (const fileName of await directory.listFileNames())
          if (fileName !== KEY_FILE_NAME) await directory.deleteFile(fileName);
        await itemRepository.removeAllItems();
      }),
  };
}
