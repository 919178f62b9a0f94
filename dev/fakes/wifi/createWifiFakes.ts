import type { FakeCore } from '../createFakeCore';

export function createWifiFakes(_core: FakeCore) {
  return {};
}
