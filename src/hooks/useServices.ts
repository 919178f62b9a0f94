import { createContext, use } from 'react';
import type { Services } from '../services/createServices';
import type { StoreRegistry } from '../stores/createStoreRegistry';
import type { NativeViews } from './useNativeViews';

interface AppContextValue {
  services: Services;
  storeRegistry: StoreRegistry;
  nativeViews: NativeViews;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (context === null)
    throw new Error('AppContext is null: the component must be inside AppProviders');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}
