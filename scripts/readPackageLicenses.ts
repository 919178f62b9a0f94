import { readFileSync } from 'node:fs';

interface PackageManifest {
  license: string;
  dependencies: Record<string, string>;
}

function readManifest(directoryPath: string): PackageManifest {
  return JSON.parse(readFileSync(`${directoryPath}/package.json`, 'utf8'));
}

/** Returns the SPDX licence expression of each production dependency, by package name. */
export function readPackageLicenses(): Record<string, string> {
  const packageNames = Object.keys(readManifest('.').dependencies);
  return Object.fromEntries(
    packageNames.map(name => [name, readManifest(`node_modules/${name}`).license]),
  );
}
