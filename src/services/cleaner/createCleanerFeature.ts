import { createCleanerRepository } from '../../db/cleanerRepository';
import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';
import { createAutoCleanJob } from './createAutoCleanJob';
import { createCleanerService } from './createCleanerService';
import { createCleanRunner } from './createCleanRunner';
import { createStorageService } from './createStorageService';

export function createCleanerFeature(context: ServiceContext) {
  const cleanerRepository = createCleanerRepository(context.database, context.changes);
  const cleanRunner = createCleanRunner({ ...context, cleanerRepository });
  const dependencies = { ...context, cleanerRepository, cleanRunner };
  const worker: BackgroundWorker = { runDueJobs: createAutoCleanJob(dependencies) };

  return {
    services: {
      cleaner: createCleanerService(dependencies),
      storage: createStorageService(dependencies),
    },
    worker,
  };
}
