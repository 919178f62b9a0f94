import type { FakeCore } from '../createFakeCore';

export function createWebShieldFakes(_core: FakeCore) {
  return {};
}
