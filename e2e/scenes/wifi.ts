import { FAKE_NETWORKS, type FakeNetwork } from '../../dev/fakes/wifi/fakeNetworks';
import type { PermissionKind } from '../../src/types/permissions';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

function joinNetwork(preview: PreviewDriver, network: FakeNetwork) {
  return preview.runInPage(({ phone }, joined) => phone.wifiGateway.joinNetwork(joined), network);
}

async function openScan(preview: PreviewDriver, network: FakeNetwork = FAKE_NETWORKS.home) {
  await joinNetwork(preview, network);
  await preview.openRoute('WifiScan');
  await preview.waitForText('wifi.checks.gateway');
}

function denyPermission(preview: PreviewDriver, deniedKind: PermissionKind) {
  return preview.runInPage(({ phone, resumeApp }, kind) => {
    phone.permissionGateway.setGranted(kind, false);
    return resumeApp();
  }, deniedKind);
}

async function openPasswordCheck(preview: PreviewDriver) {
  await openScan(preview);
  await preview.pressButton('wifi.password.check');
  await preview.app.locator('input').fill('password123');
}

async function openRecentNetworks(preview: PreviewDriver) {
  for (const network of Object.values(FAKE_NETWORKS)) await joinNetwork(preview, network);
  await preview.openRoute('RecentNetworks');
}

export const SCENES: Scene[] = [
  { name: 'safe', setUp: preview => openScan(preview) },
  { name: 'warn', setUp: preview => openScan(preview, FAKE_NETWORKS.wpa2WithPortal) },
  { name: 'unsafe', setUp: preview => openScan(preview, FAKE_NETWORKS.openWithPortal) },
  {
    name: 'check-details',
    async setUp(preview) {
      await openScan(preview, FAKE_NETWORKS.flaggedDns);
      await preview.pressButton('wifi.checks.gateway');
    },
  },
  {
    name: 'scanning',
    async setUp(preview) {
      await preview.runInPage(({ phone }, network) => {
        phone.portalProbe.setMode('drop');
        void phone.wifiGateway.joinNetwork(network);
      }, FAKE_NETWORKS.enterprise);
      await preview.openRoute('WifiScan');
    },
  },
  {
    name: 'not-connected',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('cellular'));
      await preview.openRoute('WifiScan');
    },
  },
  {
    name: 'needs-location',
    async setUp(preview) {
      await denyPermission(preview, 'location');
      await openScan(preview);
    },
  },
  {
    name: 'needs-background-location',
    async setUp(preview) {
      await denyPermission(preview, 'backgroundLocation');
      await openScan(preview, FAKE_NETWORKS.enterprise);
    },
  },
  {
    name: 'no-verdict',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => {
        phone.wifiGateway.setAndroid11(true);
        phone.wifiGateway.setLocationEnabled(false);
      });
      await openScan(preview);
    },
  },
  { name: 'password', setUp: openPasswordCheck },
  {
    name: 'password-result',
    async setUp(preview) {
      await openPasswordCheck(preview);
      await preview.pressButton('wifi.password.check');
      await preview.waitForText('common.done');
    },
  },
  { name: 'recent', setUp: openRecentNetworks },
  {
    name: 'recent-details',
    async setUp(preview) {
      await openRecentNetworks(preview);
      await preview.app.getByRole('button', { name: 'City Library' }).click();
    },
  },
  {
    name: 'recent-empty',
    async setUp(preview) {
      await preview.runInPage(({ phone, services }) => {
        phone.connectivity.setConnectionType('cellular');
        return services.wifi.clearRecentScans();
      });
      await preview.openRoute('RecentNetworks');
    },
  },
  { name: 'home-card', setUp: preview => joinNetwork(preview, FAKE_NETWORKS.openWithPortal) },
];
