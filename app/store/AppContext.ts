import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';
import type { Services } from '@/services/services';
import type { Stores } from './createStores';

export const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** Subscribes to a slice of one store: `useAppStore('orders', (state) => state.topics)`. */
export function useAppStore<Name extends keyof Stores, Slice>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Slice,
): Slice {
  return useStore(useAppContext().stores[name], selector);
}
