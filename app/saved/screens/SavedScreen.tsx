import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CARD_ROW_STYLE, RecycledList } from '@/components/RecycledList';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollColumn } from '@/components/ScrollColumn';
import { useOpenBrowse } from '@/hooks/useOpenBrowse';
import { useAppStore } from '@/store/AppContext';
import type { SavedOrder } from '@/store/savedOrdersFormat';
import { formatCount } from '@/utils/formatCount';
import { DeleteSavedOrderDialog } from '../components/DeleteSavedOrderDialog';
import { SavedOrderCard } from '../components/SavedOrderCard';
import { useUnseenChangedOrders } from '../useUnseenChangedOrders';

export function SavedScreen() {
  const openBrowse = useOpenBrowse();
  const isFocused = useIsFocused();
  const { savedOrders, markChangesSeen } = useAppStore('savedOrders', (state) => state);
  const isUnreadable = useAppStore('savedOrdersPersistence', (state) => state.status === 'unreadable');
  const changedOrders = useUnseenChangedOrders();
  const [orderToDelete, setOrderToDelete] = useState<SavedOrder | null>(null);
  const listRef = useRef<FlashListRef<SavedOrder>>(null);

  useEffect(() => {
    if (!isFocused || changedOrders.length === 0) return;
    changedOrders.forEach(markChangesSeen);
    listRef.current?.scrollToTop();
  }, [changedOrders, isFocused, markChangesSeen]);

  if (savedOrders.length === 0) {
    return (
      <ScrollColumn>
        <ScreenTitle title="Saved" />
        {isUnreadable ? (
          <EmptyState
            icon="alert-circle-outline"
            title="Your saved orders can’t be shown"
            message="Nothing was deleted. Use “Try again” above, or update Hereby."
          />
        ) : (
          <EmptyState
            icon="bookmark-outline"
            title="Save orders to find them here"
            message="Tap the bookmark on any order to keep it offline, add a note, and see when a later order changes it."
          >
            <Button label="Browse orders" onPress={() => openBrowse({})} />
          </EmptyState>
        )}
      </ScrollColumn>
    );
  }

  return (
    <>
      <RecycledList
        listRef={listRef}
        data={savedOrders}
        keyExtractor={(savedOrder) => savedOrder.id}
        ListHeaderComponent={
          <View style={[CARD_ROW_STYLE, { paddingTop: 6 }]}>
            <ScreenTitle title="Saved" caption={formatCount(savedOrders.length, 'order')} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={CARD_ROW_STYLE}>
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
