import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { LocalDate } from '../../types/timeZone';
import { addCalendarDays } from '../../utils/localTime';

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

/** A schedule's dates and times belong to no time zone, so they are parsed and formatted as UTC. */
export function useScheduleFormatters() {
  const { formatWallClock } = useLocale();
  const hourCycle = useServices().systemSettings.uses24HourClock() ? 'h23' : 'h12';

  return {
    /** `time` is HH:mm. */
    formatTimeOfDay: (time: string) =>
      formatWallClock(`${REFERENCE_SUNDAY}T${time}:00Z`, {
        hour: hourCycle === 'h23' ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle,
      }),
    formatWeekday: (weekday: number) =>
      formatWallClock(addCalendarDays(REFERENCE_SUNDAY, weekday), { weekday: 'long' }),
    formatLongDate: (date: LocalDate) =>
      formatWallClock(date, { weekday: 'long', day: 'numeric', month: 'long' }),
  };
}
