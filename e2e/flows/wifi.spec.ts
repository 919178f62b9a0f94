import { expect, test } from '../support/previewTest';

test.beforeEach(({ preview }) => preview.openPreview());

test('goes from the card of an open network to the VPN', async ({ preview: { app, panel } }) => {
  await panel.getByLabel('Join network').selectOption('Cafe Guest');
  await panel.getByRole('button', { name: 'Sign in to the portal' }).click();

  await app.getByRole('button', { name: 'View: Unsafe Wi-Fi' }).click();
  await app.getByRole('button', { name: 'Turn on VPN' }).click();

  await expect(app.getByText('Connected', { exact: true })).toBeVisible();
});

test('warns about a common password', async ({ preview: { app } }) => {
  await app.getByRole('button', { name: 'Maple Street is safe' }).click();
  await app.getByRole('button', { name: 'Check password' }).click();

  await app.getByLabel('Password of Maple Street').fill('QWERTYuiop');
  await app.getByLabel('Password of Maple Street').press('Enter');
  await app.getByRole('button', { name: 'Done' }).click();

  await expect(app.getByText('Weak: easy to guess')).toBeVisible();
});
