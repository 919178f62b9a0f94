import { MINUTE_MS } from '../../src/utils/units';

function createOffsetFormat(timeZone: string) {
  return new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
}

/** Follows the host's zone until `setTimeZone` is called. */
export function createFakeTimeZone() {
  let offsetFormat: Intl.DateTimeFormat | null = null;

  return {
    getUtcOffsetMs(instantMs: number): number {
      if (offsetFormat === null) return -new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
      const [, sign, hours = 0, minutes = 0] =
        /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(instantMs)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
    },

    /** `zoneName` is an IANA name such as `Europe/Berlin`. */
    setTimeZone(zoneName: string) {
      offsetFormat = createOffsetFormat(zoneName);
    },
  };
}
