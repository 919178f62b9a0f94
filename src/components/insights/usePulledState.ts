import { useAppStore, type StoreState } from '../../hooks/useAppStore';
import { usagePullStore } from '../../stores/insightsStores';

/** Starts a pull. Until the first one succeeds, its state replaces `state`, whose zeros mean nothing. */
export function usePulledState<Data extends { hasPulled: boolean }>(
  state: StoreState<Data>,
): StoreState<Data> {
  const { status, reloadData } = useAppStore(usagePullStore);
  if (state.status !== 'ready' || state.data.hasPulled) return state;
  return { status: status === 'error' ? 'error' : 'loading', reloadData };
}
