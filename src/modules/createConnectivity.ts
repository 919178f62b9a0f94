import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Connection, Connectivity } from '../types/connectivity';

// `unknown`, which NetInfo reports while it initializes, counts as `other` and not as offline.
const CONNECTION_TYPES: Partial<Record<NetInfoStateType, Connection['type']>> = {
  [NetInfoStateType.none]: 'none',
  [NetInfoStateType.wifi]: 'wifi',
  [NetInfoStateType.cellular]: 'cellular',
};

export function createConnectivity(): Connectivity {
  // The library's own reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async getConnection() {
      const state = await NetInfo.refresh();
      return {
        type: CONNECTION_TYPES[state.type] ?? 'other',
        isMetered: state.details?.isConnectionExpensive ?? true,
      };
    },
  };
}
