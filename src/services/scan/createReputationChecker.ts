import type { CachedVerdict, VerdictCache } from '../../db/verdictCache';
import type { HashReputation, Verdict } from '../../types/reputation';
import type { Detection } from '../../types/threats';
import { createBatchBuffer } from '../../utils/createBatchBuffer';
import { getExtension } from '../../utils/paths';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { createLookupQueue } from './createLookupQueue';
import { listContents, type HashedItem, type ItemContent } from './scanItems';
import { classifyReputation, isThreatVerdict, isVerdictFresh } from './verdictPolicy';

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

interface ContentVerdict {
  location: ItemContent['location'];
  reputation: HashReputation | null;
}

/** Inside an archive only APKs are looked up, so a ZIP of 5,000 photos is one request. */
function needsLookup({ location }: ItemContent): boolean {
  return location.archiveEntry === null || getExtension(location.archiveEntry) === 'apk';
}

function combineVerdicts(verdicts: ContentVerdict[]): ItemOutcome {
  const findVerdict = (verdict: Verdict) =>
    verdicts.find(({ reputation }) => reputation?.verdict === verdict);
  const worst = findVerdict('malicious') ?? findVerdict('pua');
  if (worst?.reputation) {
    const classification = classifyReputation(worst.reputation);
    return {
      result: 'threat',
      detection: { ...classification, ...worst.location, matchedBy: 'reputation' },
    };
  }
  if (verdicts.some(({ reputation }) => reputation === null)) return { result: 'unverified' };
  return { result: findVerdict('unknown') ? 'unknown' : 'clean' };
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
    const contents = listContents(hashedItem).filter(needsLookup);
    const contentCount = contents.length;
    const verdicts: ContentVerdict[] = [];
    for (const { sha256, location } of contents) {
      const cachedVerdict = cachedVerdicts.get(sha256);
      // Only a newer verdict withdraws one that reported a threat.
      const fallback = cachedVerdict && isThreatVerdict(cachedVerdict) ? cachedVerdict : null;
      const collectVerdict = (reputation: HashReputation | null) => {
        verdicts.push({ location, reputation: reputation ?? fallback });
        if (verdicts.length === contentCount) onOutcome(hashedItem, combineVerdicts(verdicts));
      };
      const isFresh =
        cachedVerdict && isVerdictFresh(cachedVerdict, hashedItem.item, { nowMs, downloadsPath });
      if (isFresh) collectVerdict(cachedVerdict);
      else lookupQueue.enqueueHash(sha256, collectVerdict);
    }
  }

  return {
    isOffline: () => isOffline,
    getPendingCount: lookupQueue.getPendingCount,

    /** Resolves without waiting for the network. */
    async submitItems(hashedItems: HashedItem[]) {
      const hashes = hashedItems
        .flatMap(listContents)
        .filter(needsLookup)
        .map(content => content.sha256);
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
