import { isIpAddress, unmapIpv4Address } from './hosts';

const PRIVATE_IPV4_RANGES: [networkAddress: string, prefixLength: number][] = [
  ['0.0.0.0', 8],
  ['10.0.0.0', 8],
  ['100.64.0.0', 10],
  ['127.0.0.0', 8],
  ['169.254.0.0', 16],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
];

/** Unspecified, loopback, unique local (fc00::/7), link-local and site-local (fe80::/9). */
const PRIVATE_IPV6_ADDRESS = /^\[(?:::1?\]|f[cd][\da-f]{2}:|fe[89a-f][\da-f]:)/;

/** Suffixes that are reserved or customary for networks outside the public DNS. */
const PRIVATE_SUFFIX =
  /(?:^|\.)(?:localhost|local|localdomain|internal|intranet|private|lan|home|corp|onion|home\.arpa|fritz\.box)$/;

function convertIpv4ToNumber(address: string): number {
  return address.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

function isPrivateIpv4(address: string): boolean {
  return PRIVATE_IPV4_RANGES.some(([networkAddress, prefixLength]) => {
    const getPrefix = (text: string) => convertIpv4ToNumber(text) >>> (32 - prefixLength);
    return getPrefix(address) === getPrefix(networkAddress);
  });
}

export function hasPrivateSuffix(domain: string): boolean {
  return PRIVATE_SUFFIX.test(domain);
}

/** True if `normalizedHost` has a meaning only on this device or on a private network. */
export function isPrivateHost(normalizedHost: string): boolean {
  const host = unmapIpv4Address(normalizedHost);
  if (!isIpAddress(host)) return !host.includes('.') || hasPrivateSuffix(host);
  return host.startsWith('[') ? PRIVATE_IPV6_ADDRESS.test(host) : isPrivateIpv4(host);
}
