import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { useAppStore } from '@/store/AppContext';
import type { SavedOrder } from '@/store/savedOrdersStore';
import { CARD_GAP, COLUMN_STYLE } from '@/theme/metrics';
import { formatCount } from '@/utils/formatCount';
import { DeleteSavedOrderDialog } from '../components/DeleteSavedOrderDialog';
import { SavedOrderCard } from '../components/SavedOrderCard';
import { useUnseenChangedOrders } from '../useUnseenChangedOrders';

export function SavedScreen() {
  const openBrowse = useOpenBrowse();
  const isFocused = useIsFocused();
  const { savedOrders, markChangesSeen } = useAppStore('savedOrders', (state) => state);
  const changedOrders = useUnseenChangedOrders();
  const [orderToDelete, setOrderToDelete] = useState<SavedOrder | null>(null);
  const listRef = useRef<FlashListRef<SavedOrder>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (!isFocused || changedOrders.length === 0) return;
    changedOrders.forEach(markChangesSeen);
    listRef.current?.scrollToTop();
  }, [changedOrders, isFocused, markChangesSeen]);

  if (savedOrders.length === 0) {
    return (
      <ScrollColumn>
        <ScreenTitle title="Saved" />
        <EmptyState
          icon="bookmark-outline"
          title="Save orders to find them here"
          message="Tap the bookmark on any order to keep it offline, add a note, and see when a later order changes it."
        >
          <Button label="Browse orders" onPress={() => openBrowse({})} />
        </EmptyState>
      </ScrollColumn>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={savedOrders}
        keyExtractor={(savedOrder) => savedOrder.id}
        // A newly saved or changed order is inserted at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.row}>
            <ScreenTitle title="Saved" caption={formatCount(savedOrders.length, 'order')} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SavedOrderCard savedOrder={item} onDelete={() => setOrderToDelete(item)} />
          </View>
        )}
      />
      {orderToDelete && (
        <DeleteSavedOrderDialog savedOrder={orderToDelete} onClose={() => setOrderToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 18 },
  row: { ...COLUMN_STYLE, paddingBottom: CARD_GAP },
});
