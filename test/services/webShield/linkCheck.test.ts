import type { Services } from '../../../src/services/createServices';
import type { CheckedLink } from '../../../src/types/webShield';
import { advanceUntilSettled, flushPromises } from '../../support/time';
import {
  createShieldTestApp,
  LISTED_URL,
  ORDINARY_URL,
  REPORTED_URL,
} from '../../support/webShieldFixtures';

const MANY_URLS = Array.from({ length: 40 }, (_, index) => `https://site-${index}.example/`);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function checkMessage({ linkCheck }: Services, message: string): Promise<CheckedLink[]> {
  let checkedLinks: CheckedLink[] = [];
  await advanceUntilSettled(linkCheck.checkMessage(message, links => (checkedLinks = links)));
  return checkedLinks;
}

it('checks every link with the shield off and no accessibility permission', async () => {
  const { services } = await createShieldTestApp({
    deniedPermissions: ['accessibility'],
    settings: { webShieldOn: false },
  });

  const links = await checkMessage(services, `See ${ORDINARY_URL}, ${LISTED_URL} ${REPORTED_URL}.`);

  expect(links).toMatchObject([
    { address: LISTED_URL, result: { status: 'dangerous' } },
    { address: REPORTED_URL, result: { status: 'dangerous' } },
    { address: ORDINARY_URL, result: { status: 'noKnownThreat' } },
  ]);
});

it('finds a dangerous link at the end of a long message', async () => {
  const { services } = await createShieldTestApp();

  const [firstLink] = await checkMessage(services, [...MANY_URLS, REPORTED_URL].join('\n'));

  expect(firstLink).toMatchObject({ address: REPORTED_URL, result: { status: 'dangerous' } });
});

it('sends the query, but no credentials, fragment or other text', async () => {
  const { phone, services } = await createShieldTestApp();

  await checkMessage(services, 'Hi Anna: https://anna:secret@shop.example/pay?id=7#top');

  expect(phone.urlReputationService.getRequestedUrls()).toEqual(['https://shop.example/pay?id=7']);
});

it('offline, finds a listed link and calls no other link safe', async () => {
  const { phone, services } = await createShieldTestApp();
  phone.connectivity.setConnectionType('none');

  expect(await checkMessage(services, `${LISTED_URL} ${ORDINARY_URL}`)).toMatchObject([
    { result: { status: 'dangerous' } },
    { result: { status: 'unchecked', reason: 'offline' } },
  ]);
});

it.each(['delay', 'refuse', 'drop'] as const)('leaves a link unchecked in mode %s', async mode => {
  const { phone, services } = await createShieldTestApp();
  phone.urlReputationService.setMode(mode);

  expect(await checkMessage(services, ORDINARY_URL)).toMatchObject([
    { result: { status: 'unchecked', reason: 'lookupFailed' } },
  ]);
});

it.each([
  ['http://192.168.1.1/admin', 'privateHost'],
  ['https://bank.example:99999', 'malformed'],
])('leaves %s unchecked and unsent', async (message, reason) => {
  const { phone, services } = await createShieldTestApp();

  expect(await checkMessage(services, message)).toMatchObject([{ result: { reason } }]);
  expect(phone.urlReputationService.getRequestedUrls()).toEqual([]);
});

it('with unreadable definitions, reports a dangerous link and calls no other link safe', async () => {
  const { services } = await createShieldTestApp({
    preparePhone: ({ databaseDriver }) =>
      jest.spyOn(databaseDriver, 'openReadOnlyDatabase').mockRejectedValue(new Error('EIO')),
  });

  expect(await checkMessage(services, `${REPORTED_URL} ${ORDINARY_URL}`)).toMatchObject([
    { result: { status: 'dangerous' } },
    { result: { status: 'unchecked' } },
  ]);
});

it('starts no request after it is cancelled', async () => {
  const { phone, services } = await createShieldTestApp();
  phone.urlReputationService.setLatency(500);
  const controller = new AbortController();
  const check = services.linkCheck.checkMessage(MANY_URLS.join(' '), jest.fn(), controller.signal);
  await flushPromises();
  const startedRequestCount = phone.urlReputationService.getRequestedUrls().length;

  controller.abort();
  await advanceUntilSettled(check);

  expect(startedRequestCount).toBeLessThan(MANY_URLS.length);
  expect(phone.urlReputationService.getRequestedUrls()).toHaveLength(startedRequestCount);
});

it('stores nothing', async () => {
  const { services } = await createShieldTestApp();

  await checkMessage(services, LISTED_URL);

  expect(await services.blockedSites.listBlockedSites()).toEqual([]);
});
