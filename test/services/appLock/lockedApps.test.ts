import { DIALER_PACKAGE_NAME } from '../../../dev/fakes/appLock/createFakeAppLockGateway';
import { createLockedAppRepository } from '../../../src/db/lockedAppRepository';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import {
  BANK,
  createLockedPhone,
  GALLERY,
  INSTALLER,
  LAUNCHER,
  PIN,
  SETTINGS,
} from '../../support/appLockFixtures';
import { createTestApp } from '../../support/createTestApp';

describe('the list of locks', () => {
  it('offers launchable apps and the installer, but not Quillon or the keyboard', async () => {
    const { phone, services } = await createLockedPhone();
    phone.appInventory.installApp({ packageName: OWN_PACKAGE_NAME, label: 'Quillon' });
    services.apps.invalidateApps();

    const apps = await services.lockedApps.listLockableApps();

    expect(apps.map(app => app.label)).toEqual([
      'Bank',
      'Gallery',
      'Installer',
      'Notes',
      'Settings',
    ]);
  });

  it.each([
    { label: 'Phone', packageName: DIALER_PACKAGE_NAME },
    { label: 'Launcher', packageName: LAUNCHER },
  ])('does not offer $label, which a call needs during a lockout', async app => {
    const { phone, services } = await createLockedPhone();
    phone.appInventory.installApp(app);
    services.apps.invalidateApps();

    const apps = await services.lockedApps.listLockableApps();

    expect(apps).not.toContainEqual(expect.objectContaining(app));
  });

  it('adds Settings and the installer on request', async () => {
    const { services } = await createLockedPhone();

    await services.lockedApps.lockSystemApps();

    expect(services.lockedApps.getLockedPackageNames()).toEqual(
      new Set([GALLERY, BANK, SETTINGS, INSTALLER]),
    );
  });

  it('opens an app freely once its lock is off', async () => {
    const { phone, services, showApps } = await createLockedPhone();

    await services.lockedApps.setAppLocked({ packageName: GALLERY, label: 'Gallery' }, false);
    await showApps(GALLERY);

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });

  it('keeps the lock of an app that is reinstalled', async () => {
    const { phone, showApps, getPromptedApp } = await createLockedPhone();

    phone.appInventory.uninstallApp(GALLERY);
    phone.appInventory.installApp({ packageName: GALLERY });
    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('stores lastUnlockedAt for the unlocked app only', async () => {
    const { phone, openAndUnlockApp } = await createLockedPhone();
    const repository = createLockedAppRepository(
      await phone.databaseDriver.openDatabase('quillon.db'),
    );

    await openAndUnlockApp(GALLERY);

    expect(await repository.listLockedApps()).toMatchObject([
      { packageName: GALLERY, lastUnlockedAt: expect.any(String) },
      { packageName: BANK, lastUnlockedAt: null },
    ]);
  });
});

describe('after damage to the database', () => {
  it('keeps apps locked when it was deleted', async () => {
    const { phone, restartApp, showApps, getPromptedApp } = await createLockedPhone();

    phone.databaseDriver.deleteDatabase('quillon.db');
    await restartApp();
    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });

  it('still accepts the PIN when it was deleted', async () => {
    const { phone, restartApp } = await createLockedPhone();

    phone.databaseDriver.deleteDatabase('quillon.db');
    const services = await restartApp();

    expect(await services.lockSecret.verifySecret(PIN)).toBe('accepted');
  });

  it('keeps apps locked when their table is unreadable', async () => {
    const { phone, restartApp, showApps, getPromptedApp } = await createLockedPhone();
    const database = await phone.databaseDriver.openDatabase('quillon.db');

    await database.execute([{ sql: 'DROP TABLE lockedApps' }]);
    await restartApp();
    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });
});

describe('polling of usage events', () => {
  it('is off while no app is locked', async () => {
    const { phone } = await createTestApp();

    expect(phone.backgroundGateway.isMonitorRunning('appLock')).toBe(false);
  });

  it.each(['usageAccess', 'overlay'] as const)('stops when %s is revoked', async kind => {
    const { phone, services } = await createLockedPhone();

    phone.permissionGateway.setGranted(kind, false);
    await services.background.handleAppResumed();

    expect(phone.backgroundGateway.isMonitorRunning('appLock')).toBe(false);
  });

  it('takes over when accessibility is turned off', async () => {
    const { phone, showApps, getPromptedApp } = await createLockedPhone();

    phone.permissionGateway.setGranted('accessibility', false);
    await showApps(GALLERY);

    expect(await getPromptedApp()).toBe(GALLERY);
  });
});

describe('the shared overlay', () => {
  it('shows the lock when the block page also applies', async () => {
    const { services, showApps } = await createLockedPhone();
    await showApps(GALLERY);

    await services.overlay.showContent('blockPage');

    expect(services.overlay.getContent()).toBe('appLock');
  });

  it('stays open for the block page after the unlock', async () => {
    const { phone, services, showApps } = await createLockedPhone();
    await showApps(GALLERY);
    await services.overlay.showContent('blockPage');

    await services.appLock.unlockWithSecret(GALLERY, PIN);

    expect(services.overlay.getContent()).toBe('blockPage');
    expect(phone.overlayGateway.isOverlayVisible()).toBe(true);
  });

  it('closes when Android restores it with nothing to show', async () => {
    const { phone, showApps } = await createLockedPhone();
    await showApps(LAUNCHER);

    await phone.overlayGateway.showOverlay();
    await phone.appProcess.waitForEvents();

    expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  });
});
