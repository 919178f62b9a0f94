import { listHostCandidates } from '../../../src/services/urls/listHostCandidates';

it('lists the host and its parents down to the registrable domain', () => {
  expect(listHostCandidates('www.login.example.co.uk')).toEqual([
    'www.login.example.co.uk',
    'login.example.co.uk',
    'example.co.uk',
  ]);
});

it('adds the "www." that a URL bar hides', () => {
  expect(listHostCandidates('bank.example')).toEqual(['www.bank.example', 'bank.example']);
});

it("stops at a customer's domain on a shared host", () => {
  expect(listHostCandidates('www.invented-name.github.io')).not.toContain('github.io');
});

it('lists the parents of a host that browsers load but DNS naming rules reject', () => {
  expect(listHostCandidates('-a$b_.bank.example')).toContain('bank.example');
});

it('lists no parent of an IP address', () => {
  expect(listHostCandidates('203.0.113.66')).toEqual(['203.0.113.66']);
});

it('converts an IPv4-mapped address', () => {
  expect(listHostCandidates('[::ffff:cb00:7142]')).toEqual(['203.0.113.66']);
});

it('keeps the registrable domain among a bounded number of candidates', () => {
  const candidates = listHostCandidates(`${'a.'.repeat(5000)}bank.example`);

  expect(candidates).toHaveLength(127);
  expect(candidates).toContain('bank.example');
});
