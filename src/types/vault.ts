import type { SecretStore } from './secrets';

export interface VaultDeviceDependencies {
  secretStore: SecretStore;
}
