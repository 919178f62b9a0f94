import { DEFINITIONS_DIRECTORY_NAME, type DefinitionsRelease } from '../../types/definitions';
import type { ServiceContext } from '../serviceContext';
import { openDefinitionsReader } from './openDefinitionsReader';

/** The name of an installed file holds both fields, so no other record can disagree with it. */
export type InstalledFile = Pick<DefinitionsRelease, 'version' | 'sha256'>;

const INSTALLED_FILE_NAME = /^([\d.]+)-([0-9a-f]{64})\.db$/;

const getInstalledName = ({ version, sha256 }: InstalledFile) => `${version}-${sha256}.db`;

export class HashMismatchError extends Error {
  override name = 'HashMismatchError';
}

export class UnreadableDefinitionsError extends Error {
  override name = 'UnreadableDefinitionsError';
}

/** The file operations of an install, which are the same for bundled and downloaded definitions. */
export function createDefinitionsInstaller({
  definitionsStorage: storage,
  databaseDriver,
}: Pick<ServiceContext, 'definitionsStorage' | 'databaseDriver'>) {
  const deleteFile = (file: InstalledFile) => storage.deleteFile(getInstalledName(file));

  async function openFile(file: InstalledFile) {
    const reader = await databaseDriver
      .openReadOnlyDatabase(`${DEFINITIONS_DIRECTORY_NAME}/${getInstalledName(file)}`)
      .then(openDefinitionsReader)
      .catch((error: unknown) => {
        throw new UnreadableDefinitionsError(`version=${file.version}: ${String(error)}`);
      });
    if (reader.summary.version === file.version) return reader;
    await reader.closeReader();
    throw new UnreadableDefinitionsError(
      `metadata.version must be ${file.version}, got ${reader.summary.version}`,
    );
  }

  return {
    openFile,
    deleteFile,

    /** Lists the newest file first. */
    async listFiles(): Promise<InstalledFile[]> {
      const fileNames = (await storage.listFileNames()).sort().reverse();
      return fileNames.flatMap(fileName => {
        const [, version, sha256] = INSTALLED_FILE_NAME.exec(fileName) ?? [];
        return version && sha256 ? [{ version, sha256 }] : [];
      });
    },

    isFileIntact: async (file: InstalledFile) =>
      (await storage.hashFile(getInstalledName(file))) === file.sha256,

    /** Has `writeFile` create `temporaryName`, and checks its hash. A failure leaves no file. */
    async stageFile(
      file: InstalledFile,
      temporaryName: string,
      writeFile: (fileName: string) => Promise<void>,
    ) {
      try {
        await writeFile(temporaryName);
        const sha256 = await storage.hashFile(temporaryName);
        if (sha256 !== file.sha256) {
          throw new HashMismatchError(`sha256 must be ${file.sha256}, got ${sha256}`);
        }
      } catch (error) {
        await storage.deleteFile(temporaryName);
        throw error;
      }
    },

    /** Renames a staged file and opens it. A failure leaves no file. */
    async commitFile(file: InstalledFile, temporaryName: string) {
      try {
        await storage.renameFile(temporaryName, getInstalledName(file));
        return await openFile(file);
      } catch (error) {
        await Promise.all([storage.deleteFile(temporaryName), deleteFile(file)]);
        throw error;
      }
    },
  };
}
