import { getDocumentUri } from '../../../dev/fakes/createFakeDocumentProvider';
import { SECOND_MS } from '../../../src/utils/units';
import { createScanTestApp, DOWNLOAD_PATH } from '../../support/scanFixtures';
import { advanceUntilSettled, flushPromises } from '../../support/time';

beforeEach(() => jest.useFakeTimers());

async function shareFileDuringScan() {
  const { phone, services } = await createScanTestApp();
  phone.fileSystem.writeFile(DOWNLOAD_PATH, 'shared');
  phone.fileSystem.setHashLatency(SECOND_MS);
  void services.scan.runScan('full');
  const fileResult = services.scan.scanDocuments([getDocumentUri(DOWNLOAD_PATH)]);
  await flushPromises();
  return { services, fileResult };
}

it('scans a queued file after the running scan is cancelled', async () => {
  const { services, fileResult } = await shareFileDuringScan();

  services.scan.cancelScan();
  await advanceUntilSettled(fileResult);

  expect(await services.scan.listScanRuns()).toMatchObject([
    { type: 'file', status: 'done' },
    { type: 'full', status: 'cancelled' },
  ]);
});

it('reports only the last scan of the queue as finished', async () => {
  const { services, fileResult } = await shareFileDuringScan();
  const finishedRunIds: string[] = [];
  services.changes.subscribe(topic => {
    const activity = services.scan.getActivity();
    if (topic === 'scanActivity' && activity.state === 'finished')
      finishedRunIds.push(activity.scanRunId);
  });

  const { scanRun } = await advanceUntilSettled(fileResult);

  expect(finishedRunIds).toEqual([scanRun.id]);
});
