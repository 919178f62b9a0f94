import type { InstalledApp } from '../../types/apps';
import { createLazyValue } from '../../utils/concurrency';
import { DAY_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { listCapabilities, type Capability } from './permissionGroups';

const USAGE_HISTORY_MS = 365 * DAY_MS;

export interface InspectedApp extends InstalledApp {
  requestedPermissions: string[];
  capabilities: Capability[];
}

interface UsageHistory {
  /** Android knows nothing about use before this instant. */
  recordedSinceMs: number;
  lastUsedAtMsByPackage: Map<string, number>;
}

export type AppAccessReader = ReturnType<typeof createAppAccessReader>;

/** The facts about apps that Permissions and the Privacy Advisor share. */
export function createAppAccessReader(
  dependencies: Pick<
    ServiceContext,
    'apps' | 'changes' | 'clock' | 'permissions' | 'privacyGateway' | 'usageGateway'
  >,
) {
  const { apps, changes, clock, permissions, privacyGateway, usageGateway } = dependencies;

  const inspectedApps = createLazyValue(async (): Promise<InspectedApp[]> => {
    const [installedApps, accessList] = await Promise.all([
      apps.listApps(),
      privacyGateway.listAppAccess(),
    ]);
    const accessByPackage = new Map(accessList.map(access => [access.packageName, access]));
    return installedApps.flatMap(app => {
      const access = accessByPackage.get(app.packageName);
      if (!access) return [];
      const { requestedPermissions } = access;
      return { ...app, requestedPermissions, capabilities: listCapabilities(access) };
    });
  });
  // The topic is also emitted on each return to the app, for example from Android's Settings.
  changes.subscribe(topic => {
    if (topic === 'apps') inspectedApps.invalidateValue();
  });

  return {
    /** Sorted by label. */
    listInspectedApps: inspectedApps.getValue,

    /** Resolves with null without usage access. */
    async readUsageHistory(): Promise<UsageHistory | null> {
      if (!(await permissions.checkPermission('usageAccess'))) return null;
      const nowMs = clock.getNow().getTime();
      const lastUses = await usageGateway.queryLastUses(nowMs - USAGE_HISTORY_MS, nowMs);
      // Android reports a failure as an empty result. A real one includes at least this app.
      if (lastUses.length === 0) throw new Error('queryLastUses returned no records');
      const recordedSinceMs = Math.min(...lastUses.map(lastUse => lastUse.recordedSinceMs));
      const usedApps = lastUses.filter(lastUse => lastUse.lastUsedAtMs > recordedSinceMs);
      return {
        recordedSinceMs,
        lastUsedAtMsByPackage: new Map(usedApps.map(app => [app.packageName, app.lastUsedAtMs])),
      };
    },
  };
}
