import type { HashReputation, UrlReputation, Verdict } from '../../src/types/reputation';
import { createPhoneState } from './createPhoneState';
import { createRemoteBehavior } from './createRemoteBehavior';

/** Answers from a table. A hash that is not in it is `unknown`. */
export function createFakeReputationService(
  phoneState = createPhoneState(),
  isOnline?: () => boolean,
) {
  const { replies } = phoneState.defineSection('hashReputations', {
    replies: new Map<string, Partial<HashReputation>>(),
  });
  const behavior = createRemoteBehavior(isOnline);
  const requestedHashes: string[] = [];

  return {
    ...behavior,
    getRequestedHashes: () => requestedHashes,
    setReputation: (sha256: string, reply: Partial<HashReputation>) =>
      void replies.set(sha256, reply),

    async lookUpHash(sha256: string, signal: AbortSignal): Promise<HashReputation> {
      requestedHashes.push(sha256);
      await behavior.simulateRequest(signal);
      return { sha256, verdict: 'unknown', name: null, severity: null, ...replies.get(sha256) };
    },
  };
}

const removeScheme = (url: string) => url.replace(/^https?:\/\//, '');

/** Answers from a table of URL prefixes, ignoring the scheme. Any other URL is `unknown`. */
export function createFakeUrlReputationService(
  phoneState = createPhoneState(),
  isOnline?: () => boolean,
) {
  const { verdicts } = phoneState.defineSection('urlReputations', {
    verdicts: new Map<string, Verdict>(),
  });
  const behavior = createRemoteBehavior(isOnline);
  const requestedUrls: string[] = [];

  return {
    ...behavior,
    getRequestedUrls: () => requestedUrls,
    setVerdict: (urlPrefix: string, verdict: Verdict) =>
      void verdicts.set(removeScheme(urlPrefix), verdict),

    async lookUpUrl(url: string, signal: AbortSignal): Promise<UrlReputation> {
      requestedUrls.push(url);
      await behavior.simulateRequest(signal);
      const match = [...verdicts].find(([urlPrefix]) => removeScheme(url).startsWith(urlPrefix));
      return { url, verdict: match?.[1] ?? 'unknown' };
    },
  };
}
