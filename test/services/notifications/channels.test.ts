import { NOTIFICATION_KINDS } from '../../../src/types/notifications';
import { createTestApp } from '../../support/createTestApp';

it('creates a channel for each kind before its first notification', async () => {
  const { phone } = await createTestApp();

  expect(NOTIFICATION_KINDS.map(phone.notificationGateway.getChannelName)).toEqual([
    'Threats',
    'Wi-Fi warnings',
    'VPN',
    'Screen time goals',
    'Scans and cleanups',
  ]);
});

it('renames the channels when the language changes', async () => {
  const { phone } = await createTestApp({ settings: { locale: 'de' } });

  expect(phone.notificationGateway.getChannelName('threats')).toBe('Bedrohungen');
});

it('shows the notification of the service in the in-app language', async () => {
  const { phone } = await createTestApp({ settings: { locale: 'de' } });

  expect(phone.backgroundGateway.getOngoingTitle()).toBe('Quillon läuft im Hintergrund');
});

it('reads blocked channels when the user returns from Android settings', async () => {
  const { phone, services } = await createTestApp();
  phone.notificationGateway.setChannelBlocked('vpn', true);

  await services.background.handleAppResumed();

  expect(services.notificationChannels.getBlockedKinds()).toEqual(['vpn']);
});
