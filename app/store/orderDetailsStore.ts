import { createStore } from 'zustand';
import { isOrder, isOrderDetail } from '@/api/responseGuards';
import type { Order, OrderDetail } from '@/api/types';
import type { Services } from '@/services/services';
import { readCacheEntry, serializeCacheEntry } from './cacheEntry';
import type { EnvironmentStore } from './environmentStore';
import type { OrdersStore } from './ordersStore';
import type { ToastStore } from './toastStore';

const KEY_PREFIX = 'order/';

interface OrderDetailsState {
  /** By document number. An order that was saved offline has its list data until the detail arrives. */
  copies: Record<string, Order | OrderDetail>;
  loadStatuses: Record<string, 'loading' | 'loaded' | 'failed'>;
  /** Reads the stored copy, and requests the detail if that copy is missing or outdated. Never rejects. */
  loadDetail(documentNumber: string): Promise<void>;
  /** Like `loadDetail`, but stores at least the list data, so that the order outlives the archive. */
  storeOfflineCopy(documentNumber: string): Promise<void>;
  clearCopiesExcept(documentNumbers: string[]): Promise<void>;
}

export type OrderDetailsStore = ReturnType<typeof createOrderDetailsStore>;

interface Dependencies {
  environment: EnvironmentStore;
  orders: OrdersStore;
  toast: ToastStore;
}

export function createOrderDetailsStore(
  { api, cacheStorage }: Services,
  { environment, orders, toast }: Dependencies,
) {
  const pendingLoads = new Map<string, Promise<void>>();
  const getListOrder = (documentNumber: string) =>
    orders.getState().ordersByDocumentNumber.get(documentNumber);

  return createStore<OrderDetailsState>((set, get) => {
    function setCopy(copy: Order) {
      set({ copies: { ...get().copies, [copy.documentNumber]: copy } });
    }

    function setLoadStatus(documentNumber: string, status: 'loading' | 'loaded' | 'failed') {
      set({ loadStatuses: { ...get().loadStatuses, [documentNumber]: status } });
    }

    async function readCopy(documentNumber: string): Promise<Order | undefined> {
      if (get().copies[documentNumber]) return get().copies[documentNumber];
      const copy = await readCacheEntry(cacheStorage, KEY_PREFIX + documentNumber, isOrder);
      if (copy && !get().copies[documentNumber]) setCopy(copy);
      return get().copies[documentNumber];
    }

    async function writeCopy(copy: Order) {
      setCopy(copy);
      try {
        await cacheStorage.setItem(KEY_PREFIX + copy.documentNumber, serializeCacheEntry(copy));
      } catch {
        const message = 'Couldn’t keep this order for offline reading. Your phone may be full.';
        toast.getState().showToast({ message, onRetry: () => void writeCopy(copy) });
      }
    }

    async function updateCopy(documentNumber: string) {
      const copy = await readCopy(documentNumber);
      const isCurrent = (order: Order) =>
        order.updatedAt === (getListOrder(documentNumber) ?? order).updatedAt;
      if (isOrderDetail(copy) && isCurrent(copy)) return;
      if (!environment.getState().isOnline) throw new Error(`Cannot request order ${documentNumber} offline`);

      const detail = await api.fetchOrderDetail(documentNumber);
      await writeCopy(detail);
      // A shared cache can answer with a version that the list has already replaced.
      if (detail.updatedAt < (getListOrder(documentNumber)?.updatedAt ?? '')) {
        throw new Error(`Order ${documentNumber} has the outdated updatedAt ${detail.updatedAt}`);
      }
    }

    function startLoad(documentNumber: string): Promise<void> {
      setLoadStatus(documentNumber, 'loading');
      const load = updateCopy(documentNumber)
        .then(() => setLoadStatus(documentNumber, 'loaded'))
        .catch(() => setLoadStatus(documentNumber, 'failed'))
        .finally(() => pendingLoads.delete(documentNumber));
      pendingLoads.set(documentNumber, load);
      return load;
    }

    return {
      copies: {},
      loadStatuses: {},

      loadDetail: (documentNumber) => pendingLoads.get(documentNumber) ?? startLoad(documentNumber),

      async storeOfflineCopy(documentNumber) {
        const listOrder = getListOrder(documentNumber);
        if (listOrder && !(await readCopy(documentNumber))) await writeCopy(listOrder);
        await get().loadDetail(documentNumber);
      },

      async clearCopiesExcept(documentNumbers) {
        const removableKeys = (await cacheStorage.getAllKeys()).filter(
          (key) => key.startsWith(KEY_PREFIX) && !documentNumbers.includes(key.slice(KEY_PREFIX.length)),
        );
        for (const key of removableKeys) await cacheStorage.removeItem(key);

        const retainedEntries = Object.entries(get().copies).filter(([key]) => documentNumbers.includes(key));
        set({ copies: Object.fromEntries(retainedEntries) });
      },
    };
  });
}
