import { screen } from '@testing-library/react-native';
import { DOWNLOADS_PATH } from '../../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { FAKE_NETWORKS } from '../../../dev/fakes/wifi/fakeNetworks';
import { advanceTime, openTab, pressButton, renderApp, runInApp } from '../../support/renderApp';
import { EICAR_TEXT, PACKAGE_NAME } from '../../support/scanFixtures';

const EICAR_PATH = `${DOWNLOADS_PATH}/eicar.com`;

const installCleanApp = (phone: FakePhone) =>
  phone.appInventory.installApp({ packageName: PACKAGE_NAME, label: 'Torch' });

async function renderResults(
  preparePhone = (phone: FakePhone): unknown => phone.fileSystem.writeFile(EICAR_PATH, EICAR_TEXT),
) {
  const app = await renderApp({ preparePhone });
  await pressButton('Scan now');
  await screen.findByText('Scan results');
  return app;
}

async function renderSlowScan() {
  const { phone } = await renderApp({ preparePhone: installCleanApp });
  phone.fileSystem.setHashLatency(60_000);
  await pressButton('Scan now');
  await advanceTime(200);
}

describe('Home', () => {
  it('shows "Not scanned" before the first scan', async () => {
    await renderApp();

    expect(await screen.findByText('Not scanned')).toBeOnTheScreen();
  });

  it('shows "Protected" after a clean scan', async () => {
    await renderResults(installCleanApp);

    await pressButton('Done');

    expect(await screen.findByText('Protected')).toBeOnTheScreen();
  });

  it('shows "Issues found" while a threat is open', async () => {
    await renderResults();

    await pressButton('Back');

    expect(await screen.findByText('Issues found')).toBeOnTheScreen();
  });

  it('explains a count that includes several threats and another issue', async () => {
    const { phone } = await renderResults(({ fileSystem }) => {
      fileSystem.writeFile(EICAR_PATH, EICAR_TEXT);
      fileSystem.writeFile(`${DOWNLOADS_PATH}/eicar.txt`, EICAR_TEXT);
    });
    await runInApp(() => phone.wifiGateway.joinNetwork(FAKE_NETWORKS.openWithPortal));

    await pressButton('Back');

    expect(await screen.findByText('2 threats and 1 other issue')).toBeOnTheScreen();
  });

  it('says that only apps are scanned without storage access', async () => {
    await renderApp({ deniedPermissions: ['storage'] });

    expect(await screen.findByText('Only apps are scanned')).toBeOnTheScreen();
  });
});

describe('Scan progress', () => {
  it('shows the current item', async () => {
    await renderSlowScan();

    expect(screen.getByText('Torch')).toBeOnTheScreen();
  });

  it('gives no verdict after Cancel', async () => {
    await renderSlowScan();

    await pressButton('Cancel');

    expect(await screen.findByText('Scan cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('No threats found')).not.toBeOnTheScreen();
  });
});

describe('Scan results', () => {
  it('keeps the file if the user declines to delete it', async () => {
    const { phone } = await renderResults();

    await pressButton('Delete file: eicar.com');
    await pressButton('Cancel');

    expect(phone.fileSystem.hasPath(EICAR_PATH)).toBe(true);
  });

  it('undoes Ignore from the toast', async () => {
    const { services } = await renderResults();
    await pressButton('Ignore: eicar.com');

    await pressButton('Undo');

    expect(await services.threats.listOpenThreats()).toHaveLength(1);
  });

  it('sends the user to the device admin settings before an uninstall', async () => {
    const { phone } = await renderResults(({ appInventory }) =>
      appInventory.installApp({
        packageName: PACKAGE_NAME,
        apkContents: [EICAR_TEXT],
        isDeviceAdmin: true,
      }),
    );

    await pressButton(/^Uninstall/);
    await pressButton('Open security settings');

    expect(phone.systemSettings.getOpenedScreens()).toEqual([{ name: 'deviceAdmin' }]);
  });

  it('opens the bundled page of the category from Details', async () => {
    await renderResults();

    await pressButton('Details: eicar.com');
    await pressButton('Learn more');

    expect(await screen.findByText(/<h1>Antivirus test file<\/h1>/)).toBeOnTheScreen();
  });

  it('shows the true extension of a name with a right-to-left override', async () => {
    await renderResults(phone =>
      phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/photo\u202egpj.apk`, EICAR_TEXT),
    );

    expect(await screen.findByText('photogpj.apk')).toBeOnTheScreen();
  });
});

describe('Protection', () => {
  it('opens the results of a run from the history', async () => {
    await renderResults();
    await openTab('Protection');

    await pressButton(/Scan history/);
    await pressButton(/Full scan/);

    expect(await screen.findByText('EICAR-Test-File')).toBeOnTheScreen();
  });

  it('removes an entry from the allow list with Unignore', async () => {
    await renderResults();
    await pressButton('Ignore: eicar.com');
    await openTab('Protection');
    await pressButton(/Allow list/);

    await pressButton('Unignore: eicar.com');

    expect(await screen.findByText('Nothing ignored')).toBeOnTheScreen();
  });

  it('scans a chosen file', async () => {
    await renderApp({ preparePhone: phone => phone.fileSystem.writeFile(EICAR_PATH, EICAR_TEXT) });
    await openTab('Protection');

    await pressButton(/Scan a file/);

    expect(await screen.findByText('EICAR-Test-File')).toBeOnTheScreen();
  });
});
