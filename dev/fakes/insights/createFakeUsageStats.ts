import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { ActivityEvent, LastUse, UsageEvent } from '../../../src/types/insights';
import { DAY_MS } from '../../../src/utils/units';
import type { FakeCore } from '../createFakeCore';
import { LAUNCHER_PACKAGE_NAME, type DisplayState } from '../createFakeDisplay';

function listForegroundApps({ isScreenOn, visiblePackageNames }: DisplayState): string[] {
  return isScreenOn ? visiblePackageNames : [];
}

/** Stands for UsageStatsManager. It records what the phone's display shows. */
export function createFakeUsageStats(core: FakeCore) {
  const { appInventory, clock, display, permissionGateway } = core;
  const state = core.state.defineSection('usageStats', {
    events: [] as UsageEvent[],
    lastUsedAtMsByPackage: new Map([[OWN_PACKAGE_NAME, 0]]),
    recordedSinceMs: 0,
    eventRetentionDays: 10,
  });
  const getNowMs = () => clock.getNow().getTime();
  let previousDisplay = display.getState();
  let isFailing = false;
  let eventQueryCount = 0;

  function addActivityEvent(type: ActivityEvent['type'], packageName: string, timestampMs: number) {
    state.events.push({ type, timestampMs, packageName, className: 'MainActivity' });
    const lastUsedAtMs = state.lastUsedAtMsByPackage.get(packageName) ?? 0;
    state.lastUsedAtMsByPackage.set(packageName, Math.max(lastUsedAtMs, timestampMs));
  }

  display.subscribe(currentDisplay => {
    const timestampMs = getNowMs();
    const previousApps = listForegroundApps(previousDisplay);
    const currentApps = listForegroundApps(currentDisplay);
    if (currentDisplay.isScreenOn && !previousDisplay.isScreenOn)
      state.events.push({ type: 'screenOn', timestampMs }, { type: 'unlock', timestampMs });
    if (!currentDisplay.isScreenOn && previousDisplay.isScreenOn)
      state.events.push({ type: 'screenOff', timestampMs });
    for (const packageName of previousApps.filter(name => !currentApps.includes(name))) {
      addActivityEvent('paused', packageName, timestampMs);
      addActivityEvent('stopped', packageName, timestampMs);
    }
    for (const packageName of currentApps.filter(name => !previousApps.includes(name)))
      addActivityEvent('resumed', packageName, timestampMs);
    previousDisplay = currentDisplay;
  });

  appInventory.subscribe(({ type, packageName }) => {
    if (type !== 'removed') return;
    state.events = state.events.filter(
      event => !('packageName' in event) || event.packageName !== packageName,
    );
    state.lastUsedAtMsByPackage.delete(packageName);
  });

  return {
    /** Without usage access the result is empty, with no error. */
    async queryEvents(startMs: number, endMs: number): Promise<UsageEvent[]> {
      eventQueryCount += 1;
      if (isFailing)
        throw new Error(`queryEvents returned null for startMs=${startMs}, endMs=${endMs}`);
      if (!permissionGateway.isGranted('usageAccess')) return [];
      const firstMs = Math.max(startMs, getNowMs() - state.eventRetentionDays * DAY_MS);
      return state.events.filter(
        ({ timestampMs }) => timestampMs >= firstMs && timestampMs < endMs,
      );
    },

    async queryLastUses(startMs: number): Promise<LastUse[]> {
      if (isFailing || !permissionGateway.isGranted('usageAccess')) return [];
      const recordedSinceMs = Math.max(startMs, state.recordedSinceMs);
      return [...state.lastUsedAtMsByPackage].map(([packageName, lastUsedAtMs]) => ({
        packageName,
        lastUsedAtMs,
        recordedSinceMs,
      }));
    },

    getLauncherPackageName: async () => LAUNCHER_PACKAGE_NAME,

    /** Records past use of an app. */
    addSession(packageName: string, startMs: number, durationMs: number) {
      addActivityEvent('resumed', packageName, startMs);
      addActivityEvent('paused', packageName, startMs + durationMs);
    },

    addEvents: (...events: UsageEvent[]) => void state.events.push(...events),
    setLastUsedAt: (packageName: string, timestampMs: number) =>
      void state.lastUsedAtMsByPackage.set(packageName, timestampMs),
    /** Sets the moment at which the phone was first switched on. */
    setRecordedSince: (timestampMs: number) => void (state.recordedSinceMs = timestampMs),
    setEventRetentionDays: (dayCount: number) => void (state.eventRetentionDays = dayCount),
    isFailing: () => isFailing,
    setFailing: (shouldFail: boolean) => void (isFailing = shouldFail),
    getEventQueryCount: () => eventQueryCount,
  };
}
