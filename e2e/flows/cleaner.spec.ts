import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ preview }) => {
  await preview.openPreview();
  await preview.app.getByRole('tab', { name: 'Performance' }).click();
});

test('cleans from the Home card, then clears other apps’ cache', async ({ preview }) => {
  const { app } = preview;
  await app.getByText(/GB to clean/).waitFor();
  await app.getByRole('tab', { name: 'Home' }).click();
  await app.getByRole('button', { name: /^Clean: .* of junk$/ }).click();
  await app.getByRole('button', { name: /^Clean [\d.]+\sGB$/ }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getByText(/GB freed$/)).toBeVisible();

  await app.getByRole('button', { name: 'Clear: Other apps’ cache' }).click();
  await preview.answerSystemDialog('Clear');

  await expect(app.getByText(/^Free space grew by 820\sMB$/)).toBeVisible();
});

test('deletes one ticked large file and keeps the others', async ({ preview: { app } }) => {
  await app.getByRole('button', { name: 'Free up space' }).click();
  await app.getByRole('button', { name: /^Large files/ }).click();
  await app.getByRole('checkbox', { name: /linux-live-amd64\.iso/ }).click();
  await app.getByRole('button', { name: /^Done/ }).click();
  await app.getByRole('button', { name: /^Clean [\d.]+\sGB$/ }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.getByRole('button', { name: 'Done' }).click();

  await app.getByRole('button', { name: /^Large files/ }).click();

  await expect(app.getByText('offline-maps-iberia.zip')).toBeVisible();
  await expect(app.getByText('linux-live-amd64.iso')).toBeHidden();
});
