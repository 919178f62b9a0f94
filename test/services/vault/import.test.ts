import { computeSha256 } from '../../../dev/fakes/content';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { buildPhotoContent, redactLocation } from '../../../dev/fakes/vault/photoContent';
import { createTestApp } from '../../support/createTestApp';
import { readVaultDirectory } from '../../support/readVaultDirectory';
import {
  addGalleryPhoto,
  createVaultTestApp,
  damageFile,
  flipLastBit,
  hidePhoto,
  importPhotos,
  listGalleryHashes,
  listTemporaryPlaintext,
  PASSWORD,
  readVaultFiles,
  VAULT_PATH,
} from '../../support/vault';

function listVaultHashes(phone: FakePhone): string[] {
  const items = readVaultDirectory(readVaultFiles(phone), PASSWORD);
  return items.map(item => computeSha256(new Uint8Array(item.photo)));
}

describe('import', () => {
  it('stores the original bytes, with the location that the picker zeroes', async () => {
    const { phone } = await createVaultTestApp();
    const { path, sha256 } = addGalleryPhoto(phone);

    await importPhotos(phone, path);

    expect(listVaultHashes(phone)).toEqual([sha256]);
  });

  it('keeps the original until the user confirms its deletion', async () => {
    const { phone } = await createVaultTestApp();
    const { path, sha256 } = addGalleryPhoto(phone);

    await importPhotos(phone, path);

    expect(listGalleryHashes(phone)).toEqual([sha256]);
  });

  it('leaves neither pixels nor the name in any file or database', async () => {
    const { phone } = await createVaultTestApp();

    await hidePhoto(phone, 'secret-name.jpg', buildPhotoContent('secret-pixels'));

    phone.databaseDriver.exportDatabases();
    const { images } = phone.state.getSections().databases as { images: Map<string, Uint8Array> };
    const files = phone.fileSystem.listFiles('').map(file => phone.fileSystem.readFile(file.path));
    expect(Buffer.concat([...files, ...images.values()]).includes('secret-')).toBe(false);
  });

  it('reports nothing if the user cancels the picker', async () => {
    const { phone, vault } = await createVaultTestApp();

    await importPhotos(phone);

    expect(vault.getActivity()).toEqual({ state: 'idle' });
  });

  it('stores a photo once if it is added twice, and offers the deletion again', async () => {
    const { phone, vault } = await createVaultTestApp();
    const { path } = addGalleryPhoto(phone);
    await importPhotos(phone, path);

    const report = await importPhotos(phone, path);

    expect(await vault.listItems()).toHaveLength(1);
    expect(report.originals).toHaveLength(1);
  });

  it('imports the other photos if one is truncated', async () => {
    const { phone } = await createVaultTestApp();
    const truncatedPhoto = { name: 'cut.jpg', content: buildPhotoContent('cut').slice(0, 100) };
    const { path, sha256 } = addGalleryPhoto(phone);

    const report = await importPhotos(phone, truncatedPhoto, path);

    expect(report).toMatchObject({ succeededCount: 1, failedCount: 1 });
    expect(listVaultHashes(phone)).toEqual([sha256]);
  });

  it('deletes the picker copy of a photo that fails', async () => {
    const { phone } = await createVaultTestApp();
    const { path } = addGalleryPhoto(phone);
    phone.fileSystem.setDiskFull(true);

    await importPhotos(phone, path);

    expect(listTemporaryPlaintext(phone)).toEqual([]);
  });

  it('retries a failed deletion of the picker copy in the periodic job', async () => {
    const { phone } = await createVaultTestApp();
    const deleteFile = jest
      .spyOn(phone.fileSystem, 'deleteFile')
      .mockRejectedValue(new Error('EIO'));
    await importPhotos(phone, addGalleryPhoto(phone).path);
    deleteFile.mockRestore();

    await phone.periodicJob.runJob();

    expect(listTemporaryPlaintext(phone)).toEqual([]);
  });

  it('offers no deletion if the disk silently corrupts the encrypted photo', async () => {
    const { phone, vault } = await createVaultTestApp();
    const { appendBytes } = phone.durableFiles;
    phone.durableFiles.appendBytes = (path, bytes) =>
      appendBytes(path, path.includes('.photo') ? flipLastBit(bytes) : bytes);

    const report = await importPhotos(phone, addGalleryPhoto(phone).path);

    expect(report).toMatchObject({ failedCount: 1, originals: [] });
    expect(await vault.listItems()).toEqual([]);
  });

  it('stops after the current photo when cancelled', async () => {
    const { phone, vault, services } = await createVaultTestApp();
    const paths = ['a.jpg', 'b.jpg', 'c.jpg'].map(name => addGalleryPhoto(phone, name).path);
    services.changes.subscribe(topic => topic === 'vaultItems' && void vault.stopBatch());

    const report = await importPhotos(phone, ...paths);

    expect(report).toMatchObject({ totalCount: 3, succeededCount: 1, failedCount: 0 });
  });

  it('finishes behind the lock if the user leaves', async () => {
    const { phone, vault, services } = await createVaultTestApp();
    const paths = ['a.jpg', 'b.jpg'].map(name => addGalleryPhoto(phone, name).path);
    services.changes.subscribe(topic => topic === 'vaultItems' && vault.lockVault());

    await importPhotos(phone, ...paths);

    expect(vault.isUnlocked()).toBe(false);
    expect(vault.getActivity()).toMatchObject({ state: 'finished', report: { succeededCount: 2 } });
  });

  it('repeats an unanswered deletion offer after the process dies', async () => {
    const { phone, restartAndUnlock } = await createVaultTestApp();
    const report = await importPhotos(phone, addGalleryPhoto(phone).path);

    const vault = await restartAndUnlock();

    expect(vault.getActivity()).toEqual({ state: 'finished', report });
  });

  it('refuses to start before the vault is unlocked', async () => {
    const { services } = await createTestApp();

    await expect(services.vault.importPhotos()).rejects.toThrow('locked');
  });
});

