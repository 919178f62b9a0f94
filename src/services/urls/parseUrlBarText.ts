import { parseAddress, removeInvisibleCharacters } from './parseAddress';
import type { WebUrl } from './webUrl';

const END_OF_HOST = /[^:/]\/|[?#]./;
/** A blob URL shows content of the site whose address follows the prefix. */
const BLOB_PREFIX = /^blob:(?=https?:)/i;
const QUERY_OR_FRAGMENT = /[?#].*/;

/** Words after the first can be the rest of a search, so they are never part of the address. */
function findAddressWord(text: string): string | null {
  const [firstWord = '', secondWord] = text.trim().split(/\s+/, 2);
  if (secondWord === undefined) return firstWord;
  // Firefox's Compose toolbar describes itself as " <address>. <localized hint>".
  if (firstWord.endsWith('.')) return firstWord.slice(0, -1);
  // A browser can show a space in a path or query unescaped.
  return END_OF_HOST.test(firstWord) ? firstWord : null;
}

/** Returns the page that a URL bar shows, with no query. Returns null for a search, hint or internal page. */
export function parseUrlBarText(text: string): WebUrl | null {
  const word = findAddressWord(removeInvisibleCharacters(text));
  return word ? parseAddress(word.replace(BLOB_PREFIX, '').replace(QUERY_OR_FRAGMENT, '')) : null;
}
