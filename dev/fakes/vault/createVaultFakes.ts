import type { FakeCore } from '../createFakeCore';

export function createVaultFakes(_core: FakeCore) {
  return {};
}
