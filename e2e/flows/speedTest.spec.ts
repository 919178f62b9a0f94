import { expect, test } from '../support/previewTest';
import { runSpeedTest } from '../support/runSpeedTest';

test.beforeEach(({ preview }) => preview.openPreview());

test('shows a finished test on the Performance tab', async ({ preview }) => {
  const { app } = preview;
  await runSpeedTest(preview);
  await expect(app.getByText('Very fast')).toBeVisible();

  await app.getByRole('tab', { name: 'Performance' }).click();

  await expect(app.getByRole('button', { name: /^Speed test\s*Wi-Fi/ })).toBeVisible();
});

test('downloads from dev/server until the user cancels', async ({ preview }) => {
  const { app, panel } = preview;
  await panel.getByLabel('Move real bytes through dev/server').check();
  await preview.openRoute('SpeedTest');
  const download = preview.page.waitForResponse(/\/v1\/speed\/download/);
  await app.getByRole('button', { name: 'Start test' }).click();
  expect((await download).status()).toBe(200);

  await app.getByRole('button', { name: 'Cancel' }).click();

  await expect(app.getByRole('button', { name: 'Start test' })).toBeVisible();
  await expect(app.getByText('No tests yet')).toBeVisible();
});
