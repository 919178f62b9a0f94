import type { FakeCore } from '../createFakeCore';

export function createDefinitionsFakes(_core: FakeCore) {
  return {};
}
