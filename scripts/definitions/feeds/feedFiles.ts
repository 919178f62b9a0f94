import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { MalformedFeedError, type FeedFile, type FeedParser } from './feed';
import { parseClamAvHashes } from './parseClamAvHashes';
import { parsePlainList } from './parsePlainList';
import { parseStalkerwareCsv } from './parseStalkerwareCsv';
import { parseStalkerwareYaml } from './parseStalkerwareYaml';
import { parseStixBundle } from './parseStixBundle';

const PARSERS_BY_EXTENSION: Record<string, FeedParser> = {
  '.csv': parseStalkerwareCsv,
  '.hsb': parseClamAvHashes,
  '.json': parseStixBundle,
  '.list': parsePlainList,
  '.sha256': parsePlainList,
  '.stix': parseStixBundle,
  '.stix2': parseStixBundle,
  '.txt': parsePlainList,
  '.yaml': parseStalkerwareYaml,
  '.yml': parseStalkerwareYaml,
};

const COMPANION_FILE_NAME = /^((licen[cs]e|copying|notice|readme)(\.\w+)?|credit\.json)$/i;

export interface InputFile {
  path: string;
  /** Undefined if the file is not a feed. */
  parseFeed: FeedParser | undefined;
}

function listFiles(inputPath: string, defaultParser?: FeedParser): InputFile[] {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${inputPath}: no such file or directory`);
  if (stats.isDirectory()) {
    return readdirSync(inputPath)
      .filter(name => !name.startsWith('.'))
      .sort()
      .flatMap(name => listFiles(path.join(inputPath, name)));
  }
  const parser = PARSERS_BY_EXTENSION[path.extname(inputPath).toLowerCase()] ?? defaultParser;
  const isCompanion = COMPANION_FILE_NAME.test(path.basename(inputPath));
  return [{ path: inputPath, parseFeed: isCompanion ? undefined : parser }];
}

/** Expands directories. An unknown extension means a plain list only for a file named in `inputPaths`. */
export function listInputFiles(inputPaths: string[]): InputFile[] {
  return inputPaths.flatMap(inputPath => listFiles(inputPath, parsePlainList));
}

export function readFeedFile(filePath: string): FeedFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Error(`${filePath}: no such file`);
  // TextDecoder drops a BOM.
  const text = new TextDecoder().decode(readFileSync(filePath)).replace(/\r+\n|\r/g, '\n');
  const file = { path: filePath, text };
  if (text.includes('\0')) {
    throw new MalformedFeedError(file, 1, 'expected UTF-8 text, got UTF-16 or binary data');
  }
  return file;
}
