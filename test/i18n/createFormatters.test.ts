import { createFakeTimeZone } from '../../dev/fakes/createFakeTimeZone';
import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';

function createTestFormatters(languageTag = 'en-GB') {
  return createFormatters({
    i18n: createI18n(languageTag),
    clock: { getNow: () => new Date(2027, 0, 9, 12) },
    systemSettings: { uses24HourClock: () => true },
    timeZone: createFakeTimeZone(),
  });
}

it.each([
  [0, '0\u00a0B'],
  [999_900, '1\u00a0MB'],
  [212_400_000, '212\u00a0MB'],
  [1_420_000_000, '1.4\u00a0GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(createTestFormatters().formatBytes(byteCount)).toBe(expectedText);
});

it("uses the language's decimal separator", () => {
  expect(createTestFormatters('de').formatBytes(1_420_000_000)).toBe('1,4\u00a0GB');
});

it.each([
  [14_000, '14 s'],
  [59_500, '1 min'],
  [3_600_000, '1 h'],
  [13_680_000, '3 h 48 min'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(createTestFormatters().formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [new Date(2027, 0, 9, 10, 12), 'Today at 10:12'],
  [new Date(2027, 0, 8, 23, 59), 'Yesterday at 23:59'],
  [new Date(2027, 0, 4, 21, 15), '4 Jan at 21:15'],
  [new Date(2026, 11, 30, 21, 15), '30 Dec 2026 at 21:15'],
])('formats %p as %s', (date, expectedText) => {
  expect(createTestFormatters().formatDateTime(date)).toBe(expectedText);
});
