import { applyNamedCategory } from '../../../src/services/threats/applyNamedCategory';
import type { Classification } from '../../../src/types/threats';
import {
  MalformedFeedError,
  quoteValue,
  readContentLines,
  type FeedEntry,
  type FeedFile,
} from './feed';
import { parseValue } from './parseValue';

// The optional numbers are the range of ClamAV functionality levels.
const SIGNATURE = /^(\w+):(\d+|\*):([^:]+)(?::\d+){0,2}$/;
const MAX_TRIVIAL_SIZE_BYTES = 2;

function classifySignature(detectionName: string): Classification {
  return /^PUA\./i.test(detectionName)
    ? { detectionName, severity: 'low', category: 'unwanted' }
    : { detectionName, severity: 'high', category: 'malware' };
}

/** Reads a ClamAV `.hsb` file. */
export function* parseClamAvHashes(file: FeedFile): Generator<FeedEntry> {
  for (const { line, lineNumber } of readContentLines(file)) {
    const [, text, size, name] = SIGNATURE.exec(line) ?? [];
    if (!text || !name) {
      const problem = `expected hash:size:name, got ${quoteValue(line)}`;
      throw new MalformedFeedError(file, lineNumber, problem);
    }
    const classification = applyNamedCategory(classifySignature(name));
    const entry = parseValue(file, { kind: 'sha256', text, classification, lineNumber });
    const isTrivial = size !== '*' && Number(size) <= MAX_TRIVIAL_SIZE_BYTES;
    yield isTrivial ? { kind: 'skipped', reason: 'trivial file', lineNumber } : entry;
  }
}
