import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Bytes } from '../../types/crypto';
import type { VaultDeviceDependencies } from '../../types/vault';
import NativeAppStorage from '../specs/NativeAppStorage';
import NativeDurableFiles from '../specs/NativeDurableFiles';
import NativeGallery from '../specs/NativeGallery';
import NativeImageProcessor from '../specs/NativeImageProcessor';
import { createPhotoPicker } from './createPhotoPicker';
import { createSecretStore } from './createSecretStore';

const decodeBase64 = (base64: string) => toByteArray(base64) as Bytes;

export function createVaultAdapters(): VaultDeviceDependencies {
  return {
    appStorage: NativeAppStorage,
    durableFiles: {
      createFile: path => NativeDurableFiles.createFile(path),
      appendBytes: (path, bytes) => NativeDurableFiles.appendBase64(path, fromByteArray(bytes)),
      syncFile: path => NativeDurableFiles.syncFile(path),
      renameFile: (path, newPath) => NativeDurableFiles.renameFile(path, newPath),
    },
    imageProcessor: {
      renderJpeg: (path, maxPixelCount) =>
        NativeImageProcessor.renderJpegBase64(path, maxPixelCount).then(decodeBase64),
      clearImageCache: () => NativeImageProcessor.clearImageCache(),
    },
    mediaStore: {
      findPhotosBySize: sizeBytes => NativeGallery.findPhotosBySize(sizeBytes),
      findPhoto: uri => NativeGallery.findPhoto(uri),
      readBytes: (uri, offset, length) =>
        NativeGallery.readBase64(uri, offset, length).then(decodeBase64),
      deletePhoto: uri => NativeGallery.deletePhoto(uri),
      createPendingPhoto: (name, mimeType, relativePath) =>
        NativeGallery.createPendingPhoto(name, mimeType, relativePath),
      appendBytes: (uri, bytes) => NativeGallery.appendBase64(uri, fromByteArray(bytes)),
      syncPhoto: uri => NativeGallery.syncPhoto(uri),
      publishPhoto: uri => NativeGallery.publishPhoto(uri),
      deletePendingPhotos: () => NativeGallery.deletePendingPhotos(),
    },
    photoPicker: createPhotoPicker(),
    secretStore: createSecretStore(),
  };
}
