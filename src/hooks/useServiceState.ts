import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/**
 * Follows state that a service holds in memory, with no loading step.
 * `getState` must return the same value until the service emits a change.
 */
export function useServiceState<State>(getState: () => State): State {
  return useSyncExternalStore(useServices().changes.subscribe, getState);
}
