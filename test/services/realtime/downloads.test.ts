import { computeSha256 } from '../../../dev/fakes/content';
import { DOWNLOADS_PATH, STORAGE_PATH } from '../../../dev/fakes/createFakeFileSystem';
import { DOWNLOADS_EVENT_DELAY_MS } from '../../../dev/fakes/realtime/connectFakeMonitors';
import { GIGABYTE, MINUTE_MS, SECOND_MS } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import {
  advanceToDeadline,
  downloadEicar,
  EICAR_PATH,
  listThreatTargets,
} from '../../support/realtimeFixtures';
import {
  DOWNLOAD_PATH,
  EICAR_TEXT,
  flagContent,
  writeDistinctFiles,
} from '../../support/scanFixtures';

beforeEach(() => jest.useFakeTimers());

it('finds a threat in a new subdirectory of Downloads', async () => {
  const { phone } = await createTestApp();
  const path = `${DOWNLOADS_PATH}/new/nested/eicar.com`;

  downloadEicar(phone, path);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([path]);
});

it('finds a threat that only the reputation service knows', async () => {
  const { phone } = await createTestApp();

  phone.fileSystem.writeFile(DOWNLOAD_PATH, flagContent(phone, 'trojan'));
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([DOWNLOAD_PATH]);
});

it('checks an old file that is moved into Downloads', async () => {
  const oldPath = `${STORAGE_PATH}/Documents/eicar.com`;
  const { phone } = await createTestApp({
    preparePhone: ({ fileSystem }) =>
      fileSystem.writeFile(oldPath, EICAR_TEXT, { modifiedAtMs: 0 }),
  });

  phone.fileSystem.renameFile(oldPath, EICAR_PATH);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
});

it('checks a file again when its content is replaced', async () => {
  const { phone } = await createTestApp();
  phone.fileSystem.writeFile(EICAR_PATH, 'clean');
  await advanceToDeadline();

  downloadEicar(phone);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
});

it.each(['download.dat.crdownload', 'download.dat.part', '.pending-1700000000-download.dat'])(
  'checks %s once, complete, under its final name',
  async partialName => {
    const { phone } = await createTestApp();
    const partialPath = `${DOWNLOADS_PATH}/${partialName}`;
    phone.fileSystem.writeFile(partialPath, 'first half');
    await advanceToDeadline();

    phone.fileSystem.writeFile(partialPath, flagContent(phone, 'both halves'));
    phone.fileSystem.renameFile(partialPath, DOWNLOAD_PATH);
    await advanceToDeadline();

    expect(phone.reputationService.getRequestedHashes()).toEqual([computeSha256('both halves')]);
    expect(await listThreatTargets(phone)).toEqual([DOWNLOAD_PATH]);
  },
);

it('notifies about a local match before any lookup has ended', async () => {
  const { phone } = await createTestApp();
  phone.reputationService.setMode('drop');

  phone.fileSystem.writeFile(DOWNLOAD_PATH, 'needs a lookup');
  downloadEicar(phone);
  await jest.advanceTimersByTimeAsync(DOWNLOADS_EVENT_DELAY_MS + SECOND_MS);

  expect(phone.backgroundGateway.getActiveTaskCount()).toBe(1);
  expect(phone.notificationGateway.getPostedNotifications()).toHaveLength(1);
});

