import type { FakeCore } from '../createFakeCore';
import { createFakeDefinitionsStorage } from './createFakeDefinitionsStorage';

export function createDefinitionsFakes(core: FakeCore) {
  return { definitionsStorage: createFakeDefinitionsStorage(core) };
}
