import { fireEvent, screen } from '@testing-library/react-native';
import { BROWSER_PACKAGE_NAME } from '../../../dev/fakes/webShield/createFakeBrowser';
import { OWN_PACKAGE_NAME } from '../../../src/types/apps';
import type { TestAppOptions } from '../../support/createTestApp';
import { mountApp, openTab, pressButton, pressControl, runInApp } from '../../support/renderApp';
import { createShieldTestApp, LISTED_URL, ORDINARY_URL } from '../../support/webShieldFixtures';

async function openProtection(options?: TestAppOptions) {
  const app = await createShieldTestApp(options);
  const navigationRef = await mountApp(app);
  await openTab('Protection');
  return { ...app, navigationRef };
}

describe('the web shield row', () => {
  it('turns the shield off', async () => {
    const { services } = await openProtection();

    await pressControl('switch', /Web shield/);

    expect(services.settings.getSettings().webShieldOn).toBe(false);
  });

  it('needs permission, and is on once accessibility is granted', async () => {
    const { phone } = await openProtection({ deniedPermissions: ['accessibility'] });
    expect(screen.getByRole('button', { name: 'Allow: Web shield' })).toBeVisible();

    await runInApp(() => phone.permissionGateway.setGranted('accessibility', true));

    expect(screen.getByRole('switch', { name: /Web shield/ })).toBeChecked();
  });

  it.each([
    [[BROWSER_PACKAGE_NAME], 'Use Chrome to stay protected'],
    [[], 'Use Chrome or Firefox to stay protected'],
  ])('names an alternative to an unsupported default browser: %j', async (packageNames, advice) => {
    await openProtection({
      preparePhone({ appInventory, browserGateway }) {
        for (const packageName of packageNames)
          appInventory.installApp({ packageName, label: 'Chrome' });
        appInventory.installApp({ packageName: 'com.example.swift', label: 'Swift' });
        browserGateway.setDefaultBrowser('com.example.swift');
      },
    });

    expect(screen.getByText(new RegExp(`doesn’t work in Swift.*${advice}`))).toBeVisible();
  });

  it('shows no warning for a supported default browser', async () => {
    await openProtection({
      preparePhone: phone => phone.appInventory.installApp({ packageName: BROWSER_PACKAGE_NAME }),
    });

    expect(screen.queryByText(/default browser/)).toBeNull();
  });
});

describe('Blocked sites', () => {
  async function openListWithOpenedSite() {
    const app = await createShieldTestApp();
    await app.visitUrl(LISTED_URL);
    await app.services.webShield.proceedToSite();
    await app.showApp(OWN_PACKAGE_NAME);
    await mountApp(app);
    await openTab('Protection');
    await pressButton(/1 site blocked/);
  }

  it('gives advice for a site that was opened anyway', async () => {
    await openListWithOpenedSite();

    await pressButton(/Opened anyway/);

    expect(screen.getByText(/change it now/)).toBeVisible();
  });

  it('restores a removed entry on Undo', async () => {
    await openListWithOpenedSite();
    await pressButton(/harbor-bank/);
    await pressButton('Remove from list');
    expect(screen.getByText('No blocked sites')).toBeVisible();

    await pressButton('Undo');

    expect(screen.getByText('harbor-bank.login.example')).toBeVisible();
  });

  it('is cleared after a confirmation', async () => {
    await openListWithOpenedSite();
    await pressButton('Clear list');
    expect(screen.getByText('Clear this list?')).toBeVisible();

    await pressButton('Clear list');

    expect(screen.getByText('No blocked sites')).toBeVisible();
  });
});

describe('Check a link', () => {
  async function openLinkCheck() {
    const app = await openProtection();
    await pressButton(/Check a link/);
    return app;
  }

  async function submitMessage(message: string) {
    fireEvent.changeText(screen.getByLabelText('Link or message'), message);
    await pressButton('Check links');
  }

  it('shows a result for each link in a pasted message', async () => {
    const { phone } = await openLinkCheck();
    phone.clipboardReader.copyText(`${ORDINARY_URL} ${LISTED_URL} http://192.168.1.1`);
    await pressButton('Paste');

    await pressButton('Check links');

    for (const text of ['1 dangerous link', 'Dangerous', 'Couldn’t check', 'No known threat'])
      expect(screen.getByText(text)).toBeVisible();
  });

  it('keeps a message with no link, and says so', async () => {
    await openLinkCheck();

    await submitMessage('Call me back');

    expect(screen.getByRole('alert')).toHaveTextContent(/No link found/);
    expect(screen.getByDisplayValue('Call me back')).toBeVisible();
  });

  it('checks again after the connection has returned', async () => {
    const { phone } = await openLinkCheck();
    await runInApp(() => phone.connectivity.setConnectionType('none'));
    await submitMessage(ORDINARY_URL);
    await runInApp(() => phone.connectivity.setConnectionType('cellular'));

    await pressButton('Try again');

    expect(screen.getByText('No known threat in this link')).toBeVisible();
  });

  it('returns to the message on Cancel', async () => {
    const { phone } = await openLinkCheck();
    phone.urlReputationService.setMode('drop');
    await submitMessage(ORDINARY_URL);

    await pressButton('Cancel');

    expect(screen.getByDisplayValue(ORDINARY_URL)).toBeVisible();
  });

  it('checks shared text at once', async () => {
    const { navigationRef } = await openProtection();

    await runInApp(() => navigationRef.navigate('LinkCheck', { text: LISTED_URL }));

    expect(screen.getByText('1 dangerous link')).toBeVisible();
  });

  it('replaces its result when more text is shared', async () => {
    const { navigationRef } = await openLinkCheck();
    await submitMessage(ORDINARY_URL);

    await runInApp(() => navigationRef.navigate('LinkCheck', { text: LISTED_URL }));

    expect(screen.getByText('1 dangerous link')).toBeVisible();
  });
});
