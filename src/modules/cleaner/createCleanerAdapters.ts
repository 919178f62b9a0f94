import type { CleanerDeviceDependencies } from '../../types/cleaner';

export function createCleanerAdapters(): CleanerDeviceDependencies {
  return {};
}
