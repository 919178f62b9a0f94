import type { FakeCore } from '../createFakeCore';
import { createFakeDefinitionsStorage } from './createFakeDefinitionsStorage';
import { createFakeUpdateClient } from './createFakeUpdateClient';

export function createDefinitionsFakes(core: FakeCore) {
  const definitionsStorage = createFakeDefinitionsStorage(core);
  return {
    definitionsStorage,
    definitionsUpdateClient: createFakeUpdateClient(core, definitionsStorage),
  };
}
