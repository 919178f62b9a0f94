import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { DefinitionsRelease } from '../../src/types/definitions';
import { readDefinitionsFile } from './readDefinitionsFile';

export function describeRelease(filePath: string, version: string): DefinitionsRelease {
  const bytes = readFileSync(filePath);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { version, sha256, sizeBytes: bytes.length };
}

/** Describes a file that users will receive. Rejects one that would protect them from nothing. */
export async function readProductionRelease(filePath: string): Promise<DefinitionsRelease> {
  const { summary, closeReader } = await readDefinitionsFile(filePath);
  await closeReader();
  if (summary.isSample) {
    throw new Error(`${filePath}: holds the sample definitions; run definitions:build`);
  }
  if (Object.values(summary.indicatorCounts).every(count => count === 0)) {
    throw new Error(`${filePath}: holds no indicators`);
  }
  return describeRelease(filePath, summary.version);
}

/** Writes the two Android assets that DefinitionsModule.kt reads. */
export function writeAssets(filePath: string, release: DefinitionsRelease, assetDirectory: string) {
  mkdirSync(assetDirectory, { recursive: true });
  copyFileSync(filePath, path.join(assetDirectory, 'definitions.db'));
  writeFileSync(path.join(assetDirectory, 'definitions.json'), JSON.stringify(release));
}
