import type { FakeCore } from '../createFakeCore';

export function createRealtimeFakes(_core: FakeCore) {
  return {};
}
