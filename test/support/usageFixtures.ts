import { LAUNCHER_PACKAGE_NAME } from '../../dev/fakes/createFakeDisplay';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { Services } from '../../src/services/createServices';
import { MINUTE_MS } from '../../src/utils/units';
import { createTestApp, type TestAppOptions } from './createTestApp';

export const CLIPS = { packageName: 'com.example.clips', label: 'Clips', uid: 10_101 };
export const CHATTER = { packageName: 'com.example.chatter', label: 'Chatter', uid: 10_102 };

export interface UsageOptions extends TestAppOptions {
  now?: string;
  zoneName?: string;
}

/** Installs CLIPS and CHATTER, and sets the clock and the time zone. */
export function prepareUsagePhone(
  phone: FakePhone,
  { now = '2026-06-10T12:00:00Z', zoneName = 'UTC' }: UsageOptions = {},
) {
  phone.timeZone.setTimeZone(zoneName);
  phone.clock.setWallClock(new Date(now));
  phone.appInventory.installApp(CLIPS);
  phone.appInventory.installApp(CHATTER);
}

/** Needs Jest's fake timers, so that no time passes by itself. */
export function createUsageApp(options: UsageOptions = {}) {
  return createTestApp({ ...options, preparePhone: phone => prepareUsagePhone(phone, options) });
}

/** Shows the apps together for `durationMin`, with no timer firing, then the home screen. */
export function simulateUse(
  phone: FakePhone,
  durationMin: number,
  ...apps: { packageName: string }[]
) {
  phone.display.showApps(...apps.map(app => app.packageName));
  phone.clock.advanceTime(durationMin * MINUTE_MS);
  phone.display.showApps(LAUNCHER_PACKAGE_NAME);
}

export function addPastUse(
  phone: FakePhone,
  app: { packageName: string },
  startedAt: string,
  durationMin: number,
) {
  phone.usageGateway.addSession(app.packageName, Date.parse(startedAt), durationMin * MINUTE_MS);
}

/** Pulls, and returns the minutes of the last 7 days by app label. */
export async function pullAppMinutes({ usageTracker, usageReports }: Services) {
  await usageTracker.pullUsage();
  const { apps } = await usageReports.getScreenTime();
  return Object.fromEntries(apps.map(app => [app.label, app.foregroundMs / MINUTE_MS]));
}

/** Pulls, and returns the total minutes of each of the last 7 days that has any. */
export async function pullDayMinutes({ usageTracker, usageReports }: Services) {
  await usageTracker.pullUsage();
  const days = (await usageReports.getScreenTime()).days.filter(day => day.foregroundMs > 0);
  return Object.fromEntries(days.map(day => [day.date, day.foregroundMs / MINUTE_MS]));
}

export function listGoalNotifications(phone: FakePhone) {
  return phone.notificationGateway
    .getPostedNotifications()
    .filter(({ kind }) => kind === 'usageGoals');
}
