import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';

export function createRealtimeFeature(_context: ServiceContext) {
  const worker: BackgroundWorker = {};
  return { services: {}, worker };
}
