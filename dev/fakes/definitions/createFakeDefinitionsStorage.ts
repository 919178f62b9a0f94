import type { Indicator } from '../../../scripts/definitions/definitionsContent';
import { DEFINITIONS_DIRECTORY_NAME } from '../../../src/types/definitions';
import { getFileName } from '../../../src/utils/paths';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/units';
import { createSampleContent, SAMPLE_INDICATORS } from '../../sampleData/definitionsSamples';
import { computeSha256, type Content } from '../content';
import type { FakeCore } from '../createFakeCore';
import { FILES_PATH } from '../createFakeFileSystem';
import { buildDefinitionsImage, type DefinitionsImage } from './buildDefinitionsImage';

const DIRECTORY_PATH = `${FILES_PATH}/${DEFINITIONS_DIRECTORY_NAME}`;
const BUNDLE_AGE_MS = 5 * HOUR_MS;

const getPath = (fileName: string) => `${DIRECTORY_PATH}/${fileName}`;

export type FakeDefinitionsStorage = ReturnType<typeof createFakeDefinitionsStorage>;

export function createFakeDefinitionsStorage({ state, clock, fileSystem, sqlJs }: FakeCore) {
  const bundle = state.defineSection('bundledDefinitions', {
    indicators: SAMPLE_INDICATORS,
    builtAtMs: clock.getNow().getTime() - BUNDLE_AGE_MS,
  });
  let bundledImage: DefinitionsImage | null = null;

  function getBundledImage() {
    const content = createSampleContent(new Date(bundle.builtAtMs), bundle.indicators);
    return (bundledImage ??= buildDefinitionsImage(sqlJs, content));
  }

  function writeFile(fileName: string, content: Content) {
    fileSystem.assertFreeSpace(getPath(fileName));
    fileSystem.writeFile(getPath(fileName), content);
  }

  const listPaths = () => fileSystem.listFiles(DIRECTORY_PATH).map(entry => entry.path);

  return {
    getBundledRelease: async () => getBundledImage().release,
    copyBundledFile: async (fileName: string) => writeFile(fileName, getBundledImage().bytes),
    listFileNames: async () => listPaths().map(getFileName),
    hashFile: async (fileName: string) => computeSha256(fileSystem.readFile(getPath(fileName))),
    deleteFile: async (fileName: string) => fileSystem.removePath(getPath(fileName)),
    renameFile: async (fileName: string, newFileName: string) =>
      fileSystem.renameFile(getPath(fileName), getPath(newFileName)),

    writeFile,

    /** Gives the app a newer bundled file, as an app update does. The next process installs it. */
    setBundledIndicators(indicators: Indicator[], builtAtMs = bundle.builtAtMs + SECOND_MS) {
      Object.assign(bundle, { indicators, builtAtMs });
      bundledImage = null;
    },

    /** A process that has the file open notices nothing until it checks the hash. */
    damageInstalledFiles() {
      for (const path of listPaths()) fileSystem.writeFile(path, 'damaged content');
    },
  };
}
