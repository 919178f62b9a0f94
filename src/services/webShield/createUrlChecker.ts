import type { Definitions } from '../../types/definitions';
import type { UrlCheckResult, UrlDetection } from '../../types/webShield';
import { runWithTimeout } from '../../utils/cancellation';
import type { ServiceContext } from '../serviceContext';
import { hasKnownSuffix, isIpAddress } from '../urls/hosts';
import { isPrivateHost } from '../urls/isPrivateHost';
import { listHostCandidates } from '../urls/listHostCandidates';
import { serializeWebUrl, type WebUrl } from '../urls/webUrl';

const LOOKUP_TIMEOUT_MS = 2000;
const LOOKUP_FAILED: UrlCheckResult = { status: 'unchecked', reason: 'lookupFailed' };
const PRIVATE_HOST: UrlCheckResult = { status: 'unchecked', reason: 'privateHost' };

/** The reply of the reputation service has no name or category. */
const REPUTATION_DETECTION: UrlDetection = {
  detectionName: 'Malicious.Url',
  severity: 'high',
  category: 'malware',
  matchedBy: 'reputation',
};

interface UrlCheckerDependencies extends Pick<
  ServiceContext,
  'connectivity' | 'urlReputationService'
> {
  definitions: Definitions;
  diagnostics: Pick<ServiceContext['diagnostics'], 'recordError'>;
}

export type UrlChecker = ReturnType<typeof createUrlChecker>;

/** The one decision behind the web shield, the link check and `dev:check-url`. */
export function createUrlChecker({
  connectivity,
  definitions,
  diagnostics,
  urlReputationService,
}: UrlCheckerDependencies) {
  async function checkDefinitions(hostname: string): Promise<UrlCheckResult> {
    const candidates = listHostCandidates(hostname);
    const listings = await definitions.findIndicators('host', candidates);
    const [classification] = candidates.flatMap(host => listings.get(host) ?? []);
    return classification
      ? { status: 'dangerous', detection: { ...classification, matchedBy: 'host' } }
      : { status: 'noKnownThreat' };
  }

  async function checkReputation(url: WebUrl, signal: AbortSignal): Promise<UrlCheckResult> {
    const connection = await connectivity.getConnection();
    if (connection.type === 'none') return { status: 'unchecked', reason: 'offline' };
    const { verdict } = await urlReputationService.lookUpUrl(serializeWebUrl(url), signal);
    return verdict === 'malicious'
      ? { status: 'dangerous', detection: REPUTATION_DETECTION }
      : { status: 'noKnownThreat' };
  }

  return {
    /** Never rejects: `noKnownThreat` needs an answer from both sources, and a failure is `unchecked`. */
    async checkUrl(url: WebUrl, signal?: AbortSignal): Promise<UrlCheckResult> {
      if (isPrivateHost(url.hostname)) return PRIVATE_HOST;

      function handleFailure(error: unknown) {
        if (!signal?.aborted) diagnostics.recordError('webShield.checkUrl', error);
        return LOOKUP_FAILED;
      }

      const localResult = await checkDefinitions(url.hostname).catch(handleFailure);
      if (localResult.status === 'dangerous') return localResult;
      // A private network can use any suffix outside the public DNS, as in "wiki.acme".
      if (!isIpAddress(url.hostname) && !hasKnownSuffix(url.hostname)) return PRIVATE_HOST;
      const remoteResult = await runWithTimeout(
        lookupSignal => checkReputation(url, lookupSignal),
        LOOKUP_TIMEOUT_MS,
        signal,
      ).catch(handleFailure);
      return remoteResult.status === 'noKnownThreat' ? localResult : remoteResult;
    },
  };
}
