import { expect, test } from '../support/previewTest';
import { openUnlockedVault, PASSWORD } from '../support/vault';

test.beforeEach(({ preview }) => preview.openPreview());

test('sets up the vault and takes a photo out of the gallery', async ({ preview }) => {
  const { app } = preview;
  await app.getByRole('button', { name: 'Vault' }).click();
  await app.getByLabel('Vault password').fill(PASSWORD);
  await app.getByLabel('Repeat password').fill(PASSWORD);
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('button', { name: 'I understand, create vault' }).click();

  await app.getByRole('button', { name: 'Add photos' }).click();
  await app.getByRole('checkbox', { name: 'IMG_2041.jpg' }).check();
  await app.getByRole('button', { name: 'Add (1)' }).click();
  await app.getByRole('button', { name: 'Delete original' }).click();
  await expect(app.getByText('1 original is gone from your gallery')).toBeVisible();
  await expect(app.getByRole('button', { name: 'IMG_2041.jpg' })).toBeVisible();

  await preview.runInPage(({ phone }) => phone.display.showApps('com.example.gallery'));
  await expect(app.getByAltText('IMG_2040.jpg')).toBeVisible();
  await expect(app.getByAltText('IMG_2041.jpg')).toBeHidden();
});

test('swipes to the next photo and zooms with a double tap', async ({ preview, page }) => {
  const { app } = preview;
  await openUnlockedVault(preview, 3);
  await app.getByRole('button', { name: 'IMG_2041.jpg' }).click();
  await expect(app.getByText('1 of 3')).toBeVisible();
  const { x, y, width, height } = (await app.boundingBox())!;

  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(app.getByText('2 of 3')).toBeVisible();

  await page.mouse.dblclick(x + width / 2, y + height / 2);
  await expect(app.getByRole('button', { name: 'Zoom out' })).toBeVisible();
});

test('restores a photo after the database and the Keystore key are lost', async ({ preview }) => {
  const { app, panel } = preview;
  await openUnlockedVault(preview, 1);
  await panel.getByRole('button', { name: 'Lose the Keystore key' }).click();
  await panel.getByRole('button', { name: 'Lose the database' }).click();
  await preview.runInPage(({ services }) =>
    services.settings.updateSettings({ onboardingStep: 'done' }),
  );

  await app.getByRole('button', { name: 'Vault' }).click();
  await app.getByLabel('Vault password').fill(PASSWORD);
  await app.getByRole('button', { name: 'Unlock' }).click();
  await app.getByRole('button', { name: 'IMG_2041.jpg' }).click();
  await app.getByRole('button', { name: 'Restore' }).click();
  await app.getByRole('button', { name: 'Restore to gallery' }).click();

  await expect(app.getByText('1 photo is back in your gallery')).toBeVisible();
});
