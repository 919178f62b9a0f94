import { createPrivacyFindingRepository } from '../../db/privacyFindingRepository';
import type { BackgroundWorker } from '../../types/background';
import type { ServiceContext } from '../serviceContext';
import { createAppAccessReader } from './createAppAccessReader';
import { createAppRiskService } from './createAppRiskService';
import { createPrivacyAdvisor } from './createPrivacyAdvisor';

export function createPrivacyFeature(context: ServiceContext) {
  const appAccessReader = createAppAccessReader(context);
  const findingRepository = createPrivacyFindingRepository(context.database, context.changes);
  const appRisks = createAppRiskService(context, appAccessReader);
  const privacyAdvisor = createPrivacyAdvisor({ ...context, appAccessReader, findingRepository });
  // The rules run whenever a screen shows their findings, so there is no background work.
  const worker: BackgroundWorker = {};
  return { services: { appRisks, privacyAdvisor }, worker };
}
