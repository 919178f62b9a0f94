import type { AppLockDeviceDependencies } from '../../types/appLock';

export function createAppLockAdapters(): AppLockDeviceDependencies {
  return {};
}
