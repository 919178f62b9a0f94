import { parse as parseDomain } from 'tldts';
import { isIpAddress, normalizeHost } from '../../../src/services/urls/hosts';
import { parseWebUrl } from '../../../src/services/urls/webUrl';
import type { IndicatorKind } from '../../../src/types/definitions';
import type { Classification } from '../../../src/types/threats';
import {
  MalformedFeedError,
  quoteValue,
  type FeedEntry,
  type FeedFile,
  type SkipReason,
} from './feed';

/** A normalized value, the reason to skip a valid one, or null for an invalid one. */
type ParsedValue = string | { reason: SkipReason } | null;

export interface RawValue {
  kind: IndicatorKind;
  text: string;
  classification: Classification;
  lineNumber: number;
}

const MD5_LENGTH = 32;
const SHA1_LENGTH = 40;
const SHA256_LENGTH = 64;
const PACKAGE_NAME = /^[a-z]\w*(\.[a-z]\w*)+$/i;
const DOMAIN_NAME = /^[\w-]+(\.[\w-]+)+$/;
const WEB_SCHEME = /^https?:\/\//i;

function parseDigest(text: string, supportedLengths: number[]): ParsedValue {
  if (!/^[0-9a-f]+$/i.test(text)) return null;
  if (supportedLengths.includes(text.length)) return text.toLowerCase();
  const isOtherDigest = text.length === MD5_LENGTH || text.length === SHA1_LENGTH;
  return isOtherDigest ? { reason: 'unsupported indicator type' } : null;
}

/** The URL Standard also accepts single words and punctuation, which in a feed are mistakes. */
function isValidHost(host: string): boolean {
  if (DOMAIN_NAME.test(host) || isIpAddress(host) || host === 'localhost') return true;
  return !host.includes('.') && parseDomain(host).isIcann === true;
}

export function parseHost(text: string): ParsedValue {
  const address = text.replace(/^\*?\./, '');
  const bareHost = normalizeHost(address);
  if (bareHost) return isValidHost(bareHost) ? bareHost : null;

  const hasScheme = WEB_SCHEME.test(address);
  const isEmailAddress = !hasScheme && /^[^/?]*@/.test(address);
  const url = parseWebUrl(hasScheme ? address : `http://${address}`);
  const host = url && normalizeHost(url.hostname);
  if (!host || !isValidHost(host) || isEmailAddress || /\s/.test(address)) return null;
  // One page says nothing about its host. A query after a bare host is only left over from a URL.
  const isSinglePage = url.path !== '/' || (hasScheme && Boolean(url.query));
  return isSinglePage ? { reason: 'URL of a single page' } : host;
}

const VALUE_SYNTAX: Record<IndicatorKind, { name: string; parseText(text: string): ParsedValue }> =
  {
    sha256: {
      name: 'a SHA-256 of 64 hex digits',
      parseText: text => parseDigest(text, [SHA256_LENGTH]),
    },
    signer: {
      name: 'the SHA-1 or SHA-256 of a certificate',
      parseText: text => parseDigest(text.replaceAll(':', ''), [SHA1_LENGTH, SHA256_LENGTH]),
    },
    // Android compares package names with their letter case.
    package: { name: 'a package name', parseText: text => (PACKAGE_NAME.test(text) ? text : null) },
    host: { name: 'a domain or an IP address', parseText: parseHost },
  };

/** Returns null if `text` is no value of `kind`. */
export function tryParseValue({
  kind,
  text,
  classification,
  lineNumber,
}: RawValue): FeedEntry | null {
  const value = VALUE_SYNTAX[kind].parseText(text.trim());
  if (typeof value === 'string') return { kind, value, classification, lineNumber };
  return value && { kind: 'skipped', reason: value.reason, lineNumber };
}

export function createValueError(
  file: FeedFile,
  { kind, text, lineNumber }: Omit<RawValue, 'classification'>,
) {
  const problem = `expected ${VALUE_SYNTAX[kind].name}, got ${quoteValue(text)}`;
  return new MalformedFeedError(file, lineNumber, problem);
}

export function parseValue(file: FeedFile, rawValue: RawValue): FeedEntry {
  const entry = tryParseValue(rawValue);
  if (!entry) throw createValueError(file, rawValue);
  return entry;
}
