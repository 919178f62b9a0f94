import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ENDPOINTS } from '../../src/api/endpoints';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { readProductionRelease } from './releaseFiles';
import { formatPublicKeySetting, readSigningKey } from './signingKeys';
import { signManifest } from './signManifest';

const USAGE =
  'Usage: npm run definitions:sign -- <definitions file> --key <key.pem> --output <directory>';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { key: { type: 'string' }, output: { type: 'string' } },
  });
  const [filePath] = positionals.map(resolveArgumentPath);
  if (!filePath || positionals.length > 1 || !values.key || !values.output) throw new Error(USAGE);

  const privateKey = readSigningKey(resolveArgumentPath(values.key));
  const manifest = await signManifest(
    await readProductionRelease(filePath),
    new Uint8Array(privateKey.export({ type: 'pkcs8', format: 'der' })),
  );
  const manifestPath = path.join(resolveArgumentPath(values.output), ENDPOINTS.definitions);
  const publishedPath = path.join(path.dirname(manifestPath), manifest.fileName);
  mkdirSync(path.dirname(manifestPath), { recursive: true });
  copyFileSync(filePath, publishedPath);
  writeFileSync(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);

  console.log(`Signed version ${manifest.version} for ${formatPublicKeySetting(privateKey)}`);
  console.log(`Upload in this order:\n  ${publishedPath}\n  ${manifestPath}`);
});
