import { AUTOMATIC_REGION } from '../../../src/types/vpn';
import { createTestApp } from '../../support/createTestApp';
import { flushPromises } from '../../support/time';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

describe('a successful session', () => {
  it('streams connecting, connected and disconnected', async () => {
    const { vpn } = (await createTestApp()).services;
    const states: string[] = [];
    vpn.subscribe(({ state }) => states.push(state));

    await vpn.connect('de-fra');
    await vpn.disconnect();

    expect(states).toEqual(['connecting', 'connected', 'disconnected']);
  });

  it('routes all IPv4, IPv6 and DNS traffic through the tunnel', async () => {
    const { phone, services } = await createTestApp();

    await services.vpn.connect('de-fra');

    expect(phone.vpnTunnel.getConfiguration()?.split('\n')).toEqual(
      expect.arrayContaining(['AllowedIPs = 0.0.0.0/0, ::/0', 'DNS = 10.64.0.1']),
    );
  });

  it('sends only the region and the public key', async () => {
    const { phone, services } = await createTestApp();
    phone.vpnTunnel.generateKeyPair = async () => ({ privateKey: 'private', publicKey: 'public' });

    await services.vpn.connect('de-fra');

    expect(phone.vpnApi.getLeaseRequests()).toEqual([{ region: 'de-fra', publicKey: 'public' }]);
  });

  it('uses a fresh key pair for each session', async () => {
    const { phone, services } = await createTestApp();
    await services.vpn.connect('de-fra');
    await services.vpn.disconnect();

    await services.vpn.connect('de-fra');

    const publicKeys = phone.vpnApi.getLeaseRequests().map(request => request.publicKey);
    expect(new Set(publicKeys).size).toBe(2);
  });

  it('reports the region that the server chose', async () => {
    const { vpn } = (await createTestApp()).services;

    await vpn.connect(AUTOMATIC_REGION);

    expect(vpn.getState()).toMatchObject({ state: 'connected', region: 'de-fra' });
  });

  it('holds the monitor while connected', async () => {
    const { phone, services } = await createTestApp();

    await services.vpn.connect('de-fra');

    expect(phone.backgroundGateway.isMonitorRunning('vpn')).toBe(true);
  });

  it('holds no background task while connected', async () => {
    const { phone, services } = await createTestApp();

    await services.vpn.connect('de-fra');

    expect(phone.backgroundGateway.getActiveTaskCount()).toBe(0);
  });

  it('releases the tunnel, the lease and the monitor on disconnect', async () => {
    const { phone, services } = await createTestApp();
    await services.vpn.connect('de-fra');

    await services.vpn.disconnect();
    await flushPromises();

    expect(phone.vpnTunnel.isUp()).toBe(false);
    expect(phone.vpnApi.getLeases().size).toBe(0);
    expect(phone.backgroundGateway.isMonitorRunning('vpn')).toBe(false);
  });

  it('stores its duration and final byte counters', async () => {
    const { phone, services } = await createTestApp();
    await services.vpn.connect('de-fra');
    await jest.advanceTimersByTimeAsync(70_000);
    const { bytesIn, bytesOut } = (await phone.vpnTunnel.getStatistics())!;

    await services.vpn.disconnect();

    expect(await services.vpnHistory.listSessions()).toMatchObject([
      { region: 'de-fra', state: 'disconnected', durationMs: 70_000, bytesIn, bytesOut },
    ]);
  });

  it('repeats a request that got no reply', async () => {
    const { phone, services } = await createTestApp();
    jest.spyOn(phone.vpnApi, 'createLease').mockRejectedValueOnce(new Error('ECONNRESET'));

    void services.vpn.connect('de-fra');
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.vpn.getState().state).toBe('connected');
  });
});

