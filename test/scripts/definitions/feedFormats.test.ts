import {
  buildStixBundle,
  collectFeeds,
  getSkipReasons,
  getValues,
  HASH,
  OTHER_HASH,
  SIGNER_SHA1,
} from './feedFixtures';

const CSV_HEADER = 'SHA256,Package Name,Certificate,Version,App';

const FEEDS = {
  'ioc.yaml': `- name: PeekPhone
  type: stalkerware
  packages:
  - com.example.PeekPhone
  certificates:
  - ${SIGNER_SHA1}
  websites:
  - shop.peek.example
  distribution:
  - https://code.example/someone/peek
  c2:
    domains:
    - api.peek.example
    ip:
    - 203.0.113.7
`,
  'samples.csv': `${CSV_HEADER}\n${HASH},com.example.imitated,${SIGNER_SHA1},3,PeekPhone\n`,
  'owl.stix2': buildStixBundle(`[file:hashes.sha256='${HASH}']`),
  'main.hsb': `${HASH}:4096:Andr.Trojan.Owl-1\n${OTHER_HASH}:*:PUA.Andr.Popups-2:73\n`,
  'night_owl.sha256': `${HASH}\n${OTHER_HASH}  sample.apk\n`,
  'domains.txt': 'api.peek.example\nlogin.bank.example\n',
};

const collectFeed = (name: keyof typeof FEEDS) => collectFeeds({ [name]: FEEDS[name] });

describe('stalkerware YAML', () => {
  it('takes packages, signers and command servers', () => {
    expect(getValues(collectFeed('ioc.yaml'))).toEqual([
      'com.example.PeekPhone',
      SIGNER_SHA1,
      'api.peek.example',
      '203.0.113.7',
    ]);
  });

  it('skips download pages and vendor websites', () => {
    expect(getSkipReasons(collectFeed('ioc.yaml'))).toEqual([
      'URL of a single page',
      'vendor website',
    ]);
  });

  it('skips a command server that is also the website of its vendor', () => {
    const product = '- name: A\n  websites: [www.peek.example]\n  c2: {domains: [peek.example]}';

    expect(getValues(collectFeeds({ 'ioc.yaml': product }))).toEqual([]);
  });

  it('keeps a signer that has only digits', () => {
    const signer = '1234567890'.repeat(4);

    const collection = collectFeeds({ 'ioc.yaml': `- name: A\n  certificates: [${signer}]` });

    expect(getValues(collection)).toEqual([signer]);
  });

  it('lists watchware with low severity, and none of its hosts', () => {
    const watchware =
      '- name: KidMap\n  type: watchware\n  packages: [com.example.kidmap]\n  c2: {domains: [kidmap.example]}';

    expect(collectFeeds({ 'products.yaml': watchware }).indicators).toMatchObject([
      { detectionName: 'Monitoring.KidMap', severity: 'low', category: 'monitoring' },
    ]);
  });

  it.each(['a-watchware.yaml', 'z-watchware.yaml'])(
    'treats a product that is also in %s as overt',
    name => {
      const product = '- name: KidMap\n  packages: [com.example.kidmap]';

      const { indicators } = collectFeeds({ 'ioc.yaml': product, [name]: product });

      expect(indicators).toMatchObject([{ category: 'monitoring' }]);
    },
  );
});

it('takes only the hash of a stalkerware sample, named after its app', () => {
  expect(collectFeed('samples.csv').indicators).toMatchObject([
    { value: HASH, detectionName: 'Stalkerware.PeekPhone', severity: 'high' },
  ]);
});

it.each([';', '\t'])('reads a CSV that a spreadsheet saved with %j', delimiter => {
  const text = FEEDS['samples.csv'].replaceAll(',', delimiter);

  expect(getValues(collectFeeds({ 'samples.csv': text }))).toEqual([HASH]);
});

describe('STIX', () => {
  it.each([
    [`[file:hashes.'SHA-256' = '${HASH}']`, 'sha256', HASH],
    ["[app:id='com.example.Owl']", 'package', 'com.example.Owl'],
    [`[app:cert.sha256='${HASH}']`, 'signer', HASH],
    ["[domain-name:value='203.0.113.7']", 'host', '203.0.113.7'],
    ["[ipv6-addr:value='2001:DB8:0::1']", 'host', '[2001:db8::1]'],
  ])('reads %s', (pattern, kind, value) => {
    expect(collectFeeds({ 'a.stix2': buildStixBundle(pattern) }).indicators).toMatchObject([
      { kind, value, detectionName: 'Spyware.NightOwl' },
    ]);
  });

  it('takes each alternative of an OR', () => {
    const pattern = "[domain-name:value='a.example' OR domain-name:value='b.example']";

    const collection = collectFeeds({ 'a.stix2': buildStixBundle(pattern) });

    expect(getValues(collection)).toEqual(['a.example', 'b.example']);
  });

  it.each([
    "[process:name='owld']",
    `[app:cert.md5='${'ab'.repeat(16)}']`,
    "[domain-name:value='a.example' AND network-traffic:dst_port=8443]",
    "[domain-name:value != 'a.example']",
  ])('skips %s', pattern => {
    const collection = collectFeeds({ 'a.stix2': buildStixBundle(pattern) });

    expect(getSkipReasons(collection)).toEqual(['unsupported indicator type']);
  });

  it.each([{ revoked: true }, { valid_until: '2020-01-01T00:00:00Z' }])(
    'skips an indicator with %j',
    fields => {
      const bundle = buildStixBundle("[domain-name:value='a.example']", fields);

      expect(getSkipReasons(collectFeeds({ 'a.stix2': bundle }))).toEqual(['withdrawn indicator']);
    },
  );
});

