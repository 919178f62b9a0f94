import { screen } from '@testing-library/react-native';
import { FAKE_NETWORKS } from '../../dev/fakes/wifi/fakeNetworks';
import { openTab, pressButton, renderApp, runInApp } from '../support/renderApp';

it('calls an open network unsafe and fails its encryption', async () => {
  const { phone, services } = await renderApp({ settings: { autoWifiScan: false } });
  await runInApp(() => phone.wifiGateway.joinNetwork(FAKE_NETWORKS.openWithPortal));

  await openTab('Protection');
  await pressButton(/^Wi-Fi scan/);

  expect(await screen.findByText('Unsafe')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Encryption/ })).toHaveTextContent(/Fail/);
  expect((await services.wifi.listRecentScans())[0]).toMatchObject({
    ssid: 'Cafe Guest',
    encryption: 'open',
    verdict: 'unsafe',
  });
});
