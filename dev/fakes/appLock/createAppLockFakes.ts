import type { FakeCore } from '../createFakeCore';

export function createAppLockFakes(_core: FakeCore) {
  return {};
}
