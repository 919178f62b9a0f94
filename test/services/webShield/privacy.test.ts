import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import { BROWSER_PACKAGE_NAME } from '../../../dev/fakes/webShield/createFakeBrowser';
import { MAX_BLOCKED_SITE_COUNT } from '../../../src/db/blockedSiteRepository';
import {
  createShieldTestApp,
  LISTED_URL,
  ORDINARY_URL,
  REPORTED_URL,
} from '../../support/webShieldFixtures';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('requests', () => {
  it('carry no credentials, query or fragment', async () => {
    const { phone, visitUrl } = await createShieldTestApp();

    await visitUrl('https://anna:secret@shop.example/reset?token=123#step');

    expect(phone.urlReputationService.getRequestedUrls()).toEqual(['https://shop.example/reset']);
  });

  it.each([
    '192.168.1.1/admin',
    'nas.local/photos',
    'wiki.acme/salaries',
    '[fd00::1]',
    'rash on left arm',
    'about:blank',
  ])('are not made for %s', async text => {
    const { phone, visitUrl } = await createShieldTestApp();

    await visitUrl(text);

    expect(phone.urlReputationService.getRequestedUrls()).toEqual([]);
  });

  it('are not repeated when only the query or fragment changes', async () => {
    const { phone, visitUrl } = await createShieldTestApp();

    for (const suffix of ['', '?page=2', '#comments']) await visitUrl(ORDINARY_URL + suffix);

    expect(phone.urlReputationService.getRequestedUrls()).toEqual([ORDINARY_URL]);
  });

  it('are not repeated when the user switches apps and returns', async () => {
    const { phone, visitUrl, showApp } = await createShieldTestApp();
    await visitUrl(ORDINARY_URL);

    await showApp(LAUNCHER_PACKAGE_NAME);
    await showApp(BROWSER_PACKAGE_NAME);

    expect(phone.urlReputationService.getRequestedUrls()).toEqual([ORDINARY_URL]);
  });

  it('are made again for a later visit', async () => {
    const { phone, visitUrl } = await createShieldTestApp();

    for (const url of [ORDINARY_URL, 'about:blank', ORDINARY_URL]) await visitUrl(url);

    expect(phone.urlReputationService.getRequestedUrls()).toEqual([ORDINARY_URL, ORDINARY_URL]);
  });
});

describe('storage', () => {
  it('holds a block as a URL threat with no credentials, query or fragment', async () => {
    const { services, visitUrl } = await createShieldTestApp();

    await visitUrl('https://anna:secret@harbor-bank.login.example/verify?token=123#step');

    expect(await services.blockedSites.listBlockedSites()).toMatchObject([
      { targetKind: 'url', target: LISTED_URL, scanRunId: null, detectionName: 'Phishing.Site' },
    ]);
  });

  it('holds no page that was allowed', async () => {
    const { services, visitUrl } = await createShieldTestApp();

    await visitUrl(ORDINARY_URL);

    expect(await services.blockedSites.listBlockedSites()).toEqual([]);
  });

  it('does not count a block as an open threat', async () => {
    const { services, visitUrl } = await createShieldTestApp();

    await visitUrl(LISTED_URL);

    expect(await services.threats.listOpenThreats()).toEqual([]);
  });

  it('holds one record for a block page that is shown twice', async () => {
    const { services, visitUrl, showApp } = await createShieldTestApp();
    await visitUrl(LISTED_URL);

    await showApp(LAUNCHER_PACKAGE_NAME);
    await showApp(BROWSER_PACKAGE_NAME);

    expect(await services.blockedSites.listBlockedSites()).toHaveLength(1);
  });

  it("holds the user's choices, the newest first", async () => {
    const { services, visitUrl, goBack } = await createShieldTestApp();
    await visitUrl(LISTED_URL);
    await goBack();

    await visitUrl(REPORTED_URL);
    await services.webShield.proceedToSite();

    expect(await services.blockedSites.listBlockedSites()).toMatchObject([
      { target: REPORTED_URL, status: 'ignored' },
      { target: LISTED_URL, status: 'removed' },
    ]);
  });

  it('drops the oldest record at its limit', async () => {
    const { services, visitUrl } = await createShieldTestApp();
    await visitUrl(LISTED_URL);
    const [oldestSite] = await services.blockedSites.listBlockedSites();

    for (let index = 0; index < MAX_BLOCKED_SITE_COUNT; index += 1)
      await services.blockedSites.addBlockedSite({ ...oldestSite!, id: `site-${index}` });

    const sites = await services.blockedSites.listBlockedSites();
    expect(sites).toHaveLength(MAX_BLOCKED_SITE_COUNT);
    expect(sites).not.toContainEqual(oldestSite);
  });

  it('can fail without stopping a block or Go back', async () => {
    const { phone, visitUrl, goBack } = await createShieldTestApp();
    const database = await phone.databaseDriver.openDatabase('quillon.db');
    await database.execute([{ sql: 'DROP TABLE threats' }]);
    await visitUrl(ORDINARY_URL);
    await visitUrl(LISTED_URL);

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
  });
});
