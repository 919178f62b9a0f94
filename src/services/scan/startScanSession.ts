import type { AllowListRepository } from '../../db/allowListRepository';
import type { Definitions } from '../../types/definitions';
import type { ScanTotals } from '../../types/scan';
import { createItemHasher, type ItemHasherDependencies } from './createItemHasher';
import {
  createReputationChecker,
  type ItemOutcome,
  type ReputationCheckerDependencies,
} from './createReputationChecker';
import {
  createThreatRecorder,
  type ThreatRecorderDependencies,
  type ThreatRecorderOptions,
} from './createThreatRecorder';
import { findLocalDetections } from './findLocalDetections';
import type { HashedItem, ScanItem } from './scanItems';

export interface ScanSessionDependencies
  extends ItemHasherDependencies, ReputationCheckerDependencies, ThreatRecorderDependencies {
  definitions: Definitions;
  allowListRepository: AllowListRepository;
}

interface ScanSessionOptions extends ThreatRecorderOptions {
  signal: AbortSignal;
}

export type ScanSession = Awaited<ReturnType<typeof startScanSession>>;

/** The pipeline of one scan: hash, allow list, local definitions, reputation service, stored threats. */
export async function startScanSession(
  dependencies: ScanSessionDependencies,
  options: ScanSessionOptions,
) {
  const allowItems = await dependencies.allowListRepository.listAllowItems();
  const allowedHashes = new Set(allowItems.map(allowItem => allowItem.sha256));
  const counts = {
    itemsChecked: 0,
    appsChecked: 0,
    itemsCheckedLocally: 0,
    itemsSkipped: 0,
    archivesNotChecked: 0,
  };
  let currentItem: ScanItem | null = null;

  const recorder = await createThreatRecorder(dependencies, options);
  const reputationChecker = await createReputationChecker(dependencies, handleOutcome);
  const hasher = createItemHasher(dependencies, {
    signal: options.signal,
    onItemStarted: item => (currentItem = item),
    onItemFinished: countItem,
    onBatchHashed: matchItems,
  });

  function countItem(item: ScanItem, isReadable: boolean) {
    if (isReadable) {
      counts.itemsChecked += 1;
      if (item.kind === 'app') counts.appsChecked += 1;
    } else {
      counts.itemsSkipped += 1;
      recorder.recordUnreadableItem(item);
    }
  }

  function handleOutcome(hashedItem: HashedItem, outcome: ItemOutcome) {
    if (outcome.result === 'unverified') counts.itemsCheckedLocally += 1;
    recorder.recordOutcome(hashedItem, outcome, reputationChecker.isOffline());
  }

  async function matchItems(hashedItems: HashedItem[]) {
    const candidates: HashedItem[] = [];
    for (const hashedItem of hashedItems) {
      // One allowed APK covers its app: an update changes the hash of every split.
      const isAllowed = hashedItem.digests.some(digest => allowedHashes.has(digest.sha256));
      // The outcome closes the threat of any content that the allowed content has replaced.
      if (isAllowed) handleOutcome(hashedItem, { result: 'unknown' });
      else candidates.push(hashedItem);
    }
    const detections = await findLocalDetections(dependencies.definitions, candidates);
    const unmatchedItems: HashedItem[] = [];
    candidates.forEach((candidate, index) => {
      if (candidate.digests[0].archive?.isComplete === false) counts.archivesNotChecked += 1;
      const detection = detections[index];
      if (detection) handleOutcome(candidate, { result: 'threat', detection });
      else unmatchedItems.push(candidate);
    });
    await reputationChecker.submitItems(unmatchedItems);
  }

  return {
    /** Resolves when `items` are checked locally. Their lookups can still be pending. */
    checkItems: hasher.hashItems,
    countSkippedItems: (itemCount: number) => void (counts.itemsSkipped += itemCount),
    waitForLookups: reputationChecker.waitForLookups,
    getPendingLookupCount: reputationChecker.getPendingCount,
    getCurrentItem: () => currentItem,

    getTotals: (): Omit<ScanTotals, 'directoriesSkipped'> => ({
      ...counts,
      threatsFound: recorder.getFoundCount(),
      offline: reputationChecker.isOffline(),
    }),

    /** Stores every finished hash, verdict and threat. Call it after an abort too. */
    async closeSession() {
      try {
        await hasher.flushResults();
      } finally {
        await reputationChecker.stopLookups();
        await recorder.flushThreats();
      }
    },
  };
}
