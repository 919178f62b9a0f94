import { expect, test } from '../support/previewTest';

test.beforeEach(({ preview }) => preview.openPreview());

test('opens a download’s threat from its notification after a reboot', async ({ preview }) => {
  const { app, panel } = preview;
  await panel.getByRole('button', { name: 'Reboot' }).click();
  await panel.getByRole('button', { name: 'Download the EICAR file' }).click();

  await panel.getByRole('button', { name: '1 threat found' }).click();

  await expect(app.getByRole('dialog')).toContainText('eicar (1).com');
});

test('scans an attachment that another app shares', async ({ preview: { app, panel } }) => {
  await panel.getByRole('button', { name: 'Share a flagged attachment' }).click();

  await expect(app.getByText('invoice.com')).toBeVisible();
});

test('runs the weekly scan when the clock advances', async ({ preview: { app, panel } }) => {
  await app.getByRole('tab', { name: 'Protection' }).click();
  await app.getByRole('button', { name: 'Scan history' }).click();

  await panel.getByRole('button', { name: 'Advance 1 week' }).click();

  await expect(app.getByText('Scheduled scan')).toBeVisible();
  await expect(panel.getByRole('button', { name: /\d+ threats found/ })).toBeVisible();
});
