import type { InstalledApp } from '../../../src/types/apps';
import type { AppAccess, ServiceAccess } from '../../../src/types/privacy';
import type { FakeCore } from '../createFakeCore';

/** Permissions are named without the prefix `android.permission.`. */
export interface AccessSettings {
  granted?: string[];
  denied?: string[];
  enabledServices?: ServiceAccess[];
  disabledServices?: ServiceAccess[];
}

const getPermissionName = (shortName: string) => `android.permission.${shortName}`;

/** Mirrors AppAccessReader.kt. */
export function createFakeAppAccess({ state, appInventory, systemSettings }: FakeCore) {
  const { settingsByPackage } = state.defineSection('appAccess', {
    settingsByPackage: new Map<string, AccessSettings>(),
  });
  let isFailing = false;

  function getSettings(packageName: string): Required<AccessSettings> {
    const defaults = { granted: [], denied: [], enabledServices: [], disabledServices: [] };
    return { ...defaults, ...settingsByPackage.get(packageName) };
  }

  function describeAccess({ packageName, isDeviceAdmin }: InstalledApp): AppAccess {
    const { granted, denied, enabledServices, disabledServices } = getSettings(packageName);
    // The inventory holds the admin state, because it also blocks an uninstall.
    const activeServices: ServiceAccess[] = enabledServices.filter(name => name !== 'deviceAdmin');
    if (isDeviceAdmin) activeServices.push('deviceAdmin');
    return {
      packageName,
      requestedPermissions: [...granted, ...denied].map(getPermissionName),
      grantedPermissions: granted.map(getPermissionName),
      declaredServices: [...new Set([...activeServices, ...enabledServices, ...disabledServices])],
      enabledServices: activeServices,
    };
  }

  function revokePermissions(packageName: string) {
    const settings = getSettings(packageName);
    settingsByPackage.set(packageName, {
      ...settings,
      granted: [],
      denied: [...settings.granted, ...settings.denied],
    });
  }

  function disableServiceOfAllApps(service: ServiceAccess) {
    for (const packageName of settingsByPackage.keys()) {
      const settings = getSettings(packageName);
      if (!settings.enabledServices.includes(service)) continue;
      settingsByPackage.set(packageName, {
        ...settings,
        enabledServices: settings.enabledServices.filter(name => name !== service),
        disabledServices: [...settings.disabledServices, service],
      });
      if (service === 'deviceAdmin') appInventory.setDeviceAdmin(packageName, false);
    }
  }

  appInventory.subscribe(({ type, packageName }) => {
    if (type === 'removed') settingsByPackage.delete(packageName);
  });
  systemSettings.subscribeToChanges(screen => {
    const { name } = screen;
    if (name === 'appDetails') revokePermissions(screen.packageName);
    if (name === 'accessibility' || name === 'deviceAdmin' || name === 'notificationAccess')
      disableServiceOfAllApps(name);
  });

  return {
    async listAppAccess(): Promise<AppAccess[]> {
      if (isFailing) throw new Error('listAppAccess failed: the package manager has died');
      return [...appInventory.getInstalledApps().values()].map(describeAccess);
    },

    setAppAccess(packageName: string, settings: AccessSettings) {
      settingsByPackage.set(packageName, settings);
      appInventory.setDeviceAdmin(
        packageName,
        settings.enabledServices?.includes('deviceAdmin') ?? false,
      );
    },

    isAppAccessFailing: () => isFailing,
    setAppAccessFailing: (shouldFail: boolean) => void (isFailing = shouldFail),
  };
}
