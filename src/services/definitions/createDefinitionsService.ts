import type { DefinitionsRelease, IndicatorKind } from '../../types/definitions';
import { createMutex } from '../../utils/concurrency';
import type { ServiceContext } from '../serviceContext';
import { createDefinitionsInstaller } from './createDefinitionsInstaller';
import type { DefinitionsReader } from './openDefinitionsReader';

// Fixed names, so that the next attempt overwrites what a killed process left.
const BUNDLED_TEMPORARY_NAME = 'bundled.tmp';

type DefinitionsServiceDependencies = Pick<
  ServiceContext,
  'changes' | 'database' | 'databaseDriver' | 'definitionsStorage' | 'diagnostics'
>;

export type DefinitionsService = ReturnType<typeof createDefinitionsService>;

/** Serves the newest definitions on the phone. It touches no file before its first call. */
export function createDefinitionsService(dependencies: DefinitionsServiceDependencies) {
  const { definitionsStorage, diagnostics } = dependencies;
  const installer = createDefinitionsInstaller(dependencies);
  // Reads and replacements share the mutex, so no database is closed under a query.
  const runExclusive = createMutex();
  let activeReader: DefinitionsReader | null = null;
  let hasReadFailed = false;

  async function closeActiveReader() {
    const reader = activeReader;
    activeReader = null;
    await reader?.closeReader().catch(error => diagnostics.recordError('definitions.close', error));
  }

  async function deleteDamagedFiles() {
    for (const file of await installer.listFiles()) {
      if (!(await installer.isFileIntact(file))) await installer.deleteFile(file);
    }
  }

  async function installBundledFile(release: DefinitionsRelease) {
    await installer.stageFile(release, BUNDLED_TEMPORARY_NAME, definitionsStorage.copyBundledFile);
    return installer.commitFile(release, BUNDLED_TEMPORARY_NAME);
  }

  async function openNewestFile(): Promise<DefinitionsReader> {
    if (hasReadFailed) await deleteDamagedFiles();
    const [installed] = await installer.listFiles();
    const bundled = await definitionsStorage.getBundledRelease();
    if (!installed) return installBundledFile(bundled);
    if (installed.version >= bundled.version) return installer.openFile(installed);
    return installBundledFile(bundled).catch(() => installer.openFile(installed));
  }

  function readDefinitions<Result>(read: (reader: DefinitionsReader) => Promise<Result>) {
    return runExclusive(async () => {
      try {
        activeReader ??= await openNewestFile();
        return await read(activeReader);
      } catch (error) {
        hasReadFailed = true;
        await closeActiveReader();
        throw error;
      }
    });
  }

  return {
    getVersion: () => readDefinitions(reader => reader.getVersion()),
    findIndicators: (kind: IndicatorKind, values: string[]) =>
      readDefinitions(reader => reader.findIndicators(kind, values)),
  };
}
