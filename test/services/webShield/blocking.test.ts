import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import { BROWSER_PACKAGE_NAME } from '../../../dev/fakes/webShield/createFakeBrowser';
import { flushPromises } from '../../support/time';
import {
  createShieldTestApp,
  LISTED_URL,
  ORDINARY_URL,
  REPORTED_URL,
} from '../../support/webShieldFixtures';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('definitions', () => {
  it.each([LISTED_URL, 'claim.free-prizes.example', 'http://203.0.113.66:8080/app.apk'])(
    'block %s offline, with no delay',
    async url => {
      const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
      phone.connectivity.setConnectionType('none');

      await visitUrl(url);

      expect(isBlockPageVisible()).toBe(true);
    },
  );

  it.each(['login.example', 'not-free-prizes.example', 'news.example/free-prizes.example'])(
    'do not block %s',
    async url => {
      const { visitUrl, isBlockPageVisible } = await createShieldTestApp();

      await visitUrl(url);

      expect(isBlockPageVisible()).toBe(false);
    },
  );

  it('decide with no request', async () => {
    const { phone, visitUrl } = await createShieldTestApp();

    await visitUrl(LISTED_URL);

    expect(phone.urlReputationService.getRequestedUrls()).toEqual([]);
  });
});

describe('the reputation lookup', () => {
  it.each([
    ['malicious', true],
    ['pua', false],
    ['unknown', false],
    ['clean', false],
  ] as const)('with the verdict %s blocks: %s', async (verdict, isBlockExpected) => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    phone.urlReputationService.setVerdict(ORDINARY_URL, verdict);

    await visitUrl(ORDINARY_URL);

    expect(isBlockPageVisible()).toBe(isBlockExpected);
  });

  it.each([
    [1999, true],
    [2001, false],
  ])('with a reply after %d ms blocks: %s', async (latencyMs, isBlockExpected) => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    phone.urlReputationService.setLatency(latencyMs);

    await visitUrl(REPORTED_URL);
    await jest.advanceTimersByTimeAsync(5000);

    expect(isBlockPageVisible()).toBe(isBlockExpected);
  });

  it.each(['refuse', 'drop'] as const)('allows the page in mode %s', async mode => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    phone.urlReputationService.setMode(mode);

    await visitUrl(REPORTED_URL);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.appProcess.getPendingEventCount()).toBe(0);
    expect(isBlockPageVisible()).toBe(false);
  });

  it("does not wait for a scan's unanswered requests", async () => {
    const { phone, services, visitUrl, isBlockPageVisible } = await createShieldTestApp({
      settings: { realtimeOn: false },
    });
    for (let index = 0; index < 50; index += 1)
      phone.appInventory.installApp({ packageName: `com.example.app${index}` });
    phone.reputationService.setMode('drop');
    const scanResult = services.scan.runScan('quick');
    await jest.advanceTimersByTimeAsync(500);

    await visitUrl(REPORTED_URL);

    expect(phone.reputationService.getRequestedHashes()).not.toEqual([]);
    expect(isBlockPageVisible()).toBe(true);
    services.scan.cancelScan();
    await scanResult;
  });

  it('drops the verdict for a page that the user has left', async () => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    phone.urlReputationService.setLatency(1000);
    await visitUrl(REPORTED_URL);

    await visitUrl(ORDINARY_URL);
    await jest.advanceTimersByTimeAsync(2000);

    expect(isBlockPageVisible()).toBe(false);
  });

  describe('with a verdict that arrives behind another app', () => {
    async function receiveVerdictOnLauncher() {
      const app = await createShieldTestApp();
      app.phone.urlReputationService.setLatency(1000);
      await app.visitUrl(REPORTED_URL);
      await app.showApp(LAUNCHER_PACKAGE_NAME);
      await jest.advanceTimersByTimeAsync(2000);
      return app;
    }

    it('does not cover that app', async () => {
      const { isBlockPageVisible } = await receiveVerdictOnLauncher();

      expect(isBlockPageVisible()).toBe(false);
    });

    it('blocks the page when the browser returns', async () => {
      const { showApp, isBlockPageVisible } = await receiveVerdictOnLauncher();

      await showApp(BROWSER_PACKAGE_NAME);

      expect(isBlockPageVisible()).toBe(true);
    });
  });

  it('does not extend a verdict to another path of the host', async () => {
    const { visitUrl, goBack, isBlockPageVisible } = await createShieldTestApp();
    await visitUrl(REPORTED_URL);
    await goBack();

    await visitUrl('https://pages.example/book-club');

    expect(isBlockPageVisible()).toBe(false);
  });
});

