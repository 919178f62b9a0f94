import { REMOVED_APPS_UID, TETHERING_UID } from '../../src/services/insights/attributeTraffic';
import type { InstalledApp } from '../../src/types/apps';
import { sumBy } from '../../src/utils/collections';
import { addCalendarDays, getLocalDate, getLocalInstantMs } from '../../src/utils/localTime';
import { DAY_MS, HOUR_MS, MEGABYTE, MINUTE_MS, SECOND_MS } from '../../src/utils/units';
import { LAUNCHER_PACKAGE_NAME } from '../fakes/createFakeDisplay';
import type { FakePhone } from '../fakes/createFakePhone';
import { createRandom } from './createRandom';

const SYSTEM_UID = 1000;
const TRAFFIC_DAY_COUNT = 31;
const UNUSED_APP = { label: 'Trail Log', dayCount: 47 };

/** Scales each day's screen time, from today backwards. */
const DAY_FACTORS = [0.9, 1.2, 0.85, 1.15, 0.7, 1, 0.8, 1.05, 1.3, 1, 1.2, 0.9, 1.1, 1, 1.15];

type AppProfile = [
  label: string,
  sessionsPerDay: number,
  sessionMinutes: number,
  megabytesPerDay: number,
];

const APP_PROFILES: AppProfile[] = [
  ['Clips', 6, 13, 620],
  ['Chatter', 14, 3.5, 95],
  ['Browser', 6, 5, 140],
  ['Friendsy', 4, 5, 210],
  ['Mailbox', 4, 2.5, 18],
  ['Daily Brief', 2, 5, 36],
  ['Tunes', 2, 1.5, 120],
  ['Blockfall', 1, 10, 6],
  ['Lingo Steps', 1, 7, 12],
  ['Atlas Maps', 0.7, 8, 28],
  ['Stream Box', 0.3, 15, 330],
  ['Forecast', 1.5, 0.7, 3],
  ['Phone', 1, 3, 0],
  ['Camera', 0.8, 1.5, 0],
  ['Harbor Bank', 0.5, 2, 2],
  ['Cloud Locker', 0.2, 1, 160],
];

type Random = ReturnType<typeof createRandom>;
type FindApp = (label: string) => InstalledApp;

/** Spreads one day's sessions over the hours from 07:00 to 23:45. Each has its own unlock. */
function addDaySessions(
  phone: FakePhone,
  findApp: FindApp,
  random: Random,
  dayStartMs: number,
  factor: number,
) {
  const { usageGateway } = phone;
  const sessions = APP_PROFILES.flatMap(([label, sessionsPerDay, sessionMinutes]) =>
    Array.from({ length: Math.floor(sessionsPerDay * factor + random.getFraction()) }, () => ({
      packageName: findApp(label).packageName,
      durationMs: Math.round(sessionMinutes * MINUTE_MS * (0.6 + 0.8 * random.getFraction())),
      sortKey: random.getFraction(),
    })),
  ).sort((first, second) => first.sortKey - second.sortKey);
  const usedMs = sumBy(sessions, session => session.durationMs);
  const gapMs = Math.round((16.75 * HOUR_MS - usedMs) / (sessions.length - 1));

  let startMs = dayStartMs + 7 * HOUR_MS;
  for (const { packageName, durationMs } of sessions) {
    if (startMs + durationMs >= phone.clock.getNow().getTime()) return;
    const timestampMs = startMs - 3 * SECOND_MS;
    usageGateway.addEvents({ type: 'screenOn', timestampMs }, { type: 'unlock', timestampMs });
    usageGateway.addSession(LAUNCHER_PACKAGE_NAME, timestampMs, startMs - timestampMs);
    usageGateway.addSession(packageName, startMs, durationMs);
    usageGateway.addEvents({ type: 'screenOff', timestampMs: startMs + durationMs });
    startMs += durationMs + gapMs;
  }
}

function addDayTraffic(phone: FakePhone, findApp: FindApp, random: Random, timestampMs: number) {
  function addTraffic(uid: number, megabytesPerDay: number, mobileFraction: number) {
    const totalBytes = Math.round(megabytesPerDay * MEGABYTE * (0.5 + random.getFraction()));
    const mobileBytes = Math.round(totalBytes * mobileFraction);
    phone.usageGateway.addTransfer({
      uid,
      timestampMs,
      networkType: 'mobile',
      byteCount: mobileBytes,
    });
    phone.usageGateway.addTransfer({
      uid,
      timestampMs,
      networkType: 'wifi',
      byteCount: totalBytes - mobileBytes,
    });
  }

  for (const [label, , , megabytesPerDay] of APP_PROFILES)
    addTraffic(findApp(label).uid, megabytesPerDay, 0.35 * random.getFraction());
  addTraffic(SYSTEM_UID, 45, 0.1);
  addTraffic(TETHERING_UID, 130, 1);
  addTraffic(REMOVED_APPS_UID, 9, 0.2);
}

export function installInsightsSamples(phone: FakePhone) {
  const { timeZone, usageGateway } = phone;
  const random = createRandom(9);
  const nowMs = phone.clock.getNow().getTime();
  const apps = [...phone.appInventory.getInstalledApps().values()];
  const getDayStartMs = (ageDays: number) =>
    getLocalInstantMs(timeZone, addCalendarDays(getLocalDate(timeZone, nowMs), -ageDays));

  function findApp(label: string): InstalledApp {
    const app = apps.find(candidate => candidate.label === label);
    if (!app) throw new Error(`no sample app with label=${label}`);
    return app;
  }

  for (const { packageName, label } of apps.filter(app => app.hasLauncherIcon)) {
    const ageDays = label === UNUSED_APP.label ? UNUSED_APP.dayCount : random.getInteger(15, 24);
    usageGateway.setLastUsedAt(packageName, nowMs - ageDays * DAY_MS);
  }
  // Android keeps fewer days. These stand for what Quillon has stored after two weeks on the phone.
  usageGateway.setEventRetentionDays(DAY_FACTORS.length);
  for (const [ageDays, factor] of DAY_FACTORS.entries())
    addDaySessions(phone, findApp, random, getDayStartMs(ageDays), factor);
  // The user is looking at the phone.
  usageGateway.addEvents({ type: 'screenOn', timestampMs: nowMs });
  for (let ageDays = 0; ageDays < TRAFFIC_DAY_COUNT; ageDays += 1)
    addDayTraffic(phone, findApp, random, getDayStartMs(ageDays));
}
