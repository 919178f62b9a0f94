import { hasWebScheme, parseAddress, removeInvisibleCharacters } from './parseAddress';
import { serializeWebUrl, type WebUrl } from './webUrl';

/** What ends a link besides white space: quotes, CJK punctuation, Markdown's "](", emoji, and a comma before the next link. */
const LINK_SEPARATOR =
  /[<>"`“”„«»‼⁉，、；！？（）\u3008-\u3011]|。(?!\w)|\]\(|[\u2190-\u23ff\u2500-\u2bff]|\ufe0f|[\ud83c-\ud83e][\udc00-\udfff]|[,;|](?=https?:\/\/)/gi;
// "@" keeps an email address in one piece, so that parseAddress can reject it.
const LABEL_CHARACTER = String.raw`[\w@+\u00c0-\u1fff-]`;
const BARE_HOST = String.raw`(?<!${LABEL_CHARACTER})${LABEL_CHARACTER}+(?:\.(?!https?:)${LABEL_CHARACTER}+)+`;
const CREDENTIALS = String.raw`[^\s/?#\\]*@`;
/** It ends at punctuation, because a sentence can go on with no space, as in "https://a.example,then". */
const HOST = String.raw`\[[\da-f:.]+\]|[^\s/?#\\:,;!|'’()[\]{}–—…]+`;
const PORT_AND_PATH = String.raw`(?::\d+)?(?:[/?#\\]\S*)?`;
const LINK = new RegExp(
  `(?:https?://(?:${CREDENTIALS})?(?:${HOST})?|${BARE_HOST})${PORT_AND_PATH}`,
  'gi',
);
/** A list bullet, or the start of italics in a messenger. */
const LEADING_MARKUP = /^[-_]+/;
const EMBEDDED_URL = /(?<==)https?(?::\/\/|%3a%2f%2f)[^&]+/gi;
const SENTENCE_PUNCTUATION = ".,;:!?…'‘’*_~";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

export interface Link {
  /** The serialized URL, or the text of a link that is malformed. */
  address: string;
  url: WebUrl | null;
}

function trimTrailingPunctuation(text: string): string {
  const isPunctuation = (character: string) => {
    const openingBracket = OPENING_BRACKETS[character];
    return openingBracket
      ? !text.includes(openingBracket)
      : SENTENCE_PUNCTUATION.includes(character);
  };
  let endIndex = text.length;
  while (endIndex > 0 && isPunctuation(text.charAt(endIndex - 1))) endIndex--;
  return text.slice(0, endIndex);
}

function decodeQueryValue(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}

function parseLink(text: string): Link[] {
  const url = parseAddress(text);
  if (url) return [{ address: serializeWebUrl(url), url }];
  return hasWebScheme(text) ? [{ address: text, url }] : [];
}

/** A redirecting link carries its destination in a query parameter. */
function listEmbeddedLinks({ url }: Link): Link[] {
  return (url?.query?.match(EMBEDDED_URL) ?? []).map(decodeQueryValue).flatMap(parseLink);
}

/** Returns each distinct link in `message`, in order, with or without a scheme. */
export function extractLinks(message: string): Link[] {
  const text = removeInvisibleCharacters(message).replace(LINK_SEPARATOR, ' ');
  const links = (text.match(LINK) ?? [])
    .map(match => trimTrailingPunctuation(match).replace(LEADING_MARKUP, ''))
    .flatMap(parseLink)
    .flatMap(link => [link, ...listEmbeddedLinks(link)]);
  return [...new Map(links.map(link => [link.address, link])).values()];
}
