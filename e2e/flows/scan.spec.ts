import { buildEicarText } from '../../dev/fakes/content';
import { expect, test } from '../support/previewTest';

test.beforeEach(({ preview }) => preview.openPreview());

test('finds and deletes the EICAR file', async ({ preview: { app } }) => {
  await app.getByRole('button', { name: 'Scan now' }).click();
  await app.getByRole('button', { name: 'Delete file: eicar.com' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Delete file' }).click();

  await expect(app.getByText('eicar.com was removed')).toBeVisible();
});

test('hashes a real file that is dropped into Downloads', async ({ preview: { app, panel } }) => {
  const file = {
    name: 'saved #1.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(`${buildEicarText()}\r\n`),
  };
  await panel.getByLabel('Drop a real file into Downloads').setInputFiles(file);

  await app.getByRole('button', { name: 'Scan now' }).click();

  await expect(app.getByText('Download/saved #1.txt')).toBeVisible();
});

test('uninstalls stalkerware from its details, after the safety warning', async ({ preview }) => {
  const { app } = preview;
  await app.getByRole('button', { name: 'Scan now' }).click();
  await app.getByRole('button', { name: 'Details: Sync Helper' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Uninstall' }).click();
  await app.getByRole('button', { name: 'Uninstall now' }).click();
  await preview.answerSystemDialog('OK');

  await expect(app.getByText('Sync Helper was removed')).toBeVisible();
});

test('Back closes a sheet first, then leaves the screen', async ({ preview: { app, panel } }) => {
  await app.getByRole('button', { name: 'Scan now' }).click();
  await app.getByRole('button', { name: 'Details: eicar.com' }).click();
  await expect(app.getByRole('dialog')).toBeVisible();

  await panel.getByRole('button', { name: 'Press Back' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(app.getByRole('heading', { name: 'Scan results' })).toBeVisible();

  await panel.getByRole('button', { name: 'Press Back' }).click();
  await expect(app.getByText('Issues found')).toBeVisible();
});
