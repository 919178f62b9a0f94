import fc from 'fast-check';
import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/units';
import {
  addPastUse,
  CHATTER,
  CLIPS,
  createUsageApp,
  pullAppMinutes,
  pullDayMinutes,
  simulateUse,
} from '../../support/usageFixtures';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

describe('totals', () => {
  it('credits split screen to both apps', async () => {
    const { phone, services } = await createUsageApp();

    simulateUse(phone, 10, CLIPS, CHATTER);
    simulateUse(phone, 5, CLIPS);

    expect(await pullAppMinutes(services)).toEqual({ Clips: 15, Chatter: 10 });
  });

  it('counts split screen once in the total', async () => {
    const { phone, services } = await createUsageApp();

    simulateUse(phone, 10, CLIPS, CHATTER);

    expect(await pullDayMinutes(services)).toEqual({ '2026-06-10': 10 });
  });

  it('leaves out the launcher', async () => {
    const { phone, services } = await createUsageApp();

    simulateUse(phone, 10, { packageName: LAUNCHER_PACKAGE_NAME });

    expect([await pullAppMinutes(services), await pullDayMinutes(services)]).toEqual([{}, {}]);
  });

  it('leaves out a part of Android that has no launcher icon', async () => {
    const { phone, services } = await createUsageApp();
    const systemUi = {
      packageName: 'com.android.systemui',
      isSystem: true,
      hasLauncherIcon: false,
    };

    simulateUse(phone, 10, phone.appInventory.installApp(systemUi));

    expect(await pullAppMinutes(services)).toEqual({});
  });
});

describe('local days', () => {
  it('splits a session at local midnight', async () => {
    const { phone, services } = await createUsageApp({
      now: '2026-06-10T23:40:00+05:30',
      zoneName: 'Asia/Kolkata',
    });

    simulateUse(phone, 30, CLIPS);

    expect(await pullDayMinutes(services)).toEqual({ '2026-06-10': 20, '2026-06-11': 10 });
  });

  it('has 23 hours when daylight saving time starts', async () => {
    const { phone, services } = await createUsageApp({
      now: '2026-03-28T23:00:00+01:00',
      zoneName: 'Europe/Berlin',
    });

    simulateUse(phone, 25 * 60, CLIPS);

    expect(await pullDayMinutes(services)).toEqual({
      '2026-03-28': 60,
      '2026-03-29': 23 * 60,
      '2026-03-30': 60,
    });
  });

  it('has 25 hours when daylight saving time ends', async () => {
    const { phone, services } = await createUsageApp({
      now: '2026-10-24T23:00:00+02:00',
      zoneName: 'Europe/Berlin',
    });

    simulateUse(phone, 27 * 60, CLIPS);

    expect(await pullDayMinutes(services)).toEqual({
      '2026-10-24': 60,
      '2026-10-25': 25 * 60,
      '2026-10-26': 60,
    });
  });

  it.each([
    ['east', '2026-06-10T20:00:00Z', 'Asia/Tokyo', '2026-06-11'],
    ['west', '2026-06-10T02:00:00Z', 'America/Los_Angeles', '2026-06-09'],
  ])(
    'keeps stored time on its date after travel %s',
    async (_direction, now, zoneName, expectedDate) => {
      const { phone, services } = await createUsageApp({ now });
      simulateUse(phone, 30, CLIPS);
      await services.usageTracker.pullUsage();

      phone.timeZone.setTimeZone(zoneName);
      simulateUse(phone, 10, CLIPS);
      // The report ends today, so both dates are in it only on the next day.
      phone.clock.advanceTime(DAY_MS);

      expect(await pullDayMinutes(services)).toEqual({ '2026-06-10': 30, [expectedDate]: 10 });
    },
  );

  it('goes on counting after the clock is set back', async () => {
    const { phone, services } = await createUsageApp();
    await services.usageTracker.pullUsage();

    phone.clock.setWallClock(new Date('2026-06-08T12:00:00Z'));
    simulateUse(phone, 10, CLIPS);

    expect(await pullDayMinutes(services)).toEqual({ '2026-06-08': 10 });
  });
});

