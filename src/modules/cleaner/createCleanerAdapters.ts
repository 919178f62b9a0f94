import type { CleanerDeviceDependencies } from '../../types/cleaner';
import NativeStorage from '../specs/NativeStorage';

export function createCleanerAdapters(): CleanerDeviceDependencies {
  return { storageGateway: NativeStorage };
}
