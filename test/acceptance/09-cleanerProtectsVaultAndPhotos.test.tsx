import { screen } from '@testing-library/react-native';
import { CACHE_PATH } from '../../dev/fakes/createFakeFileSystem';
import { DAY_MS } from '../../src/utils/units';
import { addFile, APP_CACHE, JPEG_CONTENT } from '../support/cleanerFixtures';
import { mountApp, openTab, pressButton } from '../support/renderApp';
import { createVaultTestApp, hidePhoto, readVaultFiles } from '../support/vault';

it('frees 600 MB of cache and leaves the vault and the photos intact', async () => {
  const { phone } = await createVaultTestApp();
  const { encryptedPath } = await hidePhoto(phone, 'beach.jpg');
  await hidePhoto(phone, 'passport.jpg');
  const expectedVaultFiles = readVaultFiles(phone);
  // No minimum age may be what protects the vault.
  phone.clock.advanceTime(30 * DAY_MS);
  const cachePaths = [
    addFile(phone, `${CACHE_PATH}/image_cache/4f2a`, { sizeMb: 200 }),
    addFile(phone, `${APP_CACHE}/9c1e`, { sizeMb: 400 }),
  ];
  const photoPaths = ['DCIM/Camera/IMG_1.jpg', 'Cache/IMG_2.JPG', `${APP_CACHE}/IMG_3`].map(path =>
    addFile(phone, path, { content: JPEG_CONTENT }),
  );
  await mountApp({ phone });

  await openTab('Performance');
  await pressButton(/^Cleaner/);
  await pressButton('Clean 600 MB');
  await pressButton('Delete');

  expect(await screen.findByText('600 MB freed')).toBeOnTheScreen();
  expect([...cachePaths, ...photoPaths].filter(phone.fileSystem.hasPath)).toEqual(photoPaths);
  expect(phone.fileSystem.hasPath(encryptedPath)).toBe(true);
  expect(readVaultFiles(phone)).toEqual(expectedVaultFiles);
});
