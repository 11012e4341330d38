import { useMemo } from 'react';
import type { Order } from '@/api/types';
import { useAppStore } from '@/store/AppContext';
import { listChangesExcept } from '@/utils/orderChanges';

/** Returns the saved orders that a later order has acted on since the user last opened Saved. */
export function useUnseenChangedOrders(): Order[] {
  const savedOrders = useAppStore('savedOrders', (state) => state.savedOrders);
  const ordersByDocumentNumber = useAppStore('orders', (state) => state.ordersByDocumentNumber);

  return useMemo(
    () =>
      savedOrders.flatMap(({ documentNumber, seenChangeIds }) => {
        const order = ordersByDocumentNumber.get(documentNumber);
        return order && listChangesExcept(order, seenChangeIds).length > 0 ? order : [];
      }),
    [ordersByDocumentNumber, savedOrders],
  );
}
