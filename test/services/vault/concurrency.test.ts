import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import {
  addGalleryPhoto,
  createVaultTestApp,
  hidePhoto,
  importPhotos,
  listGalleryHashes,
  PASSWORD,
  readVaultFiles,
  restoreAllItems,
} from '../../support/vault';

const NEW_PASSWORD = 'granite owl 77';

type VaultTestApp = Awaited<ReturnType<typeof createVaultTestApp>>;

/** Suspends the import for `operation`, after the item's other files and before its photo is committed. */
function runDuringImport({ durableFiles }: FakePhone, operation: () => unknown) {
  const { syncFile } = durableFiles;
  durableFiles.syncFile = async path => {
    if (path.endsWith('.photo.tmp')) await operation();
    return syncFile(path);
  };
}

it.each<[string, (app: VaultTestApp) => unknown]>([
  ['an unlock', ({ vault }) => vault.unlockVault(PASSWORD)],
  ['a password change', ({ vault }) => vault.changePassword(PASSWORD, NEW_PASSWORD)],
  ['the periodic job', ({ phone }) => phone.periodicJob.runJob()],
])('keeps a photo whose import overlaps %s', async (_description, runOperation) => {
  const app = await createVaultTestApp();
  runDuringImport(app.phone, () => runOperation(app));

  const { sha256 } = await hidePhoto(app.phone);
  await restoreAllItems(app.phone);

  expect(listGalleryHashes(app.phone)).toEqual([sha256]);
});

it('refuses a deletion during a restore', async () => {
  const { phone, vault } = await createVaultTestApp();
  const { item } = await hidePhoto(phone);

  const results = await Promise.allSettled([
    vault.restoreItems([item.id]),
    vault.deleteItems([item.id]),
  ]);

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
});

it('finishes restoring the current photo before a wipe', async () => {
  const { phone, vault } = await createVaultTestApp();
  const { sha256 } = await hidePhoto(phone);
  const { createPendingPhoto } = phone.mediaStore;
  const wipe = new Promise(resolve => {
    phone.mediaStore.createPendingPhoto = (...values) => {
      resolve(vault.wipeVault());
      return createPendingPhoto(...values);
    };
  });

  await Promise.all([restoreAllItems(phone), wipe]);

  expect(listGalleryHashes(phone)).toEqual([sha256]);
});

it('leaves no file after a wipe during an import', async () => {
  const { phone, vault } = await createVaultTestApp();
  const wipe = new Promise(resolve => runDuringImport(phone, () => resolve(vault.wipeVault())));

  await Promise.all([importPhotos(phone, addGalleryPhoto(phone).path), wipe]);

  expect(readVaultFiles(phone).size).toBe(0);
});

it('imports nothing under the old key after a wipe while the picker is open', async () => {
  const { phone, vault } = await createVaultTestApp();
  phone.photoPicker.setPresenter(async () => {
    await vault.wipeVault();
    await vault.setUpVault(NEW_PASSWORD);
    return [addGalleryPhoto(phone).path];
  });

  await vault.importPhotos();

  expect([...readVaultFiles(phone).keys()]).toEqual(['key.json']);
});