it('does not queue a new file behind the lookups of earlier files', async () => {
  const { phone } = await createTestApp();
  phone.reputationService.setMode('delay');
  for (let index = 0; index < 300; index += 1)
    phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/${index}.txt`, `content ${index}`);
  await jest.advanceTimersByTimeAsync(DOWNLOADS_EVENT_DELAY_MS);

  downloadEicar(phone);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
});

it('does not start a second check of a file whose lookup is pending', async () => {
  const { phone } = await createTestApp();
  phone.reputationService.setMode('delay');
  phone.fileSystem.writeFile(DOWNLOAD_PATH, 'slow lookup');
  await jest.advanceTimersByTimeAsync(DOWNLOADS_EVENT_DELAY_MS);

  downloadEicar(phone);
  await advanceToDeadline();

  expect(phone.reputationService.getRequestedHashes()).toEqual([computeSha256('slow lookup')]);
});

it('meets the deadline during a full scan', async () => {
  const { phone, services } = await createTestApp();
  writeDistinctFiles(phone, 500);
  phone.fileSystem.setHashLatency(SECOND_MS);
  void services.scan.runScan('full');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  downloadEicar(phone);
  await advanceToDeadline();

  expect(services.scan.getActivity().state).toBe('running');
  expect(phone.notificationGateway.getPostedNotifications()).toHaveLength(1);
});

it('notifies about a download that a full scan recorded first', async () => {
  const { phone, services } = await createTestApp();
  downloadEicar(phone);
  await services.scan.runScan('full');

  await advanceToDeadline();

  expect(phone.notificationGateway.getPostedNotifications()).toHaveLength(1);
});

it('checks an executable before the videos that arrived with it', async () => {
  const { phone } = await createTestApp();
  phone.fileSystem.setHashLatency(5 * SECOND_MS);
  for (let index = 0; index < 40; index += 1)
    phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/${index}.mp4`, 'video', { sizeBytes: GIGABYTE });

  downloadEicar(phone);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
});

describe('a burst of 1,000 files, of which every tenth is flagged', () => {
  async function runBurst() {
    const { phone } = await createTestApp();
    phone.reputationService.setLatency(100);
    for (let index = 0; index < 1000; index += 1) {
      const content = `content ${index}`;
      if (index % 10 === 0) flagContent(phone, content);
      phone.fileSystem.writeFile(`${DOWNLOADS_PATH}/burst/${index}.dat`, content);
      if (index % 100 === 0) await jest.advanceTimersByTimeAsync(400);
    }
    await advanceToDeadline();
    return phone;
  }

  it('checks every file once', async () => {
    const requestedHashes = (await runBurst()).reputationService.getRequestedHashes();

    expect(requestedHashes).toHaveLength(1000);
    expect(new Set(requestedHashes).size).toBe(1000);
  });

  it('gives one grouped notification', async () => {
    const phone = await runBurst();

    expect(phone.notificationGateway.getVisibleNotifications()).toMatchObject([
      { title: '100 threats found', target: { screen: 'threats' } },
    ]);
  });
});

it('leaves a clean check out of the scan history', async () => {
  const { phone, services } = await createTestApp();

  phone.fileSystem.writeFile(DOWNLOAD_PATH, 'clean');
  await advanceToDeadline();

  expect(phone.reputationService.getRequestedHashes()).toHaveLength(1);
  expect(await services.scan.listScanRuns()).toEqual([]);
});

it('closes the threat of a file that another app deletes', async () => {
  const { phone } = await createTestApp();
  downloadEicar(phone);
  await advanceToDeadline();

  phone.fileSystem.renameFile(EICAR_PATH, `${DOWNLOADS_PATH}/.trashed-1700000000-eicar.com`);
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([]);
});

it('finds a deleted threat that returns at once with the same size and modification time', async () => {
  const { phone, services } = await createTestApp();
  const writeEicar = () => phone.fileSystem.writeFile(EICAR_PATH, EICAR_TEXT, { modifiedAtMs: 0 });
  writeEicar();
  await advanceToDeadline();
  const [threat] = await services.threats.listOpenThreats();
  await services.threats.deleteFile(threat!.id);

  writeEicar();
  await advanceToDeadline();

  expect(await listThreatTargets(phone)).toEqual([EICAR_PATH]);
});

describe('while idle', () => {
  async function createIdlePhone() {
    const { phone } = await createTestApp();
    downloadEicar(phone);
    await advanceToDeadline();
    return phone;
  }

  it('holds no task and no timer', async () => {
    const phone = await createIdlePhone();

    expect(phone.backgroundGateway.getActiveTaskCount()).toBe(0);
    expect(phone.appProcess.getPendingEventCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not read Downloads in the periodic job', async () => {
    const phone = await createIdlePhone();
    await phone.periodicJob.runJob();
    const readDirectory = jest.spyOn(phone.fileSystem, 'readDirectory');

    await phone.periodicJob.runJobAfter(15 * MINUTE_MS);

    expect(readDirectory).not.toHaveBeenCalledWith(DOWNLOADS_PATH);
  });
});
