import type { FakeCore } from '../createFakeCore';

export function createPrivacyFakes(_core: FakeCore) {
  return {};
}
