import { getFileName } from '../../src/utils/paths';
import type { FakeDialogs } from './createFakeDialogs';
import { CACHE_PATH, DOWNLOADS_PATH, type FakeFileSystem } from './createFakeFileSystem';
import type { FakePermissionGateway } from './createFakePermissionGateway';

const URI_PREFIX = 'content://com.example.documents/';
const PICKER_FILE_COUNT = 6;

/** Returns the URI under which another app would share the file at `path`. */
export function getDocumentUri(path: string): string {
  return URI_PREFIX + encodeURIComponent(path);
}

export function createFakeDocumentProvider(
  fileSystem: FakeFileSystem,
  permissions: FakePermissionGateway,
  dialogs: FakeDialogs,
) {
  let copyCount = 0;

  return {
    /** Offers the newest downloads. */
    async pickDocument() {
      const paths = fileSystem
        .listFiles(DOWNLOADS_PATH)
        .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
        .slice(0, PICKER_FILE_COUNT)
        .map(file => file.path);
      const choice = await dialogs.showDialog({
        title: 'Recent files',
        choices: [...paths.map(getFileName), 'Cancel'],
      });
      const chosenPath = paths.find(path => getFileName(path) === choice);
      return chosenPath ? getDocumentUri(chosenPath) : null;
    },

    async openDocument(uri: string) {
      const path = decodeURIComponent(uri.slice(URI_PREFIX.length));
      const content = fileSystem.readFile(path);
      const name = getFileName(path);
      if (path.startsWith('/storage/') && permissions.isGranted('storage'))
        return { name, path, isCopy: false };
      copyCount += 1;
      const copyPath = `${CACHE_PATH}/documents/${copyCount}`;
      fileSystem.assertFreeSpace(copyPath);
      fileSystem.writeFile(copyPath, content);
      return { name, path: copyPath, isCopy: true };
    },
  };
}
