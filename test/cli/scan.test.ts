import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildEicarText, computeSha256 } from '../../dev/fakes/content';
import { startDevServer } from '../../dev/server/startDevServer';
import { writeDefinitionsFile } from '../../scripts/definitions/writeDefinitionsFile';
import type { ScanResult } from '../../src/services/scan/createScanService';

let workDirectory: string;
let scanDirectory: string;

beforeEach(() => {
  workDirectory = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'quillon-test-')));
  scanDirectory = path.join(workDirectory, 'files');
  mkdirSync(scanDirectory);
});
afterEach(() => rmSync(workDirectory, { recursive: true }));

async function runScanCommand(...commandArguments: string[]): Promise<ScanResult> {
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    '-s',
    'dev:scan',
    '--',
    ...commandArguments,
  ]);
  return JSON.parse(stdout);
}

it('finds EICAR in a real directory that contains a link cycle', async () => {
  const eicarPath = path.join(scanDirectory, `a#b?c%41 "🦠".txt`);
  writeFileSync(eicarPath, `${buildEicarText()}\r\n`);
  symlinkSync(scanDirectory, path.join(scanDirectory, 'cycle'));

  expect(await runScanCommand(scanDirectory)).toMatchObject({
    scanRun: { status: 'done', itemsChecked: 1, threatsFound: 1, offline: true },
    threats: [{ target: eicarPath, severity: 'high' }],
  });
});

it('asks the server given by --endpoint', async () => {
  const server = await startDevServer();
  server.reputation.hashes.setReputation(computeSha256('ads'), {
    verdict: 'pua',
    name: 'Adware.Test',
  });
  writeFileSync(path.join(scanDirectory, 'ads.apk'), 'ads');

  const result = await runScanCommand(scanDirectory, '--endpoint', `${server.url}/`).finally(
    server.stopServer,
  );

  expect(result).toMatchObject({
    scanRun: { offline: false },
    threats: [{ detectionName: 'Adware.Test' }],
  });
});

it('matches a signer of --apps, written as keytool prints it, against --definitions', async () => {
  const [appsPath, definitionsPath] = [
    path.join(workDirectory, 'apps.json'),
    path.join(workDirectory, 'definitions.db'),
  ];
  const app = {
    packageName: 'com.example.spy',
    sha256: computeSha256('apk'),
    signerSha1: Array(20).fill('AB').join(':'),
  };
  writeFileSync(appsPath, `\ufeff${JSON.stringify([app])}`);
  writeDefinitionsFile(definitionsPath, {
    indicators: [
      {
        kind: 'signer',
        value: 'ab'.repeat(20),
        detectionName: 'Spy',
        severity: 'high',
        category: 'spyware',
      },
    ],
    builtAt: new Date(),
  });

  const { threats } = await runScanCommand(
    scanDirectory,
    '--apps',
    appsPath,
    '--definitions',
    definitionsPath,
  );

  expect(threats).toMatchObject([
    { targetKind: 'app', target: app.packageName, sha256: app.sha256 },
  ]);
});

it('reports each entry of --apps when several have one package name', async () => {
  const appsPath = path.join(workDirectory, 'apps.json');
  const definitionsPath = path.join(workDirectory, 'definitions.db');
  const packageName = 'com.example.spy';
  writeFileSync(
    appsPath,
    JSON.stringify(['v1', 'v2'].map(apk => ({ packageName, sha256: computeSha256(apk) }))),
  );
  writeDefinitionsFile(definitionsPath, {
    indicators: [
      {
        kind: 'package',
        value: packageName,
        detectionName: 'Spy',
        severity: 'high',
        category: 'spyware',
      },
    ],
    builtAt: new Date(),
  });

  const { threats } = await runScanCommand(
    scanDirectory,
    '--apps',
    appsPath,
    '--definitions',
    definitionsPath,
  );

  expect(threats.map(threat => threat.target)).toEqual([packageName, packageName]);
});

it('names the invalid field of --apps', async () => {
  const appsPath = path.join(workDirectory, 'apps.json');
  writeFileSync(appsPath, JSON.stringify([{ packageName: 'com.example.spy', sha256: 'abc' }]));

  await expect(runScanCommand(scanDirectory, '--apps', appsPath)).rejects.toThrow(
    '[0].sha256 must be 64 hex digits, got abc',
  );
});

it('refuses a directory that does not exist', async () => {
  await expect(runScanCommand(path.join(workDirectory, 'missing'))).rejects.toThrow(
    'must be an existing directory',
  );
});
