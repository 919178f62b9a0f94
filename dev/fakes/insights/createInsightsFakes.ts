import type { FakeCore } from '../createFakeCore';

export function createInsightsFakes(_core: FakeCore) {
  return {};
}
