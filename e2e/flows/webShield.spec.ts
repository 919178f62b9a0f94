import { expect, test, type PreviewDriver } from '../support/previewTest';

const getWarning = ({ app }: PreviewDriver) =>
  app.getByRole('alert', { name: 'Dangerous site blocked' });

const getUrlBar = ({ app }: PreviewDriver) => app.getByRole('textbox', { name: 'URL bar' });

async function typeAddress(preview: PreviewDriver, address: string) {
  await preview.panel.getByRole('button', { name: 'Open the browser' }).click();
  await getUrlBar(preview).fill(address);
  await getUrlBar(preview).press('Enter');
}

test.beforeEach(({ preview }) => preview.openPreview());

test('a listed site is blocked, and Go back returns to the previous page', async ({ preview }) => {
  await typeAddress(preview, 'daily-news.example');
  await typeAddress(preview, 'HARBOR-BANK.login.example/verify');
  await expect(preview.app.frameLocator('iframe').locator('body')).toContainText(
    'harbor-bank.login.example',
  );

  await preview.app.getByRole('button', { name: 'Go back' }).click();

  await expect(getWarning(preview)).toBeHidden();
  await expect(getUrlBar(preview)).toHaveValue('daily-news.example');
});

test('Proceed anyway opens a page that the server reported', async ({ preview }) => {
  await typeAddress(preview, 'pages.example/parcel-fee');
  await expect(getWarning(preview)).toBeVisible();

  await preview.app.getByRole('button', { name: 'Proceed anyway' }).click();

  await expect(getWarning(preview)).toBeHidden();
  await expect(getUrlBar(preview)).toHaveValue('pages.example/parcel-fee');
});

test('a server that answers after 3 s allows the page', async ({ page, preview }) => {
  await page.clock.install();
  await preview.panel.getByLabel('URL lookups').selectOption('delay');
  await typeAddress(preview, 'pages.example/parcel-fee');
  await page.waitForFunction(
    () => window.preview.phone.urlReputationService.getRequestedUrls().length === 1,
  );

  await page.clock.runFor(4000);

  await expect(getWarning(preview)).toBeHidden();
  await expect(getUrlBar(preview)).toHaveValue('pages.example/parcel-fee');
});

test('a pasted message gets a result for each link', async ({ preview: { app } }) => {
  await app.getByRole('tab', { name: 'Protection' }).click();
  await app.getByRole('button', { name: 'Check a link' }).click();
  await app.getByRole('button', { name: 'Paste' }).click();

  await app.getByRole('button', { name: 'Check links' }).click();

  await expect(app.getByText('1 dangerous link')).toBeVisible();
  await expect(app.getByText('No known threat')).toBeVisible();
});
