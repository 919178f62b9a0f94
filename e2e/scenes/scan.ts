import { FAKE_NETWORKS } from '../../dev/fakes/wifi/fakeNetworks';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

async function runFullScan(preview: PreviewDriver) {
  await preview.pressButton('scan.scanNow');
  await preview.waitForText('scan.results.duration');
}

async function startSlowScan(preview: PreviewDriver) {
  await preview.runInPage(({ phone }) => phone.fileSystem.setHashLatency(25));
  await preview.pressButton('scan.scanNow');
  await preview.app.getByText(/^4\d\s?%$/).waitFor();
  await preview.runInPage(({ phone }) => phone.fileSystem.setHashLatency(600_000));
}

async function runCleanScan(preview: PreviewDriver) {
  await preview.runInPage(async ({ phone, services }) => {
    for (const { targetKind, target } of (await services.scan.runScan('quick')).threats) {
      if (targetKind === 'app') phone.appInventory.uninstallApp(target);
      else phone.fileSystem.removePath(target);
    }
  });
  await runFullScan(preview);
}

export const SCENES: Scene[] = [
  { name: 'home-not-scanned', setUp: preview => preview.waitForText('home.firstScanHint') },
  {
    name: 'home-issues',
    async setUp(preview) {
      await runFullScan(preview);
      await preview.runInPage(
        ({ phone }, network) => phone.wifiGateway.joinNetwork(network),
        FAKE_NETWORKS.openWithPortal,
      );
      await preview.openRoute('Home');
    },
  },
  {
    name: 'home-protected',
    async setUp(preview) {
      await runCleanScan(preview);
      await preview.openRoute('Home');
    },
  },
  {
    name: 'home-apps-only',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.permissionGateway.setGranted('storage', false));
      await runCleanScan(preview);
      await preview.openRoute('Home');
    },
  },
  {
    name: 'home-scanning',
    async setUp(preview) {
      await startSlowScan(preview);
      await preview.openRoute('Home');
    },
  },
  { name: 'progress', setUp: startSlowScan },
  { name: 'results-clean', setUp: runCleanScan },
  { name: 'results-threats', setUp: runFullScan },
  {
    name: 'results-offline',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('none'));
      await runFullScan(preview);
    },
  },
  {
    name: 'results-cancelled',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.fileSystem.setHashLatency(600_000));
      await preview.pressButton('scan.scanNow');
      await preview.pressButton('common.cancel');
      await preview.waitForText('scan.incomplete.cancelled.title');
    },
  },
  {
    name: 'results-ignored',
    async setUp(preview) {
      await runFullScan(preview);
      await preview.pressButton('threats.ignore');
      await preview.waitForText('common.undo');
    },
  },
  {
    name: 'threat-details',
    async setUp(preview) {
      await runFullScan(preview);
      await preview.pressButton('common.details');
    },
  },
  {
    name: 'threat-guide',
    async setUp(preview) {
      await preview.openRoute('ThreatGuide', { category: 'stalkerware' });
      await preview.app.frameLocator('iframe').getByRole('list').waitFor();
    },
  },
  {
    name: 'threat-confirm-delete',
    async setUp(preview) {
      await runFullScan(preview);
      await preview.pressButton('threats.deleteFile');
    },
  },
  { name: 'threats-empty', setUp: preview => preview.openRoute('OpenThreats') },
  { name: 'protection', setUp: preview => preview.openRoute('Protection') },
  { name: 'history-empty', setUp: preview => preview.openRoute('ScanHistory') },
  {
    name: 'history',
    async setUp(preview) {
      await runCleanScan(preview);
      await preview.openRoute('ScanHistory');
    },
  },
  { name: 'allow-list-empty', setUp: preview => preview.openRoute('AllowList') },
  {
    name: 'allow-list',
    async setUp(preview) {
      await preview.runInPage(async ({ services }) => {
        const { threats } = await services.scan.runScan('quick');
        for (const threat of threats) await services.threats.ignoreThreat(threat.id);
      });
      await preview.openRoute('AllowList');
    },
  },
];
