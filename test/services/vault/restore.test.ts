import { buildPhotoContent } from '../../../dev/fakes/vault/photoContent';
import {
  addGalleryPhoto,
  createVaultTestApp,
  damageFile,
  flipLastBit,
  hidePhoto,
  listGalleryHashes,
  listTemporaryPlaintext,
  readVaultFiles,
  restoreAllItems,
} from '../../support/vault';

const MEBIBYTE = 1024 * 1024;

it('moves a photo of several chunks back to its path, byte for byte', async () => {
  const { phone } = await createVaultTestApp();
  const { path, sha256 } = await hidePhoto(
    phone,
    'a #1?%20.jpg',
    buildPhotoContent('waves', 700_000),
  );

  await restoreAllItems(phone);

  expect(await phone.fileSystem.hashFile(path)).toBe(sha256);
});

it('deletes the files of a restored item', async () => {
  const { phone } = await createVaultTestApp();
  await hidePhoto(phone);

  await restoreAllItems(phone);

  expect([...readVaultFiles(phone).keys()]).toEqual(['key.json']);
});

it('does not overwrite a photo that has taken the name', async () => {
  const { phone } = await createVaultTestApp();
  const hidden = await hidePhoto(phone, 'beach.jpg');
  const newer = addGalleryPhoto(phone, 'beach.jpg', buildPhotoContent('newer'));

  await restoreAllItems(phone);

  expect(listGalleryHashes(phone).sort()).toEqual([hidden.sha256, newer.sha256].sort());
});

it('uses Pictures/Restored where MediaStore refuses the original directory', async () => {
  const { phone } = await createVaultTestApp();
  await hidePhoto(phone, 'Download/beach.jpg');

  await restoreAllItems(phone);

  expect(phone.mediaStore.listPhotos()).toMatchObject([{ relativePath: 'Pictures/Restored/' }]);
});

it('restores without any permission', async () => {
  const { phone } = await createVaultTestApp();
  const { sha256 } = await hidePhoto(phone);
  phone.permissionGateway.setGranted('storage', false);
  phone.permissionGateway.setGranted('mediaLocation', false);

  await restoreAllItems(phone);

  expect(listGalleryHashes(phone)).toEqual([sha256]);
});

it('keeps the vault copy if the disk silently corrupts the restored file', async () => {
  const { phone, vault } = await createVaultTestApp();
  const { item } = await hidePhoto(phone);
  const { appendBytes } = phone.mediaStore;
  phone.mediaStore.appendBytes = (uri, bytes) => appendBytes(uri, flipLastBit(bytes));

  await restoreAllItems(phone);

  expect(await vault.listItems()).toEqual([item]);
  expect(listGalleryHashes(phone)).toEqual([]);
});

it('restores the other photos and keeps a damaged one', async () => {
  const { phone, vault } = await createVaultTestApp();
  const intact = await hidePhoto(phone, 'intact.jpg');
  const damaged = await hidePhoto(phone, 'damaged.jpg');
  damageFile(phone, damaged.encryptedPath);

  const report = await restoreAllItems(phone);

  expect(report).toMatchObject({ succeededCount: 1, damagedCount: 1 });
  expect(listGalleryHashes(phone)).toEqual([intact.sha256]);
  expect(await vault.listItems()).toEqual([damaged.item]);
});

it('leaves no partial plaintext of a photo whose last chunk is damaged', async () => {
  const { phone } = await createVaultTestApp();
  const { encryptedPath } = await hidePhoto(
    phone,
    'beach.jpg',
    buildPhotoContent('waves', 700_000),
  );
  damageFile(phone, encryptedPath);

  await restoreAllItems(phone);

  expect(listTemporaryPlaintext(phone)).toEqual([]);
});

it('reads at most 1 MiB at a time to import and restore a large photo', async () => {
  const { phone } = await createVaultTestApp();
  const spies = [phone.fileSystem, phone.mediaStore].map(reader => jest.spyOn(reader, 'readBytes'));

  const { sha256 } = await hidePhoto(phone, 'large.jpg', buildPhotoContent('waves', 2 * MEBIBYTE));
  await restoreAllItems(phone);

  const readLengths = spies.flatMap(spy => spy.mock.calls.map(([, , length]) => length));
  expect(Math.max(...readLengths)).toBeLessThanOrEqual(MEBIBYTE);
  expect(listGalleryHashes(phone)).toEqual([sha256]);
});

it('deletes every file of the chosen item, and no other', async () => {
  const { phone, vault } = await createVaultTestApp();
  const kept = await hidePhoto(phone, 'kept.jpg');
  const expectedFileNames = [...readVaultFiles(phone).keys()];
  const { item } = await hidePhoto(phone, 'deleted.jpg');

  await vault.deleteItems([item.id]);

  expect([...readVaultFiles(phone).keys()]).toEqual(expectedFileNames);
  expect(await vault.listItems()).toEqual([kept.item]);
});

it('evicts the cached thumbnail of a deleted item', async () => {
  const { phone, vault } = await createVaultTestApp();
  const { item } = await hidePhoto(phone);
  await vault.loadThumbnail(item);

  await vault.deleteItems([item.id]);

  await expect(vault.loadThumbnail(item)).rejects.toThrow('missing');
});
