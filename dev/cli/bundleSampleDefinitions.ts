/** Run by android/app/definitions.gradle for a debug build with no QUILLON_DEFINITIONS_FILE. */
import { formatVersion } from '../../scripts/definitions/definitionsContent';
import { describeRelease, writeAssets } from '../../scripts/definitions/releaseFiles';
import { writeDefinitionsFile } from '../../scripts/definitions/writeDefinitionsFile';
import { runCommand } from '../../scripts/runCommand';
import { createSampleContent } from '../sampleData/definitionsSamples';

const SAMPLE_PATH = 'build/sample-definitions.db';

runCommand(async () => {
  const [assetDirectory] = process.argv.slice(2);
  if (!assetDirectory) throw new Error('Usage: bundleSampleDefinitions.ts <asset directory>');
  const builtAt = new Date();
  writeDefinitionsFile(SAMPLE_PATH, createSampleContent(builtAt));
  writeAssets(SAMPLE_PATH, describeRelease(SAMPLE_PATH, formatVersion(builtAt)), assetDirectory);
});
