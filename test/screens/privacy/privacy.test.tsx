import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import type { TestAppOptions } from '../../support/createTestApp';
import { installAppWithAccess, TRAIL_LOG } from '../../support/privacyFixtures';
import { openTab, pressButton, pressControl, renderApp, runInApp } from '../../support/renderApp';

async function openPrivacy(options?: TestAppOptions) {
  const app = await renderApp(options);
  await openTab('Privacy');
  return app;
}

describe('Permissions', () => {
  async function openPermissions() {
    const app = await openPrivacy({
      preparePhone(phone) {
        installAppWithAccess(phone, {
          granted: ['ACCESS_FINE_LOCATION'],
          denied: ['RECORD_AUDIO', 'CAMERA'],
          disabledServices: ['accessibility', 'deviceAdmin'],
        });
        installAppWithAccess(phone, {}, { packageName: 'com.example.notes', label: 'Notes' });
        installAppWithAccess(
          phone,
          {},
          { packageName: 'com.example.clock', label: 'Clock', isSystem: true },
        );
      },
    });
    await pressButton('See all 2 apps');
    return app;
  }

  const listShownApps = () =>
    screen.queryAllByText(/^(Trail Log|Notes|Clock)$/).map(text => text.props.children);

  it('lists installed apps by risk, without system apps', async () => {
    await openPermissions();

    expect(listShownApps()).toEqual(['Trail Log', 'Notes']);
  });

  it('shows system apps behind the filter', async () => {
    await openPermissions();

    await pressButton('Apps to show');
    await pressControl('radio', 'System apps');

    expect(listShownApps()).toEqual(['Clock']);
  });

  it('filters by risk level', async () => {
    await openPermissions();

    await pressControl('radio', 'Low');

    expect(listShownApps()).toEqual(['Notes']);
  });

  it('searches by name', async () => {
    await openPermissions();

    await runInApp(() => fireEvent.changeText(screen.getByLabelText('Search apps'), 'trail'));

    expect(listShownApps()).toEqual(['Trail Log']);
  });

  it('shows how a capped score adds up', async () => {
    await openPermissions();

    await pressButton(/Trail Log/);

    expect(screen.getByText('Device admin +30')).toBeOnTheScreen();
    expect(screen.getByText('That adds up to 115. The score stops at 100.')).toBeOnTheScreen();
  });

  it('opens the system settings of the app', async () => {
    const { phone } = await openPermissions();
    await pressButton(/Trail Log/);

    await pressButton('Open app settings');

    expect(phone.systemSettings.getOpenedScreens()).toEqual([
      { name: 'appDetails', packageName: TRAIL_LOG.packageName },
    ]);
  });

  it('updates the grants on the way back from the system settings', async () => {
    const { phone } = await openPermissions();
    await pressButton(/Trail Log/);
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
    phone.dialogs.queueChoice('Make the change');

    await pressButton('Open app settings');

    expect(screen.getAllByText('Not allowed')).toHaveLength(5);
  });
});

describe('Privacy advisor', () => {
  const enableUsbDebugging = (phone: FakePhone) =>
    phone.privacyGateway.updateDeviceSecurity({ hasUsbDebugging: true });

  it('says that all is well once the only finding is fixed through its action', async () => {
    const { phone } = await openPrivacy({
      preparePhone: phone => phone.deviceCredential.setCredentialSet(false),
    });
    phone.dialogs.queueChoice('Make the change');

    await pressButton('Set up: No screen lock');

    expect(screen.getByText('No privacy issues found')).toBeOnTheScreen();
  });

  it('says "Needs permission", and not that all is well, without usage access', async () => {
    await openPrivacy({ deniedPermissions: ['usageAccess'] });

    expect(await screen.findByText('Partly checked')).toBeOnTheScreen();
    expect(screen.getByText('Needs permission')).toBeOnTheScreen();
  });

  it('retries the checks that failed', async () => {
    const { phone } = await openPrivacy({
      preparePhone: phone => phone.usageGateway.setFailing(true),
    });
    await screen.findByText('1 check couldn’t run');
    phone.usageGateway.setFailing(false);

    await pressButton('Try again');

    expect(screen.getByText('No privacy issues found')).toBeOnTheScreen();
  });

  it('says that a dismissed finding still applies', async () => {
    await openPrivacy({ preparePhone: enableUsbDebugging });
    await pressButton('Review: USB debugging is on');

    await pressButton('Dismiss');

    expect(screen.getByText('1 finding that you dismissed still applies.')).toBeOnTheScreen();
  });

  it('brings a dismissed finding back with Undo', async () => {
    await openPrivacy({ preparePhone: enableUsbDebugging });
    await pressButton('Review: USB debugging is on');
    await pressButton('Dismiss');

    await pressButton('Undo');

    expect(screen.getByText('USB debugging is on')).toBeOnTheScreen();
  });
});
