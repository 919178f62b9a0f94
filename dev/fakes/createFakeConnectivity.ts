import type { Connection } from '../../src/types/connectivity';
import { createEmitter } from '../../src/utils/createEmitter';
import type { PhoneState } from './createPhoneState';

export function createFakeConnectivity(phoneState: PhoneState) {
  const state = phoneState.defineSection<Pick<Connection, 'type'>>('connection', { type: 'wifi' });
  const typeChanges = createEmitter<Connection['type']>();

  return {
    getConnection: async (): Promise<Connection> => ({
      type: state.type,
      isMetered: state.type === 'cellular',
    }),
    getConnectionType: () => state.type,
    isOnline: () => state.type !== 'none',
    subscribe: typeChanges.subscribe,

    setConnectionType(type: Connection['type']) {
      state.type = type;
      typeChanges.emit(type);
    },
  };
}
