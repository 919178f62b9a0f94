import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface ProjectFile {
  /** Relative to the directory that was read. */
  path: string;
  text: string;
}

function readProjectFiles(directory: string, namePattern: RegExp): ProjectFile[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => namePattern.test(filePath))
    .map(filePath => ({ path: filePath.replaceAll(path.sep, '/'), text: readFileSync(path.join(directory, filePath), 'utf8') }));
}

/** Returns the distinct first groups of `pattern`, sorted. Throws on none, so no test passes by default. */
export function findMatches(files: ProjectFile[], pattern: RegExp): string[] {
  const matches = files.flatMap(file => [...file.text.matchAll(pattern)].map(match => match[1]!));
  if (matches.length === 0) throw new Error(`no match for pattern=${pattern}`);
  return [...new Set(matches)].sort();
}

export const KOTLIN_FILES = readProjectFiles('android/app/src/main/java/com/quillon/security', /\.kt$/);
export const MANIFEST_FILES = readProjectFiles('android/app/src/main', /^AndroidManifest\.xml$/);
export const RESOURCE_FILES = readProjectFiles('android/app/src/main/res', /\.xml$/);
export const TYPESCRIPT_FILES = readProjectFiles('src', /\.tsx?$/);
