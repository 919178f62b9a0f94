import { parse as parseDomain } from 'tldts';
import { parseWebUrl } from './webUrl';

const URL_DELIMITER = /[\s/\\?#@]/;
const IPV4_ADDRESS = /^\d+\.\d+\.\d+\.\d+$/;
const IPV6_ADDRESS = /^\[?([\da-f.]*:[\da-f:.]*)(?:%[\w.-]+)?\]?$/i;
const IPV4_MAPPED_ADDRESS = /^\[::ffff:([\da-f]{1,4}):([\da-f]{1,4})\]$/;
const RESERVED_SUFFIX = /\.(?:example|invalid|test)$/;

export function hasKnownSuffix(hostname: string): boolean {
  if (RESERVED_SUFFIX.test(hostname)) return true;
  return parseDomain(hostname, { extractHostname: false }).isIcann === true;
}

export function removeTrailingDots(hostname: string): string {
  let endIndex = hostname.length;
  while (hostname[endIndex - 1] === '.') endIndex--;
  return hostname.slice(0, endIndex);
}

/**
 * Returns a domain name or IP address as definitions store it: lower-case ASCII (punycode) with no
 * trailing dot, IPv4 in dotted decimal, IPv6 compressed and in brackets. Returns null if `text` is
 * anything but a host, such as a host with a port or path.
 */
export function normalizeHost(text: string): string | null {
  const host = text.trim();
  const ipv6Address = IPV6_ADDRESS.exec(host)?.[1];
  if (!ipv6Address && (URL_DELIMITER.test(host) || host.includes(':'))) return null;
  const url = parseWebUrl(`https://${ipv6Address ? `[${ipv6Address}]` : host}/`);
  return (url && removeTrailingDots(url.hostname)) || null;
}

/** `host` must be normalized. */
export function isIpAddress(host: string): boolean {
  return host.startsWith('[') || IPV4_ADDRESS.test(host);
}

/** Converts `[::ffff:cb00:7142]` to `203.0.113.66`, which is the same server. Returns any other host as it is. */
export function unmapIpv4Address(host: string): string {
  const hexWords = IPV4_MAPPED_ADDRESS.exec(host)?.slice(1);
  if (!hexWords) return host;
  return hexWords
    .map(hexWord => parseInt(hexWord, 16))
    .flatMap(word => [word >> 8, word & 0xff])
    .join('.');
}