describe('identification of the original', () => {
  it('keeps the picker copy of a cloud photo', async () => {
    const { phone } = await createVaultTestApp();
    const content = buildPhotoContent('cloud');

    const report = await importPhotos(phone, { name: 'cloud.jpg', content });

    expect(report).toMatchObject({ succeededCount: 1, originals: [] });
    expect(listVaultHashes(phone)).toEqual([computeSha256(redactLocation(content))]);
  });

  it('identifies nothing without storage access', async () => {
    const { phone } = await createVaultTestApp({ deniedPermissions: ['storage'] });

    const report = await importPhotos(phone, addGalleryPhoto(phone).path);

    expect(report).toMatchObject({ succeededCount: 1, originals: [], hadStorageAccess: false });
  });

  it('reports that the location is missing without its permission', async () => {
    const { phone } = await createVaultTestApp({ deniedPermissions: ['mediaLocation'] });

    const report = await importPhotos(phone, addGalleryPhoto(phone).path);

    expect(report).toMatchObject({ originals: [expect.anything()], hadLocationAccess: false });
  });

  it('does not match another photo with the same name and size', async () => {
    const { phone } = await createVaultTestApp();
    addGalleryPhoto(phone, 'beach.jpg', buildPhotoContent('local'));

    const report = await importPhotos(phone, {
      name: 'beach.jpg',
      content: buildPhotoContent('cloud'),
    });

    expect(report.originals).toEqual([]);
  });

  it('does not match a copy with more zeroed bytes than a location takes', async () => {
    const { phone } = await createVaultTestApp();
    addGalleryPhoto(phone, 'beach.jpg', buildPhotoContent('pixels', 5000));
    const blackPhoto = { name: 'beach.jpg', content: buildPhotoContent('\0', 5000) };

    const report = await importPhotos(phone, blackPhoto);

    expect(report).toMatchObject({ succeededCount: 1, originals: [] });
  });

  it('deletes only the picked one of two identical files, and reports the other', async () => {
    const { phone, vault } = await createVaultTestApp();
    const other = addGalleryPhoto(phone, 'Download/beach.jpg');
    const picked = addGalleryPhoto(phone, 'beach.jpg', other.content);

    const report = await importPhotos(phone, picked.path);
    await vault.deleteOriginals(report.originals);

    expect(phone.mediaStore.listPhotos()).toMatchObject([{ path: other.path }]);
    expect(report.hasOtherCopies).toBe(true);
  });
});

describe('deletion of the original', () => {
  async function importOnePhoto() {
    const { phone, vault } = await createVaultTestApp();
    const { path } = addGalleryPhoto(phone);
    const { originals } = await importPhotos(phone, path);
    const encryptedPath = `${VAULT_PATH}/${originals[0]?.itemId}.photo`;
    return { phone, path, encryptedPath, deleteOriginal: () => vault.deleteOriginals(originals) };
  }

  type Imported = Awaited<ReturnType<typeof importOnePhoto>>;

  it.each<[string, (imported: Imported) => unknown]>([
    [
      'it was edited after the import',
      ({ phone, path }) => phone.fileSystem.writeFile(path, buildPhotoContent('edited')),
    ],
    ['the vault copy is damaged', ({ phone, encryptedPath }) => damageFile(phone, encryptedPath)],
    ['Android refuses', ({ phone, path }) => phone.fileSystem.denyDeletion(path)],
    [
      'Android only reports success',
      ({ phone }) => (phone.mediaStore.deletePhoto = async () => {}),
    ],
    [
      'storage access was revoked',
      ({ phone }) => phone.permissionGateway.setGranted('storage', false),
    ],
  ])('reports that the original remains if %s', async (_description, arrange) => {
    const imported = await importOnePhoto();
    arrange(imported);

    const report = await imported.deleteOriginal();

    expect(report).toMatchObject({ succeededCount: 0, failedCount: 1 });
    expect(imported.phone.fileSystem.hasPath(imported.path)).toBe(true);
  });

  it("fails if it is in the gallery's trash", async () => {
    const { phone, path, deleteOriginal } = await importOnePhoto();
    phone.fileSystem.renameFile(path, path.replace(/[^/]+$/, '.trashed-1800000000-$&'));

    expect(await deleteOriginal()).toMatchObject({ failedCount: 1 });
  });

  it('fails if its volume has been removed', async () => {
    const { phone, deleteOriginal } = await importOnePhoto();
    phone.fileSystem.removePath('/storage');

    expect(await deleteOriginal()).toMatchObject({ failedCount: 1 });
  });

  it('succeeds if the user has already deleted it', async () => {
    const { phone, path, deleteOriginal } = await importOnePhoto();
    phone.fileSystem.removePath(path);

    expect(await deleteOriginal()).toMatchObject({ succeededCount: 1 });
  });
});
