import type { DefinitionsDeviceDependencies } from '../../types/definitions';

export function createDefinitionsAdapters(): DefinitionsDeviceDependencies {
  return {};
}
