import { FAKE_NETWORKS, type FakeNetwork } from '../../../dev/fakes/wifi/fakeNetworks';
import { getOutcome, listChecks } from '../../../src/services/wifi/wifiChecks';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';
import { advanceUntilSettled, flushPromises } from '../../support/time';

const { home, enterprise, flaggedDns, openWithPortal } = FAKE_NETWORKS;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

async function createAppOn(network: FakeNetwork, options?: TestAppOptions) {
  const app = await createTestApp({
    ...options,
    preparePhone: phone => phone.connectivity.setConnectionType('cellular'),
    settings: { autoWifiScan: false },
  });
  await app.phone.wifiGateway.joinNetwork(network);
  const { wifi } = app.services;
  const scanNetwork = async () => (await advanceUntilSettled(wifi.scanNetwork()))!;
  return { ...app, wifi, scanNetwork };
}

it.each([
  ['home', 'wpa2', 'pass skipped pass pass', 'safe'],
  ['enterprise', 'wpa2', 'pass skipped pass pass', 'safe'],
  ['mixedWpa', 'wpa', 'warn skipped pass pass', 'safe'],
  ['wpa2WithPortal', 'wpa2', 'pass skipped warn pass', 'warn'],
  ['openWithPortal', 'open', 'fail warn warn pass', 'unsafe'],
  ['enhancedOpen', 'open', 'fail warn pass pass', 'unsafe'],
  ['wep', 'wep', 'fail warn pass pass', 'unsafe'],
  ['flaggedDns', 'wpa2', 'pass skipped pass fail', 'unsafe'],
] as const)('rates the %s network: %s, %s, %s', async (name, encryption, statuses, outcome) => {
  const { scanNetwork } = await createAppOn(FAKE_NETWORKS[name]);

  const scan = await scanNetwork();

  expect(scan.encryption).toBe(encryption);
  expect(listChecks(scan).map(check => check.status)).toEqual(statuses.split(' '));
  expect(getOutcome(scan)).toBe(outcome);
});

it.each(['openWithPortal', 'wep'] as const)('rates the password of %s as weak', async name => {
  const { scanNetwork } = await createAppOn(FAKE_NETWORKS[name]);

  expect((await scanNetwork()).passwordStrength).toBe('weak');
});

describe('the portal check', () => {
  it.each([200, 302, 511])('counts status %d as a portal', async status => {
    const { phone, scanNetwork } = await createAppOn(home);
    phone.portalProbe.setStatus(status);

    expect(await scanNetwork()).toMatchObject({ captivePortal: true, verdict: 'warn' });
  });

  it('probes over the Wi-Fi network itself', async () => {
    const { phone, scanNetwork } = await createAppOn(home);

    await scanNetwork();

    const connection = await phone.wifiGateway.getConnection();
    expect(phone.portalProbe.getProbedHandles()).toEqual([connection?.networkHandle]);
  });

  it.each(['refuse', 'drop'] as const)('is partly checked in mode %s', async mode => {
    const { phone, scanNetwork } = await createAppOn(home);
    phone.portalProbe.setMode(mode);

    const scan = await scanNetwork();

    expect(scan).toMatchObject({ captivePortal: false, portalChecked: false, verdict: 'safe' });
    expect(getOutcome(scan)).toBe('partlyChecked');
  });
});

