import { LAUNCHER_PACKAGE_NAME } from '../../../dev/fakes/createFakeDisplay';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import { createTestApp } from '../../support/createTestApp';
import {
  createVaultTestApp,
  hidePhoto,
  KEY_FILE_PATH,
  PASSWORD,
  readVaultFiles,
} from '../../support/vault';

const NEW_PASSWORD = 'granite owl 77';

describe('set-up', () => {
  it.each(['12345', '🔒🔒🔒', 'e\u0301e\u0301e\u0301'])(
    'rejects the short password %s',
    async password => {
      const { vault } = (await createTestApp()).services;

      await expect(vault.setUpVault(password)).rejects.toThrow('at least 6 characters');
    },
  );

  it('creates one vault from two simultaneous requests', async () => {
    const { vault } = (await createTestApp()).services;

    const results = await Promise.allSettled([PASSWORD, NEW_PASSWORD].map(vault.setUpVault));

    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
  });

  it('works while the Keystore is unavailable', async () => {
    const { restartAndUnlock } = await createVaultTestApp({
      preparePhone: phone => phone.secretStore.setAvailable(false),
    });

    expect((await restartAndUnlock()).isUnlocked()).toBe(true);
  });

  it('never replaces a vault whose keychain entry is unreadable', async () => {
    const { phone, vault } = await createVaultTestApp();
    phone.secretStore.loseKeystoreKey();

    await expect(vault.setUpVault(NEW_PASSWORD)).rejects.toThrow('got ready');
  });

  it('never replaces a vault with photos while no copy of its key is readable', async () => {
    const { phone, vault } = await createVaultTestApp();
    await hidePhoto(phone);
    phone.fileSystem.removePath(KEY_FILE_PATH);
    phone.secretStore.setAvailable(false);

    await expect(vault.setUpVault(NEW_PASSWORD)).rejects.toThrow('got keyUnavailable');
  });
});

describe('unlock', () => {
  it('stays locked after a wrong password', async () => {
    const { vault } = await createVaultTestApp();
    vault.lockVault();

    expect(await vault.unlockVault('wrong password')).toBe('rejected');
    expect(vault.isUnlocked()).toBe(false);
  });

  it('accepts the password in another Unicode normalization form', async () => {
    const { vault } = (await createTestApp()).services;
    await vault.setUpVault('contraseña'.normalize('NFC'));

    expect(await vault.unlockVault('contraseña'.normalize('NFD'))).toBe('accepted');
  });

  it('blocks the right password after five wrong ones and a restart', async () => {
    const { vault, restartApp } = await createVaultTestApp();
    for (let index = 0; index < 5; index += 1) await vault.unlockVault('wrong password');

    const services = await restartApp();

    expect(await services.vault.unlockVault(PASSWORD)).toBe('blocked');
  });
});

describe('lock', () => {
  it('locks when the user leaves the app', async () => {
    const { phone, vault } = await createVaultTestApp();

    phone.display.showApps(LAUNCHER_PACKAGE_NAME);
    await phone.appProcess.waitForEvents();

    expect(vault.isUnlocked()).toBe(false);
  });

  it('locks when the screen turns off', async () => {
    const { phone, vault } = await createVaultTestApp();

    await phone.display.setScreenOn(false);

    expect(vault.isUnlocked()).toBe(false);
  });

  it('stays unlocked behind the picker', async () => {
    const { phone, vault } = await createVaultTestApp();

    phone.mainActivityGateway.startActivityForResult('com.android.photopicker');
    phone.display.showApps(OWN_PACKAGE_NAME);
    await phone.appProcess.waitForEvents();

    expect(vault.isUnlocked()).toBe(true);
  });

  it('stays locked if the user leaves while the password is verified', async () => {
    const { vault } = await createVaultTestApp();

    const unlock = vault.unlockVault(PASSWORD);
    vault.lockVault();
    await unlock;

    expect(vault.isUnlocked()).toBe(false);
  });

  it('drops the decrypted images', async () => {
    const { phone, vault } = await createVaultTestApp();
    const { item } = await hidePhoto(phone);
    await vault.loadThumbnail(item);
    const initialClearCount = phone.imageProcessor.getCacheClearCount();

    vault.lockVault();

    await expect(vault.loadThumbnail(item)).rejects.toThrow('locked');
    expect(phone.imageProcessor.getCacheClearCount()).toBe(initialClearCount + 1);
  });

  it.each(['restoreItems', 'deleteItems'] as const)('refuses %s while locked', async method => {
    const { phone, vault } = await createVaultTestApp();
    const { item } = await hidePhoto(phone);

    vault.lockVault();

    await expect(vault[method]([item.id])).rejects.toThrow('locked');
  });
});

