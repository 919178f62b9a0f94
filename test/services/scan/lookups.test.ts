import type { RemoteMode } from '../../../dev/fakes/createRemoteBehavior';
import { SECOND_MS } from '../../../src/utils/units';
import { createScanTestApp, writeDistinctFiles } from '../../support/scanFixtures';
import { advanceUntilSettled } from '../../support/time';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createAppWithFiles(fileCount: number, mode: RemoteMode = 'answer') {
  const app = await createScanTestApp();
  writeDistinctFiles(app.phone, fileCount);
  app.phone.reputationService.setMode(mode);
  return {
    ...app,
    runScan: async () => (await advanceUntilSettled(app.services.scan.runScan('full'))).scanRun,
  };
}

it('does not label a scan offline when every lookup succeeds', async () => {
  const { runScan } = await createAppWithFiles(3);

  expect(await runScan()).toMatchObject({ offline: false, itemsCheckedLocally: 0 });
});

it('labels a scan with no network offline even if every verdict is cached', async () => {
  const { phone, runScan } = await createAppWithFiles(3);
  await runScan();
  phone.connectivity.setConnectionType('none');

  expect(await runScan()).toMatchObject({ offline: true, itemsCheckedLocally: 0 });
});

it.each(['refuse', 'drop'] as const)(
  'labels a scan offline when the server mode is %s',
  async mode => {
    const { runScan } = await createAppWithFiles(3, mode);

    expect(await runScan()).toMatchObject({
      status: 'done',
      offline: true,
      itemsCheckedLocally: 3,
    });
  },
);

it('spends under 10 s of simulated time on a server that never answers', async () => {
  const { runScan } = await createAppWithFiles(500, 'drop');

  const { startedAt, endedAt } = await runScan();

  expect(Date.parse(endedAt!) - Date.parse(startedAt)).toBeLessThan(10 * SECOND_MS);
});

it('stops asking a server that keeps refusing', async () => {
  const { phone, runScan } = await createAppWithFiles(500, 'refuse');

  await runScan();

  expect(phone.reputationService.getRequestedHashes().length).toBeLessThan(40);
});

it('keeps 32 lookups in flight', async () => {
  const { phone, services } = await createAppWithFiles(100, 'delay');

  void services.scan.runScan('full');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(phone.reputationService.getRequestedHashes()).toHaveLength(32);
});

it('hashes every file before the first lookup has answered', async () => {
  const { services } = await createAppWithFiles(100, 'delay');

  void services.scan.runScan('full');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(services.scan.getActivity()).toMatchObject({
    progress: { itemsChecked: 100, pendingLookupCount: 100 },
  });
});

describe('with a server that needs 4.5 s for each of 500 lookups', () => {
  // 13 rounds of 32 lookups fit into 60 s.
  const expectedUnansweredCount = 500 - 13 * 32;

  async function createSlowServerApp() {
    const app = await createAppWithFiles(500);
    app.phone.reputationService.setLatency(4500);
    return app;
  }

  it('stops 60 s after hashing and counts the rest as checked locally', async () => {
    const { runScan } = await createSlowServerApp();

    expect(await runScan()).toMatchObject({
      offline: false,
      itemsCheckedLocally: expectedUnansweredCount,
    });
  });

  it('finishes the remaining lookups in the next scan', async () => {
    const { runScan } = await createSlowServerApp();
    await runScan();

    expect((await runScan()).itemsCheckedLocally).toBe(0);
  });
});
