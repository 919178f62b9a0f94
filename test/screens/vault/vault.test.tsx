import { fireEvent, screen } from '@testing-library/react-native';
import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { buildPhotoContent } from '../../../dev/fakes/vault/photoContent';
import { getGridLayout } from '../../../src/components/vault/gridLayout';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import {
  advanceTime,
  mountApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../../support/renderApp';
import { addGalleryPhoto, createVaultTestApp, importPhotos, PASSWORD } from '../../support/vault';
import {
  renderLockedVault,
  renderUnlockedVault,
  submitPassword,
  typeText,
  waitForLabel,
  waitForText,
} from '../../support/vaultUi';

async function leaveAndReturn(phone: FakePhone) {
  await runInApp(() => phone.display.showApps(LAUNCHER_PACKAGE_NAME));
  await runInApp(() => phone.display.showApps(OWN_PACKAGE_NAME));
}

describe('set-up', () => {
  async function submitSetupForm(password: string, confirmation: string) {
    const app = await renderApp();
    await pressButton(/^Vault/);
    await typeText('Vault password', password);
    await typeText('Repeat password', confirmation);
    await pressButton('Continue');
    return app;
  }

  it.each([
    ['12345', '12345', 'Use at least 6 characters'],
    ['123456', '123457', 'The passwords don’t match'],
  ])('explains why %s and %s are refused', async (password, confirmation, expectedError) => {
    await submitSetupForm(password, confirmation);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('discards an unconfirmed password when the user leaves the app', async () => {
    const { phone } = await submitSetupForm(PASSWORD, PASSWORD);

    await leaveAndReturn(phone);

    expect(screen.queryByText('There is no recovery')).toBeNull();
    expect(screen.getByLabelText('Vault password')).toHaveDisplayValue('');
  });

  it('creates the vault only after the second warning', async () => {
    const { services } = await submitSetupForm(PASSWORD, PASSWORD);
    expect(screen.getByText('There is no recovery')).toBeOnTheScreen();
    expect(await services.vault.getStatus()).toBe('notSetUp');

    await pressButton('I understand, create vault');

    expect(await waitForText('No hidden photos')).toBeOnTheScreen();
  });
});

describe('lock', () => {
  it('counts down the block after five wrong passwords', async () => {
    const { vault } = await renderLockedVault();
    for (let index = 0; index < 4; index += 1) await runInApp(() => vault.unlockVault('wrong'));
    await submitPassword('wrong');
    await waitForText(/Try again in 0:30/);

    await advanceTime(1000);

    expect(screen.getByText(/Try again in 0:29/)).toBeOnTheScreen();
  });

  it('sets FLAG_SECURE only while the vault is on screen', async () => {
    const { phone } = await renderLockedVault();
    expect(phone.mainActivityGateway.isWindowSecure()).toBe(true);

    await openTab('Home');

    expect(phone.mainActivityGateway.isWindowSecure()).toBe(false);
  });

  it('locks when the user opens another tab', async () => {
    const { vault } = await renderUnlockedVault();

    await openTab('Home');

    expect(vault.isUnlocked()).toBe(false);
  });

  it('closes the viewer when the user leaves the app', async () => {
    const { phone } = await renderUnlockedVault(['a.jpg']);
    await pressButton('a.jpg');
    await waitForText('a.jpg');

    await leaveAndReturn(phone);

    expect(screen.getByText('Vault is locked')).toBeOnTheScreen();
    expect(screen.queryByText('a.jpg', { includeHiddenElements: true })).toBeNull();
  });

  it('forgets a typed password when the user leaves the app', async () => {
    const { phone } = await renderLockedVault();
    await typeText('Vault password', PASSWORD);

    await leaveAndReturn(phone);

    expect(screen.getByLabelText('Vault password')).toHaveDisplayValue('');
  });

  it('changes the password from the options', async () => {
    const { vault } = await renderUnlockedVault();
    await pressButton('Vault options');
    await pressButton('Change password');
    await typeText('Current password', PASSWORD);
    await typeText('New password', 'granite owl');
    await typeText('Repeat password', 'granite owl');

    await pressButton('Save');
    await waitForText('Password changed');

    await runInApp(async () => expect(await vault.unlockVault('granite owl')).toBe('accepted'));
  });
});

describe('photos', () => {
  it('decrypts only the visible thumbnails', async () => {
    const { phone, vault } = await createVaultTestApp();
    const names = Array.from({ length: 120 }, (_, index) => `${index}.jpg`);
    await importPhotos(
      phone,
      ...names.map((name, index) => ({ name, content: buildPhotoContent(name, index) })),
    );
    await vault.dismissReport();
    const readBytes = jest.spyOn(phone.fileSystem, 'readBytes');

    await mountApp({ phone });
    await pressButton(/^Vault/);
    await waitForLabel('119.jpg');

    const paths = readBytes.mock.calls
      .map(([path]) => path)
      .filter(path => !path.endsWith('.json'));
    const { columnCount, visibleRowCount } = getGridLayout(320, 640);
    expect(new Set(paths).size).toBe(columnCount * visibleRowCount);
  });

  it('says that the original remains if it has no storage access', async () => {
    const { phone } = await renderUnlockedVault([], { deniedPermissions: ['storage'] });
    phone.photoPicker.queueSelection(addGalleryPhoto(phone).path);

    await pressButton('Add photos');
    await pressButton('Continue without it');

    expect(await waitForText(/The original is still in your gallery/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete original')).toBeNull();
  });

  it('restores the selected photos only', async () => {
    const { phone } = await renderUnlockedVault(['a.jpg', 'b.jpg', 'c.jpg']);
    await runInApp(() => fireEvent(screen.getByLabelText('a.jpg'), 'longPress'));
    await pressControl('checkbox', 'c.jpg');

    await pressButton('Restore');
    await pressButton('Restore to gallery');
    await waitForText('2 photos are back in your gallery');

    const galleryNames = phone.mediaStore.listPhotos().map(photo => photo.name);
    expect(galleryNames.sort()).toEqual(['a.jpg', 'c.jpg']);
  });

  it('shows the next photo after a deletion in the viewer', async () => {
    await renderUnlockedVault(['older.jpg', 'newer.jpg']);
    await pressButton('newer.jpg');

    await pressButton('Delete');
    await pressButton('Delete forever');

    expect(await waitForText('older.jpg')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('closes the viewer after its last photo is deleted', async () => {
    await renderUnlockedVault(['a.jpg']);
    await pressButton('a.jpg');

    await pressButton('Delete');
    await pressButton('Delete forever');

    expect(await waitForText('No hidden photos')).toBeOnTheScreen();
  });
});
