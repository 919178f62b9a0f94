import { DocumentDirectoryPath, hash } from 'react-native-fs';
import {
  DEFINITIONS_DIRECTORY_NAME,
  type DefinitionsDeviceDependencies,
  type DefinitionsRelease,
} from '../../types/definitions';
import NativeDefinitions from '../specs/NativeDefinitions';

export function createDefinitionsAdapters(): DefinitionsDeviceDependencies {
  const directoryPath = `${DocumentDirectoryPath}/${DEFINITIONS_DIRECTORY_NAME}`;
  return {
    definitionsStorage: {
      getBundledRelease: async () =>
        JSON.parse(await NativeDefinitions.readBundledRelease()) as DefinitionsRelease,
      copyBundledFile: fileName => NativeDefinitions.copyBundledFile(fileName),
      listFileNames: () => NativeDefinitions.listFileNames(),
      hashFile: fileName => hash(`${directoryPath}/${fileName}`, 'sha256'),
      renameFile: (fileName, newFileName) => NativeDefinitions.renameFile(fileName, newFileName),
      deleteFile: fileName => NativeDefinitions.deleteFile(fileName),
    },
  };
}
