import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { MINUTE_MS } from '../../../src/utils/units';
import { createLockedPhone, GALLERY, LAUNCHER, PIN, SETTINGS } from '../../support/appLockFixtures';
import { createTestApp } from '../../support/createTestApp';

describe('Quillon', () => {
  it('is open in a new process while no secret is set', async () => {
    const { restartApp } = await createTestApp();

    expect((await restartApp()).quillonLock.isLocked()).toBe(false);
  });

  it('stays open when the secret is first set', async () => {
    const { services } = await createLockedPhone();

    expect(services.quillonLock.isLocked()).toBe(false);
  });

  it('is locked in a new process', async () => {
    const { restartApp } = await createLockedPhone({ relockSeconds: 300 });

    expect((await restartApp()).quillonLock.isLocked()).toBe(true);
  });

  it.each([
    { relockSeconds: 0, awayMs: 0, isLocked: true },
    { relockSeconds: 60, awayMs: 45_000, isLocked: false },
    { relockSeconds: 60, awayMs: 60_000, isLocked: true },
  ] as const)(
    'has isLocked=$isLocked after $awayMs ms away with relockSeconds=$relockSeconds',
    async ({ relockSeconds, awayMs, isLocked }) => {
      const { phone, services, showApps } = await createLockedPhone({ relockSeconds });

      await showApps(LAUNCHER);
      phone.clock.advanceTime(awayMs);
      await showApps(OWN_PACKAGE_NAME);

      expect(services.quillonLock.isLocked()).toBe(isLocked);
    },
  );

  it('locks when the screen turns off', async () => {
    const { services, turnScreenOffAndOn } = await createLockedPhone();

    await turnScreenOffAndOn();

    expect(services.quillonLock.isLocked()).toBe(true);
  });

  it('locks without any permission', async () => {
    const { services, showApps } = await createLockedPhone({
      deniedPermissions: ['accessibility', 'usageAccess', 'overlay'],
    });

    await showApps(LAUNCHER);

    expect(services.quillonLock.isLocked()).toBe(true);
  });

  it('stays locked when another app is unlocked', async () => {
    const { services, openAndUnlockApp, showApps } = await createLockedPhone();

    await openAndUnlockApp(GALLERY);
    await showApps(OWN_PACKAGE_NAME);

    expect(services.quillonLock.isLocked()).toBe(true);
  });

  it('stays locked when the user leaves during the verification', async () => {
    const { restartApp, showApps } = await createLockedPhone();
    const { quillonLock } = await restartApp();

    const verification = quillonLock.unlockWithSecret(PIN);
    await showApps(LAUNCHER);
    await verification;
    await showApps(OWN_PACKAGE_NAME);

    expect(quillonLock.isLocked()).toBe(true);
  });
});

describe('on return from a system screen that it opened, Quillon', () => {
  async function openSystemScreen() {
    const app = await createLockedPhone();
    app.phone.mainActivityGateway.startActivityForResult(SETTINGS);
    await app.phone.appProcess.waitForEvents();
    return app;
  }

  it('is open after two minutes', async () => {
    const { phone, services, showApps } = await openSystemScreen();

    phone.clock.advanceTime(2 * MINUTE_MS);
    await showApps(OWN_PACKAGE_NAME);

    expect(services.quillonLock.isLocked()).toBe(false);
  });

  it('is locked after three minutes', async () => {
    const { phone, services, showApps } = await openSystemScreen();

    phone.clock.advanceTime(3 * MINUTE_MS);
    await showApps(OWN_PACKAGE_NAME);

    expect(services.quillonLock.isLocked()).toBe(true);
  });

  it('is locked if the user went to the launcher meanwhile', async () => {
    const { services, showApps } = await openSystemScreen();

    await showApps(LAUNCHER);
    await showApps(OWN_PACKAGE_NAME);

    expect(services.quillonLock.isLocked()).toBe(true);
  });

  it('is locked if the launcher was reported before its Activity stopped', async () => {
    const { background, quillonLock } = (await createLockedPhone()).services;

    await background.handleDeviceEvent({ type: 'visibleAppsChanged', packageNames: [LAUNCHER] });
    await background.handleDeviceEvent({ type: 'mainActivityChanged', state: 'awaitingResult' });

    expect(quillonLock.isLocked()).toBe(true);
  });

  it('is locked if the screen turned off meanwhile', async () => {
    const { services, showApps, turnScreenOffAndOn } = await openSystemScreen();

    await turnScreenOffAndOn();
    await showApps(OWN_PACKAGE_NAME);

    expect(services.quillonLock.isLocked()).toBe(true);
  });
});