describe('pulls', () => {
  it('changes nothing when repeated', async () => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);

    await Promise.all([services.usageTracker.pullUsage(), services.usageTracker.pullUsage()]);

    expect(await pullAppMinutes(services)).toEqual({ Clips: 10 });
  });

  it('gives the same totals whenever the pulls happen', async () => {
    const step = fc.record({
      apps: fc.subarray([CLIPS, CHATTER]),
      isScreenOn: fc.boolean(),
      durationMin: fc.integer({ min: 1, max: 150 }),
      shouldPull: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 9 }), async steps => {
      const { phone, services } = await createUsageApp({ now: '2026-06-10T20:00:00Z' });
      const expectedMinutes: Record<string, number> = {};

      for (const { apps, isScreenOn, durationMin, shouldPull } of steps) {
        await phone.display.setScreenOn(isScreenOn);
        phone.display.showApps(...apps.map(app => app.packageName));
        phone.clock.advanceTime(durationMin * MINUTE_MS);
        if (shouldPull) await services.usageTracker.pullUsage();
        for (const { label } of isScreenOn ? apps : [])
          expectedMinutes[label] = (expectedMinutes[label] ?? 0) + durationMin;
      }

      expect(await pullAppMinutes(services)).toEqual(expectedMinutes);
    });
    await fc.assert(property, { seed: 9, numRuns: 30 });
  });

  it('runs with the periodic job', async () => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);

    await phone.periodicJob.runJob();

    expect((await services.usageReports.getScreenTime()).apps).toMatchObject([{ label: 'Clips' }]);
  });

  it('includes use from before the install', async () => {
    const { phone, services } = await createUsageApp();

    addPastUse(phone, CLIPS, '2026-06-05T09:00:00Z', 40);

    expect(await pullDayMinutes(services)).toEqual({ '2026-06-05': 40 });
  });

  it('backfills the days of a gap', async () => {
    const { phone, services, restartApp } = await createUsageApp();
    await services.usageTracker.pullUsage();

    addPastUse(phone, CLIPS, '2026-06-11T09:00:00Z', 10);
    addPastUse(phone, CLIPS, '2026-06-13T09:00:00Z', 20);
    phone.clock.advanceTime(4 * DAY_MS);

    expect(await pullDayMinutes(await restartApp())).toEqual({
      '2026-06-11': 10,
      '2026-06-13': 20,
    });
  });

  it('loses nothing when Android refuses a query', async () => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);
    phone.usageGateway.setFailing(true);
    await expect(services.usageTracker.pullUsage()).rejects.toThrow('queryEvents');

    phone.usageGateway.setFailing(false);

    expect(await pullAppMinutes(services)).toEqual({ Clips: 10 });
  });

  it('loses nothing while storage is full', async () => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);
    phone.fileSystem.setDiskFull(true);
    await expect(services.usageTracker.pullUsage()).rejects.toThrow();

    phone.fileSystem.setDiskFull(false);

    expect(await pullAppMinutes(services)).toEqual({ Clips: 10 });
  });

  it('makes no query without usage access', async () => {
    const { phone, services } = await createUsageApp({ deniedPermissions: ['usageAccess'] });

    await services.usageGoals.setGoal(CLIPS.packageName, 1);
    await services.usageTracker.pullUsage();
    await phone.periodicJob.runJob();

    expect(phone.usageGateway.getEventQueryCount()).toBe(0);
  });
});

describe('history', () => {
  it('keeps the time and the label of an uninstalled app', async () => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);
    await services.usageTracker.pullUsage();

    phone.appInventory.uninstallApp(CLIPS.packageName);

    expect(await pullAppMinutes(services)).toEqual({ Clips: 10 });
  });

  it.each([
    [365, true],
    [366, false],
  ])('at an age of %i days is kept: %s', async (ageDays, expectedIsKept) => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);
    await services.usageTracker.pullUsage();

    await phone.periodicJob.runJobAfter(ageDays * DAY_MS);

    expect((await services.usageReports.getScreenTime()).hasEarlierWeek).toBe(expectedIsKept);
  });

  it('deletes the label of an uninstalled app with its last day', async () => {
    const { phone, services } = await createUsageApp();
    simulateUse(phone, 10, CLIPS);
    await services.usageTracker.pullUsage();
    phone.appInventory.uninstallApp(CLIPS.packageName);

    await phone.periodicJob.runJobAfter(366 * DAY_MS);

    expect((await services.usageReports.getAppUsage(CLIPS.packageName)).label).toBe(
      CLIPS.packageName,
    );
  });
});
