import type { DigestCache } from '../../db/digestCache';
import type { Definitions } from '../../types/definitions';
import type { FileEntry } from '../../types/fileSystem';
import { isInsideDirectory } from '../../utils/paths';
import type { ServiceContext } from '../serviceContext';
import { findLocalDetections } from './findLocalDetections';
import { loadCachedItems, splitIntoCacheBatches } from './loadCachedItems';
import { isItemUnchanged, type ScanItem } from './scanItems';

interface CachedMatchDependencies extends Pick<ServiceContext, 'appInventory' | 'fileSystem'> {
  definitions: Definitions;
  digestCache: DigestCache;
}

/** Returns the unchanged apps and files whose cached digests match the definitions. Reads no file. */
export async function findCachedMatches({
  appInventory,
  fileSystem,
  definitions,
  digestCache,
}: CachedMatchDependencies): Promise<ScanItem[]> {
  const matches: ScanItem[] = [];

  async function collectMatches(items: ScanItem[]) {
    for (const batch of splitIntoCacheBatches(items)) {
      const { hashedItems } = await loadCachedItems(digestCache, batch);
      const detections = await findLocalDetections(definitions, hashedItems);
      for (const { item } of hashedItems.filter((_item, index) => detections[index])) {
        if (await isItemUnchanged(fileSystem, item)) matches.push(item);
      }
    }
  }

  const { volumePaths } = await fileSystem.getStorageLayout();
  const isOnVolume = (file: FileEntry) =>
    volumePaths.some(volumePath => isInsideDirectory(file.path, volumePath));
  await collectMatches((await appInventory.listApps()).map(app => ({ kind: 'app', app })));
  await digestCache.visitCachedFiles(files =>
    collectMatches(files.filter(isOnVolume).map(file => ({ kind: 'file', file }))),
  );
  return matches;
}
