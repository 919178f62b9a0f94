import fc from 'fast-check';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { REMOTE_MODES } from '../../../dev/fakes/createRemoteBehavior';
import { waitForDelay } from '../../../src/utils/cancellation';
import { createMutex } from '../../../src/utils/concurrency';
import { MINUTE_MS } from '../../../src/utils/units';
import { createTestApp, type TestApp } from '../../support/createTestApp';

const RUN_OPTIONS = { seed: 51820, numRuns: 100 };

function defineEvent<Type extends string, Value>(type: Type, value: fc.Arbitrary<Value>) {
  return fc.record({ type: fc.constant(type), value });
}

const modeArbitrary = fc.constantFrom('answer', ...REMOTE_MODES);
const durationArbitrary = fc.constantFrom(0, 100, 250, 1000, 3000, 14_999, 15_000, 211_000);

const eventArbitrary = fc.oneof(
  { weight: 4, arbitrary: defineEvent('connect', fc.constantFrom('de-fra', 'us-nyc')) },
  { weight: 2, arbitrary: defineEvent('disconnect', fc.constant(null)) },
  { weight: 5, arbitrary: defineEvent('advanceTime', durationArbitrary) },
  { weight: 3, arbitrary: defineEvent('runMicrotasks', fc.nat(80)) },
  defineEvent('refreshState', fc.constant(null)),
  defineEvent('revokeTunnel', fc.constant(null)),
  defineEvent('setServerMode', modeArbitrary),
  defineEvent('setPeerMode', modeArbitrary),
);

const scenarioArbitrary = fc.record({
  events: fc.array(eventArbitrary, { minLength: 3, maxLength: 30, size: 'max' }),
  tunnelLatencyMs: fc.constantFrom(0, 150),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ScenarioEvent = Scenario['events'][number];

/** Makes the server reply even after an abort, and the tunnel work slowly on one thread. */
function addLateResults({ vpnApi, vpnTunnel }: FakePhone, tunnelLatencyMs: number) {
  const { createLease } = vpnApi;
  const { startTunnel, stopTunnel, getStatistics } = vpnTunnel;
  const runExclusive = createMutex();
  const enqueueCall = <Result>(call: () => Promise<Result>) =>
    tunnelLatencyMs === 0 ? call() : runExclusive(() => waitForDelay(tunnelLatencyMs).then(call));

  vpnApi.createLease = request => createLease(request, new AbortController().signal);
  vpnTunnel.startTunnel = configuration => enqueueCall(() => startTunnel(configuration));
  vpnTunnel.stopTunnel = () => enqueueCall(stopTunnel);
  vpnTunnel.getStatistics = () => enqueueCall(getStatistics);
}

async function applyEvent({ phone, services: { vpn } }: TestApp, event: ScenarioEvent) {
  switch (event.type) {
    case 'connect':
      return void vpn.connect(event.value);
    case 'disconnect':
      return void vpn.disconnect();
    case 'refreshState':
      return void vpn.refreshState();
    case 'revokeTunnel':
      return phone.vpnTunnel.revokeTunnel();
    case 'setServerMode':
      return phone.vpnApi.setMode(event.value);
    case 'setPeerMode':
      return phone.vpnTunnel.setMode(event.value);
    case 'advanceTime':
      return jest.advanceTimersByTimeAsync(event.value);
    case 'runMicrotasks':
      for (let index = 0; index < event.value; index += 1) await Promise.resolve();
  }
}

interface ScenarioRun extends TestApp {
  /** The events that have been applied, including the current one. */
  appliedEvents: ScenarioEvent[];
  /** Applies every event, then lets all pending work end. */
  runScenario(): Promise<void>;
}

function assertForAllScenarios(assertProperty: (run: ScenarioRun) => Promise<void>) {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ events, tunnelLatencyMs }) => {
    jest.clearAllTimers();
    const app = await createTestApp();
    addLateResults(app.phone, tunnelLatencyMs);
    const appliedEvents: ScenarioEvent[] = [];

    async function runScenario() {
      for (const event of events) {
        appliedEvents.push(event);
        await applyEvent(app, event);
      }
      await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    }

    await assertProperty({ ...app, appliedEvents, runScenario });
  });
  return fc.assert(property, RUN_OPTIONS);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

it('never starts a tunnel while another is up', () =>
  assertForAllScenarios(async ({ phone, runScenario }) => {
    const transitions: string[] = [];
    phone.vpnTunnel.subscribe(transition => transitions.push(transition));

    await runScenario();

    expect(transitions.join()).not.toContain('started,started');
  }));

it('is active only for the region of the last user request', () =>
  assertForAllScenarios(async ({ services, appliedEvents, runScenario }) => {
    const unrequestedStates: unknown[] = [];
    services.vpn.subscribe(state => {
      const request = appliedEvents.findLast(({ type }) => /^(dis)?connect$/.test(type));
      if ('region' in state && state.region !== request?.value) unrequestedStates.push(state);
    });

    await runScenario();

    expect(unrequestedStates).toEqual([]);
  }));

it('settles in a state that matches the tunnel, the monitor and the peer', () =>
  assertForAllScenarios(async ({ phone, services, runScenario }) => {
    await runScenario();

    const { state } = services.vpn.getState();
    expect(state).not.toBe('connecting');
    expect(phone.vpnTunnel.isUp()).toBe(state === 'connected');
    expect(phone.vpnTunnel.isUp() && phone.vpnTunnel.getMode() === 'drop').toBe(false);
    expect(phone.backgroundGateway.isMonitorRunning('vpn')).toBe(state === 'connected');
  }));

it('leaves no lease, background task or open session after a disconnect', () =>
  assertForAllScenarios(async ({ phone, services, restartApp, runScenario }) => {
    const deletedLeaseIds = new Set<string>();
    phone.vpnApi.deleteLease = async leaseId => void deletedLeaseIds.add(leaseId);
    await runScenario();

    void services.vpn.disconnect();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    const grantedLeaseIds = [...phone.vpnApi.getLeases().values()].map(lease => lease.id);
    expect(deletedLeaseIds).toEqual(new Set(grantedLeaseIds));
    expect(phone.backgroundGateway.getActiveTaskCount()).toBe(0);
    expect((await restartApp()).vpn.getState()).toEqual({ state: 'disconnected', dropCode: null });
  }));
