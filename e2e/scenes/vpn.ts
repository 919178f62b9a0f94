import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function openConnected(preview: PreviewDriver) {
  await preview.runInPage(async ({ phone, services }) => {
    await services.vpnRegions.selectRegion('de-fra');
    await services.vpn.connect('us-nyc');
    phone.clock.advanceTime(4_320_000);
    await services.vpn.connect('de-fra');
    phone.clock.advanceTime(1_448_000);
  });
  await preview.openRoute('Vpn');
}

async function pressConnect(preview: PreviewDriver) {
  await preview.openRoute('Vpn');
  await preview.app.getByRole('switch', { name: 'VPN' }).click();
}

export const SCENES: Scene[] = [
  { name: 'disconnected', setUp: preview => preview.openRoute('Vpn') },
  {
    name: 'connecting',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.vpnTunnel.setMode('drop'));
      await pressConnect(preview);
    },
  },
  { name: 'connected', setUp: openConnected },
  {
    name: 'error',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.vpnApi.setMode('refuse'));
      await pressConnect(preview);
    },
  },
  {
    name: 'revoked',
    async setUp(preview) {
      await openConnected(preview);
      await preview.runInPage(({ phone }) => phone.permissionGateway.setGranted('vpn', false));
    },
  },
  {
    name: 'regions',
    async setUp(preview) {
      await openConnected(preview);
      await preview.pressButton('vpn.region.title');
    },
  },
  {
    name: 'regions-offline',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('none'));
      await preview.openRoute('Vpn');
      await preview.pressButton('vpn.region.title');
    },
  },
  {
    name: 'history',
    async setUp(preview) {
      await openConnected(preview);
      await preview.runInPage(({ phone, services }) => {
        phone.vpnApi.setMode('refuse');
        return services.vpn.connect('gb-lon');
      });
      await preview.openRoute('VpnHistory');
    },
  },
  { name: 'history-empty', setUp: preview => preview.openRoute('VpnHistory') },
];
