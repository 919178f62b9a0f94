import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { PhotoPicker, PickedPhoto } from '../../types/vault';
import { getFileName } from '../../utils/paths';

function convertAsset({ uri = '', fileName, type }: Asset): PickedPhoto {
  const copyPath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  return { copyPath, name: fileName ?? getFileName(copyPath), mimeType: type ?? 'image/jpeg' };
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos() {
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        // 0 selects the system's own limit.
        selectionLimit: 0,
        // Any other mode converts HEIC to JPEG, which no longer matches the original.
        assetRepresentationMode: 'current',
      });
      if (errorCode) throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
      return assets.map(convertAsset);
    },
  };
}
