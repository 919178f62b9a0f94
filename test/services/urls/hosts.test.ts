import fc from 'fast-check';
import { URL } from 'whatwg-url';
import { normalizeHost } from '../../../src/services/urls/hosts';
import { isPrivateHost } from '../../../src/services/urls/isPrivateHost';

describe('normalizeHost', () => {
  it.each([
    [' Bank.EXAMPLE ', 'bank.example'],
    ['bank.example.', 'bank.example'],
    ['under_score.example', 'under_score.example'],
    ['bücher.example', 'xn--bcher-kva.example'],
    ['XN--BCHER-KVA.example', 'xn--bcher-kva.example'],
    ['0xcb.0.113.66', '203.0.113.66'],
    ['2001:DB8:0:0:0:0:0:1', '[2001:db8::1]'],
    ['[2001:db8::1]', '[2001:db8::1]'],
    ['fe80::1%wlan0', '[fe80::1]'],
  ])('converts %j to %s', (text, expectedHost) => {
    expect(normalizeHost(text)).toBe(expectedHost);
  });

  it.each([
    '',
    '.',
    'two words.example',
    'bank.example/login',
    'bank.example:8080',
    'user@bank.example',
    'https://bank.example',
    '203.0.113.256',
    'xn--.example',
  ])('rejects %j', text => {
    expect(normalizeHost(text)).toBeNull();
  });

  it('agrees with the WHATWG parser on ASCII names', () => {
    const label = fc.stringMatching(/^(xn--|0x)?[a-cA-C0-9_-]{1,6}$/);
    const name = fc.array(label, { minLength: 1, maxLength: 4 }).map(labels => labels.join('.'));

    fc.assert(
      fc.property(name, text => {
        const url = `https://${text}`;

        expect(normalizeHost(text)).toBe(URL.canParse(url) ? new URL(url).hostname : null);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('isPrivateHost', () => {
  it.each([
    '10.0.0.1',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.31.255.255',
    '192.168.1.1',
    '[::1]',
    '[fd12:3456::1]',
    '[fe80::1]',
    '[::ffff:c0a8:101]',
    'localhost',
    'router',
    'printer.local',
    'nas.home.arpa',
  ])('is true for %s', host => {
    expect(isPrivateHost(host)).toBe(true);
  });

  it.each([
    '172.32.0.1',
    '100.128.0.1',
    '203.0.113.66',
    '[2001:db8::1]',
    '[fc::1]',
    '[::ffff:cb00:7142]',
    'local.example',
    '192.168.1.1.example',
    'shop.milan',
  ])('is false for %s', host => {
    expect(isPrivateHost(host)).toBe(false);
  });
});