describe('a failed attempt', () => {
  it('is not connected while the tunnel is up with no handshake', async () => {
    const { phone, services } = await createTestApp();
    phone.vpnTunnel.setMode('drop');

    void services.vpn.connect('de-fra');
    await jest.advanceTimersByTimeAsync(14_999);

    expect(phone.vpnTunnel.isUp()).toBe(true);
    expect(services.vpn.getState().state).toBe('connecting');
  });

  it('tears the tunnel down 15 s after the start, including the time of the request', async () => {
    const { phone, services } = await createTestApp();
    phone.vpnApi.setMode('delay');
    phone.vpnTunnel.setMode('drop');

    void services.vpn.connect('de-fra');
    await jest.advanceTimersByTimeAsync(15_000);

    expect(services.vpn.getState()).toEqual({ state: 'error', errorCode: 'HANDSHAKE_TIMEOUT' });
    expect(phone.vpnTunnel.isUp()).toBe(false);
  });

  it.each([
    ['vpnApi', 'SERVER_REFUSED'],
    ['vpnTunnel', 'TUNNEL_FAILED'],
  ] as const)('reports a refusal of %s as %s', async (fakeName, errorCode) => {
    const { phone, services } = await createTestApp();
    phone[fakeName].setMode('refuse');

    await services.vpn.connect('de-fra');

    expect(services.vpn.getState()).toEqual({ state: 'error', errorCode });
  });

  it('fails at once when the phone is offline', async () => {
    const { phone, services } = await createTestApp();
    phone.connectivity.setConnectionType('none');

    await services.vpn.connect('de-fra');

    expect(services.vpn.getState()).toEqual({ state: 'error', errorCode: 'OFFLINE' });
  });

  it('contacts no server without the VPN permission', async () => {
    const { phone, services } = await createTestApp({ deniedPermissions: ['vpn'] });

    await services.vpn.connect('de-fra');

    expect(services.vpn.getState()).toEqual({ state: 'error', errorCode: 'PERMISSION_DENIED' });
    expect(phone.vpnApi.getLeaseRequests()).toEqual([]);
  });

  it('is stored with its error code', async () => {
    const { phone, services } = await createTestApp();
    phone.vpnApi.setMode('refuse');

    await services.vpn.connect('de-fra');

    expect(await services.vpnHistory.listSessions()).toMatchObject([
      { state: 'error', errorCode: 'SERVER_REFUSED', startedAt: null },
    ]);
  });
});

describe('one session at a time', () => {
  it('joins a second connect to the first', async () => {
    const { phone, services } = await createTestApp();

    await Promise.all([services.vpn.connect('de-fra'), services.vpn.connect('de-fra')]);

    expect(phone.vpnApi.getLeaseRequests()).toHaveLength(1);
  });

  it('stops the old tunnel before it starts one in another region', async () => {
    const { phone, services } = await createTestApp();
    await services.vpn.connect('de-fra');
    const transitions: string[] = [];
    phone.vpnTunnel.subscribe(transition => transitions.push(transition));

    await services.vpn.connect('us-nyc');

    expect(transitions).toEqual(['stopped', 'started']);
    expect(services.vpn.getState()).toMatchObject({ state: 'connected', region: 'us-nyc' });
  });

  it('changes the region although Android reports no network as the old tunnel stops', async () => {
    const { phone, services } = await createTestApp();
    await services.vpn.connect('de-fra');
    jest
      .spyOn(phone.connectivity, 'getConnection')
      .mockResolvedValueOnce({ type: 'none', isMetered: true });

    await services.vpn.connect('us-nyc');

    expect(services.vpn.getState()).toMatchObject({ state: 'connected', region: 'us-nyc' });
  });

  it('releases a lease that arrives after a cancel, and starts no tunnel', async () => {
    const { phone, services } = await createTestApp();
    const { createLease } = phone.vpnApi;
    phone.vpnApi.createLease = request => createLease(request, new AbortController().signal);
    phone.vpnApi.setMode('delay');
    void services.vpn.connect('de-fra');
    await jest.advanceTimersByTimeAsync(1000);

    await services.vpn.disconnect();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(services.vpn.getState().state).toBe('disconnected');
    expect(phone.vpnTunnel.isUp()).toBe(false);
    expect(phone.vpnApi.getLeases().size).toBe(0);
  });
});
