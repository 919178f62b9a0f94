/** Whoever can open these can stop Quillon, revoke its permissions or uninstall it. */
export const TAMPER_PACKAGE_NAMES = [
  'com.android.settings',
  'com.android.packageinstaller',
  'com.google.android.packageinstaller',
  'com.miui.packageinstaller',
  'com.miui.global.packageinstaller',
  'com.miui.securitycenter',
];

/** The shade, the share sheet, the photo picker and system dialogs. Seeing one is not leaving an app. */
export const TRANSIENT_PACKAGE_NAMES = [
  'android',
  'com.android.systemui',
  'com.android.intentresolver',
  'com.android.credentialmanager',
  'com.android.permissioncontroller',
  'com.google.android.permissioncontroller',
  'com.lbe.security.miui',
  'com.google.android.gms',
  'com.android.photopicker',
  'com.google.android.photopicker',
  'com.android.providers.media.module',
  'com.google.android.providers.media.module',
];
