import { rebootPhone } from '../../../dev/fakes/rebootPhone';
import { DAY_MS } from '../../../src/utils/units';
import {
  BANK,
  createLockedPhone,
  GALLERY,
  KEYBOARD,
  LAUNCHER,
  NOTES,
  PIN,
  WRONG_PIN,
} from '../../support/appLockFixtures';

describe.each([
  { source: 'the accessibility service', deniedPermissions: ['usageAccess', 'overlay'] as const },
  { source: 'usage events', deniedPermissions: ['accessibility'] as const },
])('with visible apps from $source', ({ deniedPermissions }) => {
  it('shows the overlay over a locked app', async () => {
    const { showApps, getPromptedApp } = await createLockedPhone({ deniedPermissions });

    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('shows no overlay over an app without a lock', async () => {
    const { phone, showApps } = await createLockedPhone({ deniedPermissions });

    await showApps(NOTES);

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });

  it('locks an open app after process death', async () => {
    const app = await createLockedPhone({ deniedPermissions, relockSeconds: 300 });
    await app.openAndUnlockApp(GALLERY);

    await app.restartApp();

    expect(await app.getPromptedApp()).toBe(GALLERY);
  });

  it('locks a recently unlocked app after a reboot', async () => {
    const app = await createLockedPhone({ deniedPermissions, relockSeconds: 300 });
    await app.openAndUnlockApp(GALLERY);
    await app.showApps(LAUNCHER);

    await rebootPhone(app.phone);
    await app.showApps(GALLERY);

    expect(await app.getPromptedApp()).toBe(GALLERY);
  });
});

describe('a locked app stays locked', () => {
  it('after a wrong PIN', async () => {
    const { services, showApps, getPromptedApp } = await createLockedPhone();
    await showApps(GALLERY);

    await services.appLock.unlockWithSecret(GALLERY, WRONG_PIN);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('after the fingerprint prompt is cancelled', async () => {
    const app = await createLockedPhone({ biometricEnabled: true });
    await app.showApps(GALLERY);
    app.phone.dialogs.queueChoice('Cancel');

    await app.services.appLock.unlockWithFingerprint(GALLERY, 'Gallery is locked');

    expect(await app.getPromptedApp()).toBe(GALLERY);
  });

  it('on a return through recents', async () => {
    const { showApps, getPromptedApp } = await createLockedPhone({ relockSeconds: 300 });
    await showApps(GALLERY);
    await showApps(LAUNCHER);

    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('when a rotation recreates its Activity above the overlay', async () => {
    const { showApps, getPromptedApp } = await createLockedPhone();
    await showApps(GALLERY);

    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('in split screen beside an app without a lock', async () => {
    const { showApps, getPromptedApp } = await createLockedPhone();

    await showApps(NOTES, GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('in a pop-up window above the overlay', async () => {
    const { phone, showApps } = await createLockedPhone();
    await showApps(NOTES);

    phone.appLockGateway.openPopUpWindow(GALLERY);
    await phone.appProcess.waitForEvents();

    expect(phone.appLockGateway.isCoverVisible()).toBe(true);
  });

  it('while screen pinning keeps the overlay from starting', async () => {
    const { phone, showApps } = await createLockedPhone();
    phone.overlayGateway.setScreenPinned(true);

    await showApps(GALLERY);

    expect(phone.appLockGateway.isCoverVisible()).toBe(true);
  });

  it('when another app is unlocked', async () => {
    const app = await createLockedPhone({ relockSeconds: 300 });
    await app.openAndUnlockApp(BANK);

    await app.showApps(GALLERY);

    expect(await app.getPromptedApp()).toBe(GALLERY);
  });

  it('when it replaces another app during the verification of that app’s PIN', async () => {
    const { services, showApps, getPromptedApp } = await createLockedPhone();
    await showApps(BANK);

    const verification = services.appLock.unlockWithSecret(BANK, PIN);
    await showApps(GALLERY);
    await verification;

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('when the screen turns off during the verification', async () => {
    const { phone, services, showApps, getPromptedApp } = await createLockedPhone();
    await showApps(GALLERY);

    const verification = services.appLock.unlockWithSecret(GALLERY, PIN);
    await phone.display.setScreenOn(false);
    await verification;
    await phone.display.setScreenOn(true);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('before JavaScript has started', async () => {
    const { phone } = await createLockedPhone();
    phone.appProcess.killProcess();

    phone.display.showApps(GALLERY);

    expect(phone.overlayGateway.isOverlayVisible()).toBe(true);
    await phone.appProcess.waitForEvents();
  });
});

describe('an unlocked app does not relock', () => {
  it.each([
    { cause: 'the keyboard', packageNames: [GALLERY, KEYBOARD] },
    { cause: 'the notification shade', packageNames: ['com.android.systemui'] },
    { cause: 'a shade that hides every window', packageNames: [] },
    { cause: 'a permission dialog', packageNames: ['com.google.android.permissioncontroller'] },
    { cause: 'a location or sign-in dialog', packageNames: ['com.google.android.gms'] },
    { cause: 'the share sheet', packageNames: ['com.android.intentresolver'] },
    { cause: 'a rotation', packageNames: [GALLERY] },
  ])('after $cause', async ({ packageNames }) => {
    const { phone, openAndUnlockApp, showApps } = await createLockedPhone();
    await openAndUnlockApp(GALLERY);

    await showApps(...packageNames);
    await showApps(GALLERY);

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });

  it('while the other app of a split screen is being unlocked', async () => {
    const { phone, services, openAndUnlockApp, showApps } = await createLockedPhone();
    await openAndUnlockApp(GALLERY);
    await showApps(GALLERY, BANK);

    await services.appLock.unlockWithSecret(BANK, PIN);
    await phone.appProcess.waitForEvents();

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });

  it('however long it has been in use', async () => {
    const { phone, openAndUnlockApp, showApps } = await createLockedPhone({ relockSeconds: 60 });
    await openAndUnlockApp(GALLERY);
    phone.clock.advanceTime(DAY_MS);

    await showApps(LAUNCHER);
    await showApps(GALLERY);

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });
});

describe.each([
  { relockSeconds: 0, awayMs: 0, expectedApp: GALLERY },
  { relockSeconds: 60, awayMs: 45_000, expectedApp: null },
  { relockSeconds: 60, awayMs: 60_000, expectedApp: GALLERY },
  { relockSeconds: 300, awayMs: 285_000, expectedApp: null },
  { relockSeconds: 300, awayMs: 300_000, expectedApp: GALLERY },
] as const)(
  'with relockSeconds=$relockSeconds, the prompt after $awayMs ms is for $expectedApp',
  ({ relockSeconds, awayMs, expectedApp }) => {
    it('in another app', async () => {
      const app = await createLockedPhone({ relockSeconds });
      await app.openAndUnlockApp(GALLERY);

      await app.showApps(LAUNCHER);
      app.phone.clock.advanceTime(awayMs);
      await app.showApps(GALLERY);

      expect(await app.getPromptedApp()).toBe(expectedApp);
    });

    it('with the screen off', async () => {
      const app = await createLockedPhone({ relockSeconds });
      await app.openAndUnlockApp(GALLERY);

      await app.turnScreenOffAndOn(awayMs);

      expect(await app.getPromptedApp()).toBe(expectedApp);
    });
  },
);

it('relocks on time although the clock is set back', async () => {
  const app = await createLockedPhone({ relockSeconds: 60 });
  await app.openAndUnlockApp(GALLERY);
  await app.showApps(LAUNCHER);

  app.phone.clock.advanceTime(60_000);
  app.phone.clock.setWallClock(new Date(Date.now() - DAY_MS));
  await app.showApps(GALLERY);

  expect(await app.getPromptedApp()).toBe(GALLERY);
});

it('starts no overlay when the screen turns off again during a call over the keyguard', async () => {
  const { phone, openAndUnlockApp } = await createLockedPhone({ relockSeconds: 60 });
  await openAndUnlockApp(GALLERY);
  await phone.display.setScreenOn(false);
  phone.clock.advanceTime(60_000);

  // Over the keyguard, Kotlin reports no visible app.
  await phone.appProcess.sendDeviceEvent({ type: 'screenOn' });
  await phone.appProcess.sendDeviceEvent({ type: 'screenOff' });

  expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
});
