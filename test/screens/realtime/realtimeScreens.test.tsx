import { screen } from '@testing-library/react-native';
import type { NotificationTarget } from '../../../src/types/notifications';
import { createLockedPhone, PIN } from '../../support/appLockFixtures';
import { enterPin } from '../../support/appLockUi';
import { createTestApp } from '../../support/createTestApp';
import { downloadEicar } from '../../support/realtimeFixtures';
import {
  mountApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../../support/renderApp';

describe('real-time protection', () => {
  it('says on Home that it was turned off on Protection', async () => {
    await renderApp();
    await openTab('Protection');

    await pressControl('switch', /Real-time protection/);
    await openTab('Home');

    expect(screen.getByText('Real-time protection is off')).toBeOnTheScreen();
  });

  it('is turned on from Home', async () => {
    const { phone } = await renderApp({ settings: { realtimeOn: false } });

    await pressButton('Turn on: Real-time protection is off');

    expect(phone.backgroundGateway.isMonitorRunning('downloads')).toBe(true);
  });

  it('is started from Home after Android stopped it', async () => {
    const { phone, restartApp } = await createTestApp();
    phone.backgroundGateway.setStartRefused(true);
    await restartApp();
    await mountApp({ phone });
    phone.backgroundGateway.setStartRefused(false);

    await pressButton('Start: Real-time protection isn’t running');

    expect(screen.queryByText('Real-time protection isn’t running')).toBeNull();
  });

  it('asks for storage access on Protection, and resumes when granted', async () => {
    const { phone } = await renderApp({ deniedPermissions: ['storage'] });
    await openTab('Protection');
    expect(screen.getByText('Needs permission')).toBeOnTheScreen();

    await pressButton('Allow: Download checks');

    expect(phone.backgroundGateway.isMonitorRunning('downloads')).toBe(true);
  });

  it('says on Home that it cannot alert without notifications', async () => {
    await renderApp({ deniedPermissions: ['notifications'] });

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });
});

describe('launch requests', () => {
  it.each<[NotificationTarget, object]>([
    [{ screen: 'threats' }, { name: 'OpenThreats' }],
    [{ screen: 'wifi' }, { name: 'WifiScan' }],
    [{ screen: 'vpn' }, { name: 'Vpn' }],
    [{ screen: 'cleaner' }, { name: 'Cleaner' }],
    [
      { screen: 'appUsage', packageName: 'com.example.chat' },
      { name: 'AppUsage', params: { packageName: 'com.example.chat' } },
    ],
  ])('opens the route of the notification target %j', async (target, expectedRoute) => {
    const { phone, navigationRef } = await renderApp();
    const notification = { id: 'id', kind: 'maintenance', title: '', body: '', target } as const;

    await runInApp(() => phone.launchIntents.pressNotification(notification));

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('scans the files that another app shares', async () => {
    const { phone, services } = await renderApp();
    const paths = ['/data/mail/invoice.com', '/data/mail/letter.txt'] as const;
    downloadEicar(phone, paths[0]);
    phone.fileSystem.writeFile(paths[1], 'letter');

    await runInApp(() => phone.launchIntents.shareFiles(...paths));

    expect(await screen.findByText('invoice.com')).toBeOnTheScreen();
    expect(await services.scan.listScanRuns()).toMatchObject([{ type: 'file', itemsChecked: 2 }]);
  });

  it('holds a request while Quillon is relocked', async () => {
    const app = await createLockedPhone();
    const navigationRef = await mountApp(app);
    await runInApp(() => app.turnScreenOffAndOn());

    await runInApp(() => app.phone.launchIntents.shareText('example.com'));
    const lockedRouteName = navigationRef.getCurrentRoute()?.name;
    await enterPin(PIN);

    expect(lockedRouteName).toBe('Home');
    expect(navigationRef.getCurrentRoute()?.name).toBe('LinkCheck');
  });

  it('passes shared text to the link check', async () => {
    const { phone, navigationRef } = await renderApp();

    await runInApp(() => phone.launchIntents.shareText('example.com'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'LinkCheck',
      params: { text: 'example.com' },
    });
  });
});

describe('the schedule', () => {
  async function renderSchedule() {
    jest.setSystemTime(new Date('2027-01-13T12:00:00'));
    const app = await renderApp({
      deniedPermissions: ['batteryExemption'],
      settings: { scheduledScan: 'weekly' },
    });
    await openTab('Protection');
    await pressButton(/Every Sunday at 0?3:00/);
    return app;
  }

  it('moves the next scan to the chosen day', async () => {
    await renderSchedule();

    await pressButton('Day');
    await pressControl('radio', 'Friday');

    expect(screen.getByText(/^Friday,? 15 January at/)).toBeOnTheScreen();
  });

  it('saves the chosen time', async () => {
    const { services } = await renderSchedule();
    await pressButton('Start time');

    await pressControl('radio', '21:00');
    await pressControl('radio', ':30');
    await pressButton('Save');

    expect(services.settings.getSettings().scanTime).toBe('21:30');
  });

  it('plans no scan when off', async () => {
    await renderSchedule();

    await pressControl('radio', 'Off');

    expect(screen.getByText('No scan is planned')).toBeOnTheScreen();
  });

  it('offers the battery exemption', async () => {
    const { phone } = await renderSchedule();

    await pressButton('Allow: Finish scans in one go');

    expect(phone.permissionGateway.isGranted('batteryExemption')).toBe(true);
  });
});
