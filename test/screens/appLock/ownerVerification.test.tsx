import { render } from '@testing-library/react-native';
import { OwnerVerification } from '../../../src/components/appLock/OwnerVerification';
import { AppProviders } from '../../../src/components/root/AppProviders';
import { createLockedPhone, PIN, WRONG_PIN } from '../../support/appLockFixtures';
import { enterPin } from '../../support/appLockUi';
import { createTestApp, type TestApp } from '../../support/createTestApp';
import { runInApp, TEST_NATIVE_VIEWS } from '../../support/renderApp';

async function mountVerification({ phone }: TestApp) {
  const onVerified = jest.fn();
  render(
    <AppProviders getServices={phone.appProcess.getServices} nativeViews={TEST_NATIVE_VIEWS}>
      <OwnerVerification title="Wipe the vault" onVerified={onVerified} onCancel={jest.fn()} />
    </AppProviders>,
  );
  await runInApp();
  return onVerified;
}

it.each([
  { pin: PIN, expectedCount: 1 },
  { pin: WRONG_PIN, expectedCount: 0 },
])('calls onVerified $expectedCount times for the PIN $pin', async ({ pin, expectedCount }) => {
  const onVerified = await mountVerification(await createLockedPhone());

  await enterPin(pin);

  expect(onVerified).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  { choice: 'Enter the screen lock', expectedCount: 1 },
  { choice: 'Cancel', expectedCount: 0 },
])(
  'calls onVerified $expectedCount times for "$choice" with no secret',
  async ({ choice, expectedCount }) => {
    const app = await createTestApp();
    app.phone.dialogs.queueChoice(choice);

    expect(await mountVerification(app)).toHaveBeenCalledTimes(expectedCount);
  },
);

it('verifies at once on a phone with no secret and no screen lock', async () => {
  const app = await createTestApp();
  app.phone.deviceCredential.setCredentialSet(false);

  expect(await mountVerification(app)).toHaveBeenCalledTimes(1);
});

it('does not treat an unreadable secret as no secret', async () => {
  const app = await createLockedPhone();
  app.phone.deviceCredential.setCredentialSet(false);
  app.phone.secretStore.loseKeystoreKey();
  await app.restartApp();

  expect(await mountVerification(app)).not.toHaveBeenCalled();
});
