import type { FakeCore } from '../createFakeCore';

export function createSettingsFakes(_core: FakeCore) {
  return {};
}
