import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import { FAKE_NETWORKS } from '../../../dev/fakes/wifi/fakeNetworks';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';
import { flushPromises } from '../../support/time';

const { home, enterprise, flaggedDns, openWithPortal, wep, wpa2WithPortal } = FAKE_NETWORKS;

async function createClosedApp(options?: TestAppOptions) {
  const { phone, services } = await createTestApp({
    ...options,
    preparePhone: ({ connectivity }) => connectivity.setConnectionType('cellular'),
  });
  phone.display.showApps(LAUNCHER_PACKAGE_NAME);
  return {
    phone,
    services,
    joinNetwork: phone.wifiGateway.joinNetwork,
    getNotifications: phone.notificationGateway.getPostedNotifications,
    getCurrentScan: async () => (await services.wifi.getNetwork())?.scan,
  };
}

it('offers the VPN on joining an unsafe network', async () => {
  const { joinNetwork, getNotifications } = await createClosedApp();

  await joinNetwork(openWithPortal);

  expect(getNotifications()).toMatchObject([
    {
      title: 'Unsafe Wi-Fi',
      body: 'Cafe Guest has no encryption. Turn on the VPN before you use it.',
      target: { screen: 'wifi' },
    },
  ]);
});

it('notifies of a warn verdict', async () => {
  const { joinNetwork, getNotifications } = await createClosedApp();

  await joinNetwork(wpa2WithPortal);

  expect(getNotifications()).toMatchObject([{ title: 'Take care on this Wi-Fi' }]);
});

it('scans a safe network silently', async () => {
  const { joinNetwork, getNotifications, getCurrentScan } = await createClosedApp();

  await joinNetwork(home);

  expect(await getCurrentScan()).toMatchObject({ verdict: 'safe' });
  expect(getNotifications()).toEqual([]);
});

it('does not scan while it is off', async () => {
  const app = await createClosedApp({ settings: { autoWifiScan: false } });

  await app.joinNetwork(wep);

  expect(await app.getCurrentScan()).toBeNull();
});

it('holds no monitor while it is off', async () => {
  const { phone } = await createClosedApp({ settings: { autoWifiScan: false } });

  expect(phone.backgroundGateway.isMonitorRunning('wifi')).toBe(false);
});

it('sends no request before onboarding is done', async () => {
  const { phone } = await createTestApp({ isFirstLaunch: true });

  expect(phone.portalProbe.getProbedHandles()).toEqual([]);
});

it('removes the notification when the phone leaves the network', async () => {
  const { phone, joinNetwork } = await createClosedApp();
  await joinNetwork(wep);

  phone.connectivity.setConnectionType('cellular');
  await phone.appProcess.waitForEvents();

  expect(phone.notificationGateway.getVisibleNotifications()).toEqual([]);
});

it('removes the notification when it is turned off', async () => {
  const { phone, services, joinNetwork } = await createClosedApp();
  await joinNetwork(wep);

  await services.settings.updateSettings({ autoWifiScan: false });
  await flushPromises();

  expect(phone.notificationGateway.getVisibleNotifications()).toEqual([]);
});

it('keeps the verdict when the access point leaves the scan results of Android 11', async () => {
  const { phone, joinNetwork, getCurrentScan } = await createClosedApp();
  phone.wifiGateway.setAndroid11(true);
  await joinNetwork(wep);

  await phone.wifiGateway.updateNetwork({ capabilities: null });

  expect(await getCurrentScan()).toMatchObject({ verdict: 'unsafe' });
});

it('keeps the notification when a DNS server is added during the scan', async () => {
  const { phone, joinNetwork } = await createClosedApp();
  jest.spyOn(phone.portalProbe, 'requestStatus').mockImplementationOnce(async () => {
    void phone.wifiGateway.updateNetwork({ hosts: [...wep.hosts, 'fd00::53'] });
    return 204;
  });

  await joinNetwork(wep);

  expect(phone.notificationGateway.getVisibleNotifications()).toHaveLength(1);
});

