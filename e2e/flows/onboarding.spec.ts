import { expect, test } from '../support/previewTest';

test.beforeEach(({ preview }) => preview.openPreview({ onboarding: 'show' }));

test('turns the panels with a swipe', async ({ page, preview: { app } }) => {
  const { x = 0, y = 0 } = (await app.boundingBox()) ?? {};

  await page.mouse.move(x + 300, y + 250);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 250, { steps: 8 });
  await page.mouse.up();

  await expect(app.getByRole('heading', { name: 'Keep things private' })).toBeVisible();
});

test('grants accessibility from Protection after declining every request', async ({ preview }) => {
  const { app } = preview;
  await app.getByRole('button', { name: 'Skip' }).click();
  for (let stepNumber = 1; stepNumber <= 5; stepNumber += 1) {
    await app.getByText(`Step ${stepNumber} of 5`).waitFor();
    await app.getByRole('button', { name: 'Later' }).click();
  }

  await app.getByRole('tab', { name: 'Protection' }).click();
  await app.getByRole('button', { name: 'Allow: Web shield' }).click();
  await app.getByRole('button', { name: 'Agree and continue' }).click();
  await preview.answerSystemDialog('Allow');

  await expect(app.getByRole('switch', { name: 'Web shield' })).toBeChecked();
});
