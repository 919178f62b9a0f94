import { createSpeedTestRepository } from '../../db/speedTestRepository';
import type { ServiceContext } from '../serviceContext';
import { createSpeedTestService, type SpeedTestDependencies } from './createSpeedTestService';

export function createSpeedTestFeature(
  context: SpeedTestDependencies & Pick<ServiceContext, 'database'>,
) {
  const repository = createSpeedTestRepository(context.database, context.changes);
  return { services: { speedTest: createSpeedTestService(context, repository) }, worker: {} };
}
