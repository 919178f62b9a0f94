import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';

export function createVaultFeature(_context: ServiceContext) {
  const worker: BackgroundWorker = {};
  return { services: {}, worker };
}
