import type { HashReputation, ReputationService } from '../../types/reputation';
import { runWithTimeout } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';

const LOOKUP_CONCURRENCY = 32;
const LOOKUP_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_CONSECUTIVE_FAILURES = 5;
// Bounds memory when hashing outruns the server. The next scan looks up the hashes that did not fit.
const MAX_PENDING_COUNT = 30_000;

/** Receives null if the lookup failed or was never made. */
type LookupCallback = (reputation: HashReputation | null) => void;

interface LookupQueueOptions {
  onReply(reputation: HashReputation): void;
  onFailure(): void;
}

/** Looks up each distinct hash once, in order of arrival, and stops when the server keeps failing. */
export function createLookupQueue(
  reputationService: ReputationService,
  options: LookupQueueOptions,
) {
  const results = new Map<string, HashReputation | null>();
  const pendingCallbacks = new Map<string, LookupCallback[]>();
  const queuedHashes: string[] = [];
  const activeLookups = new Set<AbortController>();
  let nextIndex = 0;
  let consecutiveFailureCount = 0;
  let isStopped = false;
  let notifyIdle: (() => void) | undefined;

  function settleHash(sha256: string, reputation: HashReputation | null) {
    for (const callback of pendingCallbacks.get(sha256) ?? []) callback(reputation);
    pendingCallbacks.delete(sha256);
    if (pendingCallbacks.size === 0) notifyIdle?.();
  }

  /** Aborts the active lookups and settles every pending hash with null. */
  function stopLookups() {
    isStopped = true;
    for (const lookup of activeLookups) lookup.abort();
    for (const sha256 of pendingCallbacks.keys()) settleHash(sha256, null);
  }

  async function runLookup(sha256: string) {
    const lookup = new AbortController();
    activeLookups.add(lookup);
    const reputation = await runWithTimeout(
      signal => reputationService.lookUpHash(sha256, signal),
      LOOKUP_TIMEOUT_MS,
      lookup.signal,
    ).catch(() => null);
    activeLookups.delete(lookup);
    if (isStopped) return;

    consecutiveFailureCount = reputation ? 0 : consecutiveFailureCount + 1;
    if (reputation) options.onReply(reputation);
    else options.onFailure();
    results.set(sha256, reputation);
    settleHash(sha256, reputation);
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) stopLookups();
    else startNextLookup();
  }

  function startNextLookup() {
    const sha256 = queuedHashes[nextIndex];
    if (sha256 === undefined || activeLookups.size >= LOOKUP_CONCURRENCY) return;
    nextIndex += 1;
    void runLookup(sha256);
  }

  return {
    stopLookups,
    getPendingCount: () => pendingCallbacks.size,

    enqueueHash(sha256: string, callback: LookupCallback) {
      if (isStopped || results.has(sha256)) return callback(results.get(sha256) ?? null);
      const callbacks = pendingCallbacks.get(sha256);
      if (callbacks) return void callbacks.push(callback);
      if (pendingCallbacks.size >= MAX_PENDING_COUNT) return callback(null);
      pendingCallbacks.set(sha256, [callback]);
      queuedHashes.push(sha256);
      startNextLookup();
    },

    /** Resolves when no hash is pending. Stops the lookups after `timeoutMs`. */
    async waitUntilIdle(timeoutMs: number) {
      if (pendingCallbacks.size === 0) return;
      const timer = setTimeout(stopLookups, timeoutMs);
      await new Promise<void>(resolve => (notifyIdle = resolve));
      clearTimeout(timer);
    },
  };
}
