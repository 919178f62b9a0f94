import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/createServices';
import type { Loadable, StoreDefinition, StoreKey } from './defineStore';

type LiveStore<Data> = ReturnType<typeof createLiveStore<Data>>;

interface LiveStoreOptions<Data> extends Pick<StoreDefinition<Data>, 'topics'> {
  loadData(): Promise<Data> | Data;
}

/** A zustand store that follows its topics while a component uses it. */
function createLiveStore<Data>(services: Services, { topics, loadData }: LiveStoreOptions<Data>) {
  const store = createStore<Loadable<Data>>(() => ({ status: 'loading' }));
  let consumerCount = 0;
  let isLoading = false;
  let isStale = false;

  async function loadState(): Promise<Loadable<Data>> {
    try {
      return { status: 'ready', data: await loadData() };
    } catch (error) {
      services.diagnostics.recordError('store.loadData', error);
      return { status: 'error' };
    }
  }

  /** Changes that arrive during a load cause one more load, not one each. */
  async function reloadData() {
    isStale = true;
    if (isLoading) return;
    isLoading = true;
    while (isStale && consumerCount > 0) {
      isStale = false;
      store.setState(await loadState(), true);
    }
    // An unused store forgets outdated data, so that no screen opens on it.
    if (isStale) store.setState({ status: 'loading' }, true);
    isLoading = false;
  }

  services.changes.subscribe(topic => {
    if (topics.includes(topic)) void reloadData();
  });

  return {
    store,
    reloadData: () => void reloadData(),

    addConsumer() {
      consumerCount += 1;
      if (consumerCount === 1) void reloadData();
      return () => {
        consumerCount -= 1;
      };
    },
  };
}

export type StoreRegistry = ReturnType<typeof createStoreRegistry>;

/** Creates each store on first use, and shares it between the components of one root. */
export function createStoreRegistry(services: Services) {
  const families = new Map<object, Map<StoreKey, unknown>>();

  return {
    getLiveStore<Data, Key extends StoreKey>(definition: StoreDefinition<Data, Key>, key: Key) {
      const family = families.get(definition) ?? new Map<StoreKey, unknown>();
      families.set(definition, family);
      if (!family.has(key)) {
        const loadData = () => definition.loadData(services, key);
        family.set(key, createLiveStore(services, { topics: definition.topics, loadData }));
      }
      return family.get(key) as LiveStore<Data>;
    },
  };
}
