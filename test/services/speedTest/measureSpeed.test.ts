import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createPhoneState } from '../../../dev/fakes/createPhoneState';
import {
  createFakeSpeedTestClient,
  LINKS,
  type Link,
} from '../../../dev/fakes/speedTest/createFakeSpeedTestClient';
import { measureSpeed } from '../../../src/services/speedTest/measureSpeed';
import { rateSpeed } from '../../../src/services/speedTest/rateSpeed';
import type { SpeedTestClient, SpeedTestProgress } from '../../../src/types/speedTest';
import { TimeoutError, waitForDelay } from '../../../src/utils/cancellation';
import { HOUR_MS, MEGABYTE } from '../../../src/utils/units';
import { advanceUntilSettled } from '../../support/time';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

function createClient(link: Link) {
  const client = createFakeSpeedTestClient();
  client.setLink(link);
  return client;
}

function runMeasurement(
  speedTestClient: SpeedTestClient,
  onProgress: (progress: SpeedTestProgress) => void = () => undefined,
) {
  const dependencies = { clock: createFakeClock(createPhoneState()), speedTestClient };
  return advanceUntilSettled(measureSpeed(dependencies, new AbortController().signal, onProgress));
}

it.each([
  { downMbps: 0.1, upMbps: 0.1, pingMs: 300 },
  { downMbps: 1, upMbps: 1, pingMs: 150 },
  { downMbps: 20, upMbps: 5, pingMs: 60 },
  { downMbps: 300, upMbps: 50, pingMs: 25 },
  { downMbps: 1000, upMbps: 1000, pingMs: 5 },
])('measures $downMbps and $upMbps Mbps at $pingMs ms within 5%', async link => {
  const { downMbps, upMbps } = await runMeasurement(createClient(link));

  expect(Math.abs(downMbps / link.downMbps - 1)).toBeLessThan(0.05);
  expect(Math.abs(upMbps / link.upMbps - 1)).toBeLessThan(0.05);
});

it('counts a request that spans the end of the phase in proportion', async () => {
  // Each of the four streams sends 8,000 bytes, then 2,000 bytes with 4 of 6 s inside the phase.
  const client = { ...createClient(LINKS.cable), uploadBytes: () => waitForDelay(6000) };

  const { upMbps } = await runMeasurement(client);

  const expectedBytes = 4 * (8000 + (2000 * 4) / 6);
  expect(upMbps).toBeCloseTo((expectedBytes * 8) / 10 / 1_000_000, 6);
});

it('takes the median of five pings', async () => {
  const delaysMs = [900, 30, 10, 200, 20];
  const sendPing = jest.fn(() => waitForDelay(delaysMs.shift() ?? 0));

  const { pingMs } = await runMeasurement({ ...createClient(LINKS.cable), sendPing });

  expect(sendPing).toHaveBeenCalledTimes(5);
  expect(pingMs).toBe(30);
});

it.each(['downloadBytes', 'uploadBytes'] as const)('starts %s for 10 s', async methodName => {
  const startTimesMs: number[] = [];
  function sendRequest() {
    startTimesMs.push(Date.now());
    return waitForDelay(100);
  }

  await runMeasurement({ ...createClient(LINKS.cable), [methodName]: sendRequest });

  expect(Math.max(...startTimesMs) - Math.min(...startTimesMs)).toBe(9900);
});

it('grows requests from 8 kB to at most 25 MB on a gigabit link', async () => {
  const client = createClient(LINKS.gigabit);
  const downloadBytes = jest.spyOn(client, 'downloadBytes');

  await runMeasurement(client);

  const byteCounts = downloadBytes.mock.calls.map(([byteCount]) => byteCount);
  expect(byteCounts.slice(0, 4)).toEqual([8000, 8000, 8000, 8000]);
  expect(Math.max(...byteCounts)).toBe(25 * MEGABYTE);
});

it('reports the current speed during a phase', async () => {
  const samplesMbps: number[] = [];

  await runMeasurement(createClient({ downMbps: 100, upMbps: 10, pingMs: 10 }), progress => {
    if (progress.phase === 'download' && progress.fraction >= 0.5)
      samplesMbps.push(progress.currentMbps);
  });

  expect(samplesMbps.length).toBeGreaterThanOrEqual(20);
  expect(samplesMbps.filter(mbps => Math.abs(mbps - 100) > 10)).toEqual([]);
});

it('is not skewed by one stalled connection', async () => {
  const client = createClient({ downMbps: 20, upMbps: 20, pingMs: 20 });
  jest
    .spyOn(client, 'uploadBytes')
    .mockImplementationOnce((_byteCount, signal) => waitForDelay(HOUR_MS, signal));

  const { upMbps } = await runMeasurement(client);

  expect(upMbps).toBeCloseTo(20, 0);
});

it('times out when every connection stalls in a phase', async () => {
  const client = createClient(LINKS.cable);

  const measurement = runMeasurement(client, progress => {
    if (progress.phase === 'upload' && progress.fraction > 0.5) client.setMode('drop');
  });

  await expect(measurement).rejects.toThrow(TimeoutError);
});

it.each([
  [{ downMbps: 50, upMbps: 3, pingMs: 150 }, 'veryFast'],
  [{ downMbps: 10, upMbps: 3, pingMs: 20 }, 'fast'],
  [{ downMbps: 200, upMbps: 1, pingMs: 20 }, 'moderate'],
  [{ downMbps: 200, upMbps: 20, pingMs: 600 }, 'moderate'],
  [{ downMbps: 2.9, upMbps: 20, pingMs: 20 }, 'slow'],
])('rates %j as %s', (measurement, expectedRating) => {
  expect(rateSpeed(measurement)).toBe(expectedRating);
});
