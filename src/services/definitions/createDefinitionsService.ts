import { createStoredValue } from '../../db/createStoredValue';
import type { DefinitionsRelease, IndicatorKind } from '../../types/definitions';
import { createMutex } from '../../utils/concurrency';
import { createEmitter } from '../../utils/createEmitter';
import type { ServiceContext } from '../serviceContext';
import { createDefinitionsInstaller, type StagedFile } from './createDefinitionsInstaller';
import type { DefinitionsReader } from './openDefinitionsReader';

const BUNDLED_TEMPORARY_NAME = 'bundled.tmp';
const DOWNLOAD_TEMPORARY_NAME = 'download.tmp';

type DefinitionsServiceDependencies = Pick<
  ServiceContext,
  'database' | 'databaseDriver' | 'definitionsStorage' | 'diagnostics'
>;

export type DefinitionsService = ReturnType<typeof createDefinitionsService>;

/** Serves the newest definitions on the phone. It touches no file before its first call. */
export function createDefinitionsService(dependencies: DefinitionsServiceDependencies) {
  const { database, definitionsStorage, diagnostics } = dependencies;
  const installer = createDefinitionsInstaller(dependencies);
  const upgrades = createEmitter();
  const pendingRecheck = createStoredValue<string>(database, 'definitions.pendingRecheck');
  // Reads and replacements share the mutex, so no database is closed under a query.
  const runExclusive = createMutex();
  let activeReader: DefinitionsReader | null = null;
  let hasReadFailed = false;

  async function replaceReader(nextReader: DefinitionsReader | null) {
    const reader = activeReader;
    activeReader = nextReader;
    await reader?.closeReader().catch(error => diagnostics.recordError('definitions.close', error));
  }

  async function activateFile(file: StagedFile) {
    const olderFiles = (await installer.listFiles()).filter(old => old.version < file.version);
    const isUpgrade = olderFiles.length > 0;
    // Stored first, so that the recheck also happens if the process dies after the rename.
    if (isUpgrade) await pendingRecheck.writeValue(file.version);
    await replaceReader(await installer.commitFile(file));
    await Promise.all(olderFiles.map(installer.deleteFile)).catch(error =>
      diagnostics.recordError('definitions.deleteOlder', error),
    );
    if (isUpgrade) upgrades.emit();
  }

  async function installBundledFileIfNewer() {
    const [installed] = await installer.listFiles();
    const bundled = await definitionsStorage.getBundledRelease();
    if (installed && installed.version >= bundled.version) return;
    const file = { ...bundled, temporaryName: BUNDLED_TEMPORARY_NAME };
    await installer.stageFile(file, definitionsStorage.copyBundledFile, activateFile);
  }

  async function openNewestFile(): Promise<DefinitionsReader> {
    // After a failure the older file stays in use, and the next update check reports the cause.
    await installBundledFileIfNewer().catch(error =>
      diagnostics.recordError('definitions.installBundled', error),
    );
    if (activeReader) return activeReader;
    const [installed] = await installer.listFiles();
    if (!installed) throw new Error('no definitions file could be installed');
    return installer.openFile(installed);
  }

  async function deleteDamagedFiles() {
    for (const file of await installer.listFiles()) {
      if (await installer.isFileIntact(file)) continue;
      diagnostics.recordEvent('definitions.damaged');
      await replaceReader(null);
      await installer.deleteFile(file);
    }
    hasReadFailed = false;
  }

  /** A failure rejects this call. The next call replaces the file if its hash shows damage. */
  function readDefinitions<Result>(read: (reader: DefinitionsReader) => Promise<Result> | Result) {
    return runExclusive(async () => {
      try {
        if (hasReadFailed) await deleteDamagedFiles();
        activeReader ??= await openNewestFile();
        return await read(activeReader);
      } catch (error) {
        hasReadFailed = true;
        await replaceReader(null);
        throw error;
      }
    });
  }

  return {
    getVersion: () => readDefinitions(reader => reader.summary.version),
    getSummary: () => readDefinitions(reader => reader.summary),
    listFeedCredits: () => readDefinitions(reader => reader.listFeedCredits()),
    findIndicators: (kind: IndicatorKind, values: string[]) =>
      readDefinitions(reader => reader.findIndicators(kind, values)),

    /** The version that has replaced an older one, until cached hashes are checked against it. */
    pendingRecheck,
    subscribeToUpgrades: upgrades.subscribe,

    /**
     * Deletes a partial download and damage that no query has met, and retries a failed install
     * of the bundled file. It must not overlap `installRelease`.
     */
    repairInstallation: () =>
      runExclusive(async () => {
        await definitionsStorage.deleteFile(DOWNLOAD_TEMPORARY_NAME);
        await deleteDamagedFiles();
        await installBundledFileIfNewer();
      }),

    /** `release` must be newer than the current definitions, which serve until it is installed. */
    async installRelease(release: DefinitionsRelease, writeFile: (name: string) => Promise<void>) {
      const file = { ...release, temporaryName: DOWNLOAD_TEMPORARY_NAME };
      await installer.stageFile(file, writeFile, () => runExclusive(() => activateFile(file)));
    },
  };
}
