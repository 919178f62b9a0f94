import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { collectIndicators, type Collection } from '../../../scripts/definitions/collectIndicators';

export const HASH = 'ab'.repeat(32);
export const OTHER_HASH = 'cd'.repeat(32);
export const SIGNER_SHA1 = 'ef'.repeat(20);

const directories: string[] = [];

afterEach(() => {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true });
});

/** Returns a temporary directory that holds `files`, by relative path. */
export function writeFiles(files: Record<string, string | Buffer> = {}): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'quillon-test-'));
  directories.push(directory);
  for (const [relativePath, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
    writeFileSync(path.join(directory, relativePath), content);
  }
  return directory;
}

export function collectFeeds(files: Record<string, string | Buffer>, excludedDomains = '') {
  const exclusionDirectory = writeFiles({ 'excluded.txt': excludedDomains });
  return collectIndicators([writeFiles(files)], [path.join(exclusionDirectory, 'excluded.txt')]);
}

export const getValues = ({ indicators }: Collection) => indicators.map(({ value }) => value);

export const getSkipReasons = ({ reports }: Collection) =>
  reports.flatMap(report => [...report.skips.keys()]);

/** The pattern is on line 12. */
export function buildStixBundle(pattern: string, indicatorFields: object = {}): string {
  const objects = [
    { type: 'malware', id: 'malware--1', name: 'Night Owl' },
    { type: 'indicator', id: 'indicator--1', pattern, ...indicatorFields },
    { type: 'relationship', source_ref: 'indicator--1', target_ref: 'malware--1' },
  ];
  return JSON.stringify({ type: 'bundle', objects }, null, 2);
}
