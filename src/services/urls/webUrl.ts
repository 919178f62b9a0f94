// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An ambient module cannot be imported.
/// <reference path="./urlStateMachine.d.ts" />
import './installTextDecoder';
import { parseURL, serializeHost, serializePath } from 'whatwg-url/lib/url-state-machine';

/** A front page whose host the standard only lower-cases: ASCII, no punycode, and no number at its end. */
const PLAIN_URL = /^https:\/\/(?!.*xn--)((?:[\w-]+\.)*[a-z][\w-]*)\/?$/i;

/** An http or https URL. Credentials and fragment are dropped, so no code can send or store them. */
export interface WebUrl {
  scheme: 'http' | 'https';
  /** ASCII and lower case. An IPv6 address is in brackets. */
  hostname: string;
  port: number | null;
  path: string;
  query: string | null;
}

/** Parses an absolute URL by the WHATWG URL Standard. Returns null if it is invalid or has another scheme. */
export function parseWebUrl(text: string): WebUrl | null {
  // The full parser takes seconds for a list of 400,000 hosts, nearly all of which are plain.
  const hostname = PLAIN_URL.exec(text)?.[1]?.toLowerCase();
  if (hostname) return { scheme: 'https', hostname, port: null, path: '/', query: null };

  const record = parseURL(text);
  if (!record || record.host === null) return null;
  const { scheme, host, port, query } = record;
  if (scheme !== 'http' && scheme !== 'https') return null;
  return { scheme, hostname: serializeHost(host), port, path: serializePath(record), query };
}

export function serializeWebUrl({ scheme, hostname, port, path, query }: WebUrl): string {
  const authority = port === null ? hostname : `${hostname}:${port}`;
  return `${scheme}://${authority}${path}${query ? `?${query}` : ''}`;
}
