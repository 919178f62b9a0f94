/** Builds the release bundle with Metro, compiles it with hermesc, and checks its content and size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/index.android.hbc`;
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle() {
  const options = {
    platform: 'android',
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': BUNDLE_PATH,
    'sourcemap-output': SOURCE_MAP_PATH,
    'assets-dest': `${OUTPUT_DIRECTORY}/res`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], {
    stdio: 'inherit',
  });
}

function assertNoToolingModules() {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  const toolingModules = sources
    .map(source => path.relative('.', source))
    .filter(source => /^(dev|test|e2e|bench|scripts)[\\/]/.test(source));
  if (toolingModules.length > 0) {
    throw new Error(`release bundle contains tooling modules: ${toolingModules.join(', ')}`);
  }
}

function compileBytecode() {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // The same flags as React Native's Gradle plugin.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', BYTECODE_PATH, BUNDLE_PATH], { stdio: 'inherit' });
  const bytecodeBytes = statSync(BYTECODE_PATH).size;
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`bytecodeBytes must be at most ${MAX_BYTECODE_BYTES}, got ${bytecodeBytes}`);
  }
  console.log(`${BYTECODE_PATH}: ${bytecodeBytes} bytes`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle();
assertNoToolingModules();
compileBytecode();
