import type { i18n as I18n } from 'i18next';
import type { Clock } from '../types/clock';
import type { SystemSettings } from '../types/system';
import type { TimeZone } from '../types/timeZone';
import { addCalendarDays, getLocalDate } from '../utils/localTime';
import { KILOBYTE, MINUTE_MS, SECOND_MS } from '../utils/units';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** A Date, an ISO string or milliseconds since the epoch. */
type Instant = Date | string | number;

interface FormatterDependencies {
  i18n: I18n;
  clock: Pick<Clock, 'getNow'>;
  systemSettings: Pick<SystemSettings, 'uses24HourClock'>;
  timeZone: TimeZone;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Formats values in the current language, for screens and notifications. */
export function createFormatters({ i18n, clock, systemSettings, timeZone }: FormatterDependencies) {
  /** Hermes constructs each Intl formatter through JNI, which is too slow to repeat for each row. */
  function createFormatCache<Options, Format>(
    IntlFormat: new (languageTag: string, options: Options) => Format,
  ) {
    const formats = new Map<string, Format>();
    return (options: Options) => {
      const key = i18n.language + JSON.stringify(options);
      const format = formats.get(key) ?? new IntlFormat(i18n.language, options);
      formats.set(key, format);
      return format;
    };
  }
  const getNumberFormat = createFormatCache(Intl.NumberFormat);
  const getDateFormat = createFormatCache(Intl.DateTimeFormat);

  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat({
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(value);
  }

  /** Formats a date or time that has no zone, such as `2027-01-09`, from its UTC fields. */
  function formatWallClock(value: Instant, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat({ ...options, timeZone: 'UTC' }).format(new Date(value));
  }

  /** A cached format would keep its first zone, and the process outlives a change of zone. */
  function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const instantMs = new Date(instant).getTime();
    return formatWallClock(instantMs + timeZone.getUtcOffsetMs(instantMs), options);
  }

  const getDate = (instant: Instant) => getLocalDate(timeZone, new Date(instant).getTime());

  function formatTime(instant: Instant): string {
    const hourCycle = systemSettings.uses24HourClock() ? 'h23' : 'h12';
    return formatInstant(instant, { hour: 'numeric', minute: '2-digit', hourCycle });
  }

  /** Adds the year only if it is not the current one. */
  function formatDate(instant: Instant): string {
    const year =
      getDate(instant).slice(0, 4) === getDate(clock.getNow()).slice(0, 4) ? undefined : 'numeric';
    return formatInstant(instant, { day: 'numeric', month: 'short', year });
  }

  /** For use inside a sentence: "today at 9:12". */
  function formatDateTimeInline(instant: Instant): string {
    const time = formatTime(instant);
    const [date, today] = [getDate(instant), getDate(clock.getNow())];
    if (date === today) return i18n.t('common.time.todayAt', { time });
    if (date === addCalendarDays(today, -1)) return i18n.t('common.time.yesterdayAt', { time });
    return i18n.t('common.time.dateAt', { date: formatDate(instant), time });
  }

  return {
    formatNumber,
    formatWallClock,
    formatTime,
    formatDate,
    formatDateTimeInline,

    /** For use on its own: "Today at 9:12". */
    formatDateTime(instant: Instant): string {
      const text = formatDateTimeInline(instant);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },

    formatPercent: (fraction: number) => getNumberFormat({ style: 'percent' }).format(fraction),

    formatBytes(byteCount: number): string {
      let value = byteCount;
      let unitIndex = 0;
      while (Math.round(value) >= KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
        value /= KILOBYTE;
        unitIndex += 1;
      }
      const number = getNumberFormat({ maximumFractionDigits: value < 100 ? 1 : 0 }).format(value);
      return `${number}\u00a0${BYTE_UNITS[unitIndex]}`;
    },

    /** "14 s", "48 min" or "3 h 48 min". */
    formatDuration(durationMs: number): string {
      const seconds = Math.ceil(durationMs / SECOND_MS);
      if (seconds < 60) return i18n.t('common.duration.seconds', { seconds });
      const totalMinutes = Math.max(1, Math.floor(durationMs / MINUTE_MS));
      const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      if (parts.hours === 0) return i18n.t('common.duration.minutes', parts);
      if (parts.minutes === 0) return i18n.t('common.duration.hours', parts);
      return i18n.t('common.duration.hoursMinutes', parts);
    },
  };
}
