import { AppState } from 'react-native';
import type { Services } from '@/services/services';
import { MINUTE_MS } from '@/utils/dates';
import type { Stores } from './createStores';

/** Longer than the `s-maxage` of GET /orders: a shared cache can answer without an order that just alerted. */
export const ALERT_RESYNC_DELAY_MS = 35_000;

/** Keeps orders, alerts and the clock current. Returns the function that stops it. */
export function startAutomaticUpdates(stores: Stores, { network, pushDevice, device }: Services): () => void {
  const { syncOrders } = stores.sync.getState();
  const { sendChange, reconcileRegistration } = stores.alerts.getState();
  let clockTimer: ReturnType<typeof setTimeout> | undefined;
  let resyncTimer: ReturnType<typeof setTimeout> | undefined;

  // Days and Breaking windows both end on a whole minute.
  function restartClock() {
    clearTimeout(clockTimer);
    stores.environment.getState().updateTime();
    clockTimer = setTimeout(restartClock, MINUTE_MS - (device.getNow() % MINUTE_MS));
  }

  function updateFromServer(isOnline: boolean) {
    stores.environment.setState({ isOnline });
    void syncOrders();
    void reconcileRegistration();
  }

  async function handleConnectionChange(isOnline: boolean) {
    if (isOnline === stores.environment.getState().isOnline) return;
    const wasSyncing = stores.sync.getState().status === 'syncing';
    updateFromServer(isOnline);
    // A sync that began on the lost connection usually fails.
    await syncOrders();
    if (wasSyncing && stores.sync.getState().status === 'failed') await syncOrders();
  }

  function handleForeground() {
    restartClock();
    // Network events are not delivered while the app is suspended.
    void network.checkIsOnline().then(updateFromServer);
  }

  async function syncAlertedOrder(documentNumber: string) {
    await syncOrders();
    const order = stores.orders.getState().ordersByDocumentNumber.get(documentNumber);
    if (order?.summary.status === 'ready') return;
    clearTimeout(resyncTimer);
    resyncTimer = setTimeout(syncOrders, ALERT_RESYNC_DELAY_MS);
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleForeground();
  });
  const unsubscribeFunctions = [
    network.onChange(handleConnectionChange),
    pushDevice.onTokenChange(sendChange),
    stores.preferences.subscribe(({ followedTopics }, previous) => {
      if (followedTopics !== previous.followedTopics) void sendChange();
    }),
    pushDevice.onBreaking(({ kind, documentNumber }) => {
      if (kind === 'opened') stores.alerts.getState().setOpenedDocumentNumber(documentNumber);
      void syncAlertedOrder(documentNumber);
    }),
  ];

  handleForeground();
  void sendChange();

  return () => {
    clearTimeout(clockTimer);
    clearTimeout(resyncTimer);
    appStateSubscription.remove();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
