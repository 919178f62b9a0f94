import type { Bytes } from '../../../src/types/crypto';
import type { FakeCore } from '../createFakeCore';
import { hasImageSignature, isTruncatedJpeg } from './photoContent';

const PIXELS_PER_JPEG_BYTE = 6;

type ImageScaler = (content: Bytes, maxPixelCount: number) => Promise<Bytes>;

export function createFakeImageProcessor({ fileSystem }: FakeCore) {
  // Node has no image decoder, so the default result only has a realistic size.
  let scaleImage: ImageScaler = async (content, maxPixelCount) =>
    content.slice(0, maxPixelCount / PIXELS_PER_JPEG_BYTE);
  let cacheClearCount = 0;

  return {
    async renderJpeg(path: string, maxPixelCount: number) {
      const content = fileSystem.readFile(path);
      if (!hasImageSignature(content) || isTruncatedJpeg(content))
        throw new Error(`DecodeException: path=${path}`);
      return scaleImage(content, maxPixelCount);
    },

    clearImageCache: async () => void (cacheClearCount += 1),
    getCacheClearCount: () => cacheClearCount,
    setScaler: (scaler: ImageScaler) => void (scaleImage = scaler),
  };
}
