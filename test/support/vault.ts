import { computeSha256 } from '../../dev/fakes/content';
import { CACHE_PATH, FILES_PATH, STORAGE_PATH } from '../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../dev/fakes/createFakePhone';
import type { PickerChoice } from '../../dev/fakes/vault/createFakePhotoPicker';
import { buildPhotoContent } from '../../dev/fakes/vault/photoContent';
import type { Bytes } from '../../src/types/crypto';
import type { ImportReport, VaultItem } from '../../src/types/vault';
import { getFileName } from '../../src/utils/paths';
import { createTestApp, type TestAppOptions } from './createTestApp';

export const PASSWORD = 'maple tide 42';
export const VAULT_PATH = `${FILES_PATH}/vault`;
export const KEY_FILE_PATH = `${VAULT_PATH}/key.json`;

const getVault = async (phone: FakePhone) => (await phone.appProcess.getServices()).vault;

/** An app with an empty, unlocked vault. */
export async function createVaultTestApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.services.vault.setUpVault(PASSWORD);
  return {
    ...app,
    vault: app.services.vault,

    async restartAndUnlock(password = PASSWORD) {
      const { vault } = await app.restartApp();
      expect(await vault.unlockVault(password)).toBe('accepted');
      return vault;
    },
  };
}

/** `name` is in DCIM/Camera unless it has a directory. */
export function addGalleryPhoto(
  phone: FakePhone,
  name = 'beach.jpg',
  content: Bytes = buildPhotoContent(`pixels of ${name} `),
) {
  const path = `${STORAGE_PATH}/${name.includes('/') ? name : `DCIM/Camera/${name}`}`;
  phone.fileSystem.writeFile(path, content);
  return { path, content, sha256: computeSha256(content) };
}

export async function importPhotos(phone: FakePhone, ...choices: PickerChoice[]) {
  phone.photoPicker.queueSelection(...choices);
  return (await (await getVault(phone)).importPhotos()) as ImportReport;
}

/** Adds a photo to the gallery, imports it and deletes the original. */
export async function hidePhoto(phone: FakePhone, name?: string, content?: Bytes) {
  const vault = await getVault(phone);
  const photo = addGalleryPhoto(phone, name, content);
  await vault.deleteOriginals((await importPhotos(phone, photo.path)).originals);
  await vault.dismissReport();
  const [item] = (await vault.listItems(1)) as [VaultItem];
  return { ...photo, item, encryptedPath: `${VAULT_PATH}/${item.encryptedPath}` };
}

export async function restoreAllItems(phone: FakePhone) {
  const vault = await getVault(phone);
  return vault.restoreItems((await vault.listItems()).map(item => item.id));
}

export function listGalleryHashes({ mediaStore, fileSystem }: FakePhone): string[] {
  return mediaStore.listPhotos().map(photo => computeSha256(fileSystem.readFile(photo.path)));
}

export function readVaultFiles({ fileSystem }: FakePhone): Map<string, Bytes> {
  const paths = fileSystem.listFiles(VAULT_PATH).map(file => file.path);
  return new Map(paths.map(path => [getFileName(path), fileSystem.readFile(path)]));
}

/** The picker's copies, and the files of unfinished restores. */
export function listTemporaryPlaintext({ fileSystem }: FakePhone): string[] {
  const pendingFiles = fileSystem
    .listFiles(STORAGE_PATH)
    .filter(file => /\.pending-/.test(file.path));
  return [...fileSystem.listFiles(CACHE_PATH), ...pendingFiles].map(file => file.path);
}

export function flipLastBit(bytes: Bytes): Bytes {
  return bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte));
}

export function damageFile({ fileSystem }: FakePhone, path: string) {
  fileSystem.writeFile(path, flipLastBit(fileSystem.readFile(path)));
}
