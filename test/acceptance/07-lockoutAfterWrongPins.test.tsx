import { screen } from '@testing-library/react-native';
import { createLockedPhone, GALLERY, WRONG_PIN } from '../support/appLockFixtures';
import { enterPin } from '../support/appLockUi';
import { advanceTime } from '../support/renderApp';
import { mountOverlay } from '../support/renderOverlay';

it('blocks input for 30 s after five wrong PINs', async () => {
  const { phone, showApps } = await createLockedPhone();
  await showApps(GALLERY);
  await mountOverlay({ phone });

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) await enterPin(WRONG_PIN);

  expect(screen.getByText('0:30')).toBeVisible();
  // React renders only when each step ends, and a render schedules the next tick.
  for (let second = 1; second <= 29; second += 1) await advanceTime(1000);
  expect(screen.getByText('0:01')).toBeVisible();
  expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});
