import type { SettingsDeviceDependencies } from '../../types/settings';

export function createSettingsAdapters(): SettingsDeviceDependencies {
  return {};
}
