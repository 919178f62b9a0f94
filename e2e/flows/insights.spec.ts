import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ preview }) => {
  await preview.openPreview();
  await preview.app.getByRole('tab', { name: 'Insights' }).click();
});

test('sets a goal and exceeds it', async ({ preview: { app, panel } }) => {
  await app.getByRole('button', { name: 'Add a goal' }).click();
  await app.getByRole('button', { name: 'Clips' }).click();
  await app.getByRole('radio', { name: '5 min', exact: true }).click();
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('5 min a day')).toBeVisible();

  // A session that crosses midnight can leave today under the limit, so it may take two.
  await expect(async () => {
    await panel.getByRole('button', { name: 'Use Clips for 30 minutes' }).click();
    await expect(app.getByText('Over today’s 5 min goal')).toBeVisible();
  }).toPass();
});

test('keeps the selected day on the way back from an app’s page', async ({ preview: { app } }) => {
  await app.getByRole('radio', { name: 'Yesterday' }).click();
  await app.getByRole('button', { name: 'Clips' }).first().click();
  await app.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(app.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
});
