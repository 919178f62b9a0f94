import type { Definitions } from '../../types/definitions';
import type { WifiScan } from '../../types/wifi';
import { runWithTimeout } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { isPrivateHost } from '../urls/isPrivateHost';
import { listHostCandidates } from '../urls/listHostCandidates';

const LOOKUP_TIMEOUT_MS = 2 * SECOND_MS;

export interface GatewayCheckDependencies extends Pick<ServiceContext, 'urlReputationService'> {
  definitions: Definitions;
}

/** Tests normalized `hosts` against the definitions, and the public ones against the URL service. */
export async function checkGateway(
  { definitions, urlReputationService }: GatewayCheckDependencies,
  hosts: string[],
): Promise<Pick<WifiScan, 'gatewayFlagged' | 'gatewayChecked' | 'flaggedHost'>> {
  async function findListedHost() {
    const candidates = hosts.flatMap(listHostCandidates);
    const indicators = await definitions.findIndicators('host', candidates);
    return candidates.find(candidate => indicators.has(candidate)) ?? null;
  }

  async function lookUpHost(host: string) {
    const { verdict } = await runWithTimeout(
      signal => urlReputationService.lookUpUrl(`http://${host}/`, signal),
      LOOKUP_TIMEOUT_MS,
    );
    return verdict === 'malicious' ? host : null;
  }

  const results = await Promise.allSettled([
    findListedHost(),
    ...hosts.filter(host => !isPrivateHost(host)).map(lookUpHost),
  ]);
  const answers = results.filter(result => result.status === 'fulfilled');
  const flaggedHost = answers.find(answer => answer.value !== null)?.value ?? null;
  const isComplete = hosts.length > 0 && answers.length === results.length;
  const gatewayFlagged = flaggedHost !== null;
  return { flaggedHost, gatewayFlagged, gatewayChecked: gatewayFlagged || isComplete };
}
