import { getDomain } from 'tldts';
import { isIpAddress } from '../../../src/services/urls/hosts';
import { isPrivateHost } from '../../../src/services/urls/isPrivateHost';
import { listHostCandidates } from '../../../src/services/urls/listHostCandidates';
import type { ThreatCategory } from '../../../src/types/threats';
import type { Indicator } from '../definitionsContent';
import type { SkipReason } from '../feeds/feed';
import { isInstitutionHost } from './isInstitutionHost';
import { PUBLIC_TEST_KEYS } from './publicTestKeys';
import { isSharedHost } from './sharedHosts';
import { TRIVIAL_FILE_HASHES } from './trivialFiles';

// Browsers hide the prefix, so a listed `www.example.com` also blocks `example.com`.
const removeWwwPrefix = (host: string) => host.replace(/^www\./, '');

/** Lists `host` and each parent that has the same owner. The list is empty for a public suffix. */
function listOwnedHosts(host: string): string[] {
  if (isIpAddress(host)) return [host];
  if (!getDomain(host, { allowPrivateDomains: true, extractHostname: false })) return [];
  const hosts = listHostCandidates(host).filter(candidate => host.endsWith(candidate));
  const sharedHostIndex = hosts.findIndex(isSharedHost);
  return sharedHostIndex < 0 ? hosts : hosts.slice(0, sharedHostIndex);
}

/** Returns a function that gives the reason why an indicator would cause false alarms, or null. */
export function createRefusalPolicy(excludedDomains: string[]) {
  const excludedHosts = new Set(excludedDomains.map(removeWwwPrefix));
  // The web shield matches parents, so listing one of these would block an excluded host.
  const parentsOfExcludedHosts = new Set([...excludedHosts].flatMap(listOwnedHosts));

  function findHostRefusal(host: string, category: ThreatCategory): SkipReason | null {
    const ownedHosts = listOwnedHosts(host);
    if (ownedHosts.length === 0) return 'public suffix or shared host';
    if (isPrivateHost(host)) return 'private host';
    const isExcluded =
      parentsOfExcludedHosts.has(host) || ownedHosts.some(parent => excludedHosts.has(parent));
    if (isExcluded) return 'excluded domain';
    // No attacker registered such a domain, so the report is about one page of a genuine site.
    return category === 'phishing' && isInstitutionHost(host) ? 'host of an institution' : null;
  }

  return function findRefusal({ kind, value, category }: Indicator): SkipReason | null {
    switch (kind) {
      case 'sha256':
        return TRIVIAL_FILE_HASHES.has(value) ? 'trivial file' : null;
      case 'signer':
        return PUBLIC_TEST_KEYS.has(value) ? 'public test key' : null;
      case 'host':
        return findHostRefusal(removeWwwPrefix(value), category);
      case 'package':
        return null;
    }
  };
}
