import { memo, useCallback } from 'react';
import { View } from 'react-native';
import type { Order } from '@/api/types';
import { OrderCard } from '@/components/OrderCard';
import { CARD_ROW_STYLE, RecycledList } from '@/components/RecycledList';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { getCardHighlights } from '../search/highlights';
import type { SearchQuery } from '../search/parseQuery';
import { useListPosition } from '../useListPosition';

interface Props {
  orders: Order[];
  query: SearchQuery;
  /** Identifies the search, filters and sort order. */
  criteriaKey: string;
}

const getOrderKey = (order: Order) => order.documentNumber;

export const OrderList = memo(function OrderList({ orders, query, criteriaKey }: Props) {
  const refreshControl = useRefreshControl();
  const { listRef, recordAnchor } = useListPosition(orders, criteriaKey);

  const renderOrder = useCallback(
    ({ item }: { item: Order }) => {
      const isSearching = query.terms.length > 0 || query.literal !== null;
      return (
        <View style={CARD_ROW_STYLE}>
          <OrderCard order={item} highlights={isSearching ? getCardHighlights(item, query) : undefined} />
        </View>
      );
    },
    [query],
  );

  return (
    <RecycledList
      listRef={listRef}
      testID="refreshable-list"
      data={orders}
      keyExtractor={getOrderKey}
      renderItem={renderOrder}
      refreshControl={refreshControl}
      onScroll={recordAnchor}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});
