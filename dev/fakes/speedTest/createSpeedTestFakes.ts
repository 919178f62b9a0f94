import type { FakeCore } from '../createFakeCore';
import { createFakeSpeedTestClient } from './createFakeSpeedTestClient';

export function createSpeedTestFakes(core: FakeCore) {
  return { speedTestClient: createFakeSpeedTestClient(core.connectivity.isOnline) };
}
