import type { FakeCore } from '../createFakeCore';
import { createFakeSecretStore } from './createFakeSecretStore';

export function createVaultFakes(core: FakeCore) {
  return { secretStore: createFakeSecretStore(core) };
}
