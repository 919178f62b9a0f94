import type { FileEntry } from './fileSystem';

export const OWN_PACKAGE_NAME = 'com.quillon.security';

export interface InstalledApp {
  packageName: string;
  label: string;
  uid: number;
  versionCode: number;
  isSystem: boolean;
  /** True while the app is an active device admin, which blocks its uninstall. */
  isDeviceAdmin: boolean;
  hasLauncherIcon: boolean;
  /** Null for system apps, adb installs and removed installers. */
  installerPackageName: string | null;
  installedAtMs: number;
  updatedAtMs: number;
  /** The base APK, then the splits. Empty for an archived app. */
  apkFiles: FileEntry[];
  /** SHA-1 and SHA-256 of every certificate in the signing history, in lower-case hex. */
  signerDigests: string[];
}

export interface AppInventory {
  listApps(): Promise<InstalledApp[]>;
  getApp(packageName: string): Promise<InstalledApp | null>;
  getIconUri(packageName: string): Promise<string | null>;
  /** Shows the system's uninstall dialog and resolves when it has closed, whatever the outcome. */
  requestUninstall(packageName: string): Promise<void>;
}
