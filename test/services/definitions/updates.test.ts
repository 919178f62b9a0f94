import { computeSha256, convertContentToBytes } from '../../../dev/fakes/content';
import type { FakePhone } from '../../../dev/fakes/createFakePhone';
import type { Services } from '../../../src/services/createServices';
import type { DefinitionsManifest, UpdateFailure } from '../../../src/types/definitions';
import { DAY_MS, MEGABYTE } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import { advanceUntilSettled, flushPromises } from '../../support/time';

const LARGE_SIZE_BYTES = 15 * MEGABYTE;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function createAppWithUpdate(sizeBytes?: number) {
  const app = await createTestApp();
  const client = app.phone.definitionsUpdateClient;
  return {
    ...app,
    client,
    updater: app.services.definitionsUpdater,
    bundledVersion: await app.services.definitions.getVersion(),
    publishedVersion: client.publishUpdate({ sizeBytes }),
  };
}

async function startStalledDownload(phone: FakePhone, { definitionsUpdater }: Services) {
  phone.definitionsUpdateClient.setChunkLatency(DAY_MS);
  const pendingCheck = definitionsUpdater.checkForUpdate();
  while (phone.definitionsUpdateClient.getRequestCounts().file === 0) await flushPromises();
  return { pendingCheck };
}

function publishOtherFormat({ definitionsUpdateClient }: FakePhone) {
  const bytes = convertContentToBytes('a format that this app version cannot read');
  const release = { version: '2999.01.01.000000', sha256: computeSha256(bytes), sizeBytes: 42 };
  definitionsUpdateClient.publishImage({ bytes, release });
}

it('installs a signed update', async () => {
  const { services, updater, publishedVersion } = await createAppWithUpdate();

  const { outcome } = await updater.checkForUpdate();

  expect(outcome).toEqual({ result: 'updated' });
  expect(await services.definitions.getVersion()).toBe(publishedVersion);
});

it('treats a 404 as no update', async () => {
  const { services } = await createTestApp();

  const { outcome } = await services.definitionsUpdater.checkForUpdate();

  expect(outcome).toEqual({ result: 'noUpdate' });
});

it('does not download the installed version again', async () => {
  const { client, updater } = await createAppWithUpdate();
  await updater.checkForUpdate();

  await updater.checkForUpdate();

  expect(client.getRequestCounts()).toEqual({ manifest: 2, file: 1 });
});

it('joins a check that is running', async () => {
  const { client, updater } = await createAppWithUpdate();

  await Promise.all([updater.checkForUpdate(), updater.checkForUpdate()]);

  expect(client.getRequestCounts()).toEqual({ manifest: 1, file: 1 });
});

it('makes no request without a public key', async () => {
  const { client, updater } = await createAppWithUpdate();
  client.setHasPublicKey(false);

  await updater.checkForUpdate();

  expect(client.getRequestCounts()).toEqual({ manifest: 0, file: 0 });
});

it.each<[UpdateFailure, (phone: FakePhone) => unknown]>([
  ['offline', phone => phone.connectivity.setConnectionType('none')],
  ['unreachable', phone => phone.definitionsUpdateClient.setMode('refuse')],
  ['badSignature', phone => phone.definitionsUpdateClient.setFault('badSignature')],
  ['wrongHash', phone => phone.definitionsUpdateClient.setFault('wrongHash')],
  ['incompleteDownload', phone => phone.definitionsUpdateClient.setFault('truncatedFile')],
  ['olderVersion', phone => phone.definitionsUpdateClient.publishUpdate({ builtAtMs: DAY_MS })],
  ['diskFull', phone => phone.fileSystem.setDiskFull(true)],
  ['notInstallable', publishOtherFormat],
])('keeps only the current definitions and reports %s', async (reason, causeFailure) => {
  const { phone, updater, bundledVersion } = await createAppWithUpdate();
  causeFailure(phone);

  await updater.checkForUpdate();

  expect(await updater.getStatus()).toMatchObject({
    summary: { version: bundledVersion },
    lastCheck: { outcome: { result: 'failed', reason } },
  });
  expect(await phone.definitionsStorage.listFileNames()).toHaveLength(1);
});

it.each<Partial<DefinitionsManifest>>([
  { version: '2999.01.01.000000' },
  { fileName: 'other.db' },
  { sizeBytes: 1 },
  { sha256: 'ab'.repeat(32) },
  { signature: 'too short' },
])('rejects the signature of a manifest changed to %j', async changedFields => {
  const { client, updater } = await createAppWithUpdate();
  const manifest = await client.readManifest();
  client.fetchManifest = async () => ({ ...manifest!, ...changedFields });

  const { outcome } = await updater.checkForUpdate();

  expect(outcome).toEqual({ result: 'failed', reason: 'badSignature' });
});

it('times out on a server that never answers', async () => {
  const { client, updater } = await createAppWithUpdate();
  client.setMode('drop');

  const { outcome } = await advanceUntilSettled(updater.checkForUpdate());

  expect(outcome).toEqual({ result: 'failed', reason: 'unreachable' });
});

it('still reports a failure in the next process', async () => {
  const { client, updater, restartApp } = await createAppWithUpdate();
  client.setFault('wrongHash');
  const expectedCheck = await updater.checkForUpdate();

  const { lastCheck } = await (await restartApp()).definitionsUpdater.getStatus();

  expect(lastCheck).toEqual(expectedCheck);
});

it.each([
  { sizeBytes: MEGABYTE, allowsMeteredDownload: false, expectedResult: 'updated' },
  { sizeBytes: LARGE_SIZE_BYTES, allowsMeteredDownload: false, expectedResult: 'deferred' },
  { sizeBytes: LARGE_SIZE_BYTES, allowsMeteredDownload: true, expectedResult: 'updated' },
])('on a metered network gives %j', async ({ sizeBytes, expectedResult, ...options }) => {
  const { phone, updater } = await createAppWithUpdate(sizeBytes);
  phone.connectivity.setConnectionType('cellular');

  const { outcome } = await updater.checkForUpdate(options);

  expect(outcome.result).toBe(expectedResult);
});

describe('during a download', () => {
  it('reports progress beside the current definitions', async () => {
    const { phone, services, updater, bundledVersion } = await createAppWithUpdate(5 * MEGABYTE);

    await startStalledDownload(phone, services);

    expect(await updater.getStatus()).toMatchObject({
      summary: { version: bundledVersion },
      activity: { state: 'downloading', receivedBytes: MEGABYTE, sizeBytes: 5 * MEGABYTE },
    });
  });

  it('deletes the partial file when the user cancels', async () => {
    const { phone, services, updater } = await createAppWithUpdate();
    const { pendingCheck } = await startStalledDownload(phone, services);

    updater.cancelUpdate();

    expect((await pendingCheck).outcome).toEqual({ result: 'cancelled' });
    expect(await phone.definitionsStorage.listFileNames()).toHaveLength(1);
  });

  it('reports a lost connection as an incomplete download', async () => {
    const { phone, services } = await createAppWithUpdate();
    const { pendingCheck } = await startStalledDownload(phone, services);

    phone.connectivity.setConnectionType('none');
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect((await pendingCheck).outcome).toMatchObject({ reason: 'incompleteDownload' });
  });

  it('deletes the partial file of a killed process at the next check', async () => {
    const { phone, services, client, restartApp } = await createAppWithUpdate();
    await startStalledDownload(phone, services);
    const { definitionsUpdater } = await restartApp();
    client.publishImage(null);

    await definitionsUpdater.checkForUpdate();

    expect(await phone.definitionsStorage.listFileNames()).toHaveLength(1);
  });
});
