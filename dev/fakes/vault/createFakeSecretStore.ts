import type { SecretName, StoredSecret } from '../../../src/types/secrets';
import type { FakeCore } from '../createFakeCore';

export function createFakeSecretStore({ state: phoneState, fileSystem }: FakeCore) {
  const state = phoneState.defineSection('keychain', {
    entries: new Map<SecretName, StoredSecret>(),
    isAvailable: true,
  });

  function assertWritable(name: SecretName) {
    if (!state.isAvailable) throw new Error(`Keystore is unavailable: name=${name}`);
    fileSystem.assertFreeSpace(name);
  }

  return {
    async readSecret(name: SecretName): Promise<StoredSecret> {
      const entry = state.entries.get(name);
      // The library finds that an entry is missing before it uses the Keystore.
      if (!entry) return { state: 'missing' };
      return state.isAvailable ? entry : { state: 'unreadable' };
    },

    async writeSecret(name: SecretName, value: string) {
      assertWritable(name);
      state.entries.set(name, { state: 'present', value });
    },

    async deleteSecret(name: SecretName) {
      assertWritable(name);
      state.entries.delete(name);
    },

    deleteAllSecrets: () => state.entries.clear(),
    isAvailable: () => state.isAvailable,

    /** A temporary Keystore failure: entries are unreadable and writes reject until it ends. */
    setAvailable: (isAvailable: boolean) => void (state.isAvailable = isAvailable),

    /** As after a reinstall that kept the app's data: each entry is unreadable until rewritten. */
    loseKeystoreKey() {
      for (const name of state.entries.keys()) state.entries.set(name, { state: 'unreadable' });
    },
  };
}
