import type { Definitions } from '../../types/definitions';
import { EICAR_CLASSIFICATION, EICAR_SHA256 } from './eicar';

/** What the scanner knows whatever its definitions file holds. */
export const BUILT_IN_DEFINITIONS: Definitions = {
  getVersion: async () => 'built-in',

  async findIndicators(kind, values) {
    const hasEicar = kind === 'sha256' && values.includes(EICAR_SHA256);
    return new Map(hasEicar ? [[EICAR_SHA256, EICAR_CLASSIFICATION]] : []);
  },
};
