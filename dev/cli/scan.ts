import { mkdtempSync, realpathSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createReputationClients } from '../../src/api/createReputationClients';
import { createNodeDatabaseDriver } from '../node/createNodeDatabaseDriver';
import { createNodeFileSystem } from '../node/createNodeFileSystem';
import { createNodeScanner } from '../node/createNodeScanner';
import { openDefinitionsFile } from '../node/openDefinitionsFile';
import { resolveArgumentPath, runCommand } from '../../scripts/runCommand';

const USAGE = 'Usage: npm run -s dev:scan -- <directory> [--endpoint <url>]';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { endpoint: { type: 'string' } },
  });
  const [directoryArgument] = positionals;
  if (directoryArgument === undefined || positionals.length > 1) throw new Error(USAGE);
  const directory = resolveArgumentPath(directoryArgument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`directory must be an existing directory, got ${directory}`);
  }

  const stateDirectory = mkdtempSync(path.join(os.tmpdir(), 'quillon-scan-'));
  try {
    const databaseDriver = createNodeDatabaseDriver(stateDirectory);
    const scan = await createNodeScanner({
      fileSystem: createNodeFileSystem(realpathSync(directory), stateDirectory),
      databaseDriver,
      definitions: await openDefinitionsFile(undefined),
      reputationService: values.endpoint
        ? createReputationClients(createHttpClient(values.endpoint)).reputationService
        : undefined,
    });
    const result = await scan.runScan('full');
    console.log(JSON.stringify(result, null, 2));
    if (result.scanRun.status !== 'done') process.exitCode = 1;
  } finally {
    rmSync(stateDirectory, { recursive: true, force: true });
  }
});
