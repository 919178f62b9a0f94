import type { ThreatRepository } from '../../db/threatRepository';
import type { Detection, Threat } from '../../types/threats';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import type { ServiceContext } from '../serviceContext';
import type { ItemOutcome } from './createReputationChecker';
import { describeTarget, type HashedItem, type ScanItem } from './scanItems';

const WRITE_DELAY_MS = 100;

export interface ThreatRecorderDependencies extends Pick<ServiceContext, 'clock' | 'crypto'> {
  threatRepository: ThreatRepository;
}

export interface ThreatRecorderOptions {
  scanRunId: string;
  /** Receives stored threats that were not open before. */
  onNewThreats?(threats: Threat[]): Promise<void>;
}

/** Applies the outcomes of one scan to the stored threats. */
export async function createThreatRecorder(
  { clock, crypto, threatRepository }: ThreatRecorderDependencies,
  { scanRunId, onNewThreats }: ThreatRecorderOptions,
) {
  const openThreats = new Map(
    (await threatRepository.listOpenThreats()).map(threat => [threat.target, threat]),
  );
  const foundThreatIds = new Set<string>();
  const unreportedIds = new Set<string>();
  const clearedThreatIds: string[] = [];

  const threatBuffer = createBatchBuffer(WRITE_DELAY_MS, async (threats: Threat[]) => {
    const storedThreats = await threatRepository.recordThreats(threats);
    for (const threat of storedThreats) foundThreatIds.add(threat.id);
    const newThreats = storedThreats.filter(threat => unreportedIds.delete(threat.id));
    if (newThreats.length > 0) await onNewThreats?.(newThreats);
  });

  function recordDetection(item: ScanItem, detection: Detection) {
    const openThreat = findOpenThreat(item);
    const id = openThreat?.id ?? crypto.randomUUID();
    if (!openThreat) unreportedIds.add(id);
    const detectedAt = clock.getNow().toISOString();
    threatBuffer.addItem({
      ...detection,
      ...describeTarget(item),
      id,
      scanRunId,
      status: 'open',
      detectedAt,
    });
  }

  function findOpenThreat(item: ScanItem) {
    return openThreats.get(describeTarget(item).target);
  }

  return {
    getFoundCount: () => foundThreatIds.size,

    recordOutcome({ item, digests }: HashedItem, outcome: ItemOutcome, isOffline: boolean) {
      if (outcome.result === 'threat') return recordDetection(item, outcome.detection);
      const openThreat = findOpenThreat(item);
      if (!openThreat) return;
      const isContentUnchanged = digests.some(digest => digest.sha256 === openThreat.sha256);
      const isCleared =
        outcome.result === 'clean' || (outcome.result === 'unknown' && !isContentUnchanged);
      if (isCleared && !isOffline) clearedThreatIds.push(openThreat.id);
      else recordDetection(item, openThreat);
    },

    /** An unreadable item keeps its open threat, and this run lists it too. */
    recordUnreadableItem(item: ScanItem) {
      const openThreat = findOpenThreat(item);
      if (openThreat) recordDetection(item, openThreat);
    },

    async flushThreats() {
      await threatBuffer.flushItems();
      await threatRepository.markThreatsRemoved(clearedThreatIds.splice(0));
    },
  };
}
