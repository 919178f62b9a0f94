import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { collectIndicators } from './collectIndicators';
import { formatVersion } from './definitionsContent';
import { formatBuildReport } from './formatBuildReport';
import { writeDefinitionsFile } from './writeDefinitionsFile';

const USAGE =
  'Usage: npm run definitions:build -- <feed file or directory>... [--exclude-domains <file>]... --output <file>';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'exclude-domains': { type: 'string', multiple: true, default: [] },
      output: { type: 'string' },
    },
  });
  if (positionals.length === 0 || !values.output) throw new Error(USAGE);
  const outputPath = resolveArgumentPath(values.output);
  if (statSync(outputPath, { throwIfNoEntry: false })?.isFile() === false) {
    throw new Error(`--output must be a regular file, got ${outputPath}`);
  }

  const collection = collectIndicators(
    positionals.map(resolveArgumentPath),
    values['exclude-domains'].map(resolveArgumentPath),
  );
  const builtAt = new Date();
  writeDefinitionsFile(outputPath, { ...collection, builtAt });

  const size = statSync(outputPath).size.toLocaleString('en-US');
  console.log(formatBuildReport(collection));
  console.log(`Wrote ${outputPath}: version ${formatVersion(builtAt)}, ${size} bytes`);
});
