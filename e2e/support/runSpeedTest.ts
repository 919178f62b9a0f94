import type { PreviewDriver } from './previewTest';

const TEST_DURATION_MS = 24_000;

/** Starts a speed test on the page's fake clock, and advances that clock by `durationMs`. */
export async function runSpeedTest(preview: PreviewDriver, durationMs = TEST_DURATION_MS) {
  await preview.page.clock.install();
  await preview.openRoute('SpeedTest');
  await preview.pressButton('speedTest.start');
  await preview.page.clock.runFor(durationMs);
}
