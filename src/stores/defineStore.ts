import type { Services } from '../services/createServices';
import type { ChangeTopic } from '../types/changes';

export type Loadable<Data> =
  { status: 'loading' } | { status: 'error' } | { status: 'ready'; data: Data };

/** Selects one store of a family, such as the result of one scan run. */
export type StoreKey = string | number | void;

export interface StoreDefinition<Data, Key extends StoreKey = void> {
  /** The store reloads when one of these changes. */
  topics: ChangeTopic[];
  loadData(services: Services, key: Key): Promise<Data> | Data;
}

export function defineStore<Data, Key extends StoreKey = void>(
  definition: StoreDefinition<Data, Key>,
) {
  return definition;
}