describe('the gateway check', () => {
  it('sends each public host once, and no private one', async () => {
    const hosts = ['192.168.1.1', 'fe80::1%wlan0', '2001:db8:0::53', 'Proxy.Example', ''];
    const { phone, scanNetwork } = await createAppOn({ ...home, hosts: [...hosts, ...hosts] });

    await scanNetwork();

    expect(phone.urlReputationService.getRequestedUrls()).toEqual([
      'http://[2001:db8::53]/',
      'http://proxy.example/',
    ]);
  });

  it('flags a host that the reputation service calls malicious', async () => {
    const { phone, scanNetwork } = await createAppOn(enterprise);
    phone.urlReputationService.setVerdict('198.51.100.53', 'malicious');

    expect(await scanNetwork()).toMatchObject({ flaggedHost: '198.51.100.53', verdict: 'unsafe' });
  });

  it('flags a host from local definitions while the service is unreachable', async () => {
    const { phone, scanNetwork } = await createAppOn(flaggedDns);
    phone.urlReputationService.setMode('refuse');

    expect(await scanNetwork()).toMatchObject({ flaggedHost: '203.0.113.66', verdict: 'unsafe' });
  });

  it('flags a proxy under a listed domain', async () => {
    const { scanNetwork } = await createAppOn({ ...home, hosts: ['proxy.free-prizes.example'] });

    expect((await scanNetwork()).flaggedHost).toBe('free-prizes.example');
  });

  it('is partly checked when a lookup times out', async () => {
    const { phone, scanNetwork } = await createAppOn(enterprise);
    phone.urlReputationService.setMode('drop');

    expect(getOutcome(await scanNetwork())).toBe('partlyChecked');
  });

  it('does not pass when Android reports no host', async () => {
    const { scanNetwork } = await createAppOn({ ...home, hosts: [] });

    expect((await scanNetwork()).gatewayChecked).toBe(false);
  });
});

describe('without location access', () => {
  const options = { deniedPermissions: ['location'] } as const;

  it('still detects an open network, with no name', async () => {
    const { scanNetwork } = await createAppOn(openWithPortal, options);

    expect(await scanNetwork()).toMatchObject({ ssid: '', bssidHash: '', verdict: 'unsafe' });
  });

  it.each(['home', 'enterprise'] as const)('does not assume WPA2 on the %s network', async name => {
    const { scanNetwork } = await createAppOn(FAKE_NETWORKS[name], options);

    expect(getOutcome(await scanNetwork())).toBe('partlyChecked');
  });

  it('gives no verdict on Android 11, and runs the other checks', async () => {
    const { phone, scanNetwork } = await createAppOn(openWithPortal, options);
    phone.wifiGateway.setAndroid11(true);

    expect(await scanNetwork()).toMatchObject({
      verdict: null,
      captivePortal: true,
      gatewayChecked: true,
    });
  });

  it('calls a flagged gateway unsafe on Android 11', async () => {
    const { phone, scanNetwork } = await createAppOn(flaggedDns, options);
    phone.wifiGateway.setAndroid11(true);

    expect((await scanNetwork()).verdict).toBe('unsafe');
  });
});

describe('bssidHash', () => {
  it('differs between installs', async () => {
    const firstScan = await (await createAppOn(home)).scanNetwork();
    const secondScan = await (await createAppOn(home)).scanNetwork();

    expect(firstScan.bssidHash).not.toBe(secondScan.bssidHash);
  });

  it('is stable across a restart', async () => {
    const { scanNetwork, restartApp } = await createAppOn(home);
    const { bssidHash } = await scanNetwork();

    const { wifi } = await restartApp();

    expect(await wifi.scanNetwork()).toMatchObject({ bssidHash });
  });
});

describe('recent networks', () => {
  it('lists each network once, newest first', async () => {
    const { phone, wifi, scanNetwork } = await createAppOn(home);

    for (const network of [home, openWithPortal, { ...home, bssid: '00:00:5e:00:53:aa' }]) {
      await phone.wifiGateway.joinNetwork(network);
      await scanNetwork();
    }

    const ssids = (await wifi.listRecentScans()).map(scan => scan.ssid);
    expect(ssids).toEqual(['Maple Street', 'Cafe Guest']);
  });

  it('stores nothing if the network changes during the scan', async () => {
    const { phone, wifi } = await createAppOn(home);
    phone.portalProbe.setMode('delay');
    const scan = wifi.scanNetwork();
    await flushPromises();

    await phone.wifiGateway.joinNetwork(openWithPortal);
    await advanceUntilSettled(scan);

    expect(await wifi.listRecentScans()).toEqual([]);
  });

  it('keeps only the current network when cleared', async () => {
    const { phone, wifi, scanNetwork } = await createAppOn(openWithPortal);
    await scanNetwork();
    await phone.wifiGateway.joinNetwork(home);
    await scanNetwork();

    await wifi.clearRecentScans();

    expect(await wifi.listRecentScans()).toMatchObject([{ ssid: 'Maple Street' }]);
  });
});
