import type { AppInventory, InstalledApp } from '../../src/types/apps';
import type { Definitions } from '../../src/types/definitions';
import type { FileSystem } from '../../src/types/fileSystem';
import type { Classification, Threat } from '../../src/types/threats';

/** An installed app that is known by its hash, with no APK on disk. */
export interface AppRecord {
  packageName: string;
  sha256: string;
  signerSha1?: string;
}

const APK_PATH_PREFIX = 'apk:';

function convertAppRecord({ packageName, sha256, signerSha1 }: AppRecord): InstalledApp {
  return {
    // A phone has one app for each package name, but a list of samples repeats names.
    packageName: `${packageName}#${sha256}`,
    label: packageName,
    uid: 0,
    versionCode: 0,
    isSystem: false,
    isDeviceAdmin: false,
    hasLauncherIcon: true,
    installerPackageName: null,
    installedAtMs: 0,
    updatedAtMs: 0,
    apkFiles: [{ path: APK_PATH_PREFIX + sha256, kind: 'file', sizeBytes: 0, modifiedAtMs: 0 }],
    signerDigests: signerSha1 ? [signerSha1] : [],
  };
}

const removeHashSuffix = (packageName: string) => packageName.replace(/#\w+$/, '');

export function restorePackageName(threat: Threat): Threat {
  return threat.targetKind === 'app'
    ? { ...threat, target: removeHashSuffix(threat.target) }
    : threat;
}

/** Returns dependencies through which the scan sees each of `appRecords` as an installed app. */
export function installAppRecords(
  appRecords: AppRecord[],
  fileSystem: FileSystem,
  definitions: Definitions,
): { appInventory: AppInventory; fileSystem: FileSystem; definitions: Definitions } {
  const apps = new Map(appRecords.map(convertAppRecord).map(app => [app.packageName, app]));

  async function findPackages(packageNames: string[]) {
    const listedPackages = await definitions.findIndicators(
      'package',
      packageNames.map(removeHashSuffix),
    );
    const matches = new Map<string, Classification>();
    for (const packageName of packageNames) {
      const classification = listedPackages.get(removeHashSuffix(packageName));
      if (classification) matches.set(packageName, classification);
    }
    return matches;
  }

  return {
    appInventory: {
      listApps: async () => [...apps.values()],
      getApp: async packageName => apps.get(packageName) ?? null,
      getIconUri: async () => null,
      requestUninstall: () => Promise.reject(new Error('appRecords are read-only')),
    },
    fileSystem: {
      ...fileSystem,
      hashFile: async path =>
        path.startsWith(APK_PATH_PREFIX)
          ? path.slice(APK_PATH_PREFIX.length)
          : fileSystem.hashFile(path),
    },
    definitions: {
      getVersion: () => definitions.getVersion(),
      findIndicators: (kind, values) =>
        kind === 'package' ? findPackages(values) : definitions.findIndicators(kind, values),
    },
  };
}
