import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../../scripts/runCommand';
import { runConcurrently } from '../../src/utils/concurrency';
import { createNodeUrlChecker } from '../node/createNodeUrlChecker';
import { openDefinitionsFile } from '../node/openDefinitionsFile';
import { createEndpointClients } from './createEndpointClients';

const USAGE =
  'Usage: npm run -s dev:check-url -- [--definitions <file>] [--endpoint <url>] < <one URL-bar text a line>';
const LOOKUP_CONCURRENCY = 16;

/** Yields the complete lines of each chunk. readline would also split at U+2028 and at a lone CR. */
async function* readLineBatches(input: Readable): AsyncGenerator<string[]> {
  let incompleteLine = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = `${incompleteLine}${chunk}`.split(/\r?\n/);
    incompleteLine = lines.pop() ?? '';
    yield lines;
  }
  if (incompleteLine !== '') yield [incompleteLine];
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { definitions: { type: 'string' }, endpoint: { type: 'string' } },
  });
  if (positionals.length > 0) throw new Error(USAGE);
  const clients = values.endpoint === undefined ? null : createEndpointClients(values.endpoint);
  const definitionsPath = values.definitions && resolveArgumentPath(values.definitions);
  const checker = createNodeUrlChecker(
    await openDefinitionsFile(definitionsPath),
    clients?.urlReputationService,
  );

  async function checkLines(lines: string[]): Promise<string> {
    const outputLines: string[] = [];
    await runConcurrently([...lines.entries()], LOOKUP_CONCURRENCY, async ([index, line]) => {
      outputLines[index] = `${JSON.stringify(await checker.checkUrlBarText(line))}\n`;
    });
    return outputLines.join('');
  }

  async function* generateOutput() {
    for await (const lines of readLineBatches(process.stdin)) yield checkLines(lines);
  }

  await pipeline(generateOutput, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe early.
    if (error.code !== 'EPIPE') throw error;
  });
});
