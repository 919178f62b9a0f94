import { parseArgs } from 'node:util';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { createSigningKey, formatPublicKeySetting } from './signingKeys';

runCommand(async () => {
  const { values } = parseArgs({ options: { output: { type: 'string' } } });
  if (!values.output) throw new Error('Usage: npm run definitions:keygen -- --output <key.pem>');
  console.log(formatPublicKeySetting(createSigningKey(resolveArgumentPath(values.output))));
});
