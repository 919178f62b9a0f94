import { screen } from '@testing-library/react-native';
import { PERMISSION_NAMES } from '../../../dev/fakes/createFakePermissionGateway';
import { DARK_PALETTE } from '../../../src/theme/colors';
import { PERMISSION_KINDS } from '../../../src/types/permissions';
import type { TestAppOptions } from '../../support/createTestApp';
import { pressButton, pressControl, renderApp, runInApp } from '../../support/renderApp';

async function renderSettings(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

it('changes the language at once', async () => {
  await renderSettings();

  await pressButton('Language');
  await pressControl('radio', 'Deutsch');

  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

it('changes the theme at once', async () => {
  await renderSettings();

  await pressButton('Theme');
  await pressControl('radio', 'Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_PALETTE.colors.text });
});

describe('notifications', () => {
  it('toggles one kind and leaves the others', async () => {
    const { services } = await renderSettings({
      settings: { mutedNotificationKinds: ['vpn', 'threats'] },
    });

    await pressControl('switch', 'Wi-Fi warnings');
    await pressControl('switch', 'Threats');

    expect(services.settings.getSettings().mutedNotificationKinds).toEqual(['vpn', 'wifi']);
  });

  it('leads to a channel that is turned off in Android', async () => {
    const { phone } = await renderSettings({
      preparePhone: ({ notificationGateway }) => notificationGateway.setChannelBlocked('vpn', true),
    });

    await pressButton('Turned off in Android settings');

    expect(phone.systemSettings.getOpenedScreens()).toEqual([
      { name: 'notificationChannel', channelId: 'vpn' },
    ]);
  });

  it('shows the toggles once the permission is granted', async () => {
    await renderSettings({ deniedPermissions: ['notifications'] });

    await pressButton('Allow: All notifications');

    expect(screen.getByRole('switch', { name: 'Threats' })).toBeChecked();
  });
});

describe('permissions', () => {
  it.each(PERMISSION_KINDS)('offers %s again after it is revoked', async kind => {
    const { phone, services } = await renderSettings();
    await pressButton('Quillon’s permissions');

    await runInApp(() => {
      phone.permissionGateway.setGranted(kind, false);
      return services.background.handleAppResumed();
    });

    expect(screen.getByLabelText(`Allow: ${PERMISSION_NAMES[kind]}`)).toBeOnTheScreen();
  });

  it('shows the disclosure before it opens the accessibility settings', async () => {
    const { phone } = await renderSettings({ deniedPermissions: ['accessibility'] });
    await pressButton('Quillon’s permissions');

    await pressButton('Allow: Accessibility');

    expect(screen.getByText('Sends web addresses for checking')).toBeOnTheScreen();
    expect(phone.dialogs.getShownDialogs()).toEqual([]);
  });
});

describe('diagnostics', () => {
  async function renderLog() {
    const app = await renderSettings();
    await pressControl('switch', 'Keep a diagnostic log');
    app.services.diagnostics.recordEvent('test.event');
    await pressButton('View the log');
    return app;
  }

  it('shows the log', async () => {
    await renderLog();

    expect(screen.getByText('test.event')).toBeOnTheScreen();
  });

  it('shares the log', async () => {
    const { phone } = await renderLog();

    await pressButton('Share the log');

    expect(phone.shareSheet.getSharedTexts()).toEqual([expect.stringContaining('test.event')]);
  });

  it('erases the log after a confirmation', async () => {
    const { services } = await renderLog();
    await pressButton('Back');

    await pressControl('switch', 'Keep a diagnostic log');
    await pressButton('Turn off and erase');

    expect(await services.diagnosticLog.listEntries()).toEqual([]);
  });
});

describe('About', () => {
  it('shows the version and what leaves the device', async () => {
    await renderSettings();

    await pressButton('About');

    expect(screen.getByText('Version 1.0.0 (1)')).toBeOnTheScreen();
    expect(screen.getByText('Checksums of apps and files')).toBeOnTheScreen();
  });

  it('leads to the licences', async () => {
    await renderSettings();
    await pressButton('About');

    await pressButton('Open-source licences');

    expect(screen.getByText('react-native')).toBeOnTheScreen();
  });
});
