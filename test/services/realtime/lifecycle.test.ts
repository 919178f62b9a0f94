import { computeSha256 } from '../../../dev/fakes/content';
import { DOWNLOADS_PATH } from '../../../dev/fakes/createFakeFileSystem';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import { rebootPhone } from '../../../dev/fakes/rebootPhone';
import {
  FIRST_START_DOWNLOAD_COUNT,
  MAX_RETRY_COUNT,
} from '../../../src/services/realtime/createChangeDetector';
import { createTestApp } from '../../support/createTestApp';
import {
  advanceToDeadline,
  breakDefinitions,
  downloadEicar,
  EICAR_PATH,
  installFlaggedApp,
  listThreatTargets,
} from '../../support/realtimeFixtures';
import { PACKAGE_NAME } from '../../support/scanFixtures';
import { advanceUntilSettled } from '../../support/time';

beforeEach(() => jest.useFakeTimers());

function addBothThreats(phone: FakePhone) {
  installFlaggedApp(phone);
  downloadEicar(phone);
}

const runJob = (phone: FakePhone) => advanceUntilSettled(phone.periodicJob.runJob());

describe('the very first start', () => {
  it('does not report existing apps as new', async () => {
    const { phone } = await createTestApp({ preparePhone: installFlaggedApp });

    await rebootPhone(phone);
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([]);
  });

  it('checks only the newest of the existing downloads', async () => {
    const { phone } = await createTestApp({
      preparePhone({ fileSystem }) {
        for (let index = 0; index <= FIRST_START_DOWNLOAD_COUNT; index += 1)
          fileSystem.writeFile(`${DOWNLOADS_PATH}/${index}`, `content ${index}`, {
            modifiedAtMs: index,
          });
      },
    });

    await advanceToDeadline();

    const requestedHashes = phone.reputationService.getRequestedHashes();
    expect(requestedHashes).toHaveLength(FIRST_START_DOWNLOAD_COUNT);
    expect(requestedHashes).not.toContain(computeSha256('content 0'));
  });

  it('sends no hash before onboarding is done', async () => {
    const { phone } = await createTestApp({ isFirstLaunch: true });

    installFlaggedApp(phone);
    await runJob(phone);

    expect(phone.reputationService.getRequestedHashes()).toEqual([]);
  });

  it('checks Downloads when storage access is granted later', async () => {
    const { phone, services } = await createTestApp({ deniedPermissions: ['storage'] });
    downloadEicar(phone);

    await services.permissions.requestPermission('storage');
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
  });
});

describe('the toggle', () => {
  async function createTurnedOffApp() {
    const app = await createTestApp();
    await app.services.settings.updateSettings({ realtimeOn: false });
    await advanceToDeadline();
    return app;
  }

  it('checks nothing while off', async () => {
    const { phone } = await createTurnedOffApp();

    addBothThreats(phone);
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([]);
  });

  it.each(['packages', 'downloads'] as const)('stops the %s monitor', async monitorName => {
    const { phone } = await createTurnedOffApp();

    expect(phone.backgroundGateway.isMonitorRunning(monitorName)).toBe(false);
  });

  it('catches up when turned on again', async () => {
    const { phone, services } = await createTurnedOffApp();
    addBothThreats(phone);

    await services.settings.updateSettings({ realtimeOn: true });
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME, EICAR_PATH]);
  });
});

describe('restoration', () => {
  it('monitors again after a reboot', async () => {
    const { phone } = await createTestApp();
    phone.backgroundGateway.setStartRefused(true);
    await rebootPhone(phone);
    await advanceToDeadline();

    addBothThreats(phone);
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME, EICAR_PATH]);
  });

  it('catches up on what arrived while the process was dead', async () => {
    const { phone } = await createTestApp();
    phone.appProcess.killProcess();
    addBothThreats(phone);

    phone.backgroundGateway.restoreService();
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME, EICAR_PATH]);
  });

  it('repeats a check that ended with the process', async () => {
    const { phone, restartApp } = await createTestApp();
    phone.fileSystem.setHashLatency(60_000);
    downloadEicar(phone);
    await advanceToDeadline();
    phone.fileSystem.setHashLatency(0);

    await restartApp();
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
  });
});

