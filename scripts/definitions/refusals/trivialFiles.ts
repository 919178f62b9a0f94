import { createHash } from 'node:crypto';

const PLACEHOLDER_TEXTS = ['', ' ', '\ufeff', '\n', '0', '1', '{}', '[]', 'null', 'true', 'false'];
const LINE_ENDINGS = ['', '\n', '\r\n'];
const EMPTY_ZIP = Buffer.concat([Buffer.from('504b0506', 'hex'), Buffer.alloc(18)]);

const trivialContents = [
  EMPTY_ZIP,
  ...PLACEHOLDER_TEXTS.flatMap(text => LINE_ENDINGS.map(lineEnding => text + lineEnding)),
  ...Array.from({ length: 256 }, (_, byte) => Buffer.of(byte)),
  // Preallocated files: zeros, in each power of two up to 1 MiB.
  ...Array.from({ length: 21 }, (_, exponent) => Buffer.alloc(2 ** exponent)),
];

/** Malware drops such files too, so they reach feeds, but every phone has them. */
export const TRIVIAL_FILE_HASHES = new Set(
  trivialContents.map(content => createHash('sha256').update(content).digest('hex')),
);
