import type { FakeCore } from '../createFakeCore';

export function createVpnFakes(_core: FakeCore) {
  return {};
}
