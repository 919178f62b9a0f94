import { isIpAddress } from './hosts';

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
const IPV4_MAPPED_ADDRESS = /^\[::ffff:([\da-f]{1,4}):([\da-f]{1,4})\]$/;

/** Suffixes that are reserved or customary for local networks. */
const PRIVATE_DOMAIN =
  /(?:^|\.)(?:localhost|local|localdomain|internal|intranet|private|lan|home|corp|home\.arpa|fritz\.box)$/;

function convertIpv4ToNumber(address: string): number {
  return address.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

function isPrivateIpv4(address: number): boolean {
  return PRIVATE_IPV4_RANGES.some(([networkAddress, prefixLength]) => {
    const hostBitCount = 32 - prefixLength;
    return address >>> hostBitCount === convertIpv4ToNumber(networkAddress) >>> hostBitCount;
  });
}

function isPrivateIpv6(host: string): boolean {
  const [, highWord, lowWord] = IPV4_MAPPED_ADDRESS.exec(host) ?? [];
  return highWord && lowWord
    ? isPrivateIpv4(parseInt(highWord, 16) * 0x10000 + parseInt(lowWord, 16))
    : PRIVATE_IPV6_ADDRESS.test(host);
}

/** True if the normalized `host` has a meaning only on this device or its local network. */
export function isPrivateHost(host: string): boolean {
  if (!isIpAddress(host)) return !host.includes('.') || PRIVATE_DOMAIN.test(host);
  return host.startsWith('[') ? isPrivateIpv6(host) : isPrivateIpv4(convertIpv4ToNumber(host));
}
