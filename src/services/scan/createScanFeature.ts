import { createAllowListRepository } from '../../db/allowListRepository';
import { createDigestCache } from '../../db/digestCache';
import { createScanRunRepository } from '../../db/scanRunRepository';
import { createThreatRepository } from '../../db/threatRepository';
import { createVerdictCache } from '../../db/verdictCache';
import type { BackgroundWorker } from '../../types/background';
import type { Definitions } from '../../types/definitions';
import type { ServiceContext } from '../serviceContext';
import { createThreatService } from '../threats/createThreatService';
import { createScanService } from './createScanService';

interface ScanFeatureContext extends Pick<
  ServiceContext,
  | 'appInventory'
  | 'apps'
  | 'archiveReader'
  | 'cacheDatabase'
  | 'changes'
  | 'clock'
  | 'connectivity'
  | 'crypto'
  | 'database'
  | 'diagnostics'
  | 'documentProvider'
  | 'fileSystem'
  | 'permissions'
  | 'reputationService'
  | 'runBackgroundTask'
> {
  definitions: Definitions;
}

export function createScanFeature(context: ScanFeatureContext) {
  const { database, cacheDatabase, changes, apps } = context;
  const repositories = {
    scanRunRepository: createScanRunRepository(database, changes),
    threatRepository: createThreatRepository(database, changes),
    allowListRepository: createAllowListRepository(database, changes),
    digestCache: createDigestCache(cacheDatabase),
    verdictCache: createVerdictCache(cacheDatabase),
  };
  const threats = createThreatService({ ...context, ...repositories });
  const scan = createScanService({ ...context, ...repositories, threats });

  const worker: BackgroundWorker = {
    applyConfiguration: threats.closeMissingThreats,
    eventHandlers: {
      protectionServiceStarted: scan.clearTimeBudget,
      packageChanged: apps.invalidateApps,
      packageRemoved() {
        apps.invalidateApps();
        return threats.closeMissingThreats();
      },
    },
  };

  return { services: { scan, threats }, worker };
}
