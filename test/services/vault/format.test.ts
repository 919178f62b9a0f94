import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { computeSha256 } from '../../../dev/fakes/content';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { buildPhotoContent } from '../../../dev/fakes/vault/photoContent';
import expectedFixture from '../../fixtures/vault-v1/expected.json';
import { createTestApp } from '../../support/createTestApp';
import { decryptGcm, readVaultDirectory } from '../../support/readVaultDirectory';
import {
  createVaultTestApp,
  hidePhoto,
  KEY_FILE_PATH,
  PASSWORD,
  readVaultFiles,
  restoreAllItems,
  VAULT_PATH,
} from '../../support/vault';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/vault-v1/vault');

const computeBufferSha256 = (buffer: Buffer) => computeSha256(new Uint8Array(buffer));

const readKeyFile = ({ fileSystem }: FakePhone) =>
  JSON.parse(Buffer.from(fileSystem.readFile(KEY_FILE_PATH)).toString());

function readFixtureFiles() {
  const readFile = (name: string) =>
    new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));
  return new Map(readdirSync(FIXTURE_DIRECTORY).map(name => [name, readFile(name)]));
}

it('writes files that a reader of the format page decrypts', async () => {
  const { phone } = await createVaultTestApp();
  const { sha256, item } = await hidePhoto(phone, 'Año 🏔.jpg', buildPhotoContent('snow', 600_000));

  const items = readVaultDirectory(readVaultFiles(phone), PASSWORD);

  expect(items.map(({ photo }) => computeBufferSha256(photo))).toEqual([sha256]);
  expect(items[0]?.metadata).toEqual({
    originalName: 'Año 🏔.jpg',
    mimeType: 'image/jpeg',
    relativePath: 'DCIM/Camera/',
    addedAt: item.addedAt,
  });
});

it('ignores unknown fields in key.json', async () => {
  const { phone, restartAndUnlock } = await createVaultTestApp();
  phone.fileSystem.writeFile(KEY_FILE_PATH, JSON.stringify({ ...readKeyFile(phone), newField: 1 }));
  phone.secretStore.loseKeystoreKey();

  expect((await restartAndUnlock()).isUnlocked()).toBe(true);
});

it('stores a passwordHash that does not unwrap the master key', async () => {
  const { phone } = await createVaultTestApp();
  const config = readKeyFile(phone);
  const passwordHash = Buffer.from(config.passwordHash, 'base64');
  const keyWrapped = Buffer.from(config.keyWrapped, 'base64');

  const unwrapWithHash = () =>
    decryptGcm(passwordHash, keyWrapped.subarray(0, 12), keyWrapped.subarray(12));

  expect(unwrapWithHash).toThrow('unable to authenticate data');
});

// Users have vaults like this one. Never regenerate it: a new format gets a new fixture.
describe('the version 1 fixture', () => {
  async function unlockFixture() {
    const { phone, services } = await createTestApp();
    for (const [fileName, content] of readFixtureFiles())
      phone.fileSystem.writeFile(`${VAULT_PATH}/${fileName}`, content);
    await services.vault.unlockVault(expectedFixture.password);
    return { phone, vault: services.vault };
  }

  it('restores every photo with the password alone', async () => {
    const { phone } = await unlockFixture();

    await restoreAllItems(phone);

    const hashes = phone.mediaStore
      .listPhotos()
      .map(photo => [photo.name, computeSha256(phone.fileSystem.readFile(photo.path))]);
    expect(Object.fromEntries(hashes)).toEqual(expectedFixture.sha256ByName);
  });

  it('has a thumbnail and a preview for every photo', async () => {
    const { vault } = await unlockFixture();
    const items = await vault.listItems();

    const uris = await Promise.all([
      ...items.map(vault.loadThumbnail),
      ...items.map(vault.loadPreview),
    ]);

    expect(uris).toEqual(Array(4).fill(expect.stringMatching(/^data:image\/jpeg;base64,\/9j/)));
  });

  it('agrees with the format page', () => {
    const items = readVaultDirectory(readFixtureFiles(), expectedFixture.password);

    const hashes = items.map(item => [item.metadata.originalName, computeBufferSha256(item.photo)]);
    expect(Object.fromEntries(hashes)).toEqual(expectedFixture.sha256ByName);
  });
});
