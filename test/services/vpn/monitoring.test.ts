import { createFakeVpnTunnel } from '../../../dev/fakes/vpn/createFakeVpnTunnel';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/units';
import { createTestApp, type TestAppOptions } from '../../support/createTestApp';
import { flushPromises } from '../../support/time';

/** The first check of the monitor after the handshake has expired at 180 s. */
const EXPIRY_CHECK_MS = 210_000;
const VPN_NOTIFICATION = { kind: 'vpn', title: 'VPN disconnected', target: { screen: 'vpn' } };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

async function createConnectedApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.services.vpn.connect('de-fra');
  return { ...app, vpn: app.services.vpn };
}

describe('a peer whose handshakes stop', () => {
  it('no longer counts as connected, with no screen open', async () => {
    const { phone, vpn } = await createConnectedApp();

    phone.vpnTunnel.setMode('drop');
    await jest.advanceTimersByTimeAsync(EXPIRY_CHECK_MS);

    expect(vpn.getState()).toMatchObject({ state: 'connecting', isReconnecting: true });
  });

  it('no longer counts as connected when the app reopens after deep sleep', async () => {
    const { phone, services, vpn } = await createConnectedApp();
    phone.vpnTunnel.setMode('drop');
    phone.clock.advanceTime(HOUR_MS);

    await services.background.handleAppResumed();
    await flushPromises();

    expect(vpn.getState().state).toBe('connecting');
  });

  it('ends the session with a notification 15 s later', async () => {
    const { phone, vpn } = await createConnectedApp();

    phone.vpnTunnel.setMode('drop');
    await jest.advanceTimersByTimeAsync(EXPIRY_CHECK_MS + 15_000);

    expect(vpn.getState()).toEqual({ state: 'error', errorCode: 'CONNECTION_LOST' });
    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([VPN_NOTIFICATION]);
  });

  it('continues the same session if it answers in time', async () => {
    const { phone, vpn } = await createConnectedApp();
    phone.vpnTunnel.setMode('drop');
    await jest.advanceTimersByTimeAsync(EXPIRY_CHECK_MS);

    phone.vpnTunnel.setMode('answer');
    await jest.advanceTimersByTimeAsync(1000);

    expect(vpn.getState().state).toBe('connected');
    expect(phone.vpnApi.getLeaseRequests()).toHaveLength(1);
  });
});

describe('a healthy tunnel', () => {
  it('stays connected throughout an hour', async () => {
    const { vpn } = await createConnectedApp();
    const states = new Set<string>();
    vpn.subscribe(({ state }) => states.add(state));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect([...states]).toEqual(['connected']);
  });

  it.each([DAY_MS, -DAY_MS])('survives a wall-clock change of %d ms', async offsetMs => {
    const { phone, vpn } = await createConnectedApp();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    phone.clock.setWallClock(new Date(Date.now() + offsetMs));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(vpn.getState().state).toBe('connected');
  });
});

describe('a revocation', () => {
  it('gives disconnected and a notification', async () => {
    const { phone, vpn } = await createConnectedApp();

    phone.permissionGateway.setGranted('vpn', false);
    await phone.appProcess.waitForEvents();

    expect(vpn.getState()).toEqual({ state: 'disconnected', dropCode: 'REVOKED' });
    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([VPN_NOTIFICATION]);
  });

  it.each(['vpnApi', 'vpnTunnel'] as const)('also ends a wait for %s', async fakeName => {
    const { phone, services } = await createTestApp();
    phone[fakeName].setMode('delay');
    void services.vpn.connect('de-fra');
    await jest.advanceTimersByTimeAsync(1000);

    phone.permissionGateway.setGranted('vpn', false);
    await jest.advanceTimersByTimeAsync(3000);

    expect(services.vpn.getState()).toEqual({ state: 'disconnected', dropCode: 'REVOKED' });
  });
});

describe('the notification', () => {
  it('is not sent for a region change or a disconnect', async () => {
    const { phone, vpn } = await createConnectedApp();

    await vpn.connect('us-nyc');
    await vpn.disconnect();

    expect(phone.notificationGateway.getPostedNotifications()).toEqual([]);
  });

  it('is sent when a region change fails', async () => {
    const { phone, vpn } = await createConnectedApp();
    phone.vpnApi.setMode('refuse');

    await vpn.connect('us-nyc');

    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([VPN_NOTIFICATION]);
  });

  it('is removed by the next connection', async () => {
    const { phone, vpn } = await createConnectedApp();
    phone.vpnTunnel.revokeTunnel();
    await phone.appProcess.waitForEvents();

    await vpn.connect('de-fra');

    expect(phone.notificationGateway.getVisibleNotifications()).toEqual([]);
  });
});

describe('a restart of the app', () => {
  it('reports a session that ended with the process', async () => {
    const { phone, restartApp } = await createConnectedApp();

    const { vpn } = await restartApp();

    expect(vpn.getState()).toEqual({ state: 'disconnected', dropCode: 'INTERRUPTED' });
    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([VPN_NOTIFICATION]);
  });

  it('keeps the duration as of the last check', async () => {
    const { restartApp } = await createConnectedApp();
    await jest.advanceTimersByTimeAsync(70_000);

    const { vpnHistory } = await restartApp();

    expect(await vpnHistory.listSessions()).toMatchObject([{ durationMs: 60_000 }]);
  });

  it('releases the lease and the monitor of that session', async () => {
    const { phone, restartApp } = await createConnectedApp();

    await restartApp();

    expect(phone.vpnApi.getLeases().size).toBe(0);
    expect(phone.backgroundGateway.isMonitorRunning('vpn')).toBe(false);
  });

  it('resumes a session whose tunnel outlived JavaScript', async () => {
    const overrides = { vpnTunnel: createFakeVpnTunnel() };
    const { restartApp } = await createConnectedApp({ overrides });

    const { vpn } = await restartApp();
    await jest.advanceTimersByTimeAsync(1000);

    expect(vpn.getState()).toMatchObject({ state: 'connected', region: 'de-fra' });
  });
});

it('keeps the running session when the history is cleared', async () => {
  const { services, restartApp } = await createConnectedApp();
  await services.vpn.connect('us-nyc');

  await services.vpnHistory.clearSessions();

  const { vpnHistory } = await restartApp();
  expect(await vpnHistory.listSessions()).toMatchObject([{ region: 'us-nyc' }]);
});
