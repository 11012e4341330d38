import { useEffect } from 'react';
import { useAppStore } from '@/store/AppContext';
import { getSearchText } from '../search/searchText';

/** Small enough to take a fraction of a frame on a phone. */
const BATCH_SIZE = 12;

/** Normalizes the orders' text one batch per frame, so that neither launch nor the first keystroke waits. */
export function SearchPrecomputation() {
  const orders = useAppStore('orders', (state) => state.orders);

  useEffect(() => {
    let frameId = requestAnimationFrame(() => processBatch(0));

    function processBatch(startIndex: number) {
      const endIndex = startIndex + BATCH_SIZE;
      orders.slice(startIndex, endIndex).forEach(getSearchText);
      if (endIndex < orders.length) frameId = requestAnimationFrame(() => processBatch(endIndex));
    }

    return () => cancelAnimationFrame(frameId);
  }, [orders]);

  return null;
}
