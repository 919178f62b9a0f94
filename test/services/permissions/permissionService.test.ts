import { findPermissionBlocker } from '../../../src/services/permissions/findPermissionBlocker';
import { PERMISSION_KINDS } from '../../../src/types/permissions';
import { createTestApp } from '../../support/createTestApp';
import { flushPromises } from '../../support/time';

async function createDeniedApp() {
  const { phone, services } = await createTestApp({ deniedPermissions: PERMISSION_KINDS });
  const listDialogTitles = () => phone.dialogs.getShownDialogs().map(dialog => dialog.title);
  return { phone, permissions: services.permissions, listDialogTitles };
}

it.each(PERMISSION_KINDS)('runs background work without error after %s is revoked', async kind => {
  const { phone, services } = await createTestApp({ settings: { diagnosticsOptIn: true } });
  phone.permissionGateway.setGranted(kind, false);

  await phone.periodicJob.runJob();
  await flushPromises();

  expect(services.permissions.getGrants()[kind]).toBe(false);
  expect(await services.diagnosticLog.listEntries()).not.toContainEqual(
    expect.objectContaining({ detail: expect.stringContaining('Error') }),
  );
});

it('shows no dialog for a permission that is already granted', async () => {
  const { phone, permissions, listDialogTitles } = await createDeniedApp();
  phone.permissionGateway.setGranted('storage', true);

  expect(await permissions.requestPermission('storage')).toBe(true);
  expect(listDialogTitles()).toEqual([]);
});

describe('background location', () => {
  it('is requested after foreground location', async () => {
    const { permissions, listDialogTitles } = await createDeniedApp();

    await permissions.requestPermission('backgroundLocation');

    expect(listDialogTitles()).toEqual(['Location', 'Location all the time']);
  });

  it('is denied when foreground location is denied', async () => {
    const { phone, permissions } = await createDeniedApp();
    phone.dialogs.queueChoice('Don’t allow');

    expect(await permissions.requestPermission('backgroundLocation')).toBe(false);
  });
});

describe('accessibility', () => {
  async function startRequest() {
    const app = await createDeniedApp();
    const request = app.permissions.requestPermission('accessibility');
    await flushPromises();
    return { ...app, request };
  }

  it('is requested from Android after consent', async () => {
    const { permissions, request } = await startRequest();

    permissions.acceptDisclosure();

    expect(await request).toBe(true);
  });

  it('is not requested from Android when the disclosure is closed', async () => {
    const { permissions, request, listDialogTitles } = await startRequest();

    permissions.closePrompt();

    expect(await request).toBe(false);
    expect(listDialogTitles()).toEqual([]);
  });

  it('opens Android settings once after a double tap', async () => {
    const { permissions, request, listDialogTitles } = await startRequest();
    const secondRequest = permissions.requestPermission('accessibility');
    await flushPromises();

    permissions.acceptDisclosure();
    await Promise.all([request, secondRequest]);

    expect(listDialogTitles()).toEqual(['Accessibility']);
  });
});

it('closes the explanation of restricted settings once the permission is granted', async () => {
  const { phone, permissions } = await createDeniedApp();
  phone.permissionGateway.setRestrictions({ isInstalledFromFile: true });
  await permissions.requestPermission('usageAccess');
  expect(permissions.getPrompt()).not.toBeNull();
  phone.permissionGateway.setGranted('usageAccess', true);

  await permissions.refreshGrants();

  expect(permissions.getPrompt()).toBeNull();
});

it.each([
  ['accessibility', 32, 'isInstalledFromFile', null],
  ['accessibility', 33, 'isInstalledFromFile', 'restrictedSettings'],
  ['usageAccess', 34, 'isInstalledFromFile', null],
  ['usageAccess', 35, 'isInstalledFromFile', 'restrictedSettings'],
  ['overlay', 35, 'isInstalledFromFile', 'restrictedSettings'],
  ['storage', 37, 'isInstalledFromFile', null],
  ['accessibility', 36, 'isAdvancedProtectionOn', null],
  ['accessibility', 37, 'isAdvancedProtectionOn', 'advancedProtection'],
  ['usageAccess', 37, 'isAdvancedProtectionOn', null],
] as const)('the blocker of %s at apiLevel=%i with %s is %s', (kind, apiLevel, flag, expected) => {
  const restrictions = { apiLevel, isInstalledFromFile: false, isAdvancedProtectionOn: false };

  expect(findPermissionBlocker(kind, { ...restrictions, [flag]: true })).toBe(expected);
});
