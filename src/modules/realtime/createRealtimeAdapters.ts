import type { RealtimeDeviceDependencies } from '../../types/realtime';

export function createRealtimeAdapters(): RealtimeDeviceDependencies {
  return {};
}
