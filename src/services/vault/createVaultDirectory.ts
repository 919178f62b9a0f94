import { createLazyValue } from '../../utils/concurrency';
import { getFileName } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';
import type { ReadRange, WriteBytes } from './chunkSources';

export const TEMPORARY_SUFFIX = '.tmp';

export interface VaultFile {
  sizeBytes: number;
  modifiedAtMs: number;
  readRange: ReadRange;
}

interface FileWriter {
  writeContent(writeBytes: WriteBytes): Promise<unknown> | unknown;
  /** Receives the synced file before it has its final name. */
  verifyContent(file: VaultFile): Promise<boolean>;
}

export type VaultDirectory = ReturnType<typeof createVaultDirectory>;

/** The files of the vault, addressed by name. */
export function createVaultDirectory({
  fileSystem,
  durableFiles,
}: Pick<ServiceContext, 'fileSystem' | 'durableFiles'>) {
  const getDirectoryPath = createLazyValue(
    async () => `${(await fileSystem.getStorageLayout()).filesPath}/vault`,
  ).getValue;
  const getPath = async (fileName: string) => `${await getDirectoryPath()}/${fileName}`;

  async function findFile(fileName: string): Promise<VaultFile | null> {
    const path = await getPath(fileName);
    const entry = await fileSystem.getEntry(path);
    if (entry === null) return null;
    return { ...entry, readRange: (offset, length) => fileSystem.readBytes(path, offset, length) };
  }

  async function deleteFile(fileName: string) {
    if (await findFile(fileName)) await fileSystem.deleteFile(await getPath(fileName));
  }

  return {
    findFile,
    /** A missing file is no error. */
    deleteFile,

    /** Changes whenever a file is created, renamed or deleted. Null if the directory is missing. */
    async findModifiedAtMs(): Promise<number | null> {
      return (await fileSystem.getEntry(await getDirectoryPath()))?.modifiedAtMs ?? null;
    },

    async listFileNames(): Promise<string[]> {
      const directoryPath = await getDirectoryPath();
      if ((await fileSystem.getEntry(directoryPath)) === null) return [];
      return (await fileSystem.readDirectory(directoryPath)).map(entry => getFileName(entry.path));
    },

    /** Writes, syncs, verifies and renames: `fileName` has its old content or all of the new. */
    async writeFile(fileName: string, { writeContent, verifyContent }: FileWriter) {
      const temporaryName = fileName + TEMPORARY_SUFFIX;
      const temporaryPath = await getPath(temporaryName);
      try {
        await durableFiles.createFile(temporaryPath);
        await writeContent(bytes => durableFiles.appendBytes(temporaryPath, bytes));
        await durableFiles.syncFile(temporaryPath);
        const writtenFile = await findFile(temporaryName);
        if (writtenFile === null || !(await verifyContent(writtenFile)))
          throw new Error(`fileName=${fileName} differs from the content that was written`);
        await durableFiles.renameFile(temporaryPath, await getPath(fileName));
      } catch (error) {
        await deleteFile(temporaryName);
        throw error;
      }
    },
  };
}
