import { expect, test } from '../support/previewTest';

test.beforeEach(async ({ preview }) => {
  await preview.openPreview();
  await preview.app.getByRole('button', { name: 'VPN Disconnected' }).click();
});

test('connects to a picked region and stores the session', async ({ preview: { app } }) => {
  await app.getByRole('button', { name: 'Server region' }).click();
  await app.getByRole('radio', { name: 'Singapore' }).click();
  await app.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(app.getByText('Your traffic is encrypted up to Singapore')).toBeVisible();

  await app.getByRole('button', { name: 'Disconnect' }).click();
  await app.getByRole('button', { name: 'Recent connections' }).click();

  await expect(app.getByText('Singapore')).toBeVisible();
});

test('is disconnected after the process was killed', async ({ preview: { app, panel } }) => {
  await app.getByRole('switch', { name: 'VPN' }).click();
  await expect(app.getByText('Connected', { exact: true })).toBeVisible();

  await panel.getByRole('button', { name: 'Kill the app' }).click();
  await app.getByRole('button', { name: 'VPN Disconnected', exact: true }).click();

  await expect(app.getByText('Connect again to turn the VPN back on')).toBeVisible();
});
