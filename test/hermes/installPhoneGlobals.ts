/**
 * Stand-ins for what Hermes has on a phone and lacks in its CLI. What a phone lacks too stays
 * absent: TextDecoder, Intl.PluralRules, structuredClone, toSorted and Object.groupBy.
 * The Intl stand-ins ignore the locale, so Android's own number and date output is not tested.
 */
import { convertTextToBytes } from '../../src/utils/encoding';

class TextEncoder {
  encode = (text: string) => convertTextToBytes(text, 'utf8');
}

class NumberFormat {
  constructor(
    _languageTag: string,
    private readonly options: Intl.NumberFormatOptions = {},
  ) {}

  format(value: number) {
    return String(Number(value.toFixed(this.options.maximumFractionDigits ?? 3)));
  }
}

/** Formats in UTC, the only timeZone that createFormatters passes. */
class DateTimeFormat {
  constructor(
    _languageTag: string,
    private readonly options: Intl.DateTimeFormatOptions = {},
  ) {}

  format(date: Date) {
    if (this.options.hour) return date.toISOString().slice(11, 16);
    const dayAndMonth = `${date.getUTCDate()}/${date.getUTCMonth() + 1}`;
    return this.options.year ? `${dayAndMonth}/${date.getUTCFullYear()}` : dayAndMonth;
  }
}

Object.assign(globalThis, { TextEncoder, Intl: { NumberFormat, DateTimeFormat } });
