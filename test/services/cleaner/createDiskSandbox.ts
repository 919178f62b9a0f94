import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeFileSystem } from '../../../dev/node/createNodeFileSystem';
import type { FileSystem } from '../../../src/types/fileSystem';

/** A phone's storage in a real temporary directory, where links resolve as the kernel resolves them. */
export function createDiskSandbox() {
  const rootPath = fs.realpathSync(fs.mkdtempSync(path.join(tmpdir(), 'quillon-cleaner-')));
  const layout = {
    volumePaths: [`${rootPath}/storage`],
    downloadsPath: `${rootPath}/storage/Download`,
    filesPath: `${rootPath}/app/files`,
    cachePath: `${rootPath}/app/cache`,
  };
  for (const directory of [layout.downloadsPath, layout.filesPath, layout.cachePath])
    fs.mkdirSync(directory, { recursive: true });

  const fileSystem: FileSystem = {
    ...createNodeFileSystem(rootPath, rootPath),
    getStorageLayout: async () => layout,
    deleteFile: async filePath => fs.unlinkSync(filePath),
  };

  return {
    rootPath,
    layout,
    fileSystem,
    removeSandbox: () => fs.rmSync(rootPath, { recursive: true }),
  };
}
