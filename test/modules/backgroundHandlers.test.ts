import notifee, { EventType } from '@notifee/react-native';
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundHandlers } from '../../src/modules/realtime/registerBackgroundHandlers';
import { DAY_MS } from '../../src/utils/units';
import { createTestApp } from '../support/createTestApp';
import { flushPromises } from '../support/time';

jest.mock('react-native', () => ({
  AppState: { currentState: 'background', addEventListener: jest.fn() },
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(() => Promise.resolve()),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  EventType: { PRESS: 1, DELIVERED: 3 },
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const NOTIFICATION = { data: { screen: 'vpn', postId: 'vpn@1' } };
const EXPECTED_REQUEST = { type: 'openScreen', target: { screen: 'vpn' } };

beforeEach(() => jest.clearAllMocks());

async function createRegisteredApp() {
  const app = await createTestApp({ settings: { scheduledScan: 'daily' } });
  registerBackgroundHandlers(app.phone.appProcess.getServices);
  return app;
}

async function runHeadlessJob() {
  const runTask = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0];
  await runTask?.({ taskId: 'job', timeout: false });
}

async function resumeActivity() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await flushPromises();
}

it('runs a due scan in the headless job', async () => {
  const { phone, services } = await createRegisteredApp();
  phone.clock.advanceTime(2 * DAY_MS);

  await runHeadlessJob();

  expect(await services.scan.listScanRuns()).toMatchObject([{ type: 'scheduled', status: 'done' }]);
});

it('finishes the job even if the services cannot start', async () => {
  registerBackgroundHandlers(() => Promise.reject(new Error('SQLITE_FULL')));

  await runHeadlessJob();

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('job');
});

it('does not configure the job in a process with no Activity', async () => {
  await createRegisteredApp();

  await runHeadlessJob();

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it('configures the job once in a process, so that it survives a reboot', async () => {
  await createRegisteredApp();

  await resumeActivity();
  await resumeActivity();

  expect(jest.mocked(BackgroundFetch.configure).mock.calls.map(([config]) => config)).toMatchObject(
    [{ startOnBoot: true, stopOnTerminate: false, enableHeadless: true }],
  );
});

it('configures the job again after the clock is set back', async () => {
  const { phone } = await createRegisteredApp();
  await resumeActivity();
  phone.clock.setWallClock(new Date(Date.now() - DAY_MS));

  await resumeActivity();

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});

it('reports the notification that launched the app once', async () => {
  const { services } = await createRegisteredApp();
  const initialNotification = { notification: NOTIFICATION, pressAction: { id: 'default' } };
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce(initialNotification)
    .mockResolvedValueOnce(initialNotification);

  await resumeActivity();
  await resumeActivity();

  expect(services.launch.takeRequests()).toEqual([EXPECTED_REQUEST]);
});

it.each([
  ['PRESS', [EXPECTED_REQUEST]],
  ['DELIVERED', []],
] as const)('turns the background event %s into %j', async (typeName, expectedRequests) => {
  const { services } = await createRegisteredApp();
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];

  await handleEvent?.({ type: EventType[typeName], detail: { notification: NOTIFICATION } });

  expect(services.launch.takeRequests()).toEqual(expectedRequests);
});
