import type { Bytes } from '../../types/crypto';
import type { AttemptOutcome } from '../../types/secrets';
import type { VaultConfig, VaultStatus } from '../../types/vault';
import { createMutex } from '../../utils/concurrency';
import type { AttemptLimiter } from '../secrets/createAttemptLimiter';
import type { ServiceContext } from '../serviceContext';
import type { BatchRunner } from './createBatchRunner';
import { KEY_FILE_NAME, type ConfigStore } from './createConfigStore';
import { createItemFiles } from './createItemFiles';
import type { ItemIndex } from './createItemIndex';
import { createVaultCipher } from './createVaultCipher';
import type { VaultDirectory } from './createVaultDirectory';
import type { VaultSession } from './createVaultSession';
import { vaultPasswordSchema } from './passwordRules';
import { createMasterKeyBytes, FORMAT_VERSION, unwrapMasterKey, wrapMasterKey } from './vaultKeys';

interface VaultAccessDependencies extends Pick<ServiceContext, 'changes' | 'crypto'> {
  attemptLimiter: AttemptLimiter;
  batchRunner: BatchRunner;
  configStore: ConfigStore;
  directory: VaultDirectory;
  itemIndex: ItemIndex;
  session: VaultSession;
}

interface UnwrappedKey {
  config: VaultConfig;
  masterKeyBytes: Bytes;
}

/** Set-up, unlock, password change and wipe. They run one at a time. */
export function createVaultAccess(dependencies: VaultAccessDependencies) {
  const { changes, crypto, attemptLimiter, batchRunner, configStore } = dependencies;
  const { directory, itemIndex, session } = dependencies;
  const runExclusive = createMutex();

  async function getStatus(): Promise<VaultStatus> {
    if ((await configStore.readConfigs()).length > 0) return 'ready';
    const hasFiles = (await directory.findFile(KEY_FILE_NAME)) ?? (await itemIndex.hasPhotoFiles());
    return hasFiles ? 'keyUnavailable' : 'notSetUp';
  }

  /** One damaged copy is no error while the other opens. */
  async function unwrapAnyCopy(configs: VaultConfig[], password: string) {
    const errors: unknown[] = [];
    for (const config of configs) {
      try {
        const masterKeyBytes = await unwrapMasterKey(crypto, config, password);
        if (masterKeyBytes) return { config, masterKeyBytes };
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
    return null;
  }

  async function verifyPassword(password: string) {
    const configs = await configStore.readConfigs();
    if (configs.length === 0) throw new Error('no copy of the wrapped key is readable');
    const verification: { key: UnwrappedKey | null } = { key: null };
    const outcome = await attemptLimiter.runAttempt(async () => {
      verification.key = await unwrapAnyCopy(configs, password);
      return verification.key !== null;
    });
    return { ...verification, outcome };
  }

  async function openItemFiles(masterKeyBytes: Bytes) {
    const itemFiles = createItemFiles(directory, await createVaultCipher(crypto, masterKeyBytes));
    // A repair would wait for the batch to end.
    if (!batchRunner.isBusy()) {
      await itemIndex.repairIndex(itemFiles);
      await batchRunner.loadImportReport();
    }
    return itemFiles;
  }

  function changeStatus(change: () => Promise<void>) {
    return runExclusive(change).finally(() => changes.emit('vault'));
  }

  return {
    getStatus,

    setUpVault(password: string): Promise<void> {
      const completeUnlock = session.beginUnlock();
      return changeStatus(async () => {
        vaultPasswordSchema.validateSync(password);
        const status = await getStatus();
        if (status !== 'notSetUp') throw new Error(`status must be notSetUp, got ${status}`);
        const masterKeyBytes = createMasterKeyBytes(crypto);
        await configStore.writeConfig({
          formatVersion: FORMAT_VERSION,
          vaultId: crypto.randomUUID(),
          revision: 1,
          ...(await wrapMasterKey(crypto, masterKeyBytes, password)),
        });
        completeUnlock(await openItemFiles(masterKeyBytes));
      });
    },

    unlockVault(password: string): Promise<AttemptOutcome> {
      const completeUnlock = session.beginUnlock();
      return runExclusive(async () => {
        const { outcome, key } = await verifyPassword(password);
        if (key === null) return outcome;
        await configStore.repairCopies(key.config);
        completeUnlock(await openItemFiles(key.masterKeyBytes));
        return outcome;
      });
    },

    /** Wraps the same master key again, so no photo is rewritten. */
    changePassword: (currentPassword: string, newPassword: string) =>
      runExclusive(async (): Promise<AttemptOutcome> => {
        vaultPasswordSchema.validateSync(newPassword);
        const { outcome, key } = await verifyPassword(currentPassword);
        if (key === null) return outcome;
        const { config, masterKeyBytes } = key;
        const revisions = (await configStore.readConfigs()).map(copy => copy.revision);
        const revision = Math.max(config.revision, ...revisions) + 1;
        const wrappedKey = await wrapMasterKey(crypto, masterKeyBytes, newPassword);
        try {
          await configStore.writeConfig({ ...config, ...wrappedKey, revision });
        } catch (error) {
          // Either copy can already hold newPassword, so this restores currentPassword.
          await configStore.repairCopies({ ...config, revision });
          throw error;
        }
        return outcome;
      }),

    /** The caller verifies the owner. The key goes last, so an interrupted wipe leaves a vault that opens. */
    wipeVault: () =>
      changeStatus(async () => {
        session.lockVault();
        await batchRunner.stopBatch();
        await itemIndex.deleteAllItems();
        await configStore.deleteConfig();
        await batchRunner.dismissReport();
        await attemptLimiter.resetAttempts();
      }),
  };
}
