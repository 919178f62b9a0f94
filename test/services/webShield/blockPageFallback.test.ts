import { createShieldTestApp, LISTED_URL, ORDINARY_URL } from '../../support/webShieldFixtures';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('when Android does not start the block page', () => {
  async function createPinnedApp({ isBackIntercepted = false } = {}) {
    const app = await createShieldTestApp();
    await app.visitUrl(ORDINARY_URL);
    app.phone.overlayGateway.setScreenPinned(true);
    await app.visitUrl(LISTED_URL, { isBackIntercepted });
    return app;
  }

  it('the shield leaves the page', async () => {
    const { phone } = await createPinnedApp();

    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
  });

  it('the shield names the site in a notification', async () => {
    const { phone } = await createPinnedApp();

    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([
      { body: expect.stringContaining('harbor-bank.login.example') },
    ]);
  });

  it('the shield does not press Back on a page that the user has moved on to', async () => {
    const { phone, visitUrl } = await createPinnedApp();

    await visitUrl('https://shop.example');
    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.browser.getCurrentUrl()).toBe('https://shop.example');
  });

  it('the shield tries only once to leave the page', async () => {
    const { phone } = await createPinnedApp({ isBackIntercepted: true });
    const openBlankPage = jest.spyOn(phone.browserGateway, 'openBlankPage').mockResolvedValue();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(openBlankPage).toHaveBeenCalledTimes(1);
  });
});