it('reports the status stopped if only the package monitor fails to start', async () => {
  const { phone, services } = await createTestApp();
  jest
    .spyOn(phone.backgroundGateway, 'setMonitorEnabled')
    .mockImplementation(async name => name !== 'packages');

  await phone.appProcess.sendDeviceEvent({ type: 'protectionServiceStarted' });

  expect(services.realtime.getStatus()).toBe('stopped');
});

describe('when Android refuses to start the service', () => {
  async function createRefusedApp() {
    const { phone, restartApp } = await createTestApp();
    phone.backgroundGateway.setStartRefused(true);
    return { phone, services: await restartApp() };
  }

  it('reports the status stopped', async () => {
    const { services } = await createRefusedApp();

    expect(services.realtime.getStatus()).toBe('stopped');
  });

  it('checks in the periodic job instead', async () => {
    const { phone } = await createRefusedApp();
    addBothThreats(phone);

    await runJob(phone);

    expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME, EICAR_PATH]);
  });

  it('starts the service when the user opens the app', async () => {
    const { phone, services } = await createRefusedApp();
    phone.backgroundGateway.setStartRefused(false);

    await services.background.handleAppResumed();

    expect(services.realtime.getStatus()).toBe('running');
  });
});

describe('an unfinished check', () => {
  it('looks up an app that was installed offline once the phone is online', async () => {
    const { phone } = await createTestApp();
    phone.connectivity.setConnectionType('none');
    installFlaggedApp(phone);
    for (let index = 0; index <= MAX_RETRY_COUNT; index += 1) await runJob(phone);
    phone.connectivity.setConnectionType('cellular');

    await runJob(phone);

    expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME]);
  });

  it('stops retrying a lookup that keeps failing', async () => {
    const { phone } = await createTestApp();
    phone.reputationService.setMode('refuse');
    installFlaggedApp(phone);
    await advanceToDeadline();

    for (let index = 0; index < 10; index += 1) await runJob(phone);

    expect(phone.reputationService.getRequestedHashes()).toHaveLength(1 + MAX_RETRY_COUNT);
  });

  it('is repeated when the package could not be read at its event', async () => {
    const { phone } = await createTestApp();
    jest.spyOn(phone.appInventory, 'getApp').mockRejectedValue(new Error('DeadObjectException'));
    installFlaggedApp(phone);
    await advanceToDeadline();

    await runJob(phone);

    expect(await listThreatTargets(phone)).toEqual([PACKAGE_NAME]);
  });

  it('stays in the history with its threat if it ends with the process', async () => {
    const { phone, restartApp } = await createTestApp();
    phone.reputationService.setMode('drop');
    phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/unknown.dat`, 'needs a lookup');
    downloadEicar(phone);
    await jest.advanceTimersByTimeAsync(2000);

    const { scan, threats } = await restartApp();

    const [threat] = await threats.listOpenThreats();
    expect(await scan.listScanRuns()).toMatchObject([
      { id: threat?.scanRunId, status: 'failed', threatsFound: 1 },
    ]);
  });

  it('is repeated when the definitions are readable again', async () => {
    const { phone } = await createTestApp();
    const repairDefinitions = breakDefinitions(phone);
    downloadEicar(phone);
    await advanceToDeadline();
    expect(await listThreatTargets(phone)).toEqual([]);
    repairDefinitions();

    await runJob(phone);

    expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
  });
});

describe('when storage access is revoked', () => {
  async function createRevokedApp() {
    const app = await createTestApp();
    app.phone.permissionGateway.setGranted('storage', false);
    downloadEicar(app.phone);
    await advanceToDeadline();
    return app;
  }

  it('stops the Downloads monitor', async () => {
    const { phone } = await createRevokedApp();

    expect(phone.backgroundGateway.isMonitorRunning('downloads')).toBe(false);
  });

  it('catches up when it is granted again', async () => {
    const { phone, services } = await createRevokedApp();
    phone.permissionGateway.setGranted('storage', true);

    await services.background.handleAppResumed();
    await advanceToDeadline();

    expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
  });
});
