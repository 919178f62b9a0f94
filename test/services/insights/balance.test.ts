import type { Services } from '../../../src/services/createServices';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/units';
import type { TestApp } from '../../support/createTestApp';
import { addPastUse, CLIPS, createUsageApp, simulateUse } from '../../support/usageFixtures';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Uses Clips on consecutive days, and ends on the day after the last. */
async function simulateDays({ phone, services }: TestApp, dailyMinutes: number[]) {
  for (const durationMin of dailyMinutes) {
    simulateUse(phone, durationMin, CLIPS);
    await services.usageTracker.pullUsage();
    phone.clock.advanceTime(DAY_MS - durationMin * MINUTE_MS);
  }
}

async function pullBalance({ usageTracker, usageReports }: Services) {
  await usageTracker.pullUsage();
  return usageReports.getBalance();
}

it('compares the daily average with the week before', async () => {
  const app = await createUsageApp();

  await simulateDays(app, [...Array(7).fill(60), ...Array(7).fill(45)]);

  expect((await pullBalance(app.services)).changeMs).toBe(-15 * MINUTE_MS);
});

it('makes no comparison with a week of fewer than three days', async () => {
  const app = await createUsageApp();

  await simulateDays(app, Array(9).fill(60));

  expect((await pullBalance(app.services)).changeMs).toBeNull();
});

it('leaves the unfinished day out of the averages', async () => {
  const { phone, services } = await createUsageApp();

  simulateUse(phone, 30, CLIPS);

  expect(await pullBalance(services)).toMatchObject({ unlockCount: null, lateNightMs: null });
});

it('counts each unlock once across pulls', async () => {
  const app = await createUsageApp();
  for (let unlockIndex = 0; unlockIndex < 4; unlockIndex += 1) {
    await app.phone.display.setScreenOn(false);
    await app.phone.display.setScreenOn(true);
    app.phone.clock.advanceTime(MINUTE_MS);
    await app.services.usageTracker.pullUsage();
  }

  await simulateDays(app, [10, 10]);

  expect((await pullBalance(app.services)).unlockCount).toBe(2);
});

it('counts local time from 23:00 to 05:00 as late-night use', async () => {
  const { phone, services } = await createUsageApp({ zoneName: 'Europe/Berlin' });

  addPastUse(phone, CLIPS, '2026-06-09T04:50:00+02:00', 30);
  addPastUse(phone, CLIPS, '2026-06-09T22:45:00+02:00', 40);

  expect((await pullBalance(services)).lateNightMs).toBe(35 * MINUTE_MS);
});

it('counts the days on which a goal was kept since it was set', async () => {
  const app = await createUsageApp();
  await simulateDays(app, [90]);
  await app.services.usageGoals.setGoal(CLIPS.packageName, 30);

  await simulateDays(app, [30, 31, 0]);

  expect((await pullBalance(app.services)).goalRecord).toEqual({ keptDayCount: 3, dayCount: 4 });
});
