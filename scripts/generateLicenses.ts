/** Writes the list that the Licences screen shows, and the licence texts to publish with a release. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readPackageLicenses } from './readPackageLicenses';

const LIST_PATH = 'src/screens/settings/packageLicenses.json';
const NOTICES_PATH = 'build/THIRD_PARTY_NOTICES.txt';

function listProductionDirectories(): string[] {
  const lockfile: { packages: Record<string, { dev?: boolean }> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  return Object.keys(lockfile.packages).filter(
    directory => !lockfile.packages[directory]?.dev && existsSync(directory),
  );
}

function readNotices(directory: string): string[] {
  const packageName = directory.split('node_modules/').at(-1);
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map(
      ({ name }) => `=== ${packageName}: ${name}\n\n${readFileSync(path.join(directory, name))}`,
    );
}

writeFileSync(LIST_PATH, `${JSON.stringify(readPackageLicenses(), null, 2)}\n`);
mkdirSync(path.dirname(NOTICES_PATH), { recursive: true });
writeFileSync(NOTICES_PATH, listProductionDirectories().flatMap(readNotices).join('\n'));
console.log(`Wrote ${LIST_PATH} and ${NOTICES_PATH}`);
