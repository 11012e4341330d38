import { createStore } from 'zustand';
import { type Archive, downloadArchive } from '@/api/downloadArchive';
import { isOrderPage } from '@/api/responseGuards';
import type { AffectedGroup, Order, Topic } from '@/api/types';
import type { Services } from '@/services/services';
import { readCacheEntry, serializeCacheEntry } from './cacheEntry';

const ARCHIVE_KEY = 'archive';

interface OrdersData {
  /** Newest first. */
  orders: Order[];
  ordersByDocumentNumber: Map<string, Order>;
  topics: Topic[];
  affectedGroups: AffectedGroup[];
  /** `partial` until the last page of the first sync has arrived: totals are not final before then. */
  completeness: 'empty' | 'partial' | 'complete';
}

interface OrdersState extends OrdersData {
  readCache(): Promise<void>;
  /** Rejects when the download fails, and leaves the complete archive as it was. */
  downloadChanges(): Promise<void>;
  /** Does nothing when the cache already holds the current archive. */
  writeCache(): Promise<void>;
  clearOrders(): Promise<void>;
}

export type OrdersStore = ReturnType<typeof createOrdersStore>;

const EMPTY_DATA: OrdersData = {
  orders: [],
  ordersByDocumentNumber: new Map(),
  topics: [],
  affectedGroups: [],
  completeness: 'empty',
};

export function toOrdersData({ orders, topics, affectedGroups, nextCursor }: Archive): OrdersData {
  return {
    orders,
    ordersByDocumentNumber: new Map(orders.map((order) => [order.documentNumber, order])),
    topics,
    affectedGroups,
    completeness: nextCursor === null ? 'complete' : 'partial',
  };
}

export function createOrdersStore({ api, cacheStorage }: Services) {
  let completeArchive: Archive | null = null;
  let cachedArchive: Archive | null = null;

  return createStore<OrdersState>((set, get) => ({
    ...EMPTY_DATA,

    async readCache() {
      cachedArchive = await readCacheEntry(cacheStorage, ARCHIVE_KEY, isOrderPage);
      completeArchive = cachedArchive;
      if (completeArchive) set(toOrdersData(completeArchive));
    },

    async downloadChanges() {
      const archive = await downloadArchive(api, completeArchive, (partial) => {
        // A retry starts again at the first page.
        if (partial.orders.length > get().orders.length) set(toOrdersData(partial));
      });
      if (archive === completeArchive) return;
      completeArchive = archive;
      set(toOrdersData(archive));
    },

    async writeCache() {
      const archive = completeArchive;
      if (archive === cachedArchive) return;
      await cacheStorage.setItem(ARCHIVE_KEY, serializeCacheEntry(archive));
      cachedArchive = archive;
    },

    async clearOrders() {
      await cacheStorage.removeItem(ARCHIVE_KEY);
      completeArchive = null;
      cachedArchive = null;
      set(EMPTY_DATA);
    },
  }));
}