describe('password change', () => {
  it('opens the same photos with the new password', async () => {
    const { phone, vault, restartAndUnlock } = await createVaultTestApp();
    const { item } = await hidePhoto(phone, 'beach.jpg');

    await vault.changePassword(PASSWORD, NEW_PASSWORD);

    expect(await (await restartAndUnlock(NEW_PASSWORD)).loadName(item)).toBe('beach.jpg');
  });

  it('rejects the old password afterwards', async () => {
    const { vault } = await createVaultTestApp();

    await vault.changePassword(PASSWORD, NEW_PASSWORD);

    expect(await vault.unlockVault(PASSWORD)).toBe('rejected');
  });

  it('rejects the old password although the keychain missed the change', async () => {
    const { phone, vault } = await createVaultTestApp();
    phone.secretStore.setAvailable(false);
    await vault.changePassword(PASSWORD, NEW_PASSWORD);

    phone.secretStore.setAvailable(true);

    expect(await vault.unlockVault(PASSWORD)).toBe('rejected');
  });

  it('counts a wrong current password towards the lockout', async () => {
    const { vault } = await createVaultTestApp();

    expect(await vault.changePassword('wrong password', NEW_PASSWORD)).toBe('rejected');
    expect(vault.attempts.getStatus().failedAttempts).toBe(1);
  });

  it.each([
    [PASSWORD, NEW_PASSWORD],
    [NEW_PASSWORD, PASSWORD],
  ])(
    'after an interrupted change, using "%s" invalidates "%s"',
    async (usedPassword, otherPassword) => {
      const { phone, vault, restartAndUnlock } = await createVaultTestApp();
      const oldKeyFile = phone.fileSystem.readFile(KEY_FILE_PATH);
      await vault.changePassword(PASSWORD, NEW_PASSWORD);
      phone.fileSystem.writeFile(KEY_FILE_PATH, oldKeyFile);

      const reopenedVault = await restartAndUnlock(usedPassword);

      expect(await reopenedVault.unlockVault(otherPassword)).toBe('rejected');
    },
  );
});

describe('wipe', () => {
  it('removes the files, the rows and the keychain entry', async () => {
    const { phone, vault } = await createVaultTestApp();
    await hidePhoto(phone);

    await vault.wipeVault();

    expect(readVaultFiles(phone).size).toBe(0);
    expect(await vault.listItems()).toEqual([]);
    expect(await phone.secretStore.readSecret('vault')).toEqual({ state: 'missing' });
  });

  it('ends the lockout', async () => {
    const { vault } = await createVaultTestApp();
    for (let index = 0; index < 5; index += 1) await vault.unlockVault('wrong password');

    await vault.wipeVault();

    expect(vault.attempts.getStatus().state).toBe('open');
  });

  it('ignores a keychain entry that outlived the wipe', async () => {
    const { phone, vault } = await createVaultTestApp();
    phone.secretStore.setAvailable(false);
    await vault.wipeVault();
    await vault.setUpVault(NEW_PASSWORD);

    phone.secretStore.setAvailable(true);

    expect(await vault.unlockVault(PASSWORD)).toBe('rejected');
  });
});
