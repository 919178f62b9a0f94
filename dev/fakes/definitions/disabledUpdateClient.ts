import type { DefinitionsUpdateClient } from '../../../src/types/definitions';

/** For a real phone with simulated services, which has no host to download definitions from. */
export const DISABLED_UPDATE_CLIENT: DefinitionsUpdateClient = {
  getPublicKey: () => null,
  fetchManifest: async () => null,
  downloadFile: () => Promise.reject(new Error('no definitions file is published')),
};
