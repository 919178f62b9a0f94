/** Run by android/app/definitions.gradle. */
import { runCommand } from '../runCommand';
import { readProductionRelease, writeAssets } from './releaseFiles';

runCommand(async () => {
  const [filePath, assetDirectory] = process.argv.slice(2);
  if (!filePath || !assetDirectory) {
    throw new Error('Usage: bundle.ts <definitions file> <asset directory>');
  }
  writeAssets(filePath, await readProductionRelease(filePath), assetDirectory);
});
