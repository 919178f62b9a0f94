import { createTestApp } from '../../support/createTestApp';
import {
  advanceToDeadline,
  installFlaggedApp,
  listThreatTargets,
} from '../../support/realtimeFixtures';
import { EICAR_TEXT, PACKAGE_NAME } from '../../support/scanFixtures';

beforeEach(() => jest.useFakeTimers());

async function createAppWithThreat() {
  const app = await createTestApp();
  installFlaggedApp(app.phone);
  await advanceToDeadline();
  return app;
}

it('finds a threat in a new package', async () => {
  const { phone } = await createAppWithThreat();

  expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME]);
});

it('finds a threat in the update of a clean package', async () => {
  const { phone } = await createTestApp({
    preparePhone: ({ appInventory }) => appInventory.installApp({ packageName: PACKAGE_NAME }),
  });

  installFlaggedApp(phone);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME]);
});

it('notifies about a local match while the lookup server never answers', async () => {
  const { phone } = await createTestApp();
  phone.reputationService.setMode('drop');

  phone.appInventory.installApp({ packageName: PACKAGE_NAME, apkContents: ['base', EICAR_TEXT] });
  await advanceToDeadline();

  expect(phone.notificationGateway.getPostedNotifications()).toHaveLength(1);
});

it('keeps the same threat open across an update', async () => {
  const { phone, services } = await createAppWithThreat();
  const expectedThreats = await services.threats.listOpenThreats();

  installFlaggedApp(phone);
  await advanceToDeadline();

  expect(await services.threats.listOpenThreats()).toEqual(expectedThreats);
});

it('closes the threat when the package is removed', async () => {
  const { phone } = await createAppWithThreat();

  phone.appInventory.uninstallApp(PACKAGE_NAME);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([]);
});

it('notifies again when a removed package is reinstalled', async () => {
  const { phone } = await createAppWithThreat();
  phone.appInventory.uninstallApp(PACKAGE_NAME);
  await advanceToDeadline();

  installFlaggedApp(phone);
  await advanceToDeadline();

  expect(phone.notificationGateway.getPostedNotifications()).toHaveLength(2);
});

it('checks packages without storage access', async () => {
  const { phone } = await createTestApp({ deniedPermissions: ['storage'] });

  installFlaggedApp(phone);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME]);
});
