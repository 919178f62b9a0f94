import { getDomain } from 'tldts';
import { isIpAddress, unmapIpv4Address } from './hosts';

/** The limit of DNS. It bounds the work for a crafted link. */
const MAX_LABEL_COUNT = 127;

/** Returns the hosts whose listing condemns `hostname`, the most specific first. */
export function listHostCandidates(hostname: string): string[] {
  if (isIpAddress(hostname)) return [unmapIpv4Address(hostname)];
  // With private suffixes, each customer of a shared host has a registrable domain of their own.
  const registrableDomain =
    getDomain(hostname, { allowPrivateDomains: true, extractHostname: false }) ?? hostname;
  const labels = hostname.split('.').slice(-MAX_LABEL_COUNT);
  const hostAndParents = labels
    .map((_label, index) => labels.slice(index).join('.'))
    .filter(host => host.length >= registrableDomain.length);
  // URL bars hide a leading "www.".
  return labels[0] === 'www' ? hostAndParents : [`www.${hostname}`, ...hostAndParents];
}
