import { rebootPhone } from '../../../dev/fakes/rebootPhone';
import { DAY_MS, HOUR_MS } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import { breakDefinitions, downloadEicar } from '../../support/realtimeFixtures';
import { createScheduledApp, START_TIME } from '../../support/scheduleFixtures';
import { flushPromises } from '../../support/time';

describe('timing', () => {
  it('defaults to a weekly scan', async () => {
    const { services } = await createTestApp({ isFirstLaunch: true });

    expect(services.settings.getSettings().scheduledScan).toBe('weekly');
  });

  it('scans once a day at the chosen time', async () => {
    const app = await createScheduledApp();

    await app.runJobsFor(2 * DAY_MS);

    expect(await app.listStartTimes()).toEqual(['01-14T02:00', '01-15T02:00']);
  });

  it('scans once a week on the chosen day', async () => {
    const app = await createScheduledApp({ scheduledScan: 'weekly', scanWeekday: 5 });

    for (let dayIndex = 0; dayIndex < 14; dayIndex += 1) await app.runJobAfter(DAY_MS);

    expect(await app.listStartTimes()).toEqual(['01-15T11:00', '01-22T11:00']);
  });

  it('does not scan while off', async () => {
    const app = await createScheduledApp({ scheduledScan: 'off' });

    await app.runJobAfter(30 * DAY_MS);

    expect(await app.listScanRuns()).toEqual([]);
  });

  it('applies a changed time from its next occurrence', async () => {
    const app = await createScheduledApp({ scanTime: '23:00' });
    await app.services.settings.updateSettings({ scanTime: '09:00' });
    await flushPromises();

    await app.runJobsFor(DAY_MS);

    expect(await app.listStartTimes()).toEqual(['01-14T08:00']);
  });

  it('scans once after the phone was off for three days', async () => {
    const app = await createScheduledApp();
    app.phone.clock.advanceTime(3 * DAY_MS);
    await rebootPhone(app.phone);

    await app.runJobsFor(2 * HOUR_MS);

    expect(await app.listStartTimes()).toEqual(['01-16T11:30']);
  });

  it('scans once on the day that daylight saving skips the time', async () => {
    const app = await createScheduledApp({ scanTime: '02:30' }, '2027-03-27T11:00:00Z');

    await app.runJobsFor(2 * DAY_MS);

    expect(await app.listStartTimes()).toEqual(['03-28T01:30', '03-29T00:30']);
  });

  it('scans once on the day that daylight saving repeats the time', async () => {
    const app = await createScheduledApp({ scanTime: '02:30' }, '2027-10-30T11:00:00Z');

    await app.runJobsFor(2 * DAY_MS);

    expect(await app.listStartTimes()).toEqual(['10-31T00:30', '11-01T01:30']);
  });

  it.each([
    ['America/Los_Angeles', '01-15T11:00'],
    ['Asia/Dubai', '01-14T23:00'],
  ])('follows local time after a change to %s', async (zoneName, expectedStartTime) => {
    const app = await createScheduledApp();
    await app.runJobAfter(15 * HOUR_MS);

    app.phone.timeZone.setTimeZone(zoneName);
    await app.runJobsFor(36 * HOUR_MS);

    expect(await app.listStartTimes()).toEqual(['01-14T02:00', expectedStartTime]);
  });

  it('does not repeat a scan when the clock is set back across its time', async () => {
    const app = await createScheduledApp();
    await app.runJobAfter(15 * HOUR_MS);

    app.phone.clock.setWallClock(new Date(START_TIME));
    await app.runJobsFor(DAY_MS);

    expect(await app.listStartTimes()).toEqual(['01-14T02:00']);
  });

  it('keeps scanning when the clock is set back by months', async () => {
    const app = await createScheduledApp({}, '2027-12-01T11:00:00Z');

    app.phone.clock.setWallClock(new Date(START_TIME));
    await app.runJobsFor(DAY_MS);

    expect(await app.listStartTimes()).toEqual(['01-14T02:00']);
  });

  it('runs and reports one scan for two simultaneous triggers', async () => {
    const app = await createScheduledApp();

    await Promise.all([app.runJobAfter(DAY_MS), app.runJobAfter(0)]);

    expect(await app.listScanRuns()).toHaveLength(1);
    expect(app.phone.notificationGateway.getPostedNotifications()).toHaveLength(1);
  });
});

describe('notifications', () => {
  it('says what a clean scan left out', async () => {
    const { phone, runJobAfter } = await createScheduledApp();
    phone.connectivity.setConnectionType('none');
    phone.permissionGateway.setGranted('storage', false);

    await runJobAfter(DAY_MS);

    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([
      {
        kind: 'maintenance',
        title: 'Scheduled scan finished offline',
        body: expect.stringContaining('Files weren’t checked'),
      },
    ]);
  });

  it('reports an open threat once in each scan', async () => {
    const { phone, runJobAfter } = await createScheduledApp();
    downloadEicar(phone);

    await runJobAfter(DAY_MS);
    await runJobAfter(DAY_MS);

    expect(phone.notificationGateway.getPostedNotifications()).toMatchObject([
      { title: '1 threat found' },
      { title: '1 threat found' },
    ]);
  });

  it('replaces the earlier notification with the reminder', async () => {
    const { phone, runJobAfter } = await createScheduledApp();
    downloadEicar(phone);
    await runJobAfter(DAY_MS);

    await runJobAfter(DAY_MS);

    expect(phone.notificationGateway.getVisibleNotifications()).toHaveLength(1);
  });

  it('reports a failure after three attempts', async () => {
    const app = await createScheduledApp();
    breakDefinitions(app.phone);

    await app.runJobsFor(DAY_MS);

    expect(await app.listScanRuns()).toHaveLength(3);
    expect(app.phone.notificationGateway.getPostedNotifications()).toMatchObject([
      { title: 'The scheduled scan didn’t finish' },
    ]);
  });
});
