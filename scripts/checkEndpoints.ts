/** Runs the contract tests against the server at the given URL, or against dev/server without one. */
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run check:endpoints -- https://api.example.com';

function isUsableUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  const isLoopback = hostname === '127.0.0.1' || hostname === 'localhost';
  return protocol === 'https:' || (protocol === 'http:' && isLoopback);
}

runCommand(async () => {
  const [url = '', ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (extraArguments.length > 0) throw new Error(USAGE);
  if (url !== '' && !isUsableUrl(url))
    throw new Error(`url must be https, or http on loopback, got "${url}"\n${USAGE}`);

  console.log(`Checking ${url || 'dev/server'} against docs/openapi.yaml`);
  const jestArguments = ['node_modules/jest/bin/jest.js', '--runInBand', '--verbose'];
  const { status } = spawnSync(process.execPath, [...jestArguments, 'test/contract/'], {
    stdio: 'inherit',
    env: { ...process.env, QUILLON_CONTRACT_URL: url.replace(/\/+$/, '') },
  });
  process.exitCode = status ?? 1;
});
