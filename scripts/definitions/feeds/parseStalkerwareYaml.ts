import path from 'node:path';
import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, type YAMLMap } from 'yaml';
import type { IndicatorKind } from '../../../src/types/definitions';
import type { ThreatCategory } from '../../../src/types/threats';
import {
  classifyFamily,
  MalformedFeedError,
  quoteValue,
  type FeedEntry,
  type FeedFile,
} from './feed';
import { parseValue } from './parseValue';

const INDICATOR_FIELDS: [keyPath: string, kind: IndicatorKind][] = [
  ['packages', 'package'],
  ['certificates', 'signer'],
  ['distribution', 'host'],
  ['c2.domains', 'host'],
  ['c2.ips', 'host'],
  // A misspelling in the upstream feed.
  ['c2.ip', 'host'],
];

const CATEGORIES = new Map<string, ThreatCategory>([
  ['stalkerware', 'stalkerware'],
  ['watchware', 'monitoring'],
]);

const getSiteName = (host: string) => host.toLowerCase().replace(/^www\./, '');

const isEmptyNode = (node: unknown) => !node || (isScalar(node) && !node.value);

/** Reads the nodes of a YAML file, and throws with the line of one that has the wrong type. */
function createYamlReader(file: FeedFile) {
  const lineCounter = new LineCounter();
  // The failsafe schema keeps a digest that has only digits from becoming a number.
  const { contents, errors } = parseDocument(file.text, {
    lineCounter,
    schema: 'failsafe',
    customTags: ['null'],
    prettyErrors: false,
  });
  if (errors[0]) {
    const { pos, message } = errors[0];
    throw new MalformedFeedError(file, lineCounter.linePos(pos[0]).line, message);
  }

  const getLineNumber = (node: unknown) =>
    isNode(node) && node.range ? lineCounter.linePos(node.range[0]).line : 1;

  function createError(node: unknown, expectation: string) {
    const problem = `expected ${expectation}, got ${quoteValue(String(node))}`;
    return new MalformedFeedError(file, getLineNumber(node), problem);
  }

  function readItems(node: unknown, listName: string): unknown[] {
    if (isEmptyNode(node)) return [];
    if (!isSeq(node)) throw createError(node, `a list of ${listName}`);
    return node.items;
  }

  function readChild(node: unknown, key: string): unknown {
    if (isEmptyNode(node)) return null;
    if (!isMap(node)) throw createError(node, `a mapping with ${key}`);
    return node.get(key, true);
  }

  return {
    createError,

    readProducts: () =>
      readItems(contents, 'products').map(node => {
        if (isMap(node) && node.get('name')) return node;
        throw createError(node, 'a product with a name');
      }),

    readStrings: (product: YAMLMap, keyPath: string) =>
      readItems(keyPath.split('.').reduce(readChild, product), keyPath).map(node => {
        if (!isScalar(node)) throw createError(node, `a string in ${keyPath}`);
        return { text: String(node.value ?? ''), lineNumber: getLineNumber(node) };
      }),
  };
}

/** Reads `ioc.yaml` and `watchware.yaml` of Echap's stalkerware indicators. */
export function* parseStalkerwareYaml(file: FeedFile): Generator<FeedEntry> {
  const { createError, readProducts, readStrings } = createYamlReader(file);
  const defaultType = /watchware/i.test(path.basename(file.path)) ? 'watchware' : 'stalkerware';

  for (const product of readProducts()) {
    const category = CATEGORIES.get(String(product.get('type') ?? defaultType).toLowerCase());
    if (!category) throw createError(product.get('type', true), 'type stalkerware or watchware');
    const classification = classifyFamily(category, String(product.get('name')));

    const websites = readStrings(product, 'websites');
    const websiteHosts = new Set(websites.map(({ text }) => getSiteName(text)));

    for (const [keyPath, kind] of INDICATOR_FIELDS) {
      for (const { text, lineNumber } of readStrings(product, keyPath)) {
        if (kind === 'host' && category === 'monitoring') {
          yield { kind: 'skipped', reason: 'host of an overt monitoring product', lineNumber };
        } else if (keyPath === 'c2.domains' && websiteHosts.has(getSiteName(text))) {
          yield { kind: 'skipped', reason: 'vendor website', lineNumber };
        } else {
          yield parseValue(file, { kind, text, classification, lineNumber });
        }
      }
    }
    for (const { lineNumber } of websites) {
      yield { kind: 'skipped', reason: 'vendor website', lineNumber };
    }
  }
}
