import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_NETWORKS, type FakeNetwork } from '../../../dev/fakes/wifi/fakeNetworks';
import type { TestAppOptions } from '../../support/createTestApp';
import { pressButton, pressControl, renderApp, runInApp } from '../../support/renderApp';

const startOn = (network: FakeNetwork): TestAppOptions => ({
  preparePhone: phone => phone.wifiGateway.joinNetwork(network),
});

async function openWifiScan(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressButton(/^Wi-Fi/);
  return app;
}

it.each(['cellular', 'none'] as const)('asks to connect to Wi-Fi on connection %s', async type => {
  await openWifiScan({ preparePhone: phone => phone.connectivity.setConnectionType(type) });

  expect(screen.getByText('Connect to Wi-Fi to scan')).toBeOnTheScreen();
});

it('scans a network that is joined while the screen is open, with auto-scan off', async () => {
  const { phone } = await openWifiScan();
  await pressControl('switch', /^Scan new networks/);

  await runInApp(() => phone.wifiGateway.joinNetwork(FAKE_NETWORKS.wep));

  expect(screen.getByText('WEP: easily broken')).toBeOnTheScreen();
});

it('reads "Partly checked" when a check could not run', async () => {
  const { phone } = await openWifiScan();
  phone.portalProbe.setMode('refuse');

  await pressButton('Scan again');

  expect(screen.getByText('Partly checked')).toBeOnTheScreen();
  const portalRow = screen.getByRole('button', { name: /^Captive portal/ });
  expect(portalRow).toHaveTextContent(/Couldn’t checkWarn/);
});

it('explains a failed check and says what to do', async () => {
  await openWifiScan(startOn(FAKE_NETWORKS.flaggedDns));

  await pressButton(/^Gateway/);

  expect(screen.getByText(/203\.0\.113\.66, which is a known threat/)).toBeOnTheScreen();
  expect(screen.getByText(/^Leave this network/)).toBeOnTheScreen();
});

it('shows the rating of a typed password in the scan', async () => {
  await openWifiScan();
  await pressButton(/Check password/);
  fireEvent.changeText(screen.getByLabelText('Password of Maple Street'), 'Password123');

  await pressButton('Check password');
  await pressButton('Done');

  expect(screen.getByText('Weak: easy to guess')).toBeOnTheScreen();
  expect(screen.getByText('Take care')).toBeOnTheScreen();
});

it('offers no password check on an enterprise network', async () => {
  await openWifiScan(startOn(FAKE_NETWORKS.enterprise));

  expect(screen.getByText('No shared password')).toBeOnTheScreen();
  expect(screen.queryByText('Check password')).toBeNull();
});

it('names the network once location is allowed', async () => {
  await openWifiScan({ deniedPermissions: ['location', 'backgroundLocation'] });

  await pressButton('Allow: Needs permission');

  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
});

it('names the network once location services are turned on', async () => {
  const { phone } = await openWifiScan({
    preparePhone: ({ wifiGateway }) => wifiGateway.setLocationEnabled(false),
  });
  phone.dialogs.queueChoice('Make the change');

  await pressButton('Turn on: Location is off');

  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
});

it('offers background location for auto-scan', async () => {
  await openWifiScan({ deniedPermissions: ['backgroundLocation'] });

  expect(screen.getByRole('button', { name: 'Allow: Location all the time' })).toBeOnTheScreen();
});

it('connects the VPN from an unsafe result', async () => {
  await openWifiScan(startOn(FAKE_NETWORKS.wep));

  await pressButton('Turn on VPN');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('shows the checks of an earlier network', async () => {
  const { phone } = await openWifiScan(startOn(FAKE_NETWORKS.wep));
  await runInApp(() => phone.wifiGateway.joinNetwork(FAKE_NETWORKS.home));

  await pressButton(/^Recent networks/);
  await pressButton(/^Old Router/);

  expect(screen.getByText('WEP: easily broken')).toBeOnTheScreen();
});

it('shows the Home card only while the phone is on that network', async () => {
  const { phone } = await renderApp(startOn(FAKE_NETWORKS.openWithPortal));
  expect(screen.getByText('Cafe Guest has no encryption')).toBeOnTheScreen();

  await runInApp(() => phone.connectivity.setConnectionType('cellular'));

  expect(screen.queryByText('Unsafe Wi-Fi')).toBeNull();
});
