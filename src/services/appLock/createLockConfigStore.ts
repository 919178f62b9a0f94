import { object, string, type InferType } from 'yup';
import { createStoredValue } from '../../db/createStoredValue';
import { SECRET_TYPES, type LockOptions, type LockState, type Secret } from '../../types/appLock';
import { hashSecret, verifySecret } from '../secrets/secretHashing';
import type { ServiceContext } from '../serviceContext';
import { isValidSecret } from './secretRules';

const DEFAULT_OPTIONS: LockOptions = { biometricEnabled: false, relockSeconds: 0 };

const KEYCHAIN_ENTRY_SCHEMA = object({
  secretType: string().oneOf(SECRET_TYPES).required(),
  secretHash: string().required(),
  salt: string().required(),
});

type KeychainEntry = InferType<typeof KEYCHAIN_ENTRY_SCHEMA>;

function parseKeychainEntry(json: string): KeychainEntry | null {
  try {
    return KEYCHAIN_ENTRY_SCHEMA.validateSync(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Keeps the secret's hash in the keychain, and the options in the database. */
export function createLockConfigStore({
  database,
  secretStore,
  crypto,
  changes,
}: Pick<ServiceContext, 'database' | 'secretStore' | 'crypto' | 'changes'>) {
  const storedOptions = createStoredValue<LockOptions>(database, 'lockOptions');
  let entry: KeychainEntry | null = null;
  // Everything stays locked unless loadConfig succeeds.
  let state: LockState = { state: 'unreadable' };
  let options = DEFAULT_OPTIONS;

  function setEntry(nextEntry: KeychainEntry | 'unset' | 'unreadable') {
    const hasEntry = typeof nextEntry !== 'string';
    entry = hasEntry ? nextEntry : null;
    state = hasEntry ? { state: 'set', secretType: nextEntry.secretType } : { state: nextEntry };
    changes.emit('appLock');
  }

  return {
    getState: () => state,
    getOptions: () => options,
    matchesSecret: async (value: string) => entry !== null && verifySecret(crypto, value, entry),

    async loadConfig(hasLockedApps: boolean) {
      const [storedSecret, loadedOptions] = await Promise.all([
        secretStore.readSecret('appLock'),
        // The defaults are the strictest options.
        storedOptions.readValue().catch(() => null),
      ]);
      options = loadedOptions ?? DEFAULT_OPTIONS;
      const wasSetUp = loadedOptions !== null || hasLockedApps;
      if (storedSecret.state === 'present')
        setEntry(parseKeychainEntry(storedSecret.value) ?? 'unreadable');
      else setEntry(storedSecret.state === 'missing' && !wasSetUp ? 'unset' : 'unreadable');
    },

    async saveSecret(secret: Secret) {
      const { secretType, value } = secret;
      if (!isValidSecret(secret))
        throw new RangeError(`secret.value is not valid for secretType=${secretType}`);
      const nextEntry = { secretType, ...(await hashSecret(crypto, value)) };
      await secretStore.writeSecret('appLock', JSON.stringify(nextEntry));
      setEntry(nextEntry);
    },

    async updateOptions(update: Partial<LockOptions>) {
      await storedOptions.writeValue({ ...options, ...update });
      options = { ...options, ...update };
      changes.emit('appLock');
    },

    /** Deletes the secret last, because options without a secret count as a damaged keychain. */
    async deleteConfig() {
      await storedOptions.writeValue(null);
      options = DEFAULT_OPTIONS;
      await secretStore.deleteSecret('appLock');
      setEntry('unset');
    },
  };
}
