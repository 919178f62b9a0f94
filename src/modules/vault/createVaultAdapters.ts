import type { VaultDeviceDependencies } from '../../types/vault';

export function createVaultAdapters(): VaultDeviceDependencies {
  return {};
}
