import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  createLockedPhone,
  GALLERY,
  LAUNCHER,
  PIN,
  WRONG_PIN,
} from '../../support/appLockFixtures';
import { enterPin, tapPattern, waitUntilVerified } from '../../support/appLockUi';
import { pressButton, runInApp } from '../../support/renderApp';
import { mountOverlay } from '../../support/renderOverlay';

const PATTERN = { secretType: 'pattern', value: '14789' } as const;

async function openLockedGallery(options?: Parameters<typeof createLockedPhone>[0]) {
  const app = await createLockedPhone(options);
  app.phone.dialogs.queueChoice('Cancel');
  await app.showApps(GALLERY);
  await mountOverlay(app);
  await screen.findByText('Gallery is locked');
  return app;
}

it('shows no placeholder that reveals the length of the PIN', async () => {
  await openLockedGallery();

  expect(screen.getByLabelText('0 digits entered')).toBeEmptyElement();
});

it('waits for the confirm key after the last correct digit', async () => {
  await openLockedGallery();

  for (const digit of PIN) await pressButton(digit);

  expect(screen.getByLabelText('4 digits entered')).toBeVisible();
});

it('says how many tries are left after a wrong PIN', async () => {
  await openLockedGallery();

  await enterPin(WRONG_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
});

it('uses up no attempt for an entry that is too short', async () => {
  const { services } = await openLockedGallery();

  await enterPin('25');

  expect(services.lockSecret.attempts.getStatus().failedAttempts).toBe(0);
});

it('lets the user correct a digit', async () => {
  const { phone } = await openLockedGallery();

  await pressButton('9');
  await pressButton('Delete last digit');
  await enterPin(PIN);

  expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
});

it('discards typed digits when the screen turns off', async () => {
  const { phone } = await openLockedGallery();
  await pressButton('2');

  await runInApp(() => phone.display.setScreenOn(false));
  await runInApp(() => phone.display.setScreenOn(true));

  expect(screen.getByLabelText('0 digits entered')).toBeVisible();
});

it('explains the delay on a full disk', async () => {
  const { phone } = await openLockedGallery();
  phone.fileSystem.setDiskFull(true);

  await enterPin(PIN);

  expect(screen.getByRole('timer')).toHaveTextContent(/Checking in0:30/);
});

it('goes to the launcher on Back', async () => {
  const { phone } = await openLockedGallery();

  await runInApp(phone.backButton.pressBack);

  expect(phone.display.getState().visiblePackageNames).toEqual([LAUNCHER]);
});

it('sets FLAG_SECURE', async () => {
  const { phone } = await openLockedGallery();

  expect(phone.mainActivityGateway.isWindowSecure()).toBe(true);
});

it('offers the fingerprint again after its prompt was cancelled', async () => {
  const { phone } = await openLockedGallery({ biometricEnabled: true });

  await pressButton('Use fingerprint');

  expect(phone.dialogs.getShownDialogs()).toHaveLength(2);
  expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
});

it('offers no fingerprint once none is enrolled', async () => {
  const { phone, showApps } = await createLockedPhone({ biometricEnabled: true });
  phone.biometrics.setEnrolled(false);

  await showApps(GALLERY);
  await mountOverlay({ phone });
  await screen.findByText('Gallery is locked');

  expect(screen.queryByRole('button', { name: 'Use fingerprint' })).toBeNull();
});

it('takes a pattern from TalkBack’s taps', async () => {
  const { phone } = await openLockedGallery({ secret: PATTERN });

  await tapPattern(PATTERN.value);

  expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
});

it('takes a pattern from a drag that reports only its corners', async () => {
  const { phone } = await openLockedGallery({ secret: PATTERN });
  const surface = screen.getByTestId('pattern-surface');
  const cellSize = StyleSheet.flatten(screen.getByLabelText('Row 1, column 1').props.style).width;
  const createTouch = (column: number, row: number) => {
    const [x, y] = [(column - 0.5) * cellSize, (row - 0.5) * cellSize];
    return { nativeEvent: { locationX: x, locationY: y, pageX: x + 40, pageY: y + 300 } };
  };

  fireEvent(surface, 'responderGrant', createTouch(1, 1));
  fireEvent(surface, 'responderMove', createTouch(1, 3));
  fireEvent(surface, 'responderMove', createTouch(3, 3));
  fireEvent(surface, 'responderRelease');
  await waitUntilVerified('Row 1, column 1');

  expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
});
