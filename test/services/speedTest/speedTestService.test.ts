import { LINKS } from '../../../dev/fakes/speedTest/createFakeSpeedTestClient';
import type { Connection } from '../../../src/types/connectivity';
import { createTestApp, type TestApp } from '../../support/createTestApp';
import { advanceUntilSettled } from '../../support/time';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function createAppOn(connection: Connection) {
  const app = await createTestApp();
  jest.spyOn(app.phone.connectivity, 'getConnection').mockResolvedValue(connection);
  return app;
}

/** Runs a test, and calls `interruptTest` in its upload phase. */
async function runInterruptedTest(interruptTest: (app: TestApp) => void) {
  const app = await createTestApp();
  const test = app.services.speedTest.runSpeedTest();
  await jest.advanceTimersByTimeAsync(15_000);
  interruptTest(app);
  await advanceUntilSettled(test);
  return app;
}

it('stores a completed test', async () => {
  const { phone, services } = await createTestApp();
  phone.speedTestClient.setLink({ downMbps: 20, upMbps: 5, pingMs: 30 });

  await advanceUntilSettled(services.speedTest.runSpeedTest());

  expect(await services.speedTest.listSpeedTests()).toEqual([
    {
      id: expect.any(String),
      downMbps: expect.closeTo(20, 0),
      upMbps: expect.closeTo(5, 0),
      pingMs: 30,
      network: 'wifi',
      testedAt: expect.stringMatching(/^\d{4}-.*Z$/),
    },
  ]);
});

it('lists the newest test first', async () => {
  const { phone, services } = await createTestApp();
  await advanceUntilSettled(services.speedTest.runSpeedTest());
  phone.speedTestClient.setLink(LINKS.mobile);

  await advanceUntilSettled(services.speedTest.runSpeedTest());

  const speedTests = await services.speedTest.listSpeedTests();
  expect(speedTests.map(test => test.pingMs)).toEqual([LINKS.mobile.pingMs, LINKS.cable.pingMs]);
});

it('runs one test for a double tap', async () => {
  const { speedTest } = (await createTestApp()).services;

  await advanceUntilSettled(Promise.all([speedTest.runSpeedTest(), speedTest.runSpeedTest()]));

  expect(await speedTest.listSpeedTests()).toHaveLength(1);
});

it.each<Connection>([
  { type: 'cellular', isMetered: true },
  { type: 'cellular', isMetered: false },
  { type: 'wifi', isMetered: true },
])('sends nothing on %j before the user accepts', async connection => {
  const { phone, services } = await createAppOn(connection);
  const sendPing = jest.spyOn(phone.speedTestClient, 'sendPing');

  expect(await services.speedTest.runSpeedTest()).toEqual({ needsConsent: true });
  expect(sendPing).not.toHaveBeenCalled();
});

it.each<[Connection, string]>([
  [{ type: 'cellular', isMetered: true }, 'cellular'],
  [{ type: 'wifi', isMetered: true }, 'wifi'],
  [{ type: 'other', isMetered: false }, 'wifi'],
])('stores an accepted test on %j as %s', async (connection, network) => {
  const { speedTest } = (await createAppOn(connection)).services;

  await advanceUntilSettled(speedTest.runSpeedTest({ isDataUseAccepted: true }));

  expect(await speedTest.listSpeedTests()).toMatchObject([{ network }]);
});

it('fails at once when offline', async () => {
  const { speedTest } = (await createAppOn({ type: 'none', isMetered: true })).services;

  await speedTest.runSpeedTest();

  expect(speedTest.getActivity()).toEqual({ state: 'failed', failure: 'offline' });
});

describe.each<[string, (app: TestApp) => void, object]>([
  ['a cancellation', app => app.services.speedTest.cancelSpeedTest(), { state: 'idle' }],
  [
    'a switch to cellular',
    app => app.phone.connectivity.setConnectionType('cellular'),
    { state: 'failed', failure: 'networkChanged' },
  ],
  [
    'a lost connection',
    app => app.phone.connectivity.setConnectionType('none'),
    { state: 'failed', failure: 'networkChanged' },
  ],
  [
    'a refusal',
    app => app.phone.speedTestClient.setMode('refuse'),
    { state: 'failed', failure: 'requestFailed' },
  ],
  [
    'a server that stops answering',
    app => app.phone.speedTestClient.setMode('drop'),
    { state: 'failed', failure: 'timeout' },
  ],
])('after %s', (_cause, interruptTest, expectedActivity) => {
  it('reports the cause and stores nothing', async () => {
    const { speedTest } = (await runInterruptedTest(interruptTest)).services;

    expect(speedTest.getActivity()).toEqual(expectedActivity);
    expect(await speedTest.listSpeedTests()).toEqual([]);
  });

  it('leaves no request or progress running', async () => {
    const { phone, services } = await runInterruptedTest(interruptTest);
    const uploadBytes = jest.spyOn(phone.speedTestClient, 'uploadBytes');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(uploadBytes).not.toHaveBeenCalled();
    expect(services.speedTest.getActivity()).toEqual(expectedActivity);
    expect(phone.backgroundGateway.getActiveTaskCount()).toBe(0);
  });
});

it('shows a result that cannot be stored, and reports the failed write', async () => {
  const { phone, services } = await createTestApp();
  phone.fileSystem.setDiskFull(true);

  await expect(advanceUntilSettled(services.speedTest.runSpeedTest())).rejects.toThrow('ENOSPC');

  expect(services.speedTest.getActivity().state).toBe('done');
});
