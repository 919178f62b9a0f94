import type { Locator } from '@playwright/test';
import { expect, test } from '../support/previewTest';
import { waitForLayout } from '../support/scenes';

/** Playwright can scroll and click within one frame, before the browser reports the scroll. */
async function scrollAndClick(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  await waitForLayout(locator.page());
  await locator.click();
}

test.use({ viewport: { width: 390, height: 568 } });

test.beforeEach(({ preview }) => preview.openPreview({ frame: 'off' }));

test('Back returns to the scroll offset of a tab', async ({ preview: { app } }) => {
  await app.getByRole('tab', { name: 'Protection' }).click();
  await scrollAndClick(app.getByRole('button', { name: 'Blocked sites' }));

  await app.getByRole('button', { name: 'Back' }).click();

  await expect(app.getByRole('button', { name: 'Blocked sites' })).toBeInViewport();
});

test('Back returns to the scroll offset of a virtualized list', async ({ preview: { app } }) => {
  const lastDetailsButton = app.getByRole('button', { name: 'Details: Bright Torch' });
  await app.getByRole('button', { name: 'Scan now' }).click();
  await scrollAndClick(lastDetailsButton);
  await app.getByRole('button', { name: 'Learn more' }).click();

  await app.getByRole('button', { name: 'Back' }).click();

  await expect(lastDetailsButton).toBeInViewport();
});

test('a screen that is opened again starts at its top', async ({ page, preview: { app } }) => {
  await app.getByRole('button', { name: 'Settings' }).click();
  await scrollAndClick(app.getByRole('button', { name: 'About' }));
  await app.getByRole('tab', { name: 'Home' }).click();

  await app.getByRole('button', { name: 'Settings' }).click();
  await waitForLayout(page);

  await expect(app.getByRole('button', { name: 'Language' })).toBeInViewport();
});

test('a rotation keeps the sheet of a hero screen open', async ({ page, preview }) => {
  await preview.openRoute('Vpn');
  await preview.pressButton('vpn.region.title');

  await page.setViewportSize({ width: 844, height: 390 });
  await waitForLayout(page);

  await expect(preview.app.getByRole('dialog', { name: 'Server region' })).toBeVisible();
});
