import type { BlockedSiteRepository } from '../../db/blockedSiteRepository';
import type { BlockedSite } from '../../types/webShield';
import type { ServiceContext } from '../serviceContext';
import { serializeWebUrl } from '../urls/webUrl';
import type { DangerousVisit } from './createPageExit';
import type { Visit } from './createVisitTracker';

export interface BlockRecorderDependencies extends Pick<
  ServiceContext,
  'clock' | 'crypto' | 'diagnostics'
> {
  blockedSiteRepository: BlockedSiteRepository;
}

/** Stores each block and the user's choice. Never rejects, because a full disk must not stop a block. */
export function createBlockRecorder({
  blockedSiteRepository,
  clock,
  crypto,
  diagnostics,
}: BlockRecorderDependencies) {
  const openRecordIds = new WeakMap<Visit, string>();
  const recordFailure = (error: unknown) => diagnostics.recordError('webShield.record', error);

  return {
    /** A block page that is shown again before the user has chosen adds no second record. */
    async recordBlock({ visit, detection }: DangerousVisit) {
      if (openRecordIds.has(visit)) return;
      const blockedSite: BlockedSite = {
        ...detection,
        id: crypto.randomUUID(),
        scanRunId: null,
        targetKind: 'url',
        target: serializeWebUrl(visit.url),
        label: visit.url.hostname,
        status: 'open',
        sha256: '',
        archiveEntry: null,
        detectedAt: clock.getNow().toISOString(),
      };
      openRecordIds.set(visit, blockedSite.id);
      await blockedSiteRepository.addBlockedSite(blockedSite).catch(recordFailure);
    },

    async recordChoice(visit: Visit, status: 'removed' | 'ignored') {
      const id = openRecordIds.get(visit);
      openRecordIds.delete(visit);
      if (id) await blockedSiteRepository.updateStatus(id, status).catch(recordFailure);
    },
  };
}
