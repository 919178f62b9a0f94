import fc from 'fast-check';
import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { isSelected } from '../../../src/services/cleaner/selection';
import type { CleanerItem } from '../../../src/types/cleaner';
import { sumBy } from '../../../src/utils/collections';
import { DAY_MS, MEGABYTE } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import {
  analyzeItems,
  APP_CACHE,
  cleanItems,
  getListedItems,
  JPEG_CONTENT,
} from '../../support/cleanerFixtures';
import { createDiskSandbox } from './createDiskSandbox';

// These lists are the oracle: they state what is protected independently of the deletion policy.
const PROTECTED_DIRECTORIES = [
  'app/files/items',
  'app/databases',
  'app/cache/documents',
  'storage/Pictures/.trash',
];
const OTHER_DIRECTORIES = [
  'app/cache',
  'storage',
  'storage/Download',
  'storage/DCIM/.thumbnails',
  `storage/${APP_CACHE}`,
];
const SUBDIRECTORIES = ['cache', 'CACHE', 'Temp', 'a b', '%2e%2e', 'x.tmp', '写真', '.stfolder'];
const FILE_STEMS = ['IMG', 'a#b?c', '-rf *', 'line\nbreak', "it's", '\u202egpj', '😀'];
const PROTECTED_SUFFIXES = ['.jpg', '.JPG', '.Mp4', '.pdf', '.opus', '.heic.tmp', '.iso.part'];
const OTHER_SUFFIXES = ['', '.tmp', '.TMP', '.temp', '.apk', '.bin'];

const createWeightedArbitrary = (commonValues: string[], rareValues: string[]) =>
  fc.oneof(
    { arbitrary: fc.constantFrom(...commonValues), weight: 3 },
    { arbitrary: fc.constantFrom(...rareValues), weight: 1 },
  );
const weightedBooleanArbitrary = fc.constantFrom(false, false, false, false, true);