describe('ClamAV hashes', () => {
  it('keeps each name, and gives PUA a low severity', () => {
    expect(collectFeed('main.hsb').indicators).toMatchObject([
      { value: HASH, detectionName: 'Andr.Trojan.Owl-1', severity: 'high' },
      { value: OTHER_HASH, detectionName: 'PUA.Andr.Popups-2', severity: 'low' },
    ]);
  });

  it('recognizes stalkerware by its name', () => {
    const collection = collectFeeds({ 'a.hsb': `${HASH}:4096:Andr.Stalkerware.Owl` });

    expect(collection.indicators).toMatchObject([{ category: 'stalkerware' }]);
  });

  it('skips a SHA-1 signature', () => {
    const collection = collectFeeds({ 'a.hsb': `${SIGNER_SHA1}:4096:Owl` });

    expect(getSkipReasons(collection)).toEqual(['unsupported indicator type']);
  });
});

describe('plain lists', () => {
  it('names hashes after their file', () => {
    expect(collectFeed('night_owl.sha256').indicators).toMatchObject([
      { value: HASH, detectionName: 'Malware.NightOwl' },
      { value: OTHER_HASH, detectionName: 'Malware.NightOwl' },
    ]);
  });

  it.each([
    ['evil.example.', 'evil.example'],
    ['my_login.evil.example', 'my_login.evil.example'],
    ['203.0.113.7?rid=1', '203.0.113.7'],
    ['evil.example:8443', 'evil.example'],
    ['https://evil.example/', 'evil.example'],
    ['*.evil.example', 'evil.example'],
    ['0.0.0.0 evil.example', 'evil.example'],
    ['evil.example # seen in May', 'evil.example'],
    ['bücher.example', 'xn--bcher-kva.example'],
  ])('reads %s as %s', (line, expectedHost) => {
    expect(getValues(collectFeeds({ 'a.txt': line }))).toEqual([expectedHost]);
  });

  it('counts a rare garbled host in a long list', () => {
    const hosts = Array.from({ length: 1000 }, (_, index) => `host${index}.example`);

    const { reports } = collectFeeds({ 'a.txt': [...hosts, 'someone@mail.example'].join('\n') });

    expect(reports[0]?.skips.get('invalid host')).toEqual({ count: 1, firstLineNumber: 1001 });
  });
});

describe.each(Object.entries(FEEDS))('%s', (name, text) => {
  it.each([
    ['a BOM', `\ufeff${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['upper case', text.replace(/[0-9a-f]{40,}|api\.peek\.example/g, match => match.toUpperCase())],
    ['blank lines', `\n${text.replaceAll('\n', '\n  \n\n')}`],
    ['comments', `# it's "new", really\n${text.replaceAll('\n', '\n  # note\n')}`],
  ])('gives the same indicators with %s', (_variation, variedText) => {
    const expectedIndicators = collectFeeds({ [name]: text }).indicators;

    expect(collectFeeds({ [name]: variedText }).indicators).toEqual(expectedIndicators);
  });
});

it.each([
  ['a short hash', 'a.sha256', `# note\n${HASH}\n${HASH.slice(1)}`, 3],
  ['a hash with a typo', 'a.txt', `${HASH}\n${HASH.slice(1)}x`, 2],
  ['prose', 'a.txt', 'evil.example\n\nnot a domain', 3],
  ['a single word', 'a.txt', 'evil.example\nnot-a-domain', 2],
  ['an error page', 'a.txt', '<html>Not found</html>', 1],
  ['UTF-16', 'a.txt', Buffer.from('evil.example', 'utf16le'), 1],
  ['a missing name', 'a.hsb', `${HASH}:10:Owl\n${OTHER_HASH}:10`, 2],
  ['a missing header', 'a.csv', `${HASH},,,,Owl`, 1],
  ['a missing column', 'a.csv', `${CSV_HEADER}\n${HASH},,,,Owl\n${HASH},Owl`, 3],
  ['a bad hash', 'a.csv', `${CSV_HEADER}\n\nxyz,,,,Owl\n`, 3],
  ['bad indentation', 'a.yaml', '- name: A\n  type: stalkerware\n packages: []\n', 3],
  ['a bad signer', 'a.yaml', '- name: A\n  certificates:\n  - xyz', 3],
  ['a scalar for a list', 'a.yaml', '- name: A\n  packages: com.example.a', 2],
  ['a product with no name', 'a.yaml', '- name: A\n- packages: []', 2],
  ['an unknown type', 'a.yaml', '- name: A\n  type: game', 2],
  ['a missing comma', 'a.stix2', '{\n"type": "bundle"\n"objects": []\n}', 3],
  ['an unquoted value', 'a.stix2', '{\n"type": bundle,\n"objects": []\n}', 2],
  ['no objects', 'a.stix2', '{}', 1],
  ['an unclosed pattern', 'a.stix2', buildStixBundle("[domain-name:value='a.example"), 12],
  ['a bad hash', 'a.stix2', buildStixBundle("[file:hashes.sha256='xyz']"), 12],
])('reports the file and line of %s in %s', (_problem, name, content, expectedLine) => {
  expect(() => collectFeeds({ [name]: content })).toThrow(`${name}:${expectedLine}: `);
});
