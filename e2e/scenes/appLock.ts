import {
  dragThroughDots,
  enterPin,
  PIN,
  restartQuillon,
  setUpAppLock,
  setUpWithFingerprint,
  typeDigits,
} from '../support/appLockSteps';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function openList(preview: PreviewDriver) {
  await setUpAppLock(preview);
  await preview.openRoute('AppLock');
  await preview.waitForText('appLock.settings.title');
}

async function openSettings(preview: PreviewDriver) {
  await setUpAppLock(preview);
  await preview.openRoute('AppLockSettings');
  await preview.waitForText('appLock.fingerprint.title');
}

async function openGallery(preview: PreviewDriver) {
  await preview.runInPage(({ phone }) => phone.display.showApps('com.example.gallery'));
  await preview.waitForText('appLock.appLocked', { label: 'Gallery' });
}

export const SCENES: Scene[] = [
  {
    name: 'setup',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.biometrics.setEnrolled(true));
      await preview.openRoute('AppLock');
      await preview.waitForText('appLock.fingerprint.title');
    },
  },
  {
    name: 'choose-pin',
    async setUp(preview) {
      await preview.openRoute('AppLock');
      await preview.pressButton('appLock.pin.choose');
      await typeDigits(preview, '25');
    },
  },
  { name: 'list', setUp: openList },
  {
    name: 'list-no-match',
    async setUp(preview) {
      await openList(preview);
      await preview.app.getByRole('textbox').fill('zebra');
      await preview.waitForText('common.noMatchingApps.title');
    },
  },
  {
    name: 'needs-permission',
    async setUp(preview) {
      await preview.runInPage(({ phone, resumeApp }) => {
        for (const kind of ['accessibility', 'usageAccess', 'overlay'] as const)
          phone.permissionGateway.setGranted(kind, false);
        return resumeApp();
      });
      await openList(preview);
    },
  },
  { name: 'settings', setUp: openSettings },
  {
    name: 'turn-off',
    async setUp(preview) {
      await openSettings(preview);
      await preview.pressButton('appLock.turnOff.title');
      await preview.waitForText('appLock.turnOff.message');
    },
  },
  {
    name: 'overlay-pin',
    async setUp(preview) {
      await setUpWithFingerprint(preview);
      await openGallery(preview);
      await typeDigits(preview, PIN);
    },
  },
  {
    name: 'overlay-pattern',
    async setUp(preview) {
      await setUpAppLock(preview, { secretType: 'pattern', value: '14589' });
      await openGallery(preview);
      await dragThroughDots(preview, '1458');
    },
  },
  {
    name: 'overlay-wrong-pin',
    async setUp(preview) {
      await setUpAppLock(preview);
      await openGallery(preview);
      await enterPin(preview, '1111');
      await preview.waitForText('appLock.pin.wrong_other', { count: 4 });
    },
  },
  {
    name: 'overlay-blocked',
    async setUp(preview) {
      await setUpAppLock(preview);
      await preview.runInPage(({ services }) =>
        Promise.all(Array.from({ length: 5 }, () => services.lockSecret.verifySecret('1111'))),
      );
      await openGallery(preview);
    },
  },
  {
    name: 'gate',
    async setUp(preview) {
      await setUpWithFingerprint(preview);
      await restartQuillon(preview);
    },
  },
  {
    name: 'unreadable-secret',
    async setUp(preview) {
      await setUpAppLock(preview);
      await preview.runInPage(({ phone }) => phone.secretStore.loseKeystoreKey());
      await restartQuillon(preview);
    },
  },
];
