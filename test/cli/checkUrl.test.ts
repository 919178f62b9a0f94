import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createSampleContent } from '../../dev/sampleData/definitionsSamples';
import { startDevServer } from '../../dev/server/startDevServer';
import { writeDefinitionsFile } from '../../scripts/definitions/writeDefinitionsFile';

async function runCheckCommand(input: string, ...options: string[]): Promise<unknown[]> {
  const execution = promisify(execFile)('npm', ['run', '-s', 'dev:check-url', '--', ...options]);
  execution.child.stdin?.end(input);
  const { stdout } = await execution;
  return stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

it('blocks the hosts in --definitions', async () => {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'quillon-test-'));
  const definitionsPath = path.join(directory, 'definitions.db');
  writeDefinitionsFile(definitionsPath, createSampleContent(new Date()));

  const results = await runCheckCommand(
    'Win.Free-Prizes.example./claim\nnews.example\n',
    '--definitions',
    definitionsPath,
  ).finally(() => rmSync(directory, { recursive: true }));

  expect(results).toEqual([
    { input: 'Win.Free-Prizes.example./claim', hostname: 'win.free-prizes.example', blocked: true },
    { input: 'news.example', hostname: 'news.example', blocked: false },
  ]);
});

it('asks the server given by --endpoint', async () => {
  const server = await startDevServer();
  server.reputation.urls.setVerdict('pages.example/parcel-fee', 'malicious');

  const results = await runCheckCommand(
    'pages.example/parcel-fee\npages.example/book-club\n',
    '--endpoint',
    server.url,
  ).finally(server.stopServer);

  expect(results).toMatchObject([{ blocked: true }, { blocked: false }]);
});

it('prints one line for each input line, in order', async () => {
  const hostnames = Array.from({ length: 6000 }, (_, index) => `bücher-${index}.example`);
  const lines = ['', 'a search\u2028term', ...hostnames];

  const results = await runCheckCommand(lines.join('\r\n'));

  expect(results).toMatchObject(lines.map(input => ({ input })));
});
