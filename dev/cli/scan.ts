import { mkdirSync, mkdtempSync, realpathSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../../scripts/runCommand';
import { createNodeDatabaseDriver } from '../node/createNodeDatabaseDriver';
import { createNodeFileSystem } from '../node/createNodeFileSystem';
import { createNodeScanner } from '../node/createNodeScanner';
import { openDefinitionsFile } from '../node/openDefinitionsFile';
import { createEndpointClients } from './createEndpointClients';
import { readAppsFile } from './readAppsFile';

const USAGE = `Usage: npm run -s dev:scan -- <directory> [options]
  --definitions <file>  a file from definitions:build; without it only EICAR is known
  --endpoint <url>      the reputation service; without it the scan is offline
  --apps <file>         a JSON array of {packageName, sha256, signerSha1}, scanned as installed apps
  --state <directory>   keeps records and caches there, so that the next run is a rescan`;

const OPTIONS = {
  definitions: { type: 'string' },
  endpoint: { type: 'string' },
  apps: { type: 'string' },
  state: { type: 'string' },
} as const;

function resolveScanDirectory(argument: string): string {
  const directory = resolveArgumentPath(argument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`directory must be an existing directory, got ${directory}`);
  }
  return realpathSync(directory);
}

function createStateDirectory(argument: string | undefined): string {
  if (argument) {
    mkdirSync(resolveArgumentPath(argument), { recursive: true });
    return resolveArgumentPath(argument);
  }
  const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'quillon-scan-'));
  process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
  return temporaryDirectory;
}

runCommand(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: OPTIONS });
  const [directoryArgument] = positionals;
  if (directoryArgument === undefined || positionals.length > 1) throw new Error(USAGE);
  const directory = resolveScanDirectory(directoryArgument);
  const stateDirectory = createStateDirectory(values.state);

  const scan = await createNodeScanner({
    fileSystem: createNodeFileSystem(directory, stateDirectory),
    databaseDriver: createNodeDatabaseDriver(stateDirectory),
    definitions: await openDefinitionsFile(
      values.definitions && resolveArgumentPath(values.definitions),
    ),
    reputationService: values.endpoint
      ? createEndpointClients(values.endpoint).reputationService
      : undefined,
    appRecords: values.apps ? readAppsFile(resolveArgumentPath(values.apps)) : [],
  });
  process.once('SIGINT', scan.cancelScan);
  const result = await scan.runScan('full');
  console.log(JSON.stringify(result, null, 2));
  if (result.scanRun.status !== 'done') process.exitCode = 1;
});
