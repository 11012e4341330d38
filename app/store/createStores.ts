import { createPushService } from '@/services/pushService';
import type { Services } from '@/services/services';
import { createAlertsStore } from './alertsStore';
import { createEnvironmentStore } from './environmentStore';
import { createFiltersStore } from './filtersStore';
import { createOrderDetailsStore } from './orderDetailsStore';
import { createOrdersStore } from './ordersStore';
import { createPreferencesStore, PREFERENCES_FORMAT } from './preferencesStore';
import { SAVED_ORDERS_FORMAT } from './savedOrdersFormat';
import { createSavedOrdersStore } from './savedOrdersStore';
import { createSyncStore } from './syncStore';
import { createToastStore } from './toastStore';
import { persistUserData } from './userDataPersistence';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const { api, device, pushDevice } = services;
  const environment = createEnvironmentStore(services);
  const toast = createToastStore();
  const preferences = createPreferencesStore(device);
  const savedOrders = createSavedOrdersStore(device);
  const savedOrdersPersistence = persistUserData(savedOrders, SAVED_ORDERS_FORMAT, services);
  const orders = createOrdersStore(services);
  const orderDetails = createOrderDetailsStore(services, { environment, orders, toast });
  const pushService = createPushService(pushDevice, api, () => preferences.getState().installId);

  return {
    environment,
    toast,
    preferences,
    savedOrders,
    orders,
    orderDetails,
    filters: createFiltersStore(),
    sync: createSyncStore({
      environment,
      orders,
      orderDetails,
      preferences,
      savedOrders,
      savedOrdersPersistence,
      toast,
    }),
    alerts: createAlertsStore(pushService, { environment, preferences, toast }),
    preferencesPersistence: persistUserData(preferences, PREFERENCES_FORMAT, services),
    savedOrdersPersistence,
  };
}

/** Reads everything that the first screen needs. Never rejects: each store reports its own failure. */
export async function hydrateStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.preferencesPersistence.getState().loadData(),
    stores.savedOrdersPersistence.getState().loadData(),
    stores.orders.getState().readCache(),
    stores.environment.getState().updateConnection(),
  ]);
}
