import { removeBidiControls } from '../../utils/text';
import { hasKnownSuffix, removeTrailingDots } from './hosts';
import { hasPrivateSuffix } from './isPrivateHost';
import { parseWebUrl, type WebUrl } from './webUrl';

/** Format characters other than the bidirectional controls, and the joiners that some hostnames need. */
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b\u2060-\u2064\ufeff]/g;
const WEB_SCHEME = /^https?:/i;
const OTHER_SCHEME = /^[a-z][\w+.-]*:\/\//i;
const EMAIL_ADDRESS = /^(?:mailto:)?[^:/?#@]*@[^/]*$/i;
const NUMERIC_HOST = /^[\d.]+$/;
const FOUR_PART_HOST = /^(?:[^./?#]+\.){3}[^./?#]/;

export function removeInvisibleCharacters(text: string): string {
  return removeBidiControls(text).replace(INVISIBLE_CHARACTERS, '');
}

export function hasWebScheme(text: string): boolean {
  return WEB_SCHEME.test(text);
}

/** Tells an address with no scheme from a word that also parses as one, such as "node.js" or "3.14". */
function isPlausibleAddress(text: string, { hostname, port, path }: WebUrl): boolean {
  if (/\s/.test(text) || OTHER_SCHEME.test(text) || EMAIL_ADDRESS.test(text)) return false;
  if (hostname.startsWith('[') || hostname === 'localhost') return true;
  if (NUMERIC_HOST.test(hostname)) return FOUR_PART_HOST.test(text);
  if (!hostname.includes('.') || hostname.startsWith('.')) return false;
  // A port or path also admits a top-level domain that is newer than the bundled suffix list.
  return port !== null || path !== '/' || hasPrivateSuffix(hostname) || hasKnownSuffix(hostname);
}

/** Parses a web address as people and browsers write it. A missing scheme is taken as https. */
export function parseAddress(text: string): WebUrl | null {
  const parsedUrl = parseWebUrl(hasWebScheme(text) ? text : `https://${text}`);
  if (!parsedUrl) return null;
  const url = { ...parsedUrl, hostname: removeTrailingDots(parsedUrl.hostname) };
  if (url.hostname === '') return null;
  return hasWebScheme(text) || isPlausibleAddress(text, url) ? url : null;
}
