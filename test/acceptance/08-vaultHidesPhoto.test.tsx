import { pressButton } from '../support/renderApp';
import { addGalleryPhoto } from '../support/vault';
import { renderUnlockedVault, waitForLabel, waitForText } from '../support/vaultUi';

it('shows an added photo in the grid, and removes its original from the gallery', async () => {
  const { phone } = await renderUnlockedVault();
  const { path } = addGalleryPhoto(phone, 'beach.jpg');
  await waitForText('No hidden photos');

  phone.photoPicker.queueSelection(path);
  await pressButton('Add photos');
  await waitForText('1 photo is in the vault');
  await pressButton('Delete original');

  expect(await waitForText('1 original is gone from your gallery')).toBeOnTheScreen();
  expect(await waitForLabel('beach.jpg')).toBeOnTheScreen();
  expect(phone.mediaStore.listPhotos()).toEqual([]);
  expect(phone.fileSystem.hasPath(path)).toBe(false);
});
