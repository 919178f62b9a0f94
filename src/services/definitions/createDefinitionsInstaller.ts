import { DEFINITIONS_DIRECTORY_NAME, type DefinitionsRelease } from '../../types/definitions';
import type { ServiceContext } from '../serviceContext';
import { openDefinitionsReader } from './openDefinitionsReader';

/** The name of an installed file holds both fields, so no other record can disagree with it. */
type InstalledFile = Pick<DefinitionsRelease, 'version' | 'sha256'>;

export interface StagedFile extends InstalledFile {
  /** Fixed for each source, so that the next attempt overwrites what a killed process left. */
  temporaryName: string;
}

const INSTALLED_FILE_NAME = /^([\d.]+)-([0-9a-f]{64})\.db$/;

const getInstalledName = ({ version, sha256 }: InstalledFile) => `${version}-${sha256}.db`;

export class HashMismatchError extends Error {
  override name = 'HashMismatchError';
}

/** The file operations of an install, which are the same for bundled and downloaded definitions. */
export function createDefinitionsInstaller({
  definitionsStorage: storage,
  databaseDriver,
}: Pick<ServiceContext, 'definitionsStorage' | 'databaseDriver'>) {
  async function openFile(file: InstalledFile, fileName = getInstalledName(file)) {
    const relativePath = `${DEFINITIONS_DIRECTORY_NAME}/${fileName}`;
    const reader = await openDefinitionsReader(
      await databaseDriver.openReadOnlyDatabase(relativePath),
    );
    if (reader.summary.version === file.version) return reader;
    await reader.closeReader();
    throw new Error(`metadata.version must be ${file.version}, got ${reader.summary.version}`);
  }

  return {
    openFile,
    deleteFile: (file: InstalledFile) => storage.deleteFile(getInstalledName(file)),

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

    /** Has `writeFile` create the temporary file, checks it and passes it to `activateFile`. */
    async stageFile(
      file: StagedFile,
      writeFile: (fileName: string) => Promise<void>,
      activateFile: (file: StagedFile) => Promise<void>,
    ) {
      try {
        await writeFile(file.temporaryName);
        const sha256 = await storage.hashFile(file.temporaryName);
        if (sha256 !== file.sha256) {
          throw new HashMismatchError(`sha256 must be ${file.sha256}, got ${sha256}`);
        }
        // A file of another format must never become the newest installed one.
        await (await openFile(file, file.temporaryName)).closeReader();
        await activateFile(file);
      } catch (error) {
        await storage.deleteFile(file.temporaryName);
        throw error;
      }
    },

    /** Renames a staged file and opens it. */
    async commitFile(file: StagedFile) {
      await storage.renameFile(file.temporaryName, getInstalledName(file));
      return openFile(file);
    },
  };
}
