import { getDotPosition } from '../../src/services/appLock/secretRules';
import type { LockOptions, Secret } from '../../src/types/appLock';
import type { PreviewDriver } from './previewTest';

export const PIN = '2580';

/** Sets a secret, and locks Gallery, two other apps, Settings and the installer. */
export function setUpAppLock(
  preview: PreviewDriver,
  secret: Secret = { secretType: 'pin', value: PIN },
  options: Partial<LockOptions> = {},
) {
  return preview.runInPage(
    async ({ phone, services: { lockedApps, lockSecret } }, config) => {
      phone.biometrics.setEnrolled(true);
      await lockSecret.createSecret(config.secret, config.options);
      await lockedApps.lockSystemApps();
      for (const app of await lockedApps.listLockableApps()) {
        if (['Gallery', 'Browser', 'Basket'].includes(app.label))
          await lockedApps.setAppLocked(app, true);
      }
    },
    { secret, options },
  );
}

export async function typeDigits({ app }: PreviewDriver, digits: string) {
  for (const digit of digits) await app.getByRole('button', { name: digit, exact: true }).click();
}

export async function enterPin(preview: PreviewDriver, pin: string) {
  await typeDigits(preview, pin);
  await preview.pressButton('appLock.confirm');
}

/** Drags the mouse through the dots of `pattern`, and keeps its button down. */
export async function dragThroughDots({ app, page }: PreviewDriver, pattern: string) {
  const surface = app.getByTestId('pattern-surface');
  const { x, y, width } = await surface.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  for (const dot of pattern) {
    const center = getDotPosition(dot);
    await page.mouse.move(
      x + ((center.column + 0.5) * width) / 3,
      y + ((center.row + 0.5) * width) / 3,
    );
    if (dot === pattern[0]) await page.mouse.down();
  }
}

export async function setUpWithFingerprint(preview: PreviewDriver) {
  await setUpAppLock(preview, { secretType: 'pin', value: PIN }, { biometricEnabled: true });
  await preview.runInPage(({ phone }) => phone.dialogs.queueChoice('Cancel'));
}

/** Creates a vault first, so that the lock screen offers it. */
export async function restartQuillon(preview: PreviewDriver) {
  await preview.runInPage(({ services }) => services.vault.setUpVault('maple tide 42'));
  await preview.runInPage(({ phone }) => phone.appProcess.killProcess());
  await preview.waitForText('appLock.quillonLocked');
}
