import { expect, test } from '../support/previewTest';

test.beforeEach(({ preview }) => preview.openPreview());

test('an update finds a file that the last scan passed', async ({ preview: { app, panel } }) => {
  await panel.getByRole('button', { name: 'Download a file that only the update lists' }).click();
  await app.getByRole('button', { name: 'Scan now' }).click();
  await expect(app.getByRole('heading', { name: 'Scan results' })).toBeVisible();
  await panel.getByRole('button', { name: 'Publish a small update' }).click();

  await app.getByRole('tab', { name: 'Protection' }).click();
  await app.getByRole('button', { name: 'Threat definitions' }).click();
  await app.getByRole('button', { name: 'Check for updates' }).click();

  await expect(app.getByText('Up to date')).toBeVisible();
  await expect(panel.getByText('invoice.pdf').first()).toBeVisible();
});

test('an update with a bad signature is refused', async ({ preview: { app, panel } }) => {
  await panel.getByRole('button', { name: 'Publish a small update' }).click();
  await panel.getByLabel('Update fault').selectOption('badSignature');

  await app.getByRole('tab', { name: 'Protection' }).click();
  await app.getByRole('button', { name: 'Threat definitions' }).click();
  await app.getByRole('button', { name: 'Check for updates' }).click();

  await expect(app.getByText(/signature.*still in use/)).toBeVisible();
});
