import type { ScanStageName } from '../../types/scan';
import { walkDirectories } from '../files/walkDirectories';
import type { ServiceContext } from '../serviceContext';
import { isExecutablePath, type ScanItem } from './scanItems';

export interface ListingObserver {
  signal: AbortSignal;
  onItemsFound(itemCount: number): void;
  onUnreadableDirectory(): void;
  onUnreadableItems(itemCount: number): void;
}

export interface ScanStage {
  name: ScanStageName;
  listItems(observer: ListingObserver): Promise<ScanItem[]>;
}

/** Returns the stages of a device scan in risk order. */
export function createDeviceStages(
  { appInventory, fileSystem }: Pick<ServiceContext, 'appInventory' | 'fileSystem'>,
  scope: 'apps' | 'appsAndDownloads' | 'everything',
): ScanStage[] {
  const listedRootPaths: string[] = [];

  /** Lists executables first, so that they are hashed and looked up first. */
  async function listFiles(rootPaths: string[], observer: ListingObserver) {
    const executables: ScanItem[] = [];
    const otherFiles: ScanItem[] = [];
    await walkDirectories(fileSystem, {
      rootPaths,
      excludedPaths: listedRootPaths,
      signal: observer.signal,
      onUnreadableDirectory: observer.onUnreadableDirectory,
      onDirectory(_path, entries) {
        for (const file of entries.filter(entry => entry.kind === 'file')) {
          (isExecutablePath(file.path) ? executables : otherFiles).push({ kind: 'file', file });
        }
        observer.onItemsFound(executables.length + otherFiles.length);
      },
    });
    listedRootPaths.push(...rootPaths);
    return executables.concat(otherFiles);
  }

  const appsStage: ScanStage = {
    name: 'apps',
    listItems: async () => (await appInventory.listApps()).map(app => ({ kind: 'app', app })),
  };

  const downloadsStage: ScanStage = {
    name: 'downloads',
    async listItems(observer) {
      const { downloadsPath } = await fileSystem.getStorageLayout();
      const entry = await fileSystem.getEntry(downloadsPath);
      return entry?.kind === 'directory' ? listFiles([downloadsPath], observer) : [];
    },
  };

  const otherFilesStage: ScanStage = {
    name: 'otherFiles',
    async listItems(observer) {
      const { volumePaths } = await fileSystem.getStorageLayout();
      return listFiles(volumePaths, observer);
    },
  };

  const stagesByScope = {
    apps: [appsStage],
    appsAndDownloads: [appsStage, downloadsStage],
    everything: [appsStage, downloadsStage, otherFilesStage],
  };
  return stagesByScope[scope];
}

/** Returns the stage that lists picked or shared documents, and a function that deletes their copies. */
export function createDocumentStage(
  { documentProvider, fileSystem }: Pick<ServiceContext, 'documentProvider' | 'fileSystem'>,
  uris: string[],
) {
  async function openItem(uri: string): Promise<ScanItem | null> {
    const { name, path, isCopy } = await documentProvider.openDocument(uri);
    const file = await fileSystem.getEntry(path);
    return file && (isCopy ? { kind: 'document', file, uri, name } : { kind: 'file', file });
  }

  const openedItems = Promise.all(uris.map(uri => openItem(uri).catch(() => null)));

  const stage: ScanStage = {
    name: 'chosenFiles',
    async listItems(observer) {
      const items = (await openedItems).filter(item => item !== null);
      observer.onUnreadableItems(uris.length - items.length);
      return items;
    },
  };

  async function deleteCopies() {
    for (const item of await openedItems) {
      if (item?.kind === 'document') await fileSystem.deleteFile(item.file.path);
    }
  }

  return { stage, deleteCopies };
}
