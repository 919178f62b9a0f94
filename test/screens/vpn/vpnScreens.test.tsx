import { screen } from '@testing-library/react-native';
import type { TestAppOptions } from '../../support/createTestApp';
import {
  advanceTime,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../../support/renderApp';

async function openVpn(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton(/^VPN/);
  return app;
}

it('shows live bytes and duration', async () => {
  await openVpn();

  await pressControl('switch', 'VPN');
  await advanceTime(5000);

  expect(screen.getByText('00:05')).toBeOnTheScreen();
  expect(screen.getByText('635 kB')).toBeOnTheScreen();
});

it('moves a running session to the picked region', async () => {
  await openVpn();
  await pressButton('Connect');

  await pressButton(/Server region/);
  await pressControl('radio', 'Singapore');

  expect(screen.getByText('Your traffic is encrypted up to Singapore')).toBeOnTheScreen();
});

it('loads the regions on a retry', async () => {
  const { phone } = await openVpn({ preparePhone: ({ vpnApi }) => vpnApi.setMode('refuse') });
  await pressButton(/Server region/);
  phone.vpnApi.setMode('answer');

  await pressButton('Try again');

  expect(screen.getByRole('radio', { name: 'Singapore' })).toBeOnTheScreen();
});

it('lists a cancelled attempt in the history', async () => {
  await openVpn({ preparePhone: ({ vpnTunnel }) => vpnTunnel.setMode('drop') });
  await pressButton('Connect');

  await pressButton('Cancel');
  await pressButton(/^Recent connections/);

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('asks for the VPN permission, then connects', async () => {
  await openVpn({ deniedPermissions: ['vpn'] });

  await pressButton('Connect');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('explains a declined permission', async () => {
  const { phone } = await openVpn({ deniedPermissions: ['vpn'] });
  phone.dialogs.queueChoice('Don’t allow');

  await pressButton('Connect');

  expect(screen.getByText(/^Android didn’t allow the VPN/)).toBeOnTheScreen();
});

it('explains a revocation', async () => {
  const { phone } = await openVpn();
  await pressButton('Connect');

  await runInApp(phone.vpnTunnel.revokeTunnel);

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(screen.getByText(/another VPN app starts/)).toBeOnTheScreen();
});

it('shows a running session when the app is reopened', async () => {
  const app = await openVpn();
  await pressButton('Connect');
  screen.unmount();

  await mountApp(app);

  expect(screen.getByRole('button', { name: /^VPN/ })).toHaveTextContent(/Connected/);
});
