import { SAMPLE_SITES } from '../../dev/sampleData/webShieldSamples';
import { OWN_PACKAGE_NAME } from '../../src/types/apps';
import { HOUR_MS } from '../../src/utils/units';
import type { PreviewDriver } from '../support/previewTest';
import type { Scene } from '../support/scenes';

const { ordinary, listed, listedParent, reported } = SAMPLE_SITES;

async function openBlockPage(preview: PreviewDriver, url: string) {
  await preview.runInPage(({ phone }, address) => phone.browser.loadUrl(address), url);
  await preview.app.frameLocator('iframe').locator('h1').waitFor();
}

async function openBlockedSites(preview: PreviewDriver) {
  for (const url of ['203.0.113.66/update.apk', listedParent.url, reported.url, listed.url]) {
    await preview.runInPage(({ phone }, ms) => phone.clock.advanceTime(ms), 17.3 * HOUR_MS);
    await openBlockPage(preview, url);
    await preview.pressButton(
      url === listedParent.url ? 'webShield.blockPage.proceed' : 'webShield.blockPage.goBack',
    );
  }
  await preview.runInPage(({ phone }, name) => phone.display.showApps(name), OWN_PACKAGE_NAME);
  await preview.openRoute('BlockedSites');
  await preview.waitForText('webShield.blockedSites.privacy');
}

export const SCENES: Scene[] = [
  { name: 'block-page', setUp: preview => openBlockPage(preview, listed.url) },
  {
    name: 'block-page-long-address',
    setUp: preview => openBlockPage(preview, `${reported.url}/${'confirm-delivery/'.repeat(9)}`),
  },
  {
    name: 'browser',
    setUp: preview =>
      preview.runInPage(({ phone }, url) => phone.browser.loadUrl(url), ordinary.url),
  },
  {
    name: 'needs-permission',
    async setUp(preview) {
      await preview.runInPage(({ phone }) =>
        phone.permissionGateway.setGranted('accessibility', false),
      );
      await preview.openRoute('Protection');
    },
  },
  {
    name: 'unsupported-browser',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => {
        phone.appInventory.installApp({ packageName: 'com.example.swift', label: 'Swift' });
        phone.browserGateway.setDefaultBrowser('com.example.swift');
      });
      await preview.openRoute('Protection');
    },
  },
  { name: 'blocked-sites-empty', setUp: preview => preview.openRoute('BlockedSites') },
  { name: 'blocked-sites', setUp: openBlockedSites },
  {
    name: 'blocked-site-details',
    async setUp(preview) {
      await openBlockedSites(preview);
      await preview.pressButton('webShield.blockedSites.opened');
    },
  },
  {
    name: 'blocked-sites-clear',
    async setUp(preview) {
      await openBlockedSites(preview);
      await preview.pressButton('common.clearList');
    },
  },
  { name: 'link-form', setUp: preview => preview.openRoute('LinkCheck') },
  {
    name: 'link-none-found',
    setUp: preview => preview.openRoute('LinkCheck', { text: 'Hi Mum, this is my new number.' }),
  },
  {
    name: 'link-checking',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.urlReputationService.setMode('drop'));
      await preview.openRoute('LinkCheck', { text: `${ordinary.url} ${reported.url}` });
    },
  },
  {
    name: 'link-dangerous',
    async setUp(preview) {
      await preview.openRoute('LinkCheck', { text: `${ordinary.url} ${listed.url} 192.168.1.1` });
      await preview.waitForText('webShield.linkCheck.checkAnother');
    },
  },
  {
    name: 'link-no-threat',
    setUp: preview => preview.openRoute('LinkCheck', { text: ordinary.url }),
  },
  {
    name: 'link-offline',
    async setUp(preview) {
      await preview.runInPage(({ phone }) => phone.connectivity.setConnectionType('none'));
      await preview.openRoute('LinkCheck', { text: ordinary.url });
    },
  },
];
