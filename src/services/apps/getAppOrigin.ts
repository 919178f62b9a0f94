import type { InstalledApp } from '../../types/apps';

const STORE_PACKAGE_NAMES = new Set([
  'com.android.vending',
  'com.amazon.venezia',
  'com.sec.android.app.samsungapps',
  'com.huawei.appmarket',
  'com.xiaomi.market',
  'com.xiaomi.mipicks',
  'com.heytap.market',
  'com.oppo.market',
  'com.vivo.appstore',
  'org.fdroid.fdroid',
]);

/** `other` does not prove sideloading: Android forgets an installer that was removed. */
export type AppOrigin = 'system' | 'store' | 'other';

export function getAppOrigin(app: InstalledApp): AppOrigin {
  if (app.isSystem) return 'system';
  return STORE_PACKAGE_NAMES.has(app.installerPackageName ?? '') ? 'store' : 'other';
}
