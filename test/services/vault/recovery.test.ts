import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import {
  createVaultTestApp,
  damageFile,
  hidePhoto,
  KEY_FILE_PATH,
  listGalleryHashes,
  PASSWORD,
  restoreAllItems,
  VAULT_PATH,
} from '../../support/vault';

const deleteDatabase = (phone: FakePhone) => phone.databaseDriver.deleteDatabase('quillon.db');
const loseKeystoreKey = (phone: FakePhone) => phone.secretStore.loseKeystoreKey();
const deleteKeyFile = (phone: FakePhone) => phone.fileSystem.removePath(KEY_FILE_PATH);
const truncateKeyFile = (phone: FakePhone) => phone.fileSystem.writeFile(KEY_FILE_PATH, '{"form');

const createFieldDamager = (fieldName: string) => (phone: FakePhone) => {
  const config = JSON.parse(Buffer.from(phone.fileSystem.readFile(KEY_FILE_PATH)).toString());
  config[fieldName] = `AAAAAAAA${config[fieldName].slice(8)}`;
  phone.fileSystem.writeFile(KEY_FILE_PATH, JSON.stringify(config));
};

it.each([
  ['the database is lost', [deleteDatabase]],
  ['the Keystore key is lost', [loseKeystoreKey]],
  ['the database and the Keystore key are lost', [deleteDatabase, loseKeystoreKey]],
  ['key.json is lost', [deleteKeyFile]],
  ['key.json is truncated', [truncateKeyFile]],
  ['keyWrapped in key.json is damaged', [createFieldDamager('keyWrapped')]],
  ['salt in key.json is damaged', [createFieldDamager('salt')]],
  ['the only passwordHash is damaged', [createFieldDamager('passwordHash'), loseKeystoreKey]],
])('restores every photo with the password after %s', async (_description, failures) => {
  const { phone, restartAndUnlock } = await createVaultTestApp();
  const photos = [await hidePhoto(phone, 'a.jpg'), await hidePhoto(phone, 'b.jpg')];
  for (const applyFailure of failures) applyFailure(phone);

  await restartAndUnlock();
  await restoreAllItems(phone);

  for (const { path, sha256 } of photos) expect(await phone.fileSystem.hashFile(path)).toBe(sha256);
});

it.each([
  ['keychain entry', loseKeystoreKey, deleteKeyFile],
  ['key file', deleteKeyFile, loseKeystoreKey],
])('rewrites a lost %s at the next unlock', async (_description, loseCopy, loseOtherCopy) => {
  const { phone, restartAndUnlock } = await createVaultTestApp();
  loseCopy(phone);
  const vault = await restartAndUnlock();

  loseOtherCopy(phone);

  expect(await vault.unlockVault(PASSWORD)).toBe('accepted');
});

it('rebuilds the rows with their sizes, dates and order', async () => {
  const { phone, vault, restartAndUnlock } = await createVaultTestApp();
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) {
    await hidePhoto(phone, name);
    phone.clock.advanceTime(1000);
  }
  const expectedRows = (await vault.listItems()).map(row => ({
    ...row,
    originalName: expect.any(String),
  }));
  deleteDatabase(phone);

  const reopenedVault = await restartAndUnlock();

  expect(await reopenedVault.listItems()).toEqual(expectedRows);
});

it('lists a photo whose row a power loss has undone', async () => {
  const { phone, restartAndUnlock } = await createVaultTestApp();
  const { images } = phone.state.getSections().databases as { images: Map<string, unknown> };
  phone.databaseDriver.exportDatabases();
  const imageBeforeImport = images.get('quillon.db');
  phone.clock.advanceTime(1000);
  const { item } = await hidePhoto(phone);
  deleteDatabase(phone);
  images.set('quillon.db', imageBeforeImport);

  const vault = await restartAndUnlock();

  expect(await vault.listItems()).toMatchObject([{ id: item.id }]);
});

it('recovers a photo whose other three files are damaged', async () => {
  const { phone, restartAndUnlock } = await createVaultTestApp();
  const { item, sha256 } = await hidePhoto(phone);
  for (const kind of ['meta', 'thumb', 'preview'])
    damageFile(phone, `${VAULT_PATH}/${item.id}.${kind}`);
  deleteDatabase(phone);

  await restartAndUnlock();
  await restoreAllItems(phone);

  expect(listGalleryHashes(phone)).toEqual([sha256]);
});

it('rebuilds the other rows if one item is unreadable, and keeps its files', async () => {
  const { phone, restartAndUnlock } = await createVaultTestApp();
  const unreadable = await hidePhoto(phone, 'unreadable.jpg');
  const intact = await hidePhoto(phone, 'intact.jpg');
  phone.fileSystem.denyReading(`${VAULT_PATH}/${unreadable.item.id}.meta`);
  deleteDatabase(phone);

  const vault = await restartAndUnlock();

  expect(await vault.listItems()).toMatchObject([{ id: intact.item.id }]);
  expect(phone.fileSystem.hasPath(unreadable.encryptedPath)).toBe(true);
});

it('fails to unlock, and shows no empty vault, if the rows cannot be rebuilt', async () => {
  const { phone, restartApp } = await createVaultTestApp();
  await hidePhoto(phone);
  deleteDatabase(phone);
  const { vault } = await restartApp();
  jest.spyOn(phone.fileSystem, 'readDirectory').mockRejectedValue(new Error('EIO'));

  await expect(vault.unlockVault(PASSWORD)).rejects.toThrow('EIO');
  expect(vault.isUnlocked()).toBe(false);
});

it('does not list the directory at an ordinary unlock', async () => {
  const { phone, vault } = await createVaultTestApp();
  await hidePhoto(phone);
  const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

  await vault.unlockVault(PASSWORD);

  expect(readDirectory).not.toHaveBeenCalledWith(VAULT_PATH);
});

describe('with the keychain entry of a wiped vault', () => {
  /** The next `failedReadCount` reads of key.json fail, so only that entry seems to exist. */
  async function createSecondVault(failedReadCount: number) {
    const app = await createVaultTestApp();
    const { phone, vault } = app;
    phone.secretStore.setAvailable(false);
    await vault.wipeVault();
    await vault.setUpVault(PASSWORD);
    const { item } = await hidePhoto(phone, 'beach.jpg');
    phone.secretStore.setAvailable(true);
    const readBytes = jest.spyOn(phone.fileSystem, 'readBytes');
    for (let index = 0; index < failedReadCount; index += 1)
      readBytes.mockRejectedValueOnce(new Error('EIO'));
    return { ...app, item };
  }

  it('does not unlock with its master key after a read error', async () => {
    const { vault } = await createSecondVault(1);

    await expect(vault.unlockVault(PASSWORD)).rejects.toThrow('superseded');
  });

  it.each([1, 2, 3])('a password change keeps key.json after %i read errors', async errorCount => {
    const { vault, item, restartAndUnlock } = await createSecondVault(errorCount);

    await vault.changePassword(PASSWORD, 'granite owl 77').catch(() => undefined);

    expect(await (await restartAndUnlock()).loadName(item)).toBe('beach.jpg');
  });
});
