import { createStore } from 'zustand';
import type { EnvironmentStore } from './environmentStore';
import type { OrderDetailsStore } from './orderDetailsStore';
import type { OrdersStore } from './ordersStore';
import type { PreferencesStore } from './preferencesStore';
import type { SavedOrdersStore } from './savedOrdersStore';
import type { ToastStore } from './toastStore';
import type { PersistenceStore } from './userDataPersistence';

interface SyncState {
  status: 'idle' | 'syncing' | 'failed';
  /** Joins the sync in progress if there is one, and does nothing offline. Never rejects. */
  syncOrders(): Promise<void>;
  /** Removes everything downloaded, apart from the copies of saved orders, then syncs. */
  clearCache(): Promise<void>;
}

interface Dependencies {
  environment: EnvironmentStore;
  orders: OrdersStore;
  orderDetails: OrderDetailsStore;
  preferences: PreferencesStore;
  savedOrders: SavedOrdersStore;
  savedOrdersPersistence: PersistenceStore;
  toast: ToastStore;
}

export function createSyncStore({
  environment,
  orders,
  orderDetails,
  preferences,
  savedOrders,
  savedOrdersPersistence,
  toast,
}: Dependencies) {
  const { showToast, hideToast } = toast.getState();
  const listSavedNumbers = () => savedOrders.getState().savedOrders.map((order) => order.documentNumber);
  let pendingSync: Promise<void> | null = null;

  return createStore<SyncState>((set, get) => {
    const onRetry = () => void get().syncOrders();
    const downloadFailureToast = { message: 'Couldn’t check for new orders.', onRetry };
    const writeFailureToast = {
      message: 'Couldn’t keep orders for offline reading. Your phone may be full.',
      onRetry,
    };

    async function runSync() {
      set({ status: 'syncing' });
      hideToast(downloadFailureToast);
      try {
        await orders.getState().downloadChanges();
      } catch {
        set({ status: 'failed' });
        // Without a complete archive, the screens show their own retry.
        if (orders.getState().completeness === 'complete') showToast(downloadFailureToast);
        return;
      }

      environment.getState().updateTime();
      try {
        await orders.getState().writeCache();
        preferences
          .getState()
          .updatePreferences({ lastSyncAt: new Date(environment.getState().now).toISOString() });
      } catch {
        showToast(writeFailureToast);
      }
      set({ status: 'idle' });
      void updateOfflineCopies();
    }

    async function updateOfflineCopies() {
      for (const documentNumber of listSavedNumbers())
        await orderDetails.getState().storeOfflineCopy(documentNumber);
    }

    return {
      status: 'idle',

      async syncOrders() {
        if (!environment.getState().isOnline) return;
        pendingSync ??= runSync().finally(() => (pendingSync = null));
        await pendingSync;
      },

      async clearCache() {
        await pendingSync;
        try {
          // While the saved list is unreadable, any copy may belong to a saved order.
          if (savedOrdersPersistence.getState().status !== 'unreadable') {
            await orderDetails.getState().clearCopiesExcept(listSavedNumbers());
          }
          await orders.getState().clearOrders();
        } catch {
          showToast({ message: 'Couldn’t clear the cache.', onRetry: () => void get().clearCache() });
          return;
        }
        showToast({ message: 'Cache cleared.' });
        await get().syncOrders();
      },
    };
  });
}