const nodeArbitrary = fc.record({
  kind: fc.constantFrom('file', 'file', 'file', 'file', 'directory', 'link'),
  directory: createWeightedArbitrary(OTHER_DIRECTORIES, PROTECTED_DIRECTORIES),
  subdirectories: fc.array(fc.constantFrom(...SUBDIRECTORIES), { maxLength: 2 }),
  stem: fc.constantFrom(...FILE_STEMS),
  suffix: createWeightedArbitrary(OTHER_SUFFIXES, PROTECTED_SUFFIXES),
  hasPhotoContent: weightedBooleanArbitrary,
  isLarge: weightedBooleanArbitrary,
});
const mutationArbitrary = fc.record({
  kind: fc.constantFrom('addPhoto', 'addJunk', 'replaceWithPhoto', 'linkParent'),
  itemIndex: fc.nat(),
});
const scenarioArbitrary = fc.record({
  nodes: fc.array(nodeArbitrary, { minLength: 40, maxLength: 80 }),
  toggledIndexes: fc.array(fc.nat(), { maxLength: 8 }),
  mutations: fc.array(mutationArbitrary, { maxLength: 6 }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Holds each file open, so that its link count shows a deletion through any path. */
function createTrackedTree() {
  const sandbox = createDiskSandbox();
  const files: { path: string; descriptor: number; isProtected: boolean }[] = [];

  function addFile(path: string, content: string | Uint8Array, isProtected: boolean) {
    const descriptor = fs.openSync(path, 'wx');
    fs.writeFileSync(descriptor, content);
    files.push({ path, descriptor, isProtected });
  }

  function protectPaths(isMatch: (path: string) => boolean) {
    for (const file of files) file.isProtected ||= isMatch(file.path);
  }

  function addNode(node: ValueOf<typeof nodeArbitrary>, index: number) {
    const name = `${node.stem}${index}${node.suffix}`;
    const path = [sandbox.rootPath, node.directory, ...node.subdirectories, name].join('/');
    fs.mkdirSync(node.kind === 'directory' ? path : dirname(path), { recursive: true });
    if (node.kind === 'link') fs.symlinkSync(sandbox.layout.filesPath, path);
    if (node.kind !== 'file') return;
    const isProtected =
      PROTECTED_DIRECTORIES.includes(node.directory) ||
      PROTECTED_SUFFIXES.includes(node.suffix) ||
      (node.hasPhotoContent && node.directory !== 'app/cache');
    addFile(path, node.hasPhotoContent ? JPEG_CONTENT : 'data', isProtected);
    // A sparse file is large without using the disk.
    fs.truncateSync(path, (node.isLarge ? 100 * MEGABYTE : 100) + index);
  }

  function applyMutation(kind: ValueOf<typeof mutationArbitrary>['kind'], { entry }: CleanerItem) {
    const directory = entry.kind === 'directory' ? entry.path : dirname(entry.path);
    const newName = `new${files.length}`;
    if (kind === 'addPhoto') addFile(`${directory}/${newName}.jpg`, JPEG_CONTENT, true);
    if (kind === 'addJunk') addFile(`${directory}/${newName}.tmp`, 'data', true);
    if (kind === 'replaceWithPhoto' && entry.kind === 'file') {
      fs.writeFileSync(entry.path, JPEG_CONTENT);
      protectPaths(path => path === entry.path);
    }
    const isRoot = [sandbox.layout.cachePath, ...sandbox.layout.volumePaths].includes(directory);
    if (kind === 'linkParent' && !isRoot) {
      const movedPath = `${fs.mkdtempSync(`${sandbox.layout.filesPath}/moved`)}/content`;
      fs.renameSync(directory, movedPath);
      fs.symlinkSync(movedPath, directory);
      protectPaths(path => path.startsWith(`${directory}/`));
    }
  }

  return {
    fileSystem: sandbox.fileSystem,
    addNode,
    applyMutation,
    protectPaths,
    listDeletedFiles: () =>
      files
        .map(file => ({ ...file, stats: fs.fstatSync(file.descriptor) }))
        .filter(file => file.stats.nlink === 0),
    removeTree() {
      files.forEach(file => fs.closeSync(file.descriptor));
      sandbox.removeSandbox();
    },
  };
}

async function runScenario(
  tree: ReturnType<typeof createTrackedTree>,
  { nodes, toggledIndexes, mutations }: ValueOf<typeof scenarioArbitrary>,
) {
  const { fileSystem } = tree;
  const { phone, services } = await createTestApp({
    overrides: { fileSystem },
    settings: { realtimeOn: false },
  });
  phone.storageGateway.removeEmptyDirectory = async path => fs.rmdirSync(path);
  nodes.forEach(tree.addNode);
  phone.clock.advanceTime(30 * DAY_MS);

  const listedItems = await analyzeItems(services);
  for (const index of toggledIndexes) {
    const item = listedItems[index % listedItems.length];
    if (item) await services.cleaner.selectItem(item, !isSelected(item));
  }
  const selectedItems = getListedItems(services).filter(isSelected);
  tree.protectPaths(path => !selectedItems.some(item => item.entry.path === path));

  // The tree changes when the clean has begun, as it examines its first entry.
  const { getEntry } = fileSystem;
  jest.spyOn(fileSystem, 'getEntry').mockImplementationOnce(path => {
    for (const { kind, itemIndex } of mutations)
      tree.applyMutation(kind, selectedItems[itemIndex % selectedItems.length]!);
    return getEntry(path);
  });
  return cleanItems(services);
}

it('deletes no protected or unticked file, and reports exactly the bytes removed', async () => {
  let deletedCount = 0;

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const tree = createTrackedTree();
      try {
        const { bytesFreed } = await runScenario(tree, scenario);

        const deletedFiles = tree.listDeletedFiles();
        expect(deletedFiles.filter(file => file.isProtected).map(file => file.path)).toEqual([]);
        expect(bytesFreed).toBe(sumBy(deletedFiles, file => file.stats.size));
        deletedCount += deletedFiles.length;
      } finally {
        tree.removeTree();
      }
    }),
    { seed: 8, numRuns: 80, endOnFailure: true },
  );

  // A Cleaner that deleted nothing would satisfy the property too.
  expect(deletedCount).toBeGreaterThan(400);
});
