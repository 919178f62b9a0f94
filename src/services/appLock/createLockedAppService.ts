import { createLockedAppRepository } from '../../db/lockedAppRepository';
import type { LockedApp } from '../../types/appLock';
import { OWN_PACKAGE_NAME, type InstalledApp } from '../../types/apps';
import type { ServiceContext } from '../serviceContext';
import { TAMPER_PACKAGE_NAMES, TRANSIENT_PACKAGE_NAMES } from './systemPackages';

type AppName = Pick<LockedApp, 'packageName' | 'label'>;

type LockedAppDependencies = Pick<
  ServiceContext,
  | 'appInventory'
  | 'appLockGateway'
  | 'apps'
  | 'changes'
  | 'clock'
  | 'database'
  | 'diagnostics'
  | 'mainActivityGateway'
>;

export type LockedAppService = ReturnType<typeof createLockedAppService>;

function createUnlabelledApps(packageNames: string[]): AppName[] {
  return packageNames.map(packageName => ({ packageName, label: packageName }));
}

/** Which apps have a lock. A lock outlasts its app, so reinstalling the app does not remove it. */
export function createLockedAppService(dependencies: LockedAppDependencies) {
  const { appInventory, appLockGateway, apps, changes, clock, database } = dependencies;
  const { diagnostics, mainActivityGateway } = dependencies;
  const repository = createLockedAppRepository(database);
  const lockedPackageNames = new Set<string>();

  function updateLock(packageName: string, locked: boolean) {
    if (locked) lockedPackageNames.add(packageName);
    else lockedPackageNames.delete(packageName);
  }

  async function setAppsLocked(changedApps: AppName[], locked: boolean) {
    if (changedApps.length === 0) return;
    await repository.saveLocks(changedApps, locked);
    for (const { packageName } of changedApps) updateLock(packageName, locked);
    changes.emit('lockedApps');
  }

  async function listLockableApps() {
    const exemptPackageNames = [
      OWN_PACKAGE_NAME,
      ...TRANSIENT_PACKAGE_NAMES,
      // A lockout must never prevent a call, and Back on a lock screen leads to the launcher.
      ...(await appLockGateway.getDialerPackageNames()),
      mainActivityGateway.getLauncherPackageName(),
    ];
    const isLockable = ({ packageName, hasLauncherIcon }: InstalledApp) =>
      lockedPackageNames.has(packageName) ||
      TAMPER_PACKAGE_NAMES.includes(packageName) ||
      (hasLauncherIcon && !exemptPackageNames.includes(packageName));
    return (await apps.listApps()).filter(isLockable).map(({ packageName, label }) => ({
      packageName,
      label,
      locked: lockedPackageNames.has(packageName),
      canDisableQuillon: TAMPER_PACKAGE_NAMES.includes(packageName),
    }));
  }

  return {
    /** Kotlin's copy restores the locks that the database has lost. Only a row can remove a lock. */
    async loadLocks() {
      const nativePackageNames = await appLockGateway.getLockedPackageNames();
      for (const packageName of nativePackageNames) updateLock(packageName, true);
      const rows = await repository.listLockedApps();
      for (const { packageName, locked } of rows) updateLock(packageName, locked);
      const lostPackageNames = nativePackageNames.filter(
        name => !rows.some(row => row.packageName === name),
      );
      await setAppsLocked(createUnlabelledApps(lostPackageNames), true);
    },

    getLockedPackageNames: (): ReadonlySet<string> => lockedPackageNames,
    listLockableApps,
    /** Reads one package, because the lock screen cannot wait for the list of all apps. */
    getAppLabel: async (packageName: string) => (await appInventory.getApp(packageName))?.label,
    setAppLocked: (app: AppName, locked: boolean) => setAppsLocked([app], locked),
    removeAllLocks: () => setAppsLocked(createUnlabelledApps([...lockedPackageNames]), false),

    async lockSystemApps() {
      const lockableApps = await listLockableApps();
      await setAppsLocked(
        lockableApps.filter(app => app.canDisableQuillon),
        true,
      );
    },

    /** Never rejects, because a full disk must not keep an app locked. */
    recordUnlock: (packageName: string) =>
      repository
        .saveUnlockTime(packageName, clock.getNow().toISOString())
        .catch((error: unknown) => diagnostics.recordError('appLock.recordUnlock', error)),
  };
}
