import type { AppInventory, InstalledApp } from '../../types/apps';

/** Reads only `packageNames`, because the whole inventory is too slow for each background pull. */
export async function findInstalledApps(
  appInventory: AppInventory,
  packageNames: string[],
): Promise<InstalledApp[]> {
  const apps = await Promise.all(
    [...new Set(packageNames)].map(packageName => appInventory.getApp(packageName)),
  );
  return apps.filter(app => app !== null);
}
