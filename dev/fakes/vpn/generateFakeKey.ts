import { convertBytesToText } from '../../../src/utils/encoding';

/** Returns text in the format of a WireGuard key. It is not for use as a key. */
export function generateFakeKey(): string {
  return convertBytesToText(
    Uint8Array.from({ length: 32 }, () => Math.random() * 256),
    'base64',
  );
}
