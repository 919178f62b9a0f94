import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/units';
import { flushPromises } from '../../support/time';
import {
  CHATTER,
  CLIPS,
  createUsageApp,
  listGoalNotifications,
  simulateUse,
  type UsageOptions,
} from '../../support/usageFixtures';

const LIMIT_MIN = 10;
const LIMIT_MS = LIMIT_MIN * MINUTE_MS;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

async function createAppWithGoal(options?: UsageOptions) {
  const app = await createUsageApp(options);
  await app.services.usageGoals.setGoal(CLIPS.packageName, LIMIT_MIN);
  return app;
}

async function exceedGoal(phone: FakePhone) {
  simulateUse(phone, LIMIT_MIN + 1, CLIPS);
  await phone.periodicJob.runJob();
}

/** Lets time pass with timers firing, and no periodic job. */
async function showAppFor(phone: FakePhone, app: { packageName: string }, durationMs: number) {
  phone.display.showApps(app.packageName);
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

describe('once a day', () => {
  it('names the app and its limit, and opens its page', async () => {
    const { phone } = await createAppWithGoal();

    await exceedGoal(phone);

    expect(listGoalNotifications(phone)).toMatchObject([
      {
        title: 'Time for a break from Clips?',
        body: expect.stringMatching(/10\smin goal/),
        target: { screen: 'appUsage', packageName: CLIPS.packageName },
      },
    ]);
  });

  it('does not notify at exactly the limit', async () => {
    const { phone } = await createAppWithGoal();

    simulateUse(phone, LIMIT_MIN, CLIPS);
    await phone.periodicJob.runJob();

    expect(listGoalNotifications(phone)).toEqual([]);
  });

  it('notifies once across simultaneous pulls', async () => {
    const { phone, services } = await createAppWithGoal();
    simulateUse(phone, LIMIT_MIN + 1, CLIPS);

    await Promise.all([
      phone.periodicJob.runJob(),
      services.usageTracker.pullUsage(),
      services.usageTracker.checkGoals(),
    ]);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('notifies once across a restart', async () => {
    const { phone, restartApp } = await createAppWithGoal();
    await exceedGoal(phone);

    await restartApp();
    await exceedGoal(phone);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('notifies once across a change of the limit', async () => {
    const { phone, services } = await createAppWithGoal();
    await exceedGoal(phone);

    await services.usageGoals.setGoal(CLIPS.packageName, LIMIT_MIN + 5);
    await exceedGoal(phone);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('notifies once when the goal is removed and set again', async () => {
    const { phone, services } = await createAppWithGoal();
    await exceedGoal(phone);

    await services.usageGoals.removeGoal(CLIPS.packageName);
    await services.usageGoals.setGoal(CLIPS.packageName, LIMIT_MIN);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('does not notify again when travel sets the date back', async () => {
    const { phone } = await createAppWithGoal({ now: '2026-06-10T01:00:00Z' });
    await exceedGoal(phone);

    phone.timeZone.setTimeZone('America/New_York');
    await exceedGoal(phone);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('notifies again on the next day', async () => {
    const { phone } = await createAppWithGoal();
    await exceedGoal(phone);

    phone.clock.advanceTime(DAY_MS);
    await exceedGoal(phone);

    expect(listGoalNotifications(phone)).toHaveLength(2);
  });

  it('notifies for each app', async () => {
    const { phone, services } = await createAppWithGoal();
    await services.usageGoals.setGoal(CHATTER.packageName, LIMIT_MIN);

    simulateUse(phone, LIMIT_MIN + 1, CLIPS, CHATTER);
    await phone.periodicJob.runJob();

    expect(new Set(listGoalNotifications(phone).map(({ id }) => id)).size).toBe(2);
  });

  it('does not notify about a backfilled day', async () => {
    const { phone } = await createAppWithGoal();
    simulateUse(phone, LIMIT_MIN + 1, CLIPS);

    await phone.periodicJob.runJobAfter(DAY_MS);

    expect(listGoalNotifications(phone)).toEqual([]);
  });

  it('retries a notification that Android refused', async () => {
    const { phone } = await createAppWithGoal();
    jest
      .spyOn(phone.notificationGateway, 'showNotification')
      .mockRejectedValueOnce(new Error('binder failure'));
    await exceedGoal(phone);

    await phone.periodicJob.runJob();

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });
});

describe('between periodic jobs', () => {
  it('notifies within a minute of the limit', async () => {
    const { phone } = await createAppWithGoal();

    await showAppFor(phone, CLIPS, LIMIT_MS + MINUTE_MS);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('does not notify while another app is on screen', async () => {
    const { phone } = await createAppWithGoal();

    await showAppFor(phone, CLIPS, LIMIT_MS - SECOND_MS);
    await showAppFor(phone, CHATTER, LIMIT_MS);

    expect(listGoalNotifications(phone)).toEqual([]);
  });

  it('notifies within a minute of the limit after a return to the app', async () => {
    const { phone } = await createAppWithGoal();
    await showAppFor(phone, CLIPS, LIMIT_MS - SECOND_MS);
    await showAppFor(phone, CHATTER, 3 * MINUTE_MS);

    await showAppFor(phone, CLIPS, MINUTE_MS);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('makes no query while the screen is off', async () => {
    const { phone } = await createAppWithGoal();
    await phone.display.setScreenOn(false);
    const expectedQueryCount = phone.usageGateway.getEventQueryCount();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.usageGateway.getEventQueryCount()).toBe(expectedQueryCount);
  });

  it('notifies in time after the screen was off', async () => {
    const { phone } = await createAppWithGoal();
    await phone.display.setScreenOn(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await phone.display.setScreenOn(true);

    await showAppFor(phone, CLIPS, LIMIT_MS + MINUTE_MS);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('notifies in time after the accessibility service restarts the process', async () => {
    const { phone } = await createAppWithGoal();
    phone.appProcess.killProcess();

    await showAppFor(phone, CLIPS, LIMIT_MS + MINUTE_MS);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('goes on checking after Android refused a query', async () => {
    const { phone } = await createAppWithGoal();
    phone.usageGateway.setFailing(true);
    await showAppFor(phone, CLIPS, LIMIT_MS + 10 * SECOND_MS);
    phone.usageGateway.setFailing(false);

    await showAppFor(phone, CLIPS, 50 * SECOND_MS);

    expect(listGoalNotifications(phone)).toHaveLength(1);
  });

  it('notifies for the new day during a session that crosses midnight', async () => {
    const { phone } = await createAppWithGoal({ now: '2026-06-10T23:30:00Z' });

    await showAppFor(phone, CLIPS, 30 * MINUTE_MS + LIMIT_MS + MINUTE_MS);

    expect(listGoalNotifications(phone)).toHaveLength(2);
  });

  it('stops the timer when the last goal is removed', async () => {
    const { phone, services } = await createAppWithGoal();

    await services.usageGoals.removeGoal(CLIPS.packageName);

    expect(phone.goalTimer.isRunning()).toBe(false);
  });

  it('stops the timer when usage access is revoked', async () => {
    const { phone, services } = await createAppWithGoal();

    phone.permissionGateway.setGranted('usageAccess', false);
    await services.background.handleAppResumed();

    expect(phone.goalTimer.isRunning()).toBe(false);
  });
});

it.each([0, 1.5, 1440, NaN])('rejects a limit of %d minutes', async dailyLimitMin => {
  const { services } = await createUsageApp();

  await expect(services.usageGoals.setGoal(CLIPS.packageName, dailyLimitMin)).rejects.toThrow(
    RangeError,
  );
});

it('offers only apps without a goal for a new one', async () => {
  const { services } = await createAppWithGoal();

  expect(await services.usageGoals.listCandidateApps()).toMatchObject([{ label: 'Chatter' }]);
});
