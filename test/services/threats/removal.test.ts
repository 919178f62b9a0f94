import type { AppPackage } from '../../../dev/fakes/createFakeAppInventory';
import {
  createScanTestApp,
  DOWNLOAD_PATH,
  EICAR_TEXT,
  PACKAGE_NAME,
  scanForThreat,
} from '../../support/scanFixtures';

describe('deleteFile', () => {
  async function createAppWithFileThreat() {
    const app = await createScanTestApp();
    app.phone.fileSystem.writeFile(DOWNLOAD_PATH, EICAR_TEXT);
    return { ...app, threatId: (await scanForThreat(app.services)).id };
  }

  it('deletes the file and marks the threat removed', async () => {
    const { phone, services, threatId } = await createAppWithFileThreat();

    await services.threats.deleteFile(threatId);

    expect(phone.fileSystem.hasPath(DOWNLOAD_PATH)).toBe(false);
    expect(await services.threats.findThreat(threatId)).toMatchObject({ status: 'removed' });
  });

  it('keeps a file whose content has changed since the scan', async () => {
    const { phone, services, threatId } = await createAppWithFileThreat();
    phone.fileSystem.writeFile(DOWNLOAD_PATH, 'a different file');

    expect(await services.threats.deleteFile(threatId)).toBe('contentChanged');
    expect(phone.fileSystem.hasPath(DOWNLOAD_PATH)).toBe(true);
  });

  it('leaves the threat open if the deletion fails', async () => {
    const { phone, services, threatId } = await createAppWithFileThreat();
    phone.fileSystem.denyDeletion(DOWNLOAD_PATH);

    expect(await services.threats.deleteFile(threatId)).toBe('notDeleted');
    expect(await services.threats.listOpenThreats()).toHaveLength(1);
  });

  it('does not take a file on an unmounted volume for deleted', async () => {
    const { phone, services, threatId } = await createAppWithFileThreat();
    phone.fileSystem.setVolumePaths([]);
    phone.fileSystem.removePath(DOWNLOAD_PATH);

    expect(await services.threats.deleteFile(threatId)).toBe('notDeleted');
  });

  it('asks for storage access if it was revoked', async () => {
    const { phone, services, threatId } = await createAppWithFileThreat();
    phone.permissionGateway.setGranted('storage', false);

    expect(await services.threats.deleteFile(threatId)).toBe('needsPermission');
  });
});

describe('uninstallApp', () => {
  async function createAppWithAppThreat(fields?: Partial<AppPackage>) {
    const app = await createScanTestApp();
    app.phone.appInventory.installApp({
      packageName: PACKAGE_NAME,
      apkContents: [EICAR_TEXT],
      ...fields,
    });
    return { ...app, threatId: (await scanForThreat(app.services)).id };
  }

  it('marks the threat removed once the package is gone', async () => {
    const { services, threatId } = await createAppWithAppThreat();

    await services.threats.uninstallApp(threatId);

    expect(await services.threats.findThreat(threatId)).toMatchObject({ status: 'removed' });
  });

  it('leaves the threat open if the user cancels the system dialog', async () => {
    const { phone, services, threatId } = await createAppWithAppThreat();
    phone.dialogs.queueChoice('Cancel');

    await services.threats.uninstallApp(threatId);

    expect(await services.threats.findThreat(threatId)).toMatchObject({ status: 'open' });
  });

  it.each([
    [{ isDeviceAdmin: true }, 'deviceAdmin'],
    [{ isSystem: true }, 'systemApp'],
  ])('names the extra step for an app with %j', async (fields, expectedOutcome) => {
    const { services, threatId } = await createAppWithAppThreat(fields);

    expect(await services.threats.uninstallApp(threatId)).toBe(expectedOutcome);
  });
});
