import { useState } from 'react';
import type { Order } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { DeleteSavedOrderDialog } from '@/saved/components/DeleteSavedOrderDialog';
import { useAppStore, useServices } from '@/store/AppContext';
import { findSavedOrder } from '@/store/savedOrdersStore';

export function HeaderActions({ order }: { order: Order }) {
  const { device } = useServices();
  const savedOrder = useAppStore('savedOrders', (state) => findSavedOrder(state, order.documentNumber));
  const { saveOrder, deleteSavedOrder } = useAppStore('savedOrders', (state) => state);
  const storeOfflineCopy = useAppStore('orderDetails', (state) => state.storeOfflineCopy);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);

  function shareOrder() {
    device
      .shareLink(order.title, order.officialHtmlUrl)
      .catch(() => showToast({ message: 'Couldn’t share this order.' }));
  }

  function toggleSaved() {
    device.playSelectionHaptic();
    if (!savedOrder) {
      saveOrder(order);
      void storeOfflineCopy(order.documentNumber);
    } else if (savedOrder.note || savedOrder.draft) {
      setIsConfirming(true);
    } else {
      deleteSavedOrder(order.documentNumber);
    }
  }

  return (
    <Row gap={0}>
      <IconButton icon="share-outline" accessibilityLabel="Share" onPress={shareOrder} />
      <IconButton
        icon={savedOrder ? 'bookmark' : 'bookmark-outline'}
        accessibilityLabel={savedOrder ? 'Remove from Saved' : 'Save order'}
        onPress={toggleSaved}
      />
      {savedOrder && isConfirming && (
        <DeleteSavedOrderDialog savedOrder={savedOrder} onClose={() => setIsConfirming(false)} />
      )}
    </Row>
  );
}
