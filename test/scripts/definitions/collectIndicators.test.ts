import { computeSha256 } from '../../../dev/fakes/content';
import { formatBuildReport } from '../../../scripts/definitions/formatBuildReport';
import { collectFeeds, getSkipReasons, getValues, HASH, OTHER_HASH } from './feedFixtures';

describe('refusals', () => {
  it('refuses the AOSP test key', () => {
    const product = '- name: A\n  certificates: [61ED377E85D386A8DFEE6B864BD85B0BFAA5AF81]';

    expect(getSkipReasons(collectFeeds({ 'ioc.yaml': product }))).toEqual(['public test key']);
  });

  it.each(['', '\n', '\r\n', 'a', '{}', '\0'.repeat(16)])('refuses the hash of %j', content => {
    const collection = collectFeeds({ 'a.sha256': computeSha256(content) });

    expect(getSkipReasons(collection)).toEqual(['trivial file']);
  });

  it('refuses a ClamAV signature of size 0', () => {
    expect(getSkipReasons(collectFeeds({ 'a.hsb': `${HASH}:0:Owl` }))).toEqual(['trivial file']);
  });

  it.each(['com', 'co.uk', 'github.io', 'www.github.io', 'weebly.com'])(
    'refuses the suffix %s',
    host => {
      const collection = collectFeeds({ 'a.txt': host });

      expect(getSkipReasons(collection)).toEqual(['public suffix or shared host']);
    },
  );

  it('refuses a phishing report under a suffix that only institutions can register', () => {
    const collection = collectFeeds({ 'a.txt': 'invented-college.ac.uk' });

    expect(getSkipReasons(collection)).toEqual(['host of an institution']);
  });

  it.each(['tax.gov.example', 'invented-college.edu.pl', 'invented-college.ac'])(
    'keeps %s, which anyone can register',
    host => {
      expect(getValues(collectFeeds({ 'a.txt': host }))).toEqual([host]);
    },
  );

  it.each(['192.168.1.1', '127.0.0.1', 'printer.local'])('refuses the private host %s', host => {
    expect(getSkipReasons(collectFeeds({ 'a.txt': host }))).toEqual(['private host']);
  });
});

describe('excluded domains', () => {
  it.each([
    ['bank.example', 'BANK.example.'],
    ['a.login.bank.example', 'bank.example'],
    ['www.bank.example', 'bank.example'],
    ['bank.example', 'online.bank.example'],
    ['www.bank.example', 'online.bank.example'],
    ['203.0.113.7', '203.0.113.7'],
  ])('refuses %s if %s is excluded', (host, excludedDomain) => {
    const collection = collectFeeds({ 'a.txt': host }, excludedDomain);

    expect(getSkipReasons(collection)).toEqual(['excluded domain']);
  });

  it.each([
    ['invented-tenant.github.io', 'github.io'],
    ['invented-tenant.weebly.com', 'weebly.com'],
    ['notbank.example', 'bank.example'],
    ['bank.example.evil.example', 'bank.example'],
    ['other.bank.example', 'online.bank.example'],
  ])('keeps %s if %s is excluded', (host, excludedDomain) => {
    expect(getValues(collectFeeds({ 'a.txt': host }, excludedDomain))).toEqual([host]);
  });

  it('accepts an exclusion with invalid punycode', () => {
    const collection = collectFeeds({ 'a.txt': 'evil.example' }, 'xn--7-.shop.example');

    expect(getValues(collection)).toEqual(['evil.example']);
  });

  it('reports a malformed exclusion with its line', () => {
    expect(() => collectFeeds({ 'a.txt': 'evil.example' }, 'bank.example\n1,shop.example')).toThrow(
      'excluded.txt:2: ',
    );
  });
});

describe('credits', () => {
  it('credits a known directory once, with its license text', () => {
    const { feeds } = collectFeeds({
      'eset/a.sha256': HASH,
      'eset/b.sha256': OTHER_HASH,
      'eset/LICENSE': 'Invented terms\n',
    });

    expect(feeds).toMatchObject([{ publisher: 'ESET', licenseText: 'Invented terms' }]);
  });

  it('prefers a credit.json', () => {
    const credit = { name: 'Own reports', publisher: 'Example Lab' };

    const { feeds } = collectFeeds({
      'phishing/a.txt': 'evil.example',
      'phishing/credit.json': JSON.stringify(credit),
    });

    expect(feeds).toEqual([{ ...credit, license: null, url: null, licenseText: null }]);
  });

  it('credits an unknown feed by its file name', () => {
    expect(collectFeeds({ 'owl.sha256': HASH }).feeds).toMatchObject([{ name: 'owl.sha256' }]);
  });
});

it('keeps the stalkerware name of a hash that a generic list has too', () => {
  const { indicators } = collectFeeds({ 'a.sha256': HASH, 'b.csv': `SHA256,App\n${HASH},Peek` });

  expect(indicators).toMatchObject([{ detectionName: 'Stalkerware.Peek' }]);
});

it('fails if the inputs hold no entry', () => {
  expect(() => collectFeeds({ 'README.txt': 'About us', 'a.txt': '# empty' })).toThrow(
    'no feed entries found',
  );
});

it('reports what it took and skipped', () => {
  const report = formatBuildReport(collectFeeds({ 'a.txt': 'a.example\nb.example\nA.example' }));

  expect(report).toMatch(
    /a\.txt\n +took +2 +domains.*\n +skipped +1 +duplicate \(first at line 3\)/,
  );
});
