import type { CachedVerdict, VerdictCache } from '../../db/verdictCache';
import type { HashReputation } from '../../types/reputation';
import type { Detection } from '../../types/threats';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { createLookupQueue } from './createLookupQueue';
import type { HashedItem } from './scanItems';
import { classifyReputation, isVerdictFresh } from './verdictPolicy';

const LOOKUP_GRACE_PERIOD_MS = 60 * SECOND_MS;

export type ItemOutcome =
  | { result: 'threat'; detection: Detection }
  /** `clean` and `unknown` are the server's verdicts. `unverified` means that one is missing. */
  | { result: 'clean' | 'unknown' | 'unverified' };

export interface ReputationCheckerDependencies extends Pick<
  ServiceContext,
  'reputationService' | 'connectivity' | 'fileSystem' | 'clock' | 'diagnostics'
> {
  verdictCache: VerdictCache;
}

function combineReputations(reputations: (HashReputation | null)[]): ItemOutcome {
  const replies = reputations.filter(reputation => reputation !== null);
  const worstReply =
    replies.find(reply => reply.verdict === 'malicious') ??
    replies.find(reply => reply.verdict === 'pua');
  const classification = worstReply && classifyReputation(worstReply);
  if (classification) {
    return {
      result: 'threat',
      detection: { ...classification, matchedBy: 'reputation', sha256: worstReply.sha256 },
    };
  }
  if (replies.length < reputations.length) return { result: 'unverified' };
  return { result: replies.every(reply => reply.verdict === 'clean') ? 'clean' : 'unknown' };
}

/** Gets each item's outcome from cached verdicts or the reputation service, and passes it to `onOutcome`. */
export async function createReputationChecker(
  dependencies: ReputationCheckerDependencies,
  onOutcome: (hashedItem: HashedItem, outcome: ItemOutcome) => void,
) {
  const { reputationService, connectivity, fileSystem, clock, diagnostics, verdictCache } =
    dependencies;
  const [connection, { downloadsPath }] = await Promise.all([
    connectivity.getConnection(),
    fileSystem.getStorageLayout(),
  ]);
  let isOffline = connection.type === 'none';

  const cacheBuffer = createBatchBuffer(SECOND_MS, (verdicts: CachedVerdict[]) =>
    verdictCache
      .saveVerdicts(verdicts)
      .catch(error => diagnostics.recordError('scan.saveVerdicts', error)),
  );
  const lookupQueue = createLookupQueue(reputationService, {
    onReply: reputation =>
      cacheBuffer.addItem({ ...reputation, checkedAtMs: clock.getNow().getTime() }),
    onFailure: () => (isOffline = true),
  });
  if (isOffline) lookupQueue.stopLookups();

  function checkItem(
    hashedItem: HashedItem,
    cachedVerdicts: Map<string, CachedVerdict>,
    nowMs: number,
  ) {
    const collectReputation = createReputationCollector(hashedItem);
    for (const { sha256 } of hashedItem.digests) {
      const verdict = cachedVerdicts.get(sha256);
      if (verdict && isVerdictFresh(verdict, hashedItem.item, { nowMs, downloadsPath }))
        collectReputation(verdict);
      else lookupQueue.enqueueHash(sha256, collectReputation);
    }
  }

  /** Returns a callback that reports the item's outcome once it has been called for each hash. */
  function createReputationCollector(hashedItem: HashedItem) {
    const reputations: (HashReputation | null)[] = [];
    return (reputation: HashReputation | null) => {
      reputations.push(reputation);
      if (reputations.length === hashedItem.digests.length)
        onOutcome(hashedItem, combineReputations(reputations));
    };
  }

  return {
    isOffline: () => isOffline,
    getPendingCount: lookupQueue.getPendingCount,

    /** Resolves without waiting for the network. */
    async submitItems(hashedItems: HashedItem[]) {
      const hashes = hashedItems.flatMap(({ digests }) => digests.map(digest => digest.sha256));
      const cachedVerdicts = await verdictCache.findVerdicts(hashes);
      const nowMs = clock.getNow().getTime();
      for (const hashedItem of hashedItems) checkItem(hashedItem, cachedVerdicts, nowMs);
    },

    waitForLookups: () => lookupQueue.waitUntilIdle(LOOKUP_GRACE_PERIOD_MS),

    /** Reports every pending item as unverified, and saves the replies received so far. */
    stopLookups() {
      lookupQueue.stopLookups();
      return cacheBuffer.flushItems();
    },
  };
}
