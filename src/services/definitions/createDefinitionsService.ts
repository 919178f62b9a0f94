import type { Definitions } from '../../types/definitions';
import type { ServiceContext } from '../serviceContext';
import { EICAR_CLASSIFICATION, EICAR_SHA256 } from './eicar';

export type DefinitionsService = ReturnType<typeof createDefinitionsService>;

export function createDefinitionsService({}: Pick<ServiceContext, 'databaseDriver'>): Definitions {
  return {
    getVersion: async () => 'built-in',
    findIndicators: async (kind, values) =>
      new Map(
        kind === 'sha256' && values.includes(EICAR_SHA256)
          ? [[EICAR_SHA256, EICAR_CLASSIFICATION]]
          : [],
      ),
  };
}