describe('a known network', () => {
  it('is not scanned again, even by a new process', async () => {
    const { phone, joinNetwork } = await createClosedApp();
    await joinNetwork(wep);
    phone.appProcess.killProcess();
    phone.backgroundGateway.restoreService();

    await joinNetwork(wep);

    expect(phone.portalProbe.getProbedHandles()).toHaveLength(1);
  });

  it('does not notify again at another of its access points', async () => {
    const { joinNetwork, getNotifications } = await createClosedApp();
    await joinNetwork(wep);

    await joinNetwork({ ...wep, bssid: '00:00:5e:00:53:aa' });

    expect(getNotifications()).toHaveLength(1);
  });

  it.each([
    ['loses its encryption', { ...openWithPortal, ssid: home.ssid, bssid: home.bssid }],
    ['gets a flagged DNS server', { ...home, hosts: flaggedDns.hosts }],
  ])('notifies when it %s', async (_description, changedNetwork) => {
    const { joinNetwork, getNotifications } = await createClosedApp();
    await joinNetwork(home);

    await joinNetwork(changedNetwork);

    expect(getNotifications()).toMatchObject([{ title: 'Unsafe Wi-Fi' }]);
  });
});

describe('a portal', () => {
  it('is reported when Android detects it after the first scan', async () => {
    const { phone, joinNetwork, getNotifications } = await createClosedApp();
    await joinNetwork({ ...wpa2WithPortal, internetAccess: 'unknown' });

    await phone.wifiGateway.updateNetwork({ internetAccess: 'portal' });

    expect(getNotifications()).toMatchObject([{ title: 'Take care on this Wi-Fi' }]);
  });

  it('no longer counts after the user has signed in', async () => {
    const { phone, joinNetwork, getCurrentScan } = await createClosedApp();
    await joinNetwork(wpa2WithPortal);

    await phone.wifiGateway.updateNetwork({ internetAccess: 'validated' });

    expect(await getCurrentScan()).toMatchObject({ verdict: 'safe' });
  });
});

describe('an incomplete scan', () => {
  it('is not repeated while the connection is unchanged', async () => {
    const { phone, joinNetwork } = await createClosedApp();
    phone.urlReputationService.setMode('refuse');
    await joinNetwork(enterprise);

    await phone.wifiGateway.updateNetwork({});

    expect(phone.urlReputationService.getRequestedUrls()).toHaveLength(1);
  });

  it('is completed on the next connection', async () => {
    const { phone, joinNetwork, getCurrentScan } = await createClosedApp();
    phone.urlReputationService.setMode('refuse');
    await joinNetwork(enterprise);
    phone.urlReputationService.setMode('answer');

    await joinNetwork(enterprise);

    expect(await getCurrentScan()).toMatchObject({ gatewayChecked: true });
  });
});

describe('without background location', () => {
  const options = { deniedPermissions: ['backgroundLocation'] } as const;

  it('notifies of each unsafe connection, with no name', async () => {
    const { joinNetwork, getNotifications } = await createClosedApp(options);

    await joinNetwork(wep);
    await joinNetwork(wep);

    const expectedNotification = { body: expect.stringMatching(/^This network has weak/) };
    expect(getNotifications()).toMatchObject([expectedNotification, expectedNotification]);
  });

  it('does not notify of a warn verdict', async () => {
    const { joinNetwork, getNotifications, getCurrentScan } = await createClosedApp(options);

    await joinNetwork(wpa2WithPortal);

    expect(await getCurrentScan()).toMatchObject({ ssid: '', verdict: 'warn' });
    expect(getNotifications()).toEqual([]);
  });

  it('names the scan when the app opens, with no second notification', async () => {
    const { phone, services, joinNetwork, getNotifications } = await createClosedApp(options);
    await joinNetwork(wep);

    phone.display.showApps(OWN_PACKAGE_NAME);
    await services.background.handleAppResumed();
    await flushPromises();

    expect(await services.wifi.listRecentScans()).toMatchObject([{ ssid: 'Old Router' }]);
    expect(getNotifications()).toHaveLength(1);
  });

  it('keeps a name that it read while the app was open', async () => {
    const { phone, joinNetwork, getCurrentScan } = await createClosedApp(options);
    phone.display.showApps(OWN_PACKAGE_NAME);
    await joinNetwork(wpa2WithPortal);
    phone.display.showApps(LAUNCHER_PACKAGE_NAME);

    await phone.wifiGateway.updateNetwork({ internetAccess: 'validated' });

    expect(await getCurrentScan()).toMatchObject({ ssid: 'Harbour Hotel', verdict: 'safe' });
  });
});
