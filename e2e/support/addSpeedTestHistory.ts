import { buildInserts } from '../../src/db/statements';
import type { SpeedTest } from '../../src/types/speedTest';
import { HOUR_MS } from '../../src/utils/units';
import type { PreviewDriver } from './previewTest';

const RESULTS: (Omit<SpeedTest, 'id' | 'testedAt'> & { ageHours: number })[] = [
  { downMbps: 0.94, upMbps: 0.38, pingMs: 182, network: 'cellular', ageHours: 410.3 },
  { downMbps: 24.6, upMbps: 8.2, pingMs: 31, network: 'wifi', ageHours: 260.9 },
  { downMbps: 171.3, upMbps: 39.8, pingMs: 19, network: 'wifi', ageHours: 119.6 },
  { downMbps: 52.9, upMbps: 11, pingMs: 44, network: 'cellular', ageHours: 26.8 },
];

export async function addSpeedTestHistory(preview: PreviewDriver) {
  const speedTests = RESULTS.map(({ ageHours, ...result }, index) => ({
    ...result,
    id: `sample-${index}`,
    testedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
  }));
  await preview.runInPage(
    async ({ phone }, statements) =>
      (await phone.databaseDriver.openDatabase('quillon.db')).execute(statements),
    buildInserts('speedTests', speedTests),
  );
}
