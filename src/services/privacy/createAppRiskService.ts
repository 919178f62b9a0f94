import type { AppPermissionInfo } from '../../types/privacy';
import { getAppOrigin, type AppOrigin } from '../apps/getAppOrigin';
import type { ServiceContext } from '../serviceContext';
import type { AppAccessReader, InspectedApp } from './createAppAccessReader';
import { listGroupNames, type Capability, type PermissionGroupName } from './permissionGroups';
import { computeRiskScore, getGroupWeight, getRiskLevel } from './riskScore';

export interface RatedApp extends AppPermissionInfo {
  origin: AppOrigin;
  capabilities: Capability[];
  /** The groups that add to `riskScore`. */
  scoredGroupNames: PermissionGroupName[];
}

function rateApp(app: InspectedApp, lastUsedAtMs: number | undefined): RatedApp {
  const scoredGroupNames = listGroupNames(app.capabilities).filter(
    name => getGroupWeight(name) > 0,
  );
  const riskScore = computeRiskScore(scoredGroupNames);
  return {
    packageName: app.packageName,
    label: app.label,
    permissions: app.requestedPermissions,
    riskScore,
    risk: getRiskLevel(riskScore),
    lastUsedAt: lastUsedAtMs === undefined ? null : new Date(lastUsedAtMs).toISOString(),
    origin: getAppOrigin(app),
    capabilities: app.capabilities,
    scoredGroupNames,
  };
}

export function createAppRiskService(
  {
    apps,
    diagnostics,
    systemSettings,
  }: Pick<ServiceContext, 'apps' | 'diagnostics' | 'systemSettings'>,
  appAccessReader: AppAccessReader,
) {
  return {
    /** The highest score comes first. Equal scores are in label order. */
    async listRatedApps(): Promise<RatedApp[]> {
      const [inspectedApps, usageHistory] = await Promise.all([
        appAccessReader.listInspectedApps(),
        // The scores do not depend on the last use.
        appAccessReader.readUsageHistory().catch((error: unknown) => {
          diagnostics.recordError('privacy.readUsageHistory', error);
          return null;
        }),
      ]);
      return inspectedApps
        .map(app => rateApp(app, usageHistory?.lastUsedAtMsByPackage.get(app.packageName)))
        .sort((first, second) => second.riskScore - first.riskScore);
    },

    async openAppSettings(packageName: string) {
      await systemSettings.openScreen({ name: 'appDetails', packageName });
      apps.invalidateApps();
    },
  };
}
