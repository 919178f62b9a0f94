import { LAUNCHER_PACKAGE_NAME } from '../../dev/fakes/createFakeDisplay';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { LockOptions, Secret } from '../../src/types/appLock';
import { createTestApp, type TestAppOptions } from './createTestApp';
import { flushPromises } from './time';

export const PIN = '2580';
export const WRONG_PIN = '1111';
export const GALLERY = 'com.example.gallery';
export const BANK = 'com.example.bank';
export const NOTES = 'com.example.notes';
export const SETTINGS = 'com.android.settings';
export const INSTALLER = 'com.android.packageinstaller';
export const KEYBOARD = 'com.example.keyboard';
export const LAUNCHER = LAUNCHER_PACKAGE_NAME;

export function installLockableApps({ appInventory }: FakePhone) {
  appInventory.installApp({ packageName: GALLERY, label: 'Gallery' });
  appInventory.installApp({ packageName: BANK, label: 'Bank' });
  appInventory.installApp({ packageName: NOTES, label: 'Notes' });
  appInventory.installApp({ packageName: SETTINGS, label: 'Settings' });
  appInventory.installApp({ packageName: INSTALLER, label: 'Installer', hasLauncherIcon: false });
  appInventory.installApp({ packageName: KEYBOARD, label: 'Keyboard', hasLauncherIcon: false });
}

interface LockedPhoneOptions
  extends Partial<LockOptions>, Pick<TestAppOptions, 'deniedPermissions'> {
  secret?: Secret;
}

/** A phone with a PIN, and locks on Gallery and Bank. */
export async function createLockedPhone({
  secret = { secretType: 'pin', value: PIN },
  deniedPermissions,
  ...lockOptions
}: LockedPhoneOptions = {}) {
  const app = await createTestApp({ deniedPermissions, preparePhone: installLockableApps });
  const { phone, services } = app;
  phone.biometrics.setEnrolled(lockOptions.biometricEnabled ?? false);
  await services.lockSecret.createSecret(secret, lockOptions);
  await services.lockedApps.setAppLocked({ packageName: GALLERY, label: 'Gallery' }, true);
  await services.lockedApps.setAppLocked({ packageName: BANK, label: 'Bank' }, true);
  await flushPromises();

  async function showApps(...packageNames: string[]) {
    phone.display.showApps(...packageNames);
    await phone.appProcess.waitForEvents();
  }

  return {
    ...app,
    showApps,

    async openAndUnlockApp(packageName: string) {
      await showApps(packageName);
      await services.appLock.unlockWithSecret(packageName, secret.value);
      await phone.appProcess.waitForEvents();
    },

    async turnScreenOffAndOn(offDurationMs = 0) {
      await phone.display.setScreenOn(false);
      await phone.appProcess.waitForEvents();
      phone.clock.advanceTime(offDurationMs);
      await phone.display.setScreenOn(true);
      await phone.appProcess.waitForEvents();
    },

    /** The app whose Lock Overlay is on the screen, if any. */
    async getPromptedApp() {
      await phone.appProcess.waitForEvents();
      const { appLock } = await phone.appProcess.getServices();
      return phone.overlayGateway.isOverlayVisible() ? appLock.getPromptedPackageName() : null;
    },
  };
}
