import { fireEvent, screen } from '@testing-library/react-native';
import { showToast } from '../../../src/components/common/Toast';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import {
  createLockedPhone,
  INSTALLER,
  installLockableApps,
  LAUNCHER,
  NOTES,
  PIN,
  SETTINGS,
  WRONG_PIN,
} from '../../support/appLockFixtures';
import { enterPin, tapPattern } from '../../support/appLockUi';
import { createTestApp, type TestApp } from '../../support/createTestApp';
import { mountApp, pressButton, pressControl, runInApp } from '../../support/renderApp';
import { PASSWORD } from '../../support/vault';

async function openRoute<App extends TestApp>(
  app: App,
  name: 'AppLock' | 'AppLockSettings' | 'ChangeSecret',
) {
  const navigationRef = await mountApp(app);
  await runInApp(() => navigationRef.navigate(name));
  return app;
}

describe('set-up', () => {
  const openSetup = async () =>
    openRoute(await createTestApp({ preparePhone: installLockableApps }), 'AppLock');

  it('warns that a forgotten secret cannot be recovered', async () => {
    await openSetup();

    expect(screen.getByText(/can’t be recovered/)).toBeVisible();
  });

  it('offers no fingerprint on a phone that has none', async () => {
    await openSetup();

    expect(screen.queryByRole('switch', { name: /fingerprint/ })).toBeNull();
  });

  it('locks Settings and the installer once the PIN is entered twice', async () => {
    const { services } = await openSetup();

    await pressButton('Choose a PIN');
    await enterPin(PIN);
    await enterPin(PIN);

    expect(services.lockedApps.getLockedPackageNames()).toEqual(new Set([SETTINGS, INSTALLER]));
  });

  it('leaves Settings open when the user declines that offer', async () => {
    await openSetup();

    await pressControl('switch', /Protect Quillon/);
    await pressButton('Choose a PIN');
    await enterPin(PIN);
    await enterPin(PIN);

    expect(screen.getByRole('switch', { name: /^Settings/ })).not.toBeChecked();
  });

  it('starts again when the two entries differ', async () => {
    const { services } = await openSetup();

    await pressButton('Choose a PIN');
    await enterPin(PIN);
    await enterPin(WRONG_PIN);

    expect(screen.getByText(/didn’t match/)).toBeVisible();
    expect(services.lockSecret.getState()).toEqual({ state: 'unset' });
  });
});

describe('the app list', () => {
  it('locks an app with its switch', async () => {
    const { phone } = await openRoute(await createLockedPhone(), 'AppLock');

    await pressControl('switch', 'Notes');

    expect(await phone.appLockGateway.getLockedPackageNames()).toContain(NOTES);
  });

  it('shows only the apps that match the search', async () => {
    await openRoute(await createLockedPhone(), 'AppLock');

    await runInApp(() => fireEvent.changeText(screen.getByLabelText('Search apps'), 'gal'));

    expect(screen.getByRole('switch')).toHaveTextContent(/Gallery/);
  });

  it('says when the locks cannot work for lack of a permission', async () => {
    await openRoute(
      await createLockedPhone({ deniedPermissions: ['accessibility', 'overlay'] }),
      'AppLock',
    );

    expect(screen.getByText(/^Needs permission/)).toBeVisible();
  });
});

describe('lock settings', () => {
  it('store the relock time', async () => {
    const { services } = await openRoute(await createLockedPhone(), 'AppLockSettings');

    await pressControl('radio', 'After 5 minutes');

    expect(services.lockSecret.getOptions().relockSeconds).toBe(300);
  });

  it('turn app lock off after the PIN', async () => {
    const { services } = await openRoute(await createLockedPhone(), 'AppLockSettings');

    await pressButton(/Turn off App lock/);
    await pressButton('Turn off');
    await enterPin(PIN);

    expect(services.lockSecret.getState()).toEqual({ state: 'unset' });
  });

  it('change a PIN to a pattern', async () => {
    const { services } = await openRoute(await createLockedPhone(), 'ChangeSecret');

    await enterPin(PIN);
    await pressButton('Use a pattern instead');
    await tapPattern('1478');
    await tapPattern('1478');

    expect(services.lockSecret.getState()).toEqual({ state: 'set', secretType: 'pattern' });
  });

  it('offer no new secret after a wrong PIN', async () => {
    await openRoute(await createLockedPhone(), 'ChangeSecret');

    await enterPin(WRONG_PIN);

    expect(screen.getByRole('heading', { name: 'Confirm it’s you' })).toBeVisible();
  });
});

describe('Quillon’s own lock screen', () => {
  async function startLockedQuillon({ hasVault = false } = {}) {
    const app = await createLockedPhone();
    if (hasVault) await app.services.vault.setUpVault(PASSWORD);
    await app.restartApp();
    await mountApp(app);
  }

  async function returnToLockedQuillon(prepareScreen?: () => Promise<void>) {
    const { showApps } = await openRoute(await createLockedPhone(), 'AppLockSettings');
    await prepareScreen?.();
    await runInApp(() => showApps(LAUNCHER));
    await runInApp(() => showApps(OWN_PACKAGE_NAME));
  }

  it('mounts nothing of the app before the PIN', async () => {
    await startLockedQuillon();

    expect(screen.getByText('Quillon is locked')).toBeVisible();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  });

  it('leads to the vault and to nothing else', async () => {
    await startLockedQuillon({ hasVault: true });

    await pressButton('Open vault');

    expect(await screen.findByLabelText('Vault password')).toBeVisible();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  });

  it('shows again when the user leaves the vault', async () => {
    await startLockedQuillon({ hasVault: true });
    await pressButton('Open vault');

    await pressButton('Back');

    expect(screen.getByText('Quillon is locked')).toBeVisible();
  });

  it('does not offer a vault that is not set up', async () => {
    await startLockedQuillon();

    expect(screen.queryByRole('button', { name: 'Open vault' })).toBeNull();
  });

  it('returns to the screen that was open', async () => {
    await returnToLockedQuillon();

    await enterPin(PIN);

    expect(screen.getByRole('heading', { name: 'Lock settings' })).toBeVisible();
  });

  it('hides an open sheet', async () => {
    await returnToLockedQuillon(() => pressButton(/Turn off App lock/));

    expect(
      screen.getByText('Turn off App lock?', { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  it('hides a toast', async () => {
    await returnToLockedQuillon();

    await runInApp(() => showToast('Threat removed'));

    expect(screen.getByText('Threat removed', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('takes a new PIN after the screen lock when the keychain is unreadable', async () => {
    const app = await createLockedPhone();
    app.phone.secretStore.loseKeystoreKey();
    await app.restartApp();
    await mountApp(app);

    await pressButton('Use screen lock');
    await enterPin('7412');
    await enterPin('7412');
    await enterPin('7412');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
