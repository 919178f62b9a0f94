import { render, screen } from '@testing-library/react-native';
import { ManageSpaceRoot } from '../../../src/ManageSpaceRoot';
import { enterPin } from '../../support/appLockUi';
import { pressButton, runInApp, TEST_NATIVE_VIEWS } from '../../support/renderApp';
import { createVaultTestApp, hidePhoto, readVaultFiles } from '../../support/vault';
import { renderLockedVault, typeText, waitForLabel, waitForText } from '../../support/vaultUi';

const PIN = '2580';

describe('wipe', () => {
  async function requestWipe(typedWord = 'DELETE') {
    await pressButton('Forgot your password?');
    await typeText('Type DELETE to confirm', typedWord);
    await pressButton('Wipe vault forever');
  }

  it('leads to set-up after the typed word and the device credential', async () => {
    await renderLockedVault(['a.jpg']);

    await requestWipe();

    expect(await waitForLabel('Repeat password')).toBeOnTheScreen();
  });

  it('needs the typed word', async () => {
    const { vault } = await renderLockedVault(['a.jpg']);

    await requestWipe('DELET');

    expect(await vault.listItems()).toHaveLength(1);
  });

  it('needs the device credential', async () => {
    const { phone, vault } = await renderLockedVault(['a.jpg']);
    phone.dialogs.queueChoice('Cancel');

    await requestWipe();

    expect(await vault.listItems()).toHaveLength(1);
  });

  it('needs the app-lock secret in a vault that was opened from the lock screen', async () => {
    const { phone, vault, services } = await renderLockedVault(['a.jpg']);
    await runInApp(() => services.lockSecret.createSecret({ secretType: 'pin', value: PIN }));
    await runInApp(() => phone.display.setScreenOn(false));
    await runInApp(() => phone.display.setScreenOn(true));
    await pressButton('Open vault');

    await requestWipe();

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(await vault.listItems()).toHaveLength(1);
  });
});

describe('"Clear storage" in Android\'s Settings', () => {
  async function requestClearStorage() {
    const { phone, services } = await createVaultTestApp();
    await hidePhoto(phone);
    await services.lockSecret.createSecret({ secretType: 'pin', value: PIN });
    const clearAppData = jest.spyOn(phone.appStorage, 'clearAppData').mockResolvedValue();
    render(
      <ManageSpaceRoot
        getServices={phone.appProcess.getServices}
        nativeViews={TEST_NATIVE_VIEWS}
      />,
    );
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete all data');
    return { phone, clearAppData };
  }

  it('keeps the data after a wrong PIN', async () => {
    const { phone, clearAppData } = await requestClearStorage();

    await enterPin('1111');
    await waitForText(/Wrong PIN/);

    expect(clearAppData).not.toHaveBeenCalled();
    expect(readVaultFiles(phone).size).toBe(5);
  });

  it('clears the data after the right PIN', async () => {
    const { clearAppData } = await requestClearStorage();

    await enterPin(PIN);
    await waitForLabel('Delete all data');

    expect(clearAppData).toHaveBeenCalledTimes(1);
  });
});
