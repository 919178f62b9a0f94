import type { InstalledApp } from '../../src/types/apps';
import type { Clock } from '../../src/types/clock';
import { createEmitter } from '../../src/utils/createEmitter';
import { getParentPath } from '../../src/utils/paths';
import { computeSha256, type Content } from './content';
import type { FakeDialogs } from './createFakeDialogs';
import type { FakeFileSystem } from './createFakeFileSystem';
import type { PhoneState } from './createPhoneState';

const FIRST_APP_UID = 10_000;

export interface AppPackage extends Partial<Omit<InstalledApp, 'apkFiles'>> {
  packageName: string;
  /** The base APK, then the splits. By default one APK that is unique to this version. */
  apkContents?: Content[];
  iconUri?: string;
}

export interface PackageEvent {
  type: 'installed' | 'updated' | 'removed';
  packageName: string;
}

export function createFakeAppInventory(
  phoneState: PhoneState,
  clock: Clock,
  fileSystem: FakeFileSystem,
  dialogs: FakeDialogs,
) {
  const state = phoneState.defineSection('apps', {
    apps: new Map<string, InstalledApp>(),
    iconUris: new Map<string, string>(),
    installCount: 0,
  });
  const events = createEmitter<PackageEvent>();

  function removeApkFiles(packageName: string) {
    const [baseApk] = state.apps.get(packageName)?.apkFiles ?? [];
    if (baseApk) fileSystem.removePath(getParentPath(baseApk.path));
  }

  /** Android gives every installed version a new directory. */
  function writeApkFiles(packageName: string, apkContents: Content[]) {
    return apkContents.flatMap((content, index) => {
      const path = `/data/app/${packageName}-${state.installCount}/${index === 0 ? 'base' : `split_${index}`}.apk`;
      fileSystem.writeFile(path, content);
      return fileSystem.findEntry(path) ?? [];
    });
  }

  function uninstallApp(packageName: string) {
    removeApkFiles(packageName);
    state.apps.delete(packageName);
    state.iconUris.delete(packageName);
    events.emit({ type: 'removed', packageName });
  }

  return {
    listApps: async () => [...state.apps.values()],
    getApp: async (packageName: string) => state.apps.get(packageName) ?? null,
    getIconUri: async (packageName: string) => state.iconUris.get(packageName) ?? null,

    async requestUninstall(packageName: string) {
      const app = state.apps.get(packageName);
      if (!app) return;
      const dialog = {
        title: app.label,
        message: 'Do you want to uninstall this app?',
        choices: ['OK', 'Cancel'],
      };
      if ((await dialogs.showDialog(dialog)) === 'OK' && !app.isSystem && !app.isDeviceAdmin)
        uninstallApp(packageName);
    },

    /** Installs an app, or updates it and keeps the fields that `appPackage` leaves out. */
    installApp({ apkContents, iconUri, ...fields }: AppPackage): InstalledApp {
      const { packageName } = fields;
      const previousApp = state.apps.get(packageName);
      const versionCode = fields.versionCode ?? (previousApp?.versionCode ?? 0) + 1;
      const nowMs = clock.getNow().getTime();
      state.installCount += 1;
      removeApkFiles(packageName);
      const app: InstalledApp = {
        label: packageName,
        uid: FIRST_APP_UID + state.installCount,
        isSystem: false,
        isDeviceAdmin: false,
        hasLauncherIcon: true,
        installerPackageName: fields.isSystem ? null : 'com.android.vending',
        installedAtMs: nowMs,
        signerDigests: [computeSha256(`certificate of ${packageName}`)],
        ...previousApp,
        versionCode,
        updatedAtMs: fields.installedAtMs ?? nowMs,
        apkFiles: writeApkFiles(packageName, apkContents ?? [`${packageName} ${versionCode}`]),
        ...fields,
      };
      state.apps.set(packageName, app);
      if (iconUri) state.iconUris.set(packageName, iconUri);
      events.emit({ type: previousApp ? 'updated' : 'installed', packageName });
      return app;
    },

    setDeviceAdmin(packageName: string, isDeviceAdmin: boolean) {
      const app = state.apps.get(packageName);
      if (app) state.apps.set(packageName, { ...app, isDeviceAdmin });
    },

    uninstallApp,
    getInstalledApps: (): ReadonlyMap<string, InstalledApp> => state.apps,
    getIconUris: (): ReadonlyMap<string, string> => state.iconUris,
    subscribe: events.subscribe,
  };
}
