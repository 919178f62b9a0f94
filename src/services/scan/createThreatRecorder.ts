import type { ThreatRepository } from '../../db/threatRepository';
import type { Detection, Threat } from '../../types/threats';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import type { ServiceContext } from '../serviceContext';
import type { ItemOutcome } from './createReputationChecker';
import { describeTarget, isItemUnchanged, type HashedItem, type ScanItem } from './scanItems';

const WRITE_DELAY_MS = 100;

export interface ThreatRecorderDependencies extends Pick<
  ServiceContext,
  'clock' | 'crypto' | 'fileSystem'
> {
  threatRepository: ThreatRepository;
}

export interface ThreatRecorderOptions {
  scanRunId: string;
  /** For a run that is not stored at its start. It is awaited before a threat refers to the run. */
  ensureRunStored?(): Promise<void>;
  /** Receives stored threats that were not open before. */
  onNewThreats?(threats: Threat[]): void;
}

/** Applies the outcomes of one scan to the stored threats, which other scans and the user also change. */
export async function createThreatRecorder(
  { clock, crypto, fileSystem, threatRepository }: ThreatRecorderDependencies,
  { scanRunId, ensureRunStored, onNewThreats }: ThreatRecorderOptions,
) {
  const initialThreats = new Map(
    (await threatRepository.listOpenThreats()).map(threat => [threat.target, threat]),
  );
  const foundThreatIds = new Set<string>();
  const clearedThreats: { threatId: string; item: ScanItem }[] = [];

  const threatBuffer = createBatchBuffer(WRITE_DELAY_MS, async (threats: Threat[]) => {
    await ensureRunStored?.();
    const storedThreats = await threatRepository.recordThreats(threats);
    for (const threat of storedThreats) foundThreatIds.add(threat.id);
    // A target that had an open threat keeps that threat's id.
    onNewThreats?.(threats.filter(threat => foundThreatIds.has(threat.id)));
  });

  function recordDetection(item: ScanItem, detection: Detection) {
    threatBuffer.addItem({
      ...detection,
      ...describeTarget(item),
      id: crypto.randomUUID(),
      scanRunId,
      status: 'open',
      detectedAt: clock.getNow().toISOString(),
    });
  }

  function findInitialThreat(item: ScanItem) {
    return initialThreats.get(describeTarget(item).target);
  }

  /** Malware can have replaced an item since it was hashed, and its threat must then stay open. */
  async function closeClearedThreats() {
    for (const { threatId, item } of clearedThreats.splice(0)) {
      if (await isItemUnchanged(fileSystem, item))
        await threatRepository.markThreatsRemoved([threatId]);
    }
  }

  return {
    getFoundCount: () => foundThreatIds.size,

    recordOutcome({ item, digests }: HashedItem, outcome: ItemOutcome, isOffline: boolean) {
      if (outcome.result === 'threat') return recordDetection(item, outcome.detection);
      const threat = findInitialThreat(item);
      if (!threat) return;
      const isContentUnchanged = digests.some(digest => digest.sha256 === threat.sha256);
      const isCleared =
        outcome.result === 'clean' || (outcome.result === 'unknown' && !isContentUnchanged);
      if (isCleared && !isOffline) clearedThreats.push({ threatId: threat.id, item });
      else foundThreatIds.add(threat.id);
    },

    /** An unreadable item keeps its open threat, and this run lists it too. */
    recordUnreadableItem(item: ScanItem) {
      const threat = findInitialThreat(item);
      if (threat) foundThreatIds.add(threat.id);
    },

    async flushThreats() {
      await threatBuffer.flushItems();
      if (foundThreatIds.size > 0) await ensureRunStored?.();
      await threatRepository.addThreatsToRun(scanRunId, [...foundThreatIds]);
      await closeClearedThreats();
    },
  };
}
