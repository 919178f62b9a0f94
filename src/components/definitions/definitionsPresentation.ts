import type { DefinitionsStatus, DefinitionsSummary } from '../../types/definitions';

/** The one thing to say about the definitions. It is also the key of the headline's text. */
export type Headline =
  | 'checking'
  | 'downloading'
  | 'installing'
  | 'failed'
  | 'deferred'
  | 'outdated'
  | 'upToDate'
  | 'installed';

export function getHeadline({ activity, isOutdated, lastCheck }: DefinitionsStatus): Headline {
  if (activity.state !== 'idle') return activity.state;
  const result = lastCheck?.outcome.result;
  if (result === 'failed' || result === 'deferred') return result;
  if (isOutdated) return 'outdated';
  return result === 'updated' || result === 'noUpdate' ? 'upToDate' : 'installed';
}

/** Groups the indicators by what they identify for the user. */
export function getListedCounts({ indicatorCounts }: DefinitionsSummary) {
  return {
    apps: indicatorCounts.package + indicatorCounts.signer,
    files: indicatorCounts.sha256,
    sites: indicatorCounts.host,
  };
}
