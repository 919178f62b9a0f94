import type { WebShieldDeviceDependencies } from '../../types/webShield';

export function createWebShieldAdapters(): WebShieldDeviceDependencies {
  return {};
}
