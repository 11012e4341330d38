import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef } from 'react';
import type { Order } from '@/api/types';

interface Anchor {
  documentNumber: string | undefined;
  index: number;
  /** Distance from the card's top edge to the top of the viewport. */
  viewOffset: number;
}

/** Returns the list to the top when `criteriaKey` changes, and keeps the visible cards in place on a sync. */
export function useListPosition(orders: Order[], criteriaKey: string) {
  const listRef = useRef<FlashListRef<Order>>(null);
  // Null at the top of the list, where new orders should come into view.
  const anchorRef = useRef<Anchor | null>(null);

  useLayoutEffect(() => {
    anchorRef.current = null;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  useEffect(() => {
    const anchor = anchorRef.current;
    if (!anchor) return;
    const index = orders.findIndex((order) => order.documentNumber === anchor.documentNumber);
    if (index !== -1 && index !== anchor.index)
      void listRef.current?.scrollToIndex({ index, viewOffset: anchor.viewOffset });
  }, [orders]);

  function recordAnchor() {
    const list = listRef.current;
    if (!list) return;
    const scrollOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const index = list.getFirstVisibleIndex();
    const viewOffset = scrollOffset - (list.getLayout(index)?.y ?? 0);
    anchorRef.current =
      scrollOffset > 0 ? { documentNumber: orders[index]?.documentNumber, index, viewOffset } : null;
  }

  return { listRef, recordAnchor };
}
