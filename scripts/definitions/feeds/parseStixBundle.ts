import path from 'node:path';
import { array, boolean, object, string, type InferType } from 'yup';
import type { IndicatorKind } from '../../../src/types/definitions';
import type { Classification } from '../../../src/types/threats';
import {
  classifyFamily,
  MalformedFeedError,
  quoteValue,
  type FeedEntry,
  type FeedFile,
} from './feed';
import { parseJson } from './parseJson';
import { parseValue, tryParseValue, type RawValue } from './parseValue';

const keywordSchema = string()
  .trim()
  .lowercase()
  .matches(/^[a-z0-9-]+$/);

const objectSchema = object({
  type: keywordSchema.required(),
  id: string(),
  name: string(),
  malware_types: array(string().required()),
  pattern: string(),
  pattern_type: keywordSchema,
  revoked: boolean(),
  valid_until: string(),
  source_ref: string(),
  target_ref: string(),
}).required();

type StixObject = InferType<typeof objectSchema>;

/** By object path, in lower case and without quotes or hyphens. `app` is an extension of MVT's. */
const INDICATOR_KINDS_BY_PATH = new Map<string, IndicatorKind>([
  ['file:hashes.sha256', 'sha256'],
  ['app:id', 'package'],
  ['app:cert.sha1', 'signer'],
  ['app:cert.sha256', 'signer'],
  ['domainname:value', 'host'],
  ['ipv4addr:value', 'host'],
  ['ipv6addr:value', 'host'],
  ['url:value', 'host'],
]);

const EQUALITY = /([\w-]+:[\w.'-]+)\s*=\s*'((?:[^'\\]|\\.)*)'/g;
const STRING_LITERAL = /'(?:[^'\\]|\\.)*'/g;
const LOCATED_PROPERTY = /"(?:id|pattern)"\s*:\s*("(?:[^"\\]|\\.)*")/g;

/** JSON.parse keeps no positions, so an object is located by the text of its pattern or id. */
function createLineLocator(file: FeedFile) {
  const lineNumbers = new Map<string | undefined, number>();
  for (const [index, line] of file.text.split('\n').entries()) {
    for (const [, json] of line.matchAll(LOCATED_PROPERTY)) lineNumbers.set(json, index + 1);
  }
  return (item: Partial<StixObject> | null) =>
    lineNumbers.get(JSON.stringify(item?.pattern)) ??
    lineNumbers.get(JSON.stringify(item?.id)) ??
    1;
}

function readObjects(file: FeedFile) {
  const { objects } = (parseJson(file) ?? {}) as { objects?: unknown };
  if (!Array.isArray(objects)) {
    throw new MalformedFeedError(file, 1, 'expected a STIX 2 bundle with an "objects" array');
  }
  const findLineNumber = createLineLocator(file);
  return objects.map(item => {
    const lineNumber = findLineNumber(item);
    try {
      return { ...objectSchema.validateSync(item), lineNumber };
    } catch (error) {
      throw new MalformedFeedError(file, lineNumber, (error as Error).message);
    }
  });
}

/** Returns the classification of the malware that each indicator id is related to. */
function classifyIndicators(objects: StixObject[]) {
  const families = new Map<string | undefined, Classification>();
  for (const { type, id, name = '', malware_types: malwareTypes = ['spyware'] } of objects) {
    if (type !== 'malware') continue;
    families.set(
      id,
      classifyFamily(malwareTypes.includes('spyware') ? 'spyware' : 'malware', name),
    );
  }
  return new Map(
    objects
      .filter(item => item.type === 'relationship' && families.has(item.target_ref))
      .map(item => [item.source_ref, families.get(item.target_ref)]),
  );
}

function parsePattern(
  file: FeedFile,
  pattern: string,
  { classification, lineNumber }: Pick<RawValue, 'classification' | 'lineNumber'>,
): FeedEntry[] {
  if (!/^[\s(]*\[[^']+:[^']+\][^']*$/.test(pattern.replace(STRING_LITERAL, ''))) {
    const problem = `expected a STIX pattern, got ${quoteValue(pattern)}`;
    throw new MalformedFeedError(file, lineNumber, problem);
  }
  const skipped: FeedEntry = { kind: 'skipped', reason: 'unsupported indicator type', lineNumber };
  // With any operator but OR, a single value does not identify the threat.
  if (!/^([\s[\]()]|OR)*$/i.test(pattern.replace(EQUALITY, ''))) return [skipped];

  return [...pattern.matchAll(EQUALITY)].map(([, objectPath = '', text = '']) => {
    const kind = INDICATOR_KINDS_BY_PATH.get(objectPath.toLowerCase().replace(/['-]/g, ''));
    if (!kind) return skipped;
    const rawValue = { kind, text, classification, lineNumber };
    // `app:id` also holds iOS bundle identifiers, whose syntax is wider.
    return kind === 'package' ? (tryParseValue(rawValue) ?? skipped) : parseValue(file, rawValue);
  });
}

export function* parseStixBundle(file: FeedFile): Generator<FeedEntry> {
  const objects = readObjects(file);
  const classifications = classifyIndicators(objects);
  const defaultClassification = classifyFamily('spyware', path.parse(file.path).name);

  for (const { lineNumber, ...indicator } of objects.filter(item => item.type === 'indicator')) {
    if (indicator.revoked || Date.parse(indicator.valid_until ?? '') < Date.now()) {
      yield { kind: 'skipped', reason: 'withdrawn indicator', lineNumber };
    } else if ((indicator.pattern_type ?? 'stix') !== 'stix') {
      yield { kind: 'skipped', reason: 'unsupported indicator type', lineNumber };
    } else {
      const classification = classifications.get(indicator.id) ?? defaultClassification;
      yield* parsePattern(file, indicator.pattern ?? '', { classification, lineNumber });
    }
  }
}
