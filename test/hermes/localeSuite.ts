import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';
import { createTestCases } from './testCase';

const formatters = createFormatters({
  i18n: createI18n('en-GB'),
  clock: { getNow: () => new Date(2027, 0, 9, 12) },
  systemSettings: { uses24HourClock: () => true },
  timeZone: { getUtcOffsetMs: instantMs => -new Date(instantMs).getTimezoneOffset() * 60_000 },
});

export const FORMATTING_CASES = [
  ...createTestCases('formatBytes', formatters.formatBytes, [
    [0, '0\u00a0B'],
    [999_900, '1\u00a0MB'],
    [1_420_000_000, '1.4\u00a0GB'],
  ]),
  ...createTestCases('formatDuration', formatters.formatDuration, [
    [14_000, '14 s'],
    [13_680_000, '3 h 48 min'],
  ]),
  ...createTestCases('formatDateTime', formatters.formatDateTime, [
    [new Date(2027, 0, 9, 10, 12).toISOString(), 'Today at 10:12'],
    [new Date(2027, 0, 8, 23, 59), 'Yesterday at 23:59'],
    [new Date(2027, 0, 4, 21, 15), '4/1 at 21:15'],
    [new Date(2026, 11, 30, 21, 15), '30/12/2026 at 21:15'],
  ]),
];

export const PLURAL_CASES = createTestCases(
  'translate',
  ([languageTag, count]: [string, number]) =>
    createI18n(languageTag).t('webShield.blockedSites.count', { count }),
  [
    [['en-GB', 0], '0 sites blocked'],
    [['en-GB', 1], '1 site blocked'],
    [['en-GB', 21], '21 sites blocked'],
    [['es-MX', 1], '1 sitio bloqueado'],
    [['es-MX', 2], '2 sitios bloqueados'],
    [['es-MX', 1_000_000], '1000000 sitios bloqueados'],
    [['de', 1], '1 Website blockiert'],
    [['de', 2], '2 Websites blockiert'],
  ],
);
