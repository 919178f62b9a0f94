import { Buffer } from 'buffer';
import type { Bytes } from '../types/crypto';

type Encoding = 'utf8' | 'latin1' | 'hex' | 'base64';

export function convertTextToBytes(text: string, encoding: Encoding): Bytes {
  // A Buffer can be a view into a shared pool, so it is copied.
  return new Uint8Array(Buffer.from(text, encoding));
}

export function convertBytesToText(bytes: Uint8Array | ArrayBuffer, encoding: Encoding): string {
  const view = ArrayBuffer.isView(bytes) ? bytes : new Uint8Array(bytes);
  return Buffer.from(view.buffer as ArrayBuffer, view.byteOffset, view.byteLength).toString(
    encoding,
  );
}
