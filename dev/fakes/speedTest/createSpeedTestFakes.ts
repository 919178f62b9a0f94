import type { FakeCore } from '../createFakeCore';

export function createSpeedTestFakes(_core: FakeCore) {
  return {};
}
