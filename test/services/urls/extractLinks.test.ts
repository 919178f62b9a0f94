import fc from 'fast-check';
import { extractLinks } from '../../../src/services/urls/extractLinks';
import { MESSAGES_WITH_LINKS } from '../../support/urlCases';

it.each(MESSAGES_WITH_LINKS)('finds the links in %j', (message, expectedAddresses) => {
  expect(extractLinks(message).map(link => link.address)).toEqual(expectedAddresses);
});

it('keeps a malformed link, with no URL', () => {
  expect(extractLinks('Open https://bank.example:99999/a')).toEqual([
    { address: 'https://bank.example:99999/a', url: null },
  ]);
});

it('finds a link between any other words', () => {
  const text = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(text, text, (prefix, suffix) => {
      const links = extractLinks(`${prefix} https://a.example/x ${suffix}`);

      expect(links.map(link => link.address)).toContain('https://a.example/x');
    }),
    { seed: 1, numRuns: 300 },
  );
});
