import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import { BLANK_URL, BROWSER_PACKAGE_NAME } from '../../../dev/fakes/webShield/createFakeBrowser';
import { advanceUntilSettled, flushPromises } from '../../support/time';
import {
  createShieldTestApp,
  LISTED_URL,
  ORDINARY_URL,
  REPORTED_URL,
} from '../../support/webShieldFixtures';

const MAIL_PACKAGE_NAME = 'com.example.mail';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

/** Follows a link from an ordinary page to a listed one. */
async function createBlockedApp({ isBackIntercepted = false } = {}) {
  const app = await createShieldTestApp();
  await app.visitUrl(ORDINARY_URL);
  await app.visitUrl(LISTED_URL, { isBackIntercepted });
  return app;
}

async function createBlockedAppWithNoHistory(openerPackageName?: string) {
  const app = await createShieldTestApp();
  app.phone.browser.openTab(LISTED_URL, openerPackageName);
  await flushPromises();
  return app;
}

describe('Go back', () => {
  it('returns to the previous page', async () => {
    const { phone, goBack, isBlockPageVisible } = await createBlockedApp();

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
    expect(isBlockPageVisible()).toBe(false);
  });

  it('goes back one page after a double tap', async () => {
    const { phone, services } = await createBlockedApp();

    await advanceUntilSettled(
      Promise.all([services.webShield.goBack(), services.webShield.goBack()]),
    );

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
  });

  it('does not block again while a slow browser is going back', async () => {
    const { phone, services, goBack } = await createBlockedApp();
    const { pressBack } = phone.browser;
    jest.spyOn(phone.browser, 'pressBack').mockImplementation(() => setTimeout(pressBack, 1000));

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
    expect(await services.blockedSites.listBlockedSites()).toHaveLength(1);
  });

  it('ignores a late event for the page that it left', async () => {
    const { phone, goBack, isBlockPageVisible } = await createBlockedApp();
    await goBack();

    await phone.appProcess.sendDeviceEvent({
      type: 'urlBarsChanged',
      urlBars: [{ packageName: BROWSER_PACKAGE_NAME, text: LISTED_URL }],
    });

    expect(isBlockPageVisible()).toBe(false);
  });

  it('can return to another page of a shared host', async () => {
    const { phone, visitUrl, goBack } = await createShieldTestApp();
    await visitUrl('https://pages.example/book-club');
    await visitUrl(REPORTED_URL);

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe('https://pages.example/book-club');
  });

  it('replaces a page that intercepts Back', async () => {
    const { phone, goBack, isBlockPageVisible } = await createBlockedApp({
      isBackIntercepted: true,
    });

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe(BLANK_URL);
    expect(isBlockPageVisible()).toBe(false);
  });

  it('replaces a page that the previous page redirects to again', async () => {
    const { phone, visitUrl, goBack } = await createBlockedApp();
    await goBack();
    await visitUrl(LISTED_URL);

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe(BLANK_URL);
  });

  it('returns to the previous page again on a later visit', async () => {
    const { phone, visitUrl, goBack } = await createBlockedApp();
    await goBack();
    await jest.advanceTimersByTimeAsync(10_000);
    await visitUrl(LISTED_URL);

    await goBack();

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
  });

  it('leaves the browser from a tab with no history', async () => {
    const { phone, goBack } = await createBlockedAppWithNoHistory();

    await goBack();

    expect(phone.display.getState().visiblePackageNames).toEqual([LAUNCHER_PACKAGE_NAME]);
  });

  it('replaces the page of a tab with no history when the browser next opens', async () => {
    const { phone, goBack, showApp, isBlockPageVisible } = await createBlockedAppWithNoHistory();
    await goBack();

    await showApp(BROWSER_PACKAGE_NAME);

    expect(phone.browser.getCurrentUrl()).toBe(BLANK_URL);
    expect(isBlockPageVisible()).toBe(false);
  });

  it('returns to the app that opened the link', async () => {
    const { phone, goBack } = await createBlockedAppWithNoHistory(MAIL_PACKAGE_NAME);

    await goBack();

    expect(phone.display.getState().visiblePackageNames).toEqual([MAIL_PACKAGE_NAME]);
  });

  it('blocks the page again when that app opens the link again', async () => {
    const { phone, goBack, isBlockPageVisible } =
      await createBlockedAppWithNoHistory(MAIL_PACKAGE_NAME);
    await goBack();

    phone.browser.openTab(LISTED_URL, MAIL_PACKAGE_NAME);
    await flushPromises();

    expect(isBlockPageVisible()).toBe(true);
  });

  it('covers the page again if the browser cannot be moved off it', async () => {
    const { phone, goBack, isBlockPageVisible } = await createBlockedApp({
      isBackIntercepted: true,
    });
    jest.spyOn(phone.browserGateway, 'openBlankPage').mockRejectedValue(new Error('no Activity'));

    await goBack();

    expect(isBlockPageVisible()).toBe(true);
  });

  it('holds a background task while it waits for the browser', async () => {
    const { phone, services } = await createBlockedApp({ isBackIntercepted: true });

    const completion = services.webShield.goBack();
    await flushPromises();

    expect(phone.backgroundGateway.getActiveTaskCount()).toBe(1);
    await advanceUntilSettled(completion);
  });
});

describe('Proceed anyway', () => {
  it('uncovers the page', async () => {
    const { phone, services, isBlockPageVisible } = await createBlockedApp();

    await services.webShield.proceedToSite();

    expect(phone.browser.getCurrentUrl()).toBe(LISTED_URL);
    expect(isBlockPageVisible()).toBe(false);
  });

  it('allows the other pages of that site', async () => {
    const { services, visitUrl, isBlockPageVisible } = await createBlockedApp();
    await services.webShield.proceedToSite();
    await visitUrl(ORDINARY_URL);

    await visitUrl('https://harbor-bank.login.example/step-2');

    expect(isBlockPageVisible()).toBe(false);
  });

  it('allows no other site', async () => {
    const { services, visitUrl, isBlockPageVisible } = await createBlockedApp();
    await services.webShield.proceedToSite();

    await visitUrl('https://free-prizes.example');

    expect(isBlockPageVisible()).toBe(true);
  });

  it('ends when the screen turns off', async () => {
    const { phone, services, isBlockPageVisible } = await createBlockedApp();
    await services.webShield.proceedToSite();

    await phone.display.setScreenOn(false);
    await phone.display.setScreenOn(true);

    expect(isBlockPageVisible()).toBe(true);
  });
});
