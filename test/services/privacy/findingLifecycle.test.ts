import type { Services } from '../../../src/services/createServices';
import { DAY_MS } from '../../../src/utils/units';
import { createTestApp, type TestApp } from '../../support/createTestApp';
import {
  checkPrivacy,
  getPastTimeMs,
  installAppWithAccess,
  listFindings,
  TRAIL_LOG,
} from '../../support/privacyFixtures';

const BACKGROUND_LOCATION = { granted: ['ACCESS_BACKGROUND_LOCATION'] };

function setUsbDebugging({ phone, services }: TestApp, hasUsbDebugging: boolean) {
  phone.privacyGateway.updateDeviceSecurity({ hasUsbDebugging });
  return listFindings(services);
}

async function dismissOnlyFinding(services: Services): Promise<string> {
  const [finding] = await listFindings(services);
  await services.privacyAdvisor.dismissFinding(finding!.id);
  return finding!.id;
}

async function createAppWithDeviceFinding() {
  const app = await createTestApp();
  await setUsbDebugging(app, true);
  return app;
}

async function createAppWithUnusedApp() {
  const app = await createTestApp({
    preparePhone: phone =>
      installAppWithAccess(
        phone,
        { granted: ['CAMERA'] },
        { installedAtMs: getPastTimeMs(phone, 40) },
      ),
  });
  await checkPrivacy(app.services);
  return app;
}

it('keeps one finding across repeated and simultaneous checks', async () => {
  const { services } = await createAppWithDeviceFinding();

  await Promise.all([checkPrivacy(services), checkPrivacy(services)]);

  expect(await listFindings(services)).toHaveLength(1);
});

it('resolves a finding when its cause is gone', async () => {
  const app = await createAppWithDeviceFinding();

  expect(await setUsbDebugging(app, false)).toMatchObject([{ status: 'resolved' }]);
});

it('resolves the finding of an uninstalled app', async () => {
  const { phone, services } = await createAppWithUnusedApp();

  phone.appInventory.uninstallApp(TRAIL_LOG.packageName);

  expect(await listFindings(services)).toMatchObject([
    { appLabel: 'Trail Log', status: 'resolved' },
  ]);
});

it('reopens a resolved finding when its cause returns', async () => {
  const app = await createAppWithDeviceFinding();
  await setUsbDebugging(app, false);

  expect(await setUsbDebugging(app, true)).toMatchObject([{ status: 'open', resolvedAt: null }]);
});

it('deletes a finding 90 days after it resolved', async () => {
  const app = await createAppWithDeviceFinding();
  await setUsbDebugging(app, false);

  app.phone.clock.advanceTime(91 * DAY_MS);

  expect(await listFindings(app.services)).toEqual([]);
});

it('keeps a finding open while its rule lacks permission', async () => {
  const { phone, services } = await createAppWithUnusedApp();

  phone.permissionGateway.setGranted('usageAccess', false);

  expect(await listFindings(services)).toMatchObject([{ kind: 'unusedApp', status: 'open' }]);
});

it('keeps a finding open while its rule fails', async () => {
  const { phone, services } = await createAppWithUnusedApp();

  phone.privacyGateway.setAppAccessFailing(true);

  expect(await listFindings(services)).toMatchObject([{ kind: 'unusedApp', status: 'open' }]);
});

it('runs the device rules while the app rules fail', async () => {
  const app = await createTestApp();
  app.phone.privacyGateway.setAppAccessFailing(true);

  expect(await setUsbDebugging(app, true)).toMatchObject([{ kind: 'usbDebugging' }]);
});

it('reports unchanged findings while storage is full', async () => {
  const { phone, services } = await createAppWithDeviceFinding();

  phone.fileSystem.setDiskFull(true);

  expect(await listFindings(services)).toHaveLength(1);
});

it('rewrites a message in a newly selected language', async () => {
  const { services } = await createAppWithDeviceFinding();

  await services.settings.updateSettings({ locale: 'de' });

  expect(await listFindings(services)).toMatchObject([
    { message: 'Ein Computer könnte deine Daten lesen' },
  ]);
});

describe('a dismissed finding', () => {
  it('stays dismissed after a restart', async () => {
    const { services, restartApp } = await createAppWithDeviceFinding();
    await dismissOnlyFinding(services);

    expect(await listFindings(await restartApp())).toMatchObject([{ status: 'dismissed' }]);
  });

  it('stays dismissed when its message changes', async () => {
    const { phone, services } = await createAppWithUnusedApp();
    await dismissOnlyFinding(services);

    phone.clock.advanceTime(DAY_MS);

    expect(await listFindings(services)).toMatchObject([
      { status: 'dismissed', message: 'Has camera, unused for 41 days' },
    ]);
  });

  it('resolves when its cause is gone', async () => {
    const app = await createAppWithDeviceFinding();
    await dismissOnlyFinding(app.services);

    expect(await setUsbDebugging(app, false)).toMatchObject([{ status: 'resolved' }]);
  });

  it('is still dismissed when its cause returns', async () => {
    const app = await createAppWithDeviceFinding();
    await dismissOnlyFinding(app.services);
    await setUsbDebugging(app, false);

    expect(await setUsbDebugging(app, true)).toMatchObject([{ status: 'dismissed' }]);
  });

  it('does not cover a reinstalled app', async () => {
    const { phone, services } = await createTestApp({
      preparePhone: phone => installAppWithAccess(phone, BACKGROUND_LOCATION),
    });
    await dismissOnlyFinding(services);

    phone.appInventory.uninstallApp(TRAIL_LOG.packageName);
    phone.clock.advanceTime(DAY_MS);
    installAppWithAccess(phone, BACKGROUND_LOCATION);
    await phone.appProcess.waitForEvents();

    expect(await listFindings(services)).toMatchObject([
      { status: 'resolved' },
      { status: 'open' },
    ]);
  });

  it('can be restored', async () => {
    const { services } = await createAppWithDeviceFinding();
    const findingId = await dismissOnlyFinding(services);

    await services.privacyAdvisor.restoreFinding(findingId);

    expect(await listFindings(services)).toMatchObject([{ status: 'open' }]);
  });
});
