import type { FakeCore } from '../createFakeCore';

export function createCleanerFakes(_core: FakeCore) {
  return {};
}
