import { spawnSync } from 'node:child_process';
import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { computeSha256 } from '../../../dev/fakes/content';
import { SAMPLE_INDICATORS } from '../../../dev/sampleData/definitionsSamples';
import { createSigningKey } from '../../../scripts/definitions/signingKeys';
import { writeDefinitionsFile } from '../../../scripts/definitions/writeDefinitionsFile';
import { verifyManifest } from '../../../src/services/definitions/manifestSignature';
import type { WebCrypto } from '../../../src/types/crypto';
import type { DefinitionsManifest } from '../../../src/types/definitions';
import { writeFiles } from './feedFixtures';

function runScript(scriptPath: string, scriptArguments: string[], directory: string) {
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

const readManifest = (...segments: string[]) =>
  JSON.parse(readFileSync(path.join(...segments), 'utf8')) as DefinitionsManifest;

const hashFile = (...segments: string[]) =>
  computeSha256(new Uint8Array(readFileSync(path.join(...segments))));

it('goes from a feed to static files that the app accepts', async () => {
  const directory = writeFiles({ 'feeds/a.txt': 'evil.example' });
  const runCommand = (name: string, argumentText: string) =>
    runScript(`scripts/definitions/${name}.ts`, argumentText.split(' '), directory).stdout;

  runCommand('build', 'feeds --output a.db');
  const publicKey = runCommand('generateKey', '--output key.pem').replace(/^\w+=/, '').trim();
  runCommand('sign', 'a.db --key key.pem --output site');

  const manifest = readManifest(directory, 'site/v1/definitions');
  expect(await verifyManifest(webcrypto as WebCrypto, manifest, publicKey)).toBe(true);
  expect(hashFile(directory, 'site/v1', manifest.fileName)).toBe(manifest.sha256);
});

it('exits with 1 and keeps the previous output if a feed is malformed', () => {
  const directory = writeFiles({ 'a.hsb': 'garbage', 'a.db': 'previous' });

  const result = runScript(
    'scripts/definitions/build.ts',
    ['a.hsb', '--output', 'a.db'],
    directory,
  );

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('a.hsb:1: ') });
  expect(readFileSync(path.join(directory, 'a.db'), 'utf8')).toBe('previous');
});

it('never overwrites a signing key', () => {
  const keyPath = path.join(writeFiles({ 'key.pem': 'existing' }), 'key.pem');

  expect(() => createSigningKey(keyPath)).toThrow('never overwritten');
});

it('bundles a built file with its hash', () => {
  const directory = writeFiles();
  const filePath = path.join(directory, 'built.db');
  writeDefinitionsFile(filePath, { indicators: SAMPLE_INDICATORS, builtAt: new Date() });

  runScript('scripts/definitions/bundle.ts', [filePath, directory], directory);

  expect(hashFile(directory, 'definitions.db')).toBe(hashFile(filePath));
  expect(readManifest(directory, 'definitions.json').sha256).toBe(hashFile(filePath));
});

it('bundles the sample definitions with their hash', () => {
  const directory = writeFiles();

  runScript('dev/cli/bundleSampleDefinitions.ts', [directory], directory);

  const { sha256 } = readManifest(directory, 'definitions.json');
  expect(hashFile(directory, 'definitions.db')).toBe(sha256);
});
