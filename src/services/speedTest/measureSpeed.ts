import type { SpeedTest, SpeedTestProgress } from '../../types/speedTest';
import { runWithTimeout } from '../../utils/cancellation';
import { SECOND_MS } from '../../utils/units';
import type { ServiceContext } from '../serviceContext';
import { measureThroughput } from './measureThroughput';

const PING_COUNT = 5;
const PING_TIMEOUT_MS = 5 * SECOND_MS;

export type MeasurementDependencies = Pick<ServiceContext, 'clock' | 'speedTestClient'>;

/** The median also discards the first attempt's TCP and TLS handshakes. */
async function measurePingMs(
  { clock, speedTestClient }: MeasurementDependencies,
  signal: AbortSignal,
): Promise<number> {
  const durationsMs: number[] = [];
  while (durationsMs.length < PING_COUNT) {
    const startMs = clock.getUptime().elapsedMs;
    await runWithTimeout(speedTestClient.sendPing, PING_TIMEOUT_MS, signal);
    durationsMs.push(clock.getUptime().elapsedMs - startMs);
  }
  durationsMs.sort((first, second) => first - second);
  return Math.round(durationsMs[Math.floor(PING_COUNT / 2)] ?? 0);
}

/** Measures ping, download and upload, in that order. */
export async function measureSpeed(
  dependencies: MeasurementDependencies,
  signal: AbortSignal,
  onProgress: (progress: SpeedTestProgress) => void,
): Promise<Pick<SpeedTest, 'pingMs' | 'downMbps' | 'upMbps'>> {
  const { clock, speedTestClient } = dependencies;
  const pingMs = await measurePingMs(dependencies, signal);
  const downMbps = await measureThroughput({
    clock,
    signal,
    sendRequest: speedTestClient.downloadBytes,
    onProgress: progress => onProgress({ phase: 'download', pingMs, ...progress }),
  });
  const upMbps = await measureThroughput({
    clock,
    signal,
    sendRequest: speedTestClient.uploadBytes,
    onProgress: progress => onProgress({ phase: 'upload', pingMs, downMbps, ...progress }),
  });
  return { pingMs, downMbps, upMbps };
}
