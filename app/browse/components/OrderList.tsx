import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@/api/types';
import { OrderCard } from '@/components/OrderCard';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { CARD_GAP, COLUMN_STYLE } from '@/theme/metrics';
import { getCardHighlights } from '../search/highlights';
import type { SearchQuery } from '../search/parseQuery';

interface Props {
  orders: Order[];
  query: SearchQuery;
  /** Identifies the search, filters and sort order. The list returns to the top when it changes. */
  criteriaKey: string;
}

const getOrderKey = (order: Order) => order.documentNumber;

export const OrderList = memo(function OrderList({ orders, query, criteriaKey }: Props) {
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<Order>>(null);
  const [scrolledCriteriaKey, setScrolledCriteriaKey] = useState<string | null>(null);
  useScrollToTop(listRef);

  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [criteriaKey]);

  const renderOrder = useCallback(
    ({ item }: { item: Order }) => {
      const isSearching = query.terms.length > 0 || query.literal !== null;
      return (
        <View style={styles.row}>
          <OrderCard order={item} highlights={isSearching ? getCardHighlights(item, query) : undefined} />
        </View>
      );
    },
    [query],
  );

  return (
    <FlashList
      ref={listRef}
      testID="refreshable-list"
      data={orders}
      keyExtractor={getOrderKey}
      renderItem={renderOrder}
      refreshControl={refreshControl}
      // A sync leaves the visible cards in place only once the user has scrolled; at the top, new orders show.
      maintainVisibleContentPosition={{ disabled: scrolledCriteriaKey !== criteriaKey }}
      onScroll={({ nativeEvent }) =>
        setScrolledCriteriaKey(nativeEvent.contentOffset.y > 0 ? criteriaKey : null)
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: 18 },
  row: { ...COLUMN_STYLE, paddingBottom: CARD_GAP },
});
