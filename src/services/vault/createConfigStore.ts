import { number, object, string } from 'yup';
import type { StoredSecret } from '../../types/secrets';
import type { VaultConfig } from '../../types/vault';
import { convertBytesToText, convertTextToBytes } from '../../utils/encoding';
import type { ServiceContext } from '../serviceContext';
import type { VaultDirectory, VaultFile } from './createVaultDirectory';
import { FORMAT_VERSION } from './vaultKeys';

export const KEY_FILE_NAME = 'key.json';
const MAX_KEY_FILE_SIZE = 4096;

const configSchema = object({
  formatVersion: number().required().oneOf([FORMAT_VERSION]),
  vaultId: string().required(),
  revision: number().required(),
  salt: string().required(),
  passwordHash: string().required(),
  keyWrapped: string().required(),
}).strict();

function parseConfig(copy: StoredSecret): VaultConfig | null {
  try {
    return copy.state === 'present' ? configSchema.validateSync(JSON.parse(copy.value)) : null;
  } catch {
    return null;
  }
}

function hasValue(copy: StoredSecret, value: string): boolean {
  return copy.state === 'present' && copy.value === value;
}

/** True for a keychain entry that missed a password change or a wipe. */
function isObsolete(config: VaultConfig, fileConfig: VaultConfig): boolean {
  return config.vaultId !== fileConfig.vaultId || config.revision < fileConfig.revision;
}

/** While key.json cannot be read, `readConfigs` can return an obsolete keychain entry. */
function assertNotObsolete(config: VaultConfig, fileCopy: StoredSecret) {
  const fileConfig = parseConfig(fileCopy);
  if (fileConfig && isObsolete(config, fileConfig))
    throw new Error(`config with revision=${config.revision} is superseded by ${KEY_FILE_NAME}`);
}

async function readText(file: VaultFile): Promise<string> {
  return convertBytesToText(await file.readRange(0, MAX_KEY_FILE_SIZE), 'utf8');
}

export type ConfigStore = ReturnType<typeof createConfigStore>;

/** Keeps the wrapped key twice: in key.json, which is the commit point, and in the keychain. */
export function createConfigStore(
  { secretStore, diagnostics }: Pick<ServiceContext, 'secretStore' | 'diagnostics'>,
  directory: VaultDirectory,
) {
  async function readKeyFile(): Promise<StoredSecret> {
    try {
      const file = await directory.findFile(KEY_FILE_NAME);
      return file ? { state: 'present', value: await readText(file) } : { state: 'missing' };
    } catch {
      return { state: 'unreadable' };
    }
  }

  function writeKeyFile(json: string) {
    return directory.writeFile(KEY_FILE_NAME, {
      writeContent: writeBytes => writeBytes(convertTextToBytes(json, 'utf8')),
      verifyContent: async file => (await readText(file)) === json,
    });
  }

  /** The vault works from key.json alone, so a broken Keystore does not stop it. */
  function tryWriteKeychain(json: string) {
    return secretStore
      .writeSecret('vault', json)
      .catch(error => diagnostics.recordError('vault.keychainWriteFailed', error));
  }

  return {
    /** Returns the copies that may open the vault. An interrupted password change leaves two. */
    async readConfigs(): Promise<VaultConfig[]> {
      const [fileCopy, keychainCopy] = await Promise.all([
        readKeyFile(),
        secretStore.readSecret('vault'),
      ]);
      const fileConfig = parseConfig(fileCopy);
      const keychainConfig = parseConfig(keychainCopy);
      if (fileConfig === null || keychainConfig === null)
        return [fileConfig, keychainConfig].filter(config => config !== null);
      const isIdentical = hasValue(keychainCopy, JSON.stringify(fileConfig));
      return isIdentical || isObsolete(keychainConfig, fileConfig)
        ? [fileConfig]
        : [fileConfig, keychainConfig];
    },

    /** Never replaces a key file that is newer than `config`, or that could be. */
    async writeConfig(config: VaultConfig) {
      const fileCopy = await readKeyFile();
      if (fileCopy.state === 'unreadable') throw new Error(`${KEY_FILE_NAME} is unreadable`);
      assertNotObsolete(config, fileCopy);
      await tryWriteKeychain(JSON.stringify(config));
      await writeKeyFile(JSON.stringify(config));
    },

    /** Rewrites each copy that differs from `config`. Rejects only if `config` is obsolete. */
    async repairCopies(config: VaultConfig) {
      const fileCopy = await readKeyFile();
      if (fileCopy.state === 'unreadable') return;
      assertNotObsolete(config, fileCopy);
      const json = JSON.stringify(config);
      if (!hasValue(await secretStore.readSecret('vault'), json)) await tryWriteKeychain(json);
      if (hasValue(fileCopy, json)) return;
      await writeKeyFile(json).catch(error => diagnostics.recordError('vault.repairFailed', error));
    },

    async deleteConfig() {
      try {
        await secretStore.deleteSecret('vault');
      } catch (error) {
        // An unreadable entry must not block a wipe. The next vault ignores it by its vaultId.
        if ((await secretStore.readSecret('vault')).state === 'present') throw error;
      }
      await directory.deleteFile(KEY_FILE_NAME);
    },
  };
}
