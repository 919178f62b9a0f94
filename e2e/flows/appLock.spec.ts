import {
  dragThroughDots,
  enterPin,
  PIN,
  restartQuillon,
  setUpAppLock,
  setUpWithFingerprint,
} from '../support/appLockSteps';
import { expect, test, type PreviewDriver } from '../support/previewTest';

async function openFromLauncher({ app, panel }: PreviewDriver, label: string) {
  await panel.getByRole('button', { name: 'Press Home' }).click();
  await app
    .getByRole('navigation', { name: 'Launcher' })
    .getByRole('button', { name: label })
    .click();
}

async function drawPattern(preview: PreviewDriver, pattern: string) {
  await dragThroughDots(preview, pattern);
  await preview.page.mouse.up();
}

test('sets a pattern with the mouse, locks an app and opens it', async ({ preview }) => {
  const { app } = preview;
  await preview.openPreview();
  await preview.openRoute('AppLock');

  await app.getByRole('radio', { name: 'Pattern' }).click();
  await preview.pressButton('appLock.pattern.choose');
  await drawPattern(preview, '14789');
  await preview.waitForText('appLock.pattern.repeat');
  await drawPattern(preview, '14789');
  await app.getByRole('textbox').fill('Notes');
  await app.getByRole('switch', { name: 'Notes' }).click();
  await openFromLauncher(preview, 'Notes');
  await expect(app.getByText('Notes is locked')).toBeVisible();
  await drawPattern(preview, '179');

  await expect(app.getByRole('heading', { name: 'Notes', exact: true })).toBeVisible();
});

test('asks for the PIN on return to Quillon, and keeps the search', async ({ preview }) => {
  const { app } = preview;
  await preview.openPreview();
  await setUpAppLock(preview);
  await preview.openRoute('AppLock');
  await app.getByRole('textbox').fill('Bank');

  await openFromLauncher(preview, 'Quillon');
  await expect(app.getByRole('textbox')).toBeHidden();
  await enterPin(preview, PIN);

  await expect(app.getByRole('textbox')).toHaveValue('Bank');
});

test('goes from the lock over a split screen to the launcher on Back', async ({ preview }) => {
  const { app, panel } = preview;
  await preview.openPreview();
  await setUpAppLock(preview);

  await panel.getByRole('button', { name: 'Split screen' }).click();
  await expect(app.getByText('Gallery is locked')).toBeVisible();
  await panel.getByRole('button', { name: 'Press Back' }).click();

  await expect(app.getByRole('navigation', { name: 'Launcher' })).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`fits every control of the lock screen into ${viewport.width} x ${viewport.height}`, async ({
    preview,
  }) => {
    await preview.page.setViewportSize(viewport);
    await preview.openPreview({ frame: 'off', language: 'de-DE' });
    await setUpWithFingerprint(preview);

    await restartQuillon(preview);
    await preview.waitForText('appLock.useFingerprint');

    for (const button of await preview.app.getByRole('button').all())
      await expect(button).toBeInViewport({ ratio: 1 });
  });
}
