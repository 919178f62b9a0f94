/**
 * Usage: npm run test:hermes [-- <urltestdata.json of web-platform-tests>]
 *
 * Bundles test/hermes with Metro and runs it on hermes-engine-cli, to find calls that Node has and
 * Hermes lacks. That CLI is Hermes 0.12, which is older than the phone's and has no Intl. So classes
 * are transpiled, and test/hermes/installPhoneGlobals.ts stands in for what the phone adds.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolveArgumentPath, runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'build/hermes';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/tests.js`;
const HERMES_PATHS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

interface SuiteReport {
  name: string;
  caseCount: number;
  failures: string[];
}

function buildBundle(webPlatformCases: unknown) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const flags = [
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--unstable-transform-profile=default',
    '--entry-file=test/hermes/index.ts',
    `--assets-dest=${OUTPUT_DIRECTORY}`,
    `--bundle-output=${BUNDLE_PATH}`,
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags]);
  // The CLI cannot read files, so the data precedes the bundle.
  const dataScript = `var webPlatformCases = ${JSON.stringify(webPlatformCases)};\n`;
  writeFileSync(BUNDLE_PATH, dataScript + readFileSync(BUNDLE_PATH, 'utf8'));
}

runCommand(async () => {
  const platform = `${process.platform}-${process.arch}`;
  const hermesPath = HERMES_PATHS[platform];
  if (!hermesPath) throw new Error(`hermes-engine-cli has no binary for platform=${platform}`);
  const casesPath = process.argv[2];
  buildBundle(casesPath ? JSON.parse(readFileSync(resolveArgumentPath(casesPath), 'utf8')) : []);

  const output = execFileSync(`node_modules/hermes-engine-cli/${hermesPath}`, ['-w', BUNDLE_PATH]);
  const suites = JSON.parse(output.toString()) as SuiteReport[];
  for (const { name, caseCount, failures } of suites.filter(suite => suite.caseCount > 0))
    console.log(`${name}: ${caseCount - failures.length} of ${caseCount} passed`);
  const failures = suites.flatMap(suite => suite.failures);
  if (failures.length > 0) throw new Error(failures.join('\n'));
});
