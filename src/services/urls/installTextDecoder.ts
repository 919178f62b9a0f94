import { convertBytesToText } from '../../utils/encoding';

const BYTE_ORDER_MARK = /^\ufeff/;

/** The non-fatal, non-streaming UTF-8 subset of TextDecoder. It throws for every other use. */
class Utf8Decoder {
  private readonly ignoreBOM: boolean;

  constructor(label = 'utf-8', { fatal = false, ignoreBOM = false } = {}) {
    if (!/^utf-?8$/i.test(label) || fatal) {
      throw new RangeError(`label must be utf-8 and fatal false, got ${label} and ${fatal}`);
    }
    this.ignoreBOM = ignoreBOM;
  }

  decode(bytes: Uint8Array | ArrayBuffer = new Uint8Array(), { stream = false } = {}): string {
    if (stream) throw new TypeError('stream must be false');
    const text = convertBytesToText(bytes, 'utf8');
    return this.ignoreBOM ? text : text.replace(BYTE_ORDER_MARK, '');
  }
}

// whatwg-url constructs a TextDecoder when it loads, and Hermes has none.
if (!('TextDecoder' in globalThis)) Object.assign(globalThis, { TextDecoder: Utf8Decoder });
