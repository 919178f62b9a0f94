import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ preview }) => {
  await preview.openPreview();
  await preview.app.getByRole('tab', { name: 'Privacy' }).click();
});

test('resolves a finding after the change in Android’s settings', async ({ preview }) => {
  const { app } = preview;
  await app.getByRole('button', { name: 'Review: Trail Log' }).click();
  await app.getByRole('button', { name: 'Open settings' }).click();
  await preview.answerSystemDialog('Make the change');

  await expect(app.getByRole('dialog').getByText('The cause is gone.')).toBeVisible();
});

test('restores a dismissed finding', async ({ preview: { app } }) => {
  await app.getByRole('button', { name: 'Review: Trail Log' }).click();
  await app.getByRole('button', { name: 'Dismiss' }).click();
  await app.getByRole('button', { name: /See all \d+ findings/ }).click();
  await app.getByRole('radio', { name: 'Dismissed 1' }).click();
  await app.getByRole('button', { name: 'Restore: Trail Log' }).click();
  await app.getByRole('radio', { name: 'To review' }).click();

  await expect(app.getByRole('button', { name: 'Review: Trail Log' })).toBeVisible();
});

test('finds an app and explains its score', async ({ preview: { app } }) => {
  await app.getByRole('button', { name: /See all \d+ apps/ }).click();
  await app.getByRole('textbox', { name: 'Search apps' }).fill('harbor');
  await app.getByRole('button', { name: 'Harbor Bank' }).click();

  await expect(app.getByRole('dialog')).toContainText(/30 of 100.*Camera \+15.*Contacts \+15/);
});
