import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeGalleryPhoto = {
  uri: string;
  name: string;
  path: string;
  relativePath: string;
  sizeBytes: number;
};

export interface Spec extends TurboModule {
  findPhotosBySize(sizeBytes: number): Promise<NativeGalleryPhoto[]>;
  findPhoto(uri: string): Promise<NativeGalleryPhoto | null>;
  readBase64(uri: string, offset: number, length: number): Promise<string>;
  deletePhoto(uri: string): Promise<void>;
  createPendingPhoto(name: string, mimeType: string, relativePath: string): Promise<string>;
  appendBase64(uri: string, base64: string): Promise<void>;
  syncPhoto(uri: string): Promise<void>;
  publishPhoto(uri: string): Promise<void>;
  deletePendingPhotos(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('QuillonGallery');