describe('the shield', () => {
  it('blocks nothing without the accessibility permission', async () => {
    const { visitUrl, isBlockPageVisible } = await createShieldTestApp({
      deniedPermissions: ['accessibility'],
    });

    await visitUrl(LISTED_URL);

    expect(isBlockPageVisible()).toBe(false);
  });

  it('starts as soon as the permission is granted', async () => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp({
      deniedPermissions: ['accessibility'],
    });
    phone.permissionGateway.setGranted('accessibility', true);

    await visitUrl(LISTED_URL);

    expect(isBlockPageVisible()).toBe(true);
  });

  it('reads no URL bar while it is off', async () => {
    const { phone, visitUrl } = await createShieldTestApp({ settings: { webShieldOn: false } });

    await visitUrl(LISTED_URL);

    expect(await phone.browserGateway.readUrlBars()).toEqual([]);
  });

  it('drops a running lookup when it is turned off', async () => {
    const { phone, services, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    phone.urlReputationService.setLatency(1000);
    await visitUrl(REPORTED_URL);

    await services.settings.updateSettings({ webShieldOn: false });
    await jest.advanceTimersByTimeAsync(2000);

    expect(isBlockPageVisible()).toBe(false);
  });

  it('checks the open page when it is turned on', async () => {
    const { services, visitUrl, isBlockPageVisible } = await createShieldTestApp({
      settings: { webShieldOn: false },
    });
    await visitUrl(LISTED_URL);

    await services.settings.updateSettings({ webShieldOn: true });
    await flushPromises();

    expect(isBlockPageVisible()).toBe(true);
  });

  it('blocks the page again after its process is killed', async () => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    await visitUrl(LISTED_URL);

    phone.appProcess.killProcess();
    await flushPromises();

    expect(isBlockPageVisible()).toBe(true);
  });

  it('withdraws the block page when the user opens another app', async () => {
    const { services, visitUrl, showApp } = await createShieldTestApp();
    await visitUrl(LISTED_URL);

    await showApp(LAUNCHER_PACKAGE_NAME);

    expect(services.overlay.getContent()).toBeNull();
  });

  it('blocks the page again when the user returns without having chosen', async () => {
    const { visitUrl, showApp, isBlockPageVisible } = await createShieldTestApp();
    await visitUrl(LISTED_URL);
    await showApp(LAUNCHER_PACKAGE_NAME);

    await showApp(BROWSER_PACKAGE_NAME);

    expect(isBlockPageVisible()).toBe(true);
  });

  it('blocks the page after a start that was skipped during a switch gesture', async () => {
    const { phone, visitUrl, isBlockPageVisible } = await createShieldTestApp();
    jest.spyOn(phone.overlayGateway, 'showOverlay').mockResolvedValueOnce();
    await visitUrl(LISTED_URL);

    void phone.appProcess.sendDeviceEvent({ type: 'overlayActivityChanged', isVisible: false });
    await flushPromises();

    expect(isBlockPageVisible()).toBe(true);
  });

  it('leaves a page that stays visible beside the block page', async () => {
    const { phone, visitUrl } = await createShieldTestApp();
    jest
      .spyOn(phone.browserGateway, 'readUrlBars')
      .mockImplementation(async () => [
        { packageName: BROWSER_PACKAGE_NAME, text: phone.browser.getUrlBarText() },
      ]);
    await visitUrl(ORDINARY_URL);
    await visitUrl(LISTED_URL);

    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.browser.getCurrentUrl()).toBe(ORDINARY_URL);
  });
});
