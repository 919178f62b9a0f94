import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Loadable, StoreDefinition, StoreKey } from '../stores/defineStore';
import { useAppContext } from './useServices';

export type StoreState<Data> = Loadable<Data> & { data?: Data; reloadData(): void };

export function useAppStore<Data>(definition: StoreDefinition<Data>): StoreState<Data>;
export function useAppStore<Data, Key extends StoreKey>(
  definition: StoreDefinition<Data, Key>,
  key: Key,
): StoreState<Data>;
export function useAppStore<Data>(
  definition: StoreDefinition<Data, StoreKey>,
  key?: StoreKey,
): StoreState<Data> {
  const { store, addConsumer, reloadData } = useAppContext().storeRegistry.getLiveStore(
    definition,
    key,
  );
  useEffect(() => addConsumer(), [addConsumer]);
  return { ...useStore(store), reloadData };
}
