import type { FakeCore } from '../createFakeCore';
import { createFakeTimeZone } from '../createFakeTimeZone';

export function createInsightsFakes(_core: FakeCore) {
  return { timeZone: createFakeTimeZone() };
}
