import type { Severity } from './common';

export const VERDICTS = ['clean', 'malicious', 'pua', 'unknown'] as const;

export type Verdict = (typeof VERDICTS)[number];

export interface HashReputation {
  sha256: string;
  verdict: Verdict;
  name: string | null;
  severity: Severity | null;
}

export interface UrlReputation {
  url: string;
  verdict: Verdict;
}

/** Rejects on a refusal, a network error or a malformed reply. The caller sets the timeout. */
export interface ReputationService {
  lookUpHash(sha256: string, signal: AbortSignal): Promise<HashReputation>;
}

/** Rejects on a refusal, a network error or a malformed reply. The caller sets the timeout. */
export interface UrlReputationService {
  lookUpUrl(url: string, signal: AbortSignal): Promise<UrlReputation>;
}
