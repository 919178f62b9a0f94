import { screen } from '@testing-library/react-native';
import { createLockedPhone, GALLERY, PIN } from '../support/appLockFixtures';
import { enterPin } from '../support/appLockUi';
import { runInApp } from '../support/renderApp';
import { mountOverlay } from '../support/renderOverlay';

it('shows the lock overlay over a locked gallery, and opens the gallery for the correct PIN', async () => {
  const { phone, showApps } = await createLockedPhone();
  await mountOverlay({ phone });

  await runInApp(() => showApps(GALLERY));
  expect(await screen.findByText('Gallery is locked')).toBeVisible();
  await enterPin(PIN);

  expect(phone.overlayGateway.isOverlayVisible()).toBe(false);
  expect(phone.appLockGateway.isCoverVisible()).toBe(false);
  expect(phone.display.getState().visiblePackageNames).toEqual([GALLERY]);
});
