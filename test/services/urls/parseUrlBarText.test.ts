import fc from 'fast-check';
import { parseUrlBarText } from '../../../src/services/urls/parseUrlBarText';
import { serializeWebUrl } from '../../../src/services/urls/webUrl';
import { URL_BAR_ADDRESSES, URL_BAR_NON_ADDRESSES } from '../../support/urlCases';

it.each(URL_BAR_ADDRESSES)('reads %j as %s', (text, expectedUrl) => {
  const url = parseUrlBarText(text);

  expect(url && serializeWebUrl(url)).toBe(expectedUrl);
});

it.each(URL_BAR_NON_ADDRESSES)('finds no address in %j', text => {
  expect(parseUrlBarText(text)).toBeNull();
});

it("keeps exactly the origin and path that Node's parser finds", () => {
  const webUrl = fc.webUrl({
    authoritySettings: { withUserInfo: true, withPort: true, withIPv4: true, withIPv6: true },
    withQueryParameters: true,
    withFragments: true,
  });

  fc.assert(
    fc.property(webUrl, text => {
      const { origin, pathname } = new URL(text);
      const url = parseUrlBarText(text);

      expect(url && serializeWebUrl(url)).toBe(origin + pathname);
    }),
    { seed: 1, numRuns: 300 },
  );
});
