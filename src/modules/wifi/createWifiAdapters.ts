import type { WifiDeviceDependencies } from '../../types/wifi';

export function createWifiAdapters(): WifiDeviceDependencies {
  return {};
}
