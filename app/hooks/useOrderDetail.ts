import { useEffect } from 'react';
import { isOrderDetail } from '@/api/responseGuards';
import { useAppStore } from '@/store/AppContext';
import { useOrder } from './useOrder';

export interface DetailRequest {
  status: 'loading' | 'loaded' | 'failed' | 'offline';
  retryRequest(): void;
}

/**
 * Loads the detail, again when the order changes or the connection returns. `detail` can be older than
 * `order`; its spans always match its own paragraphs.
 */
export function useOrderDetail(documentNumber: string) {
  const order = useOrder(documentNumber);
  const copy = useAppStore('orderDetails', (state) => state.copies[documentNumber]);
  const loadStatus = useAppStore('orderDetails', (state) => state.loadStatuses[documentNumber] ?? 'loading');
  const loadDetail = useAppStore('orderDetails', (state) => state.loadDetail);
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const detail = isOrderDetail(copy) ? copy : undefined;
  const hasDetail = detail !== undefined;

  useEffect(() => {
    void loadDetail(documentNumber);
  }, [documentNumber, hasDetail, isOnline, loadDetail, order?.updatedAt]);

  const request: DetailRequest = {
    status: loadStatus === 'failed' && !isOnline ? 'offline' : loadStatus,
    retryRequest: () => void loadDetail(documentNumber),
  };
  return { order, detail, request };
}
