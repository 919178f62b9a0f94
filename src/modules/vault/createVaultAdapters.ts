import type { VaultDeviceDependencies } from '../../types/vault';
import { createSecretStore } from './createSecretStore';

export function createVaultAdapters(): VaultDeviceDependencies {
  return { secretStore: createSecretStore() };
}
