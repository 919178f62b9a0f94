import { createFakeTimeZone } from '../../dev/fakes/createFakeTimeZone';
import { addCalendarDays, getLocalDate, getLocalInstantMs } from '../../src/utils/localTime';

function createTimeZone(zoneName: string) {
  const timeZone = createFakeTimeZone();
  timeZone.setTimeZone(zoneName);
  return timeZone;
}

it.each([
  ['UTC', '2026-06-30'],
  ['Asia/Kolkata', '2026-07-01'],
  ['America/St_Johns', '2026-06-30'],
])('gives the local date of an instant in %s', (zoneName, expectedDate) => {
  const instantMs = Date.parse('2026-06-30T18:30:00Z');

  expect(getLocalDate(createTimeZone(zoneName), instantMs)).toBe(expectedDate);
});

it('adds calendar days across a leap day', () => {
  expect(addCalendarDays('2028-03-01', -2)).toBe('2028-02-28');
});

it.each([
  ['an ordinary time', 'Europe/Berlin', '2026-06-10', '09:30', '2026-06-10T07:30:00Z'],
  ['a time after a transition', 'Europe/Berlin', '2026-03-29', '12:00', '2026-03-29T10:00:00Z'],
  ['a skipped time', 'Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T01:30:00Z'],
  ['a repeated time', 'Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30:00Z'],
  ['a skipped midnight', 'America/Havana', '2024-03-10', '00:00', '2024-03-10T05:00:00Z'],
  ['a time at UTC+14', 'Pacific/Kiritimati', '2026-01-01', '00:00', '2025-12-31T10:00:00Z'],
])('converts %s to an instant', (_name, zoneName, date, time, expectedInstant) => {
  const instantMs = getLocalInstantMs(createTimeZone(zoneName), date, time);

  expect(instantMs).toBe(Date.parse(expectedInstant));
});
