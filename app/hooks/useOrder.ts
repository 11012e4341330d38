import type { Order } from '@/api/types';
import { useAppStore } from '@/store/AppContext';

/** Returns the newer of the archive's order and its separately stored copy. */
export function useOrder(documentNumber: string): Order | undefined {
  const listOrder = useAppStore('orders', (state) => state.ordersByDocumentNumber.get(documentNumber));
  const copy = useAppStore('orderDetails', (state) => state.copies[documentNumber]);
  return copy && (!listOrder || copy.updatedAt > listOrder.updatedAt) ? copy : listOrder;
}
