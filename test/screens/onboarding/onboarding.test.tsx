import { screen } from '@testing-library/react-native';
import { TAB_NAMES } from '../../../src/navigation/tabs';
import { ONBOARDING_PERMISSIONS, type OnboardingStep } from '../../../src/types/onboarding';
import { mountApp, openTab, pressButton, renderApp, runInApp } from '../../support/renderApp';
import { PACKAGE_NAME } from '../../support/scanFixtures';

const renderStep = (onboardingStep: OnboardingStep) =>
  renderApp({ isFirstLaunch: true, settings: { onboardingStep } });

it('shows three panels before the first request', async () => {
  await renderApp({ isFirstLaunch: true });

  for (const title of ['Stop threats early', 'Keep things private', 'Win back space and time']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton(/Next|Get started/);
  }

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

it('skips the panels but not the requests', async () => {
  await renderApp({ isFirstLaunch: true });

  await pressButton('Skip');

  expect(screen.getByText('Allow notifications')).toBeOnTheScreen();
});

it('makes the five requests in order and leads to Home', async () => {
  const { phone } = await renderStep('notifications');

  for (let index = 0; index < ONBOARDING_PERMISSIONS.length; index += 1)
    await pressButton(/^(Allow|Agree and continue)$/);

  expect(phone.dialogs.getShownDialogs().map(dialog => dialog.title)).toEqual([
    'Notifications',
    'All files access',
    'Usage access',
    'Accessibility',
    'VPN connection',
  ]);
  expect(await screen.findByText('Not scanned')).toBeOnTheScreen();
});

it.each([
  ['security', /checksums of your apps/],
  ['security', /public DNS, gateway and proxy addresses/],
  ['storage', /checksum of each file and app is sent/],
  ['accessibility', /URL bar/],
  ['accessibility', /names of visible apps/],
  ['accessibility', /Addresses you visit go to Quillon’s lookup service/],
] as const)('discloses in the %s step: %s', async (step, expectedText) => {
  await renderStep(step);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('stays on a request that Android denied', async () => {
  const { phone } = await renderStep('storage');
  phone.dialogs.queueChoice('Don’t allow');

  await pressButton('Allow');

  expect(screen.getByText(/Not allowed yet/)).toBeOnTheScreen();
});

it('offers Continue for a permission that is already granted', async () => {
  await renderApp({ settings: { onboardingStep: 'notifications' } });

  await pressButton('Continue');

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

it('resumes at the same step in a new process', async () => {
  const app = await renderStep('notifications');
  await pressButton('Later');
  screen.unmount();

  await app.restartApp();
  await mountApp(app);

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

it('returns to the previous step on Back', async () => {
  const { phone } = await renderStep('storage');

  await runInApp(phone.backButton.pressBack);

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

it('explains restricted settings and opens App info', async () => {
  const { phone } = await renderStep('accessibility');
  phone.permissionGateway.setRestrictions({ isInstalledFromFile: true });
  await pressButton('Agree and continue');

  await pressButton('Open App info');

  expect(phone.systemSettings.getOpenedScreens()).toMatchObject([{ name: 'appDetails' }]);
});

it('explains Advanced Protection', async () => {
  const { phone } = await renderStep('accessibility');
  phone.permissionGateway.setRestrictions({ isAdvancedProtectionOn: true });

  await pressButton('Agree and continue');

  expect(screen.getByText('Advanced Protection is on')).toBeOnTheScreen();
});

it('holds a share until onboarding is done', async () => {
  const { phone, navigationRef } = await renderStep('vpn');
  await runInApp(() => phone.launchIntents.shareText('example.com'));

  await pressButton('Later');

  expect(navigationRef.getCurrentRoute()?.name).toBe('LinkCheck');
});

describe('after every request is declined', () => {
  async function declineRequests() {
    const app = await renderStep('notifications');
    app.phone.appInventory.installApp({ packageName: PACKAGE_NAME });
    for (let index = 0; index < ONBOARDING_PERMISSIONS.length; index += 1)
      await pressButton('Later');
    return app;
  }

  it('shows every tab', async () => {
    await declineRequests();

    for (const tabName of TAB_NAMES) {
      await openTab(tabName);
      expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
      expect(screen.queryByText('Something went wrong')).toBeNull();
    }
  });

  it('scans the apps', async () => {
    const { services } = await declineRequests();

    await pressButton('Scan now');

    expect(await services.scan.listScanRuns()).toMatchObject([
      { status: 'done', appsOnly: true, appsChecked: 1 },
    ]);
  });
});
