import { extractLinks } from '../../src/services/urls/extractLinks';
import { isPrivateHost } from '../../src/services/urls/isPrivateHost';
import { listHostCandidates } from '../../src/services/urls/listHostCandidates';
import { parseUrlBarText } from '../../src/services/urls/parseUrlBarText';
import { parseWebUrl, serializeWebUrl } from '../../src/services/urls/webUrl';
import { MESSAGES_WITH_LINKS, URL_BAR_ADDRESSES, URL_BAR_NON_ADDRESSES } from '../support/urlCases';
import { createTestCases } from './testCase';

interface WebPlatformCase {
  input: string;
  base: string | null;
  /** Absent if parsing must fail. */
  hostname?: string;
}

/** Defined by scripts/testHermes.ts. The strings are comments. */
declare const webPlatformCases: (WebPlatformCase | string)[];

/** True if `input` has the scheme http or https, and `base` plays no part in its result. */
function isAbsoluteWebCase({ input, base }: WebPlatformCase): boolean {
  const printableInput = [...input].filter(character => character > ' ').join('');
  const [, scheme, slashes] = /^(https?:)([/\\]{2})?/i.exec(printableInput) ?? [];
  return scheme !== undefined && (slashes !== undefined || !base?.startsWith(scheme.toLowerCase()));
}

function normalizeUrlBarText(text: string): string | null {
  const url = parseUrlBarText(text);
  return url && serializeWebUrl(url);
}

export const URL_CASES = [
  ...createTestCases('parseUrlBarText', normalizeUrlBarText, [
    ...URL_BAR_ADDRESSES,
    ...URL_BAR_NON_ADDRESSES.map((text): [string, null] => [text, null]),
  ]),
  ...createTestCases(
    'extractLinks',
    (message: string) => extractLinks(message).map(link => link.address),
    MESSAGES_WITH_LINKS,
  ),
  ...createTestCases('listHostCandidates', listHostCandidates, [
    ['www.example.co.uk', ['www.example.co.uk', 'example.co.uk']],
    ['[::ffff:cb00:7142]', ['203.0.113.66']],
  ]),
  ...createTestCases('isPrivateHost', isPrivateHost, [
    ['192.168.1.1', true],
    ['203.0.113.66', false],
  ]),
];

export const WEB_PLATFORM_CASES = createTestCases(
  'parseWebUrl',
  (input: string) => parseWebUrl(input)?.hostname,
  webPlatformCases
    .filter(entry => typeof entry !== 'string')
    .filter(isAbsoluteWebCase)
    .map(({ input, hostname }) => [input, hostname]),
);
