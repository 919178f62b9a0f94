import type { FakeCore } from '../createFakeCore';
import { createFakeStorageGateway } from './createFakeStorageGateway';

export function createCleanerFakes(core: FakeCore) {
  return { storageGateway: createFakeStorageGateway(core) };
}
