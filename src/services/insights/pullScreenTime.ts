import type { ScreenTimeCursor } from '../../db/screenTimeRepository';
import type { Uptime } from '../../types/clock';
import type { UsageEvent } from '../../types/insights';
import { DAY_MS, MINUTE_MS } from '../../utils/units';
import { buildSessions } from './buildSessions';
import { findInstalledApps } from './findInstalledApps';
import type { InsightsContext } from './insightsContext';
import { summarizeDays } from './summarizeDays';
import { clipRanges } from './timeRanges';

/** Longer than Android keeps its events. */
const MAX_BACKFILL_MS = 30 * DAY_MS;
const MAX_LOOKBACK_MS = DAY_MS;

export type ScreenTimePullDependencies = Pick<
  InsightsContext,
  | 'appInventory'
  | 'clock'
  | 'screenTimeRepository'
  | 'timeZone'
  | 'usageGateway'
  | 'usageHistoryRepository'
>;

/** Returns the end of the last pull on the current wall clock, which the user may have changed. */
function getCursorTimeMs(cursor: ScreenTimeCursor, nowMs: number, uptime: Uptime): number {
  const timeByUptimeMs = nowMs - (uptime.elapsedMs - cursor.elapsedMs);
  const hasClockChanged =
    uptime.bootCount === cursor.bootCount &&
    Math.abs(timeByUptimeMs - cursor.pulledUntilMs) > MINUTE_MS;
  return Math.min(hasClockChanged ? timeByUptimeMs : cursor.pulledUntilMs, nowMs);
}

function listEventTimesMs(events: UsageEvent[], type: UsageEvent['type']): number[] {
  return events.filter(event => event.type === type).map(event => event.timestampMs);
}

/**
 * Adds the screen time since the last pull. Stored time is never computed again, so it survives an
 * uninstall, the expiry of Android's events and a change of time zone. Calls must not overlap.
 */
export async function pullScreenTime(dependencies: ScreenTimePullDependencies) {
  const { appInventory, clock, screenTimeRepository, timeZone, usageGateway } = dependencies;
  const cursor = await screenTimeRepository.findCursor();
  const nowMs = clock.getNow().getTime();
  const uptime = clock.getUptime();
  const cursorTimeMs = cursor ? getCursorTimeMs(cursor, nowMs, uptime) : -Infinity;
  const range = { startMs: Math.max(cursorTimeMs, nowMs - MAX_BACKFILL_MS), endMs: nowMs };

  const events = await usageGateway.queryEvents(range.startMs - (cursor?.lookbackMs ?? 0), nowMs);
  const sessions = clipRanges(buildSessions(events, nowMs), range);
  const apps = await findInstalledApps(
    appInventory,
    sessions.map(session => session.packageName),
  );
  // The home screen, the recents screen and system dialogs are not apps to the user.
  const excludedPackageNames = new Set([
    await usageGateway.getLauncherPackageName(),
    ...apps.filter(app => app.isSystem && !app.hasLauncherIcon).map(app => app.packageName),
  ]);
  const timeline = {
    sessions: sessions.filter(session => !excludedPackageNames.has(session.packageName)),
    unlockTimesMs: listEventTimesMs(events, 'unlock'),
  };

  // Screen-off closes every session, so the next pull needs no earlier event.
  const lookbackMs =
    nowMs - Math.max(nowMs - MAX_LOOKBACK_MS, ...listEventTimesMs(events, 'screenOff'));
  await dependencies.usageHistoryRepository.saveLabels(apps);
  await screenTimeRepository.addScreenTime(summarizeDays(timeline, range, timeZone), {
    pulledUntilMs: nowMs,
    lookbackMs,
    ...uptime,
  });
}
