import path from 'node:path';
import { classifyFamily, readContentLines, type FeedEntry, type FeedFile } from './feed';
import { createValueError, parseValue, tryParseValue, type RawValue } from './parseValue';

// Lists that are collected from user reports hold a few garbled lines. More means another format.
const MAX_INVALID_HOST_FRACTION = 0.001;
const HASH_LIKE_LINE = /^\w{24,}(\s|$)/;
const HOSTS_FILE_PREFIX = /^(0\.0\.0\.0|127\.0\.0\.1)\s+/;
const HOST_CLASSIFICATION = classifyFamily('phishing', 'Site');

/** Reads one hash or host a line. The output of sha256sum and hosts files are such lists too. */
export function* parsePlainList(file: FeedFile): Generator<FeedEntry> {
  const { name, ext } = path.parse(file.path);
  const hashClassification = classifyFamily('malware', name);
  const isHashList = ext.toLowerCase() === '.sha256';
  const invalidHosts: RawValue[] = [];
  let hostCount = 0;

  for (const { line, lineNumber } of readContentLines(file)) {
    if (isHashList || HASH_LIKE_LINE.test(line)) {
      const text = line.replace(/\s.*/, '');
      const classification = hashClassification;
      yield parseValue(file, { kind: 'sha256', text, classification, lineNumber });
      continue;
    }
    const text = line.replace(HOSTS_FILE_PREFIX, '');
    const host: RawValue = { kind: 'host', text, classification: HOST_CLASSIFICATION, lineNumber };
    const entry = tryParseValue(host);
    hostCount += 1;
    if (!entry) invalidHosts.push(host);
    yield entry ?? { kind: 'skipped', reason: 'invalid host', lineNumber };
  }

  if (invalidHosts[0] && invalidHosts.length > hostCount * MAX_INVALID_HOST_FRACTION) {
    throw createValueError(file, invalidHosts[0]);
  }
}
