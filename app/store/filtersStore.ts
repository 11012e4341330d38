import { createStore } from 'zustand';
import { EMPTY_FILTERS, type OrderFilters } from '@/utils/orderFilters';
import type { SortKey } from '@/utils/orderSorting';

interface FiltersState {
  query: string;
  filters: OrderFilters;
  sortKey: SortKey;
  setQuery(query: string): void;
  setSortKey(sortKey: SortKey): void;
  updateFilters(changes: Partial<OrderFilters>): void;
  /** Clears the query and every filter, then applies `filters`. */
  resetFilters(filters?: Partial<OrderFilters>): void;
}

export function createFiltersStore() {
  return createStore<FiltersState>((set, get) => ({
    query: '',
    filters: EMPTY_FILTERS,
    sortKey: 'newest',
    setQuery: (query) => set({ query }),
    setSortKey: (sortKey) => set({ sortKey }),
    updateFilters: (changes) => set({ filters: { ...get().filters, ...changes } }),
    resetFilters: (filters) => set({ query: '', filters: { ...EMPTY_FILTERS, ...filters } }),
  }));
}
