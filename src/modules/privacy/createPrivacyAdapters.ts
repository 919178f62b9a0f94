import type { PrivacyDeviceDependencies } from '../../types/privacy';

export function createPrivacyAdapters(): PrivacyDeviceDependencies {
  return {};
}
